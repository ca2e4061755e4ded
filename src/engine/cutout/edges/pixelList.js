import { doubled } from '../../masks/runs.js';

// A pixel of the edge band takes far more work than one of a plain pass.
const PIXELS_A_STRETCH = 1024;

/** A growing list of pixels' indices, at four bytes each. */
export const createPixelList = () => ({ items: new Int32Array(PIXELS_A_STRETCH), length: 0 });

export function append(list, at) {
    if (list.length === list.items.length) list.items = doubled(list.items);
    list.items[list.length++] = at;
}

function visitEach(items, start, end, visit, context) {
    for (let index = start; index < end; index++) visit(items[index], context);
}

/**
 * Calls `visit(index, context)` for each pixel. With no `end`, that includes those added meanwhile.
 * A visit with more `weight` makes it pause more often.
 */
export async function walk(list, job, visit, options = {}) {
    const { end = Infinity, weight = 1, context } = options;
    let { start = 0 } = options;
    while (start < Math.min(end, list.length)) {
        const stop = Math.min(end, list.length, start + Math.ceil(PIXELS_A_STRETCH / weight));
        visitEach(list.items, start, stop, visit, context);
        start = stop;
        await job.breathe();
    }
}
