import { squaredDistance } from '../colorWords.js';
import { createNeighborTable, getNeighborSteps } from './neighbors.js';
import { append, createPixelList, walk } from './pixelList.js';
import walkOutline from './walkOutline.js';

// Of squared distances from the background, so a rise of 10%.
const RISE = 1.2;

function addCell(cell, stepsLeft, { cells, states }) {
    states[cell] = stepsLeft;
    append(cells, cell);
}

function addNeighbors(cell, context) {
    const { from, to, states, neighbors, red, green, blue, inward, climbLimit } = context;
    const squaredContrast = squaredDistance(from[cell], red, green, blue);
    const mayClimb = squaredContrast < climbLimit;
    if (states[cell] === 1 && !mayClimb) return;
    const level = RISE * squaredContrast;
    const steps = getNeighborSteps(neighbors, cell);
    for (let index = 0; index < steps.length; index++) {
        const next = cell + steps[index];
        if (states[next] !== 0) continue;
        if (mayClimb && to[next] && squaredDistance(from[next], red, green, blue) > level)
            addCell(next, inward, context);
        else if (states[cell] > 1) addCell(next, states[cell] - 1, context);
    }
}

/**
 * The `cells` of a grid that may mix artwork and background: those within `outward` and `inward`
 * steps of the kept runs' outline, and up to `deepest` steps inside for as long as the artwork
 * keeps getting stronger, up to `maxClimbContrast`. `states` has a byte a cell, which is 0 outside the band.
 */
export default async function findEdgeBand(grid, { kept, color }, reach, job) {
    const { width, cellSide, from, to } = grid;
    const { outward, inward, deepest = inward, maxClimbContrast = Infinity } = reach;
    const [red, green, blue] = color;
    const neighbors = createNeighborTable(grid);
    const cells = createPixelList();
    // While the band grows, a cell's state is the number of steps that it has left.
    const states = job.createArray(Uint8Array, from.length);
    const climbLimit = maxClimbContrast ** 2;
    const context = { from, to, cells, states, neighbors, red, green, blue, inward, climbLimit };

    await walkOutline(kept, job, (x, y) => {
        const cell = ((y / cellSide) | 0) * width + ((x / cellSide) | 0);
        if (states[cell] === 0) addCell(cell, to[cell] ? inward : outward, context);
    });
    for (let start = 0, depth = 1; start < cells.length; depth++) {
        if (depth + inward > deepest) context.climbLimit = 0;
        const end = cells.length;
        await walk(cells, job, addNeighbors, { start, end, context });
        start = end;
    }
    return { cells, states, neighbors };
}
