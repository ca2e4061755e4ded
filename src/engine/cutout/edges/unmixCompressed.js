import { lumaOf, squaredDistance, wordOf } from '../colorWords.js';
import createMixTest from './createMixTest.js';
import findEdgeBand from './findEdgeBand.js';
import { pixelGrid } from './grids.js';
import redrawEdge from './redrawEdge.js';
import spreadColors from './spreadColors.js';

// Color is stored at half size, so the background's bleeds this far into the artwork.
const REACH = { outward: 1, inward: 4 };
const COLOR_LEEWAY = { slack: 40, bulge: 0.7 };
const LUMA_LEEWAY = 18;
// The share of a pixel's color that comes from its neighbors.
const BLEED = 0.8;
const RIPPLE = 20;
const RAY_SAMPLES = 6;

/** Averages the interior along a ray. Ripples die down away from the edge, so depth counts. */
function colorAlong(words, states, start, step) {
    const red = words[start] & 255;
    const green = (words[start] >> 8) & 255;
    const blue = (words[start] >> 16) & 255;
    let r = 0;
    let g = 0;
    let b = 0;
    let total = 0;
    for (let depth = 1, at = start; depth <= RAY_SAMPLES; depth++, at += 2 * step) {
        if (states[at] !== 0 || squaredDistance(words[at], red, green, blue) > RIPPLE ** 2) break;
        const weight = depth * depth;
        r += weight * (words[at] & 255);
        g += weight * ((words[at] >> 8) & 255);
        b += weight * ((words[at] >> 16) & 255);
        total += weight;
    }
    return wordOf(r / total, g / total, b / total);
}

/** Sharp edges in a lossy file, where brightness is nearly right and color is smeared. */
export default async function unmixCompressed(hardCut, { isFlat }, job) {
    const { color, distance } = hardCut;
    const grid = pixelGrid(hardCut);
    const band = await findEdgeBand(grid, hardCut, REACH, job);
    const groundLuma = lumaOf(wordOf(...color));
    const isNearMix = createMixTest(color, COLOR_LEEWAY);

    function isMixOf(word, solid) {
        const halfway = (lumaOf(solid) - groundLuma) / 2;
        const isBetween =
            Math.abs(lumaOf(word) - groundLuma - halfway) < Math.abs(halfway) + LUMA_LEEWAY;
        return isBetween && isNearMix(word, solid);
    }

    /** Even the middle of a thin line has some of the background's color, by how much is near. */
    function thinColor(at) {
        const word = grid.from[at];
        const luma = lumaOf(word) - groundLuma;
        if (Math.abs(luma) < 2 * LUMA_LEEWAY) return word;
        const steps = band.stepsFrom(at);
        let bare = 0;
        for (let index = 0; index < steps.length; index++) {
            const cover = (lumaOf(grid.from[at + steps[index]]) - groundLuma) / luma;
            if (cover > -0.2 && cover < 1) bare += 1 - cover;
        }
        const gain = 1 / (1 - (BLEED * bare) / steps.length);
        const restore = (level, ground) => ground + luma + gain * (level - ground - luma);
        return wordOf(
            restore(word & 255, color[0]),
            restore((word >> 8) & 255, color[1]),
            restore((word >> 16) & 255, color[2]),
        );
    }

    const interiorColor = (at, step) => colorAlong(grid.from, band.states, at, step);
    await spreadColors(grid, band, { color, isMixOf, interiorColor, thinColor }, job);
    await redrawEdge(grid, band, { color, distance, isFlat }, job);
}
