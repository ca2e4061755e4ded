import { squaredDistance } from '../colorWords.js';
import createNeighbors from './createNeighbors.js';
import { append, createPixelList, walk } from './pixelList.js';
import walkOutline from './walkOutline.js';

// Of squared distances from the background, so a rise of 10%.
const RISE = 1.2;

/**
 * The `cells` of a grid that may mix artwork and background: those within `outward` and `inward`
 * steps of the kept runs' outline, and up to `deepest` steps inside for as long as the artwork
 * keeps getting stronger, up to `maxClimbContrast`. `states` has a byte a cell, which is 0 outside the band.
 */
export default async function findEdgeBand(grid, { kept, color }, reach, job) {
    const { width, cellSide, from, to } = grid;
    const { outward, inward, deepest = inward, maxClimbContrast = Infinity } = reach;
    const [red, green, blue] = color;
    const stepsFrom = createNeighbors(grid);
    const cells = createPixelList();
    // While the band grows, a cell's state is the number of steps that it has left.
    const states = new Uint8Array(from.length);

    function join(at, stepsLeft) {
        states[at] = stepsLeft;
        append(cells, at);
    }

    let depth = 1;
    function grow(at) {
        const squaredContrast = squaredDistance(from[at], red, green, blue);
        const mayClimb =
            depth + inward <= deepest && squaredContrast < maxClimbContrast * maxClimbContrast;
        if (states[at] === 1 && !mayClimb) return;
        const level = RISE * squaredContrast;
        const steps = stepsFrom(at);
        for (let index = 0; index < steps.length; index++) {
            const next = at + steps[index];
            if (states[next] !== 0) continue;
            if (mayClimb && to[next] && squaredDistance(from[next], red, green, blue) > level)
                join(next, inward);
            else if (states[at] > 1) join(next, states[at] - 1);
        }
    }

    await walkOutline(kept, job, (x, y) => {
        const at = ((y / cellSide) | 0) * width + ((x / cellSide) | 0);
        if (states[at] === 0) join(at, to[at] ? inward : outward);
    });
    for (let start = 0; start < cells.length; depth++) {
        const end = cells.length;
        await walk(cells, job, grow, { start, end });
        start = end;
    }
    return { cells, states, stepsFrom };
}
