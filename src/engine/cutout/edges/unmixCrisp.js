import findEdgeBand from './findEdgeBand.js';
import { pixelGrid } from './grids.js';
import isLinearMix, { createMixModel } from './isLinearMix.js';
import { walk } from './pixelList.js';
import spreadColors from './spreadColors.js';
import unmixPixel, { createUnmixer } from './unmixPixel.js';

const REACH = { outward: 1, inward: 1, deepest: 2 };

/** Edges of a drawing: only the pixels right at the outline are mixed. */
export default async function unmixCrisp(hardCut, { noise, grain }, job) {
    const { color } = hardCut;
    const grid = pixelGrid(hardCut);
    const mixModel = createMixModel(color, { slack: 6 + noise + 2 * grain, bulge: 0.1 });
    const band = await findEdgeBand(grid, hardCut, REACH, job);
    await spreadColors(grid, band, { color, isMixOf: isLinearMix, mixModel }, job);
    const unmixer = createUnmixer(hardCut, { noise, grain: 2 * grain });
    await walk(band.cells, job, (index) => unmixPixel(index, grid.to[index], unmixer));
}
