import { colorOfWord, squaredDistance } from '../colorWords.js';
import { getNeighborSteps } from './neighbors.js';
import { append, createPixelList, walk } from './pixelList.js';

// The background does not show through to what lies behind a pixel with this much coverage.
const BLOCKING_COVERAGE = 0.75;
// Behind a pixel that is more than half covered, coverage may fall only by noise.
const COVERAGE_NOISE = 0.15;
// A small hole, as in the letter e, takes on so much of the color around it that it was not removed.
const MAX_HOLE_COVERAGE = 0.25;
const SAME_COLOR_DISTANCE = 60;

/**
 * Clears the alpha byte in `grid.to` of each band pixel that the background reaches. The others are
 * interior: a pale fill behind a thin dark outline looks like a mix with the background, but is not.
 */
export default async function markExposedPixels(grid, band, getCoverage, job) {
    const { width, to: solids } = grid;
    const { cells, states, neighbors } = band;
    const queue = createPixelList();
    const isExposed = (index) => solids[index] >> 24 === 0;

    function exposePixel(index) {
        solids[index] &= 0xffffff;
        if (getCoverage(index) < BLOCKING_COVERAGE) append(queue, index);
    }

    function isInHole(index) {
        if (getCoverage(index) >= MAX_HOLE_COVERAGE) return false;
        const [red, green, blue] = colorOfWord(solids[index]);
        return getNeighborSteps(neighbors, index).every(
            (step) =>
                squaredDistance(solids[index + step], red, green, blue) < SAME_COLOR_DISTANCE ** 2,
        );
    }

    function exposeNeighbors(index) {
        const coverage = getCoverage(index);
        const minCoverage = coverage < 0.5 ? 0 : coverage - COVERAGE_NOISE;
        const steps = getNeighborSteps(neighbors, index);
        for (let stepIndex = 0; stepIndex < steps.length; stepIndex++) {
            const step = steps[stepIndex];
            if (step !== 1 && step !== -1 && step !== width && step !== -width) continue;
            const neighbor = index + step;
            if (states[neighbor] === 0 || isExposed(neighbor)) continue;
            if (getCoverage(neighbor) >= minCoverage) exposePixel(neighbor);
        }
    }

    await walk(cells, job, (index) => {
        if (isExposed(index) || isInHole(index)) exposePixel(index);
    });
    await walk(queue, job, exposeNeighbors);
}
