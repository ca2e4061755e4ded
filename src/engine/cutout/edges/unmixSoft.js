import findEdgeBand from './findEdgeBand.js';
import { coarseGrid } from './grids.js';
import isLinearMix, { createMixModel } from './isLinearMix.js';
import { getNeighborSteps } from './neighbors.js';
import { walk } from './pixelList.js';
import spreadColors from './spreadColors.js';
import unmixPixel, { createUnmixer } from './unmixPixel.js';

const REACH = { outward: 2, inward: 2, deepest: 10 };
const CELL_SHARE = 0.65;

/** Where two colors meet in a cell, a pixel may belong to that of the next. Returns -1 for none. */
function findMatchingCell(word, cell, { grid, band, mixModel }) {
    if (isLinearMix(word, grid.to[cell], mixModel)) return cell;
    const steps = getNeighborSteps(band.neighbors, cell);
    for (let index = 0; index < steps.length; index++) {
        const next = cell + steps[index];
        if (band.states[next] && isLinearMix(word, grid.to[next], mixModel)) return next;
    }
    return -1;
}

function unmixCell(cell, context) {
    const { width, height, grid, unmixer } = context;
    const left = (cell % grid.width) * grid.cellSide;
    const top = Math.floor(cell / grid.width) * grid.cellSide;
    const right = Math.min(width, left + grid.cellSide);
    for (let y = top; y < top + grid.cellSide && y < height; y++) {
        for (let index = y * width + left; index < y * width + right; index++) {
            const match = findMatchingCell(unmixer.from[index], cell, context);
            if (match >= 0) unmixPixel(index, grid.to[match], unmixer);
        }
    }
}

/**
 * Edges of a photo, which fade over several pixels. The solid colors are found on cells nearly as
 * wide as that fade, which evens out grain and keeps the cost that of a thin band.
 */
export default async function unmixSoft(hardCut, { spread, noise, grain }, job) {
    const { color, distance } = hardCut;
    const side = Math.ceil(spread * CELL_SHARE);
    const grid = await coarseGrid(hardCut, side, job);
    const mixModel = createMixModel(color, { slack: 6 + noise + 3 * grain, bulge: 0.6 });
    const band = await findEdgeBand(grid, hardCut, REACH, job);
    // What is thinner than the blur, such as a stray hair, never shows its full color.
    const thinColor = (cell, typical) =>
        typical !== null && isLinearMix(grid.from[cell], typical, mixModel)
            ? typical
            : grid.from[cell];
    await spreadColors(grid, band, { color, isMixOf: isLinearMix, mixModel, thinColor }, job);

    // Beside a faint color, such as a shadow's, nothing within the tolerance comes back.
    const unmixer = createUnmixer(hardCut, { noise, grain, minContrast: 2 * distance });
    const { width, height } = hardCut.source;
    const context = { grid, band, mixModel, unmixer, width, height };
    await walk(band.cells, job, unmixCell, { weight: side, context });
}
