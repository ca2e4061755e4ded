import { squaredDistance } from '../colorWords.js';
import createNeighbors from './createNeighbors.js';
import { append, createPixelList, walk } from './pixelList.js';
import walkOutline from './walkOutline.js';

// Of squared distances from the background, so a rise of 12%.
const RISE = 1.25;

/**
 * The `cells` of a grid that may mix artwork and background: those within `outward` and `inward`
 * steps of the kept runs' outline, and up to `deepest` steps inside for as long as the artwork
 * keeps getting stronger. `states` has a byte a cell, which is 0 outside the band.
 */
export default async function findEdgeBand(grid, { kept, color }, reach, job) {
    const { width, cellSide, from, to } = grid;
    const { outward, inward, deepest = inward } = reach;
    const [red, green, blue] = color;
    const stepsFrom = createNeighbors(grid);
    const cells = createPixelList();
    // While the band grows, a cell's state is the number of steps that it has left.
    const states = new Uint8Array(from.length);

    function join(at, stepsLeft) {
        states[at] = stepsLeft;
        append(cells, at);
    }

    function isOnSlope(at, steps) {
        const level = RISE * squaredDistance(from[at], red, green, blue);
        for (let index = 0; index < steps.length; index++) {
            if (squaredDistance(from[at + steps[index]], red, green, blue) > level) return true;
        }
        return false;
    }

    let depth = 1;
    function grow(at) {
        const steps = stepsFrom(at);
        const startsOver = depth + inward <= deepest && to[at] !== 0 && isOnSlope(at, steps);
        const stepsLeft = startsOver ? inward : states[at] - 1;
        for (let index = 0; stepsLeft > 0 && index < steps.length; index++) {
            if (states[at + steps[index]] === 0) join(at + steps[index], stepsLeft);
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
