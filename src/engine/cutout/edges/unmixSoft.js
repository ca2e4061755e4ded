import { wordsOf } from '../../bitmap.js';
import createMixTest from './createMixTest.js';
import createUnmixer from './createUnmixer.js';
import findEdgeBand from './findEdgeBand.js';
import { coarseGrid } from './grids.js';
import { walk } from './pixelList.js';
import spreadColors from './spreadColors.js';

const REACH = { outward: 2, inward: 2, deepest: 10 };
const CELL_SHARE = 0.65;

/**
 * Edges of a photo, which fade over several pixels. The solid colors are found on cells nearly as
 * wide as that fade, which evens out grain and keeps the cost that of a thin band.
 */
export default async function unmixSoft(hardCut, { spread, noise, grain }, job) {
    const { source, color, distance } = hardCut;
    const { width, height } = source;
    const words = wordsOf(source);
    const side = Math.ceil(spread * CELL_SHARE);
    const grid = await coarseGrid(hardCut, side, job);
    const isMixOf = createMixTest(color, { slack: 6 + noise + 3 * grain, bulge: 0.6 });
    const band = await findEdgeBand(grid, hardCut, REACH, job);
    // What is thinner than the blur, such as a stray hair, never shows its full color.
    const thinColor = (cell, typical) =>
        typical !== null && isMixOf(grid.from[cell], typical) ? typical : grid.from[cell];
    await spreadColors(grid, band, { color, isMixOf, thinColor }, job);

    // Beside a faint color, such as a shadow's, nothing within the tolerance comes back.
    const floorFor = (contrast) => Math.max(noise, 2 * distance - contrast);
    const unmix = createUnmixer(hardCut, grain, floorFor);

    /** Where two colors meet in a cell, a pixel may belong to that of the next. */
    function unmixByNeighbor(at, cell) {
        const step = band
            .stepsFrom(cell)
            .find((one) => band.states[cell + one] && isMixOf(words[at], grid.to[cell + one]));
        if (step) unmix(at, grid.to[cell + step]);
    }

    function unmixCell(cell) {
        const solid = grid.to[cell];
        const left = (cell % grid.width) * side;
        const top = Math.floor(cell / grid.width) * side;
        const right = Math.min(width, left + side);
        for (let y = top; y < top + side && y < height; y++) {
            for (let at = y * width + left; at < y * width + right; at++) {
                if (isMixOf(words[at], solid)) unmix(at, solid);
                else unmixByNeighbor(at, cell);
            }
        }
    }
    await walk(band.cells, job, unmixCell, { weight: side });
}
