import createMixTest from './createMixTest.js';
import createUnmixer from './createUnmixer.js';
import findEdgeBand from './findEdgeBand.js';
import { pixelGrid } from './grids.js';
import { walk } from './pixelList.js';
import spreadColors from './spreadColors.js';

const REACH = { outward: 1, inward: 1, deepest: 2 };

/** Edges of a drawing: only the pixels right at the outline are mixed. */
export default async function unmixCrisp(hardCut, { noise, grain }, job) {
    const { color } = hardCut;
    const grid = pixelGrid(hardCut);
    const isMixOf = createMixTest(color, { slack: 6 + noise + 2 * grain, bulge: 0.1 });
    const band = await findEdgeBand(grid, hardCut, REACH, job);
    await spreadColors(grid, band, { color, isMixOf }, job);
    const unmix = createUnmixer(hardCut, 2 * grain, () => noise);
    await walk(band.cells, job, (at) => unmix(at, grid.to[at]));
}
