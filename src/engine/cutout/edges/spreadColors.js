import { squaredDistance, wordOf } from '../colorWords.js';
import { append, createPixelList, walk } from './pixelList.js';

const QUEUED = 254;
const COLORED = 255;
const MOST_CLIMBS = 3;

/**
 * Finds the solid artwork color behind each cell of the band, and writes it over the cell's color
 * in the cut. Colors flow outward from the interior into the cells that are a mix of them.
 * - `interiorColor(at, step)` reads the interior where a step from the band has reached it.
 * - `thinColor(at, typical)` reads the strongest cell of a piece too thin to have an interior,
 *   given a solid color from the other pieces, or null.
 */
export default async function spreadColors(grid, band, options, job) {
    const { from, to } = grid;
    const { cells, states, stepsFrom } = band;
    const ownColor = (at) => from[at];
    const { color, isMixOf, interiorColor = ownColor, thinColor = ownColor } = options;
    const [red, green, blue] = color;
    const queue = createPixelList();
    const isInterior = (at) => states[at] === 0 && to[at] !== 0;

    function enqueue(at) {
        states[at] = QUEUED;
        append(queue, at);
    }

    /** For outlines and thin lines: the strongest cell nearby of which this cell is a mix. */
    function climb(start) {
        let peak = start;
        let strongest = squaredDistance(from[start], red, green, blue);
        for (let climbs = 0, at = -1; climbs < MOST_CLIMBS && at !== peak; climbs++) {
            at = peak;
            const steps = stepsFrom(at);
            for (let index = 0; index < steps.length; index++) {
                const next = at + steps[index];
                const strength = to[next] >> 24 && squaredDistance(from[next], red, green, blue);
                if (strength <= strongest || !isMixOf(from[start], from[next])) continue;
                strongest = strength;
                peak = next;
            }
        }
        return peak;
    }

    let colorOfPeak = ownColor;

    function colorCell(at) {
        const steps = stepsFrom(at);
        let r = 0;
        let g = 0;
        let b = 0;
        let count = 0;
        for (let index = 0; index < steps.length; index++) {
            const next = at + steps[index];
            const state = states[next];
            const crossesGap = to[at] === 0 && to[next] !== 0;
            if (state !== 0 && state < QUEUED && !crossesGap) enqueue(next);
            if (state !== COLORED && !isInterior(next)) continue;
            const solid = state === 0 ? interiorColor(next, steps[index]) : to[next];
            if (!isMixOf(from[at], solid)) continue;
            r += solid & 255;
            g += (solid >> 8) & 255;
            b += (solid >> 16) & 255;
            count++;
        }
        const solid = count ? wordOf(r / count, g / count, b / count, 0) : colorOfPeak(climb(at));
        to[at] = (to[at] & 0xff000000) | (solid & 0xffffff);
        states[at] = COLORED;
    }

    await walk(cells, job, (at) => {
        if (to[at] && stepsFrom(at).some((step) => isInterior(at + step))) enqueue(at);
    });
    await walk(queue, job, colorCell);

    const typical = queue.length ? to[queue.items[queue.length >> 1]] : null;
    colorOfPeak = (peak) => thinColor(peak, typical);
    // The deepest cells joined the band last, and are the best start in a piece with no interior.
    for (let index = cells.length - 1; queue.length < cells.length; index--) {
        if (states[cells.items[index]] === COLORED) continue;
        enqueue(cells.items[index]);
        await walk(queue, job, colorCell, { start: queue.length - 1 });
    }
}
