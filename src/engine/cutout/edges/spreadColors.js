import { squaredDistance, wordOf } from '../colorWords.js';
import { getNeighborSteps } from './neighbors.js';
import { append, createPixelList, walk } from './pixelList.js';

const QUEUED = 254;
const COLORED = 255;
const MOST_CLIMBS = 3;

function enqueue(cell, { states, queue }) {
    states[cell] = QUEUED;
    append(queue, cell);
}

function enqueueIfBesideInterior(cell, context) {
    const { to, states, neighbors } = context;
    if (to[cell] === 0) return;
    const steps = getNeighborSteps(neighbors, cell);
    for (let index = 0; index < steps.length; index++) {
        const next = cell + steps[index];
        if (states[next] === 0 && to[next] !== 0) return enqueue(cell, context);
    }
}

/** For outlines and thin lines: the strongest cell nearby of which this cell is a mix. */
function findPeak(start, { from, to, neighbors, red, green, blue, isMixOf, mixModel }) {
    let peak = start;
    let strongest = squaredDistance(from[start], red, green, blue);
    for (let climbs = 0, cell = -1; climbs < MOST_CLIMBS && cell !== peak; climbs++) {
        cell = peak;
        const steps = getNeighborSteps(neighbors, cell);
        for (let index = 0; index < steps.length; index++) {
            const next = cell + steps[index];
            const strength = to[next] >> 24 && squaredDistance(from[next], red, green, blue);
            if (strength <= strongest || !isMixOf(from[start], from[next], mixModel)) continue;
            strongest = strength;
            peak = next;
        }
    }
    return peak;
}

const getPeakColor = (peak, { from, colorOfPeak }) =>
    colorOfPeak ? colorOfPeak(peak) : from[peak];

function colorCell(cell, context) {
    const { from, to, states, neighbors, isMixOf, mixModel, interiorColor } = context;
    const steps = getNeighborSteps(neighbors, cell);
    let r = 0;
    let g = 0;
    let b = 0;
    let count = 0;
    for (let index = 0; index < steps.length; index++) {
        const next = cell + steps[index];
        const state = states[next];
        const crossesGap = to[cell] === 0 && to[next] !== 0;
        if (state !== 0 && state < QUEUED && !crossesGap) enqueue(next, context);
        const isInterior = state === 0 && to[next] !== 0;
        if (state !== COLORED && !isInterior) continue;
        const solid = isInterior ? (interiorColor?.(next, steps[index]) ?? from[next]) : to[next];
        if (!isMixOf(from[cell], solid, mixModel)) continue;
        r += solid & 255;
        g += (solid >> 8) & 255;
        b += (solid >> 16) & 255;
        count++;
    }
    const solid = count
        ? wordOf(r / count, g / count, b / count, 0)
        : getPeakColor(findPeak(cell, context), context);
    to[cell] = (to[cell] & 0xff000000) | (solid & 0xffffff);
    states[cell] = COLORED;
}

/**
 * Finds the solid artwork color behind each cell of the band, and writes it over the cell's color
 * in the cut. Colors flow outward from the interior into the cells that are a mix of them.
 * - `isMixOf(word, solid, mixModel)` tells whether a pixel mixes `solid` with the background.
 * - `interiorColor(at, step)` reads the interior where a step from the band has reached it.
 * - `thinColor(at, typical)` reads the strongest cell of a piece too thin to have an interior,
 *   given a solid color from the other pieces, or null.
 */
export default async function spreadColors(grid, band, options, job) {
    const { from, to } = grid;
    const { cells, states, neighbors } = band;
    const { color, isMixOf, mixModel, interiorColor, thinColor } = options;
    const [red, green, blue] = color;
    const queue = createPixelList();
    const context = {
        from,
        to,
        states,
        neighbors,
        queue,
        red,
        green,
        blue,
        isMixOf,
        interiorColor,
        mixModel,
        colorOfPeak: null,
    };

    await walk(cells, job, enqueueIfBesideInterior, { context });
    await walk(queue, job, colorCell, { context });

    const typical = queue.length ? to[queue.items[queue.length >> 1]] : null;
    if (thinColor) context.colorOfPeak = (peak) => thinColor(peak, typical);
    // The deepest cells joined the band last, and are the best start in a piece with no interior.
    for (let index = cells.length - 1; queue.length < cells.length; index--) {
        if (states[cells.items[index]] === COLORED) continue;
        enqueue(cells.items[index], context);
        await walk(queue, job, colorCell, { start: queue.length - 1, context });
    }
}
