import { lumaOf, squaredDistance, wordOf } from '../colorWords.js';
import createThinColorEstimator from './createThinColorEstimator.js';
import findEdgeBand from './findEdgeBand.js';
import { pixelGrid } from './grids.js';
import isLinearMix, { createMixModel } from './isLinearMix.js';
import redrawEdge from './redrawEdge.js';
import spreadColors from './spreadColors.js';

// Color is stored at half size, so the background's bleeds this far into the artwork.
// The artwork's bleeds into narrow gaps in turn, so the band follows those to their end.
const REACH = { outward: 1, inward: 4, deepest: 10, maxClimbContrast: 120 };
const COLOR_LEEWAY = { slack: 40, bulge: 0.5 };
const LUMA_LEEWAY = 18;
// Ringing moves the background's color in any direction, by up to this share of the edge's contrast.
const RINGING_SHARE = 0.3;
const MAX_RINGING_DISTANCE = 90;
// A pixel that has the background's brightness may differ more, since color also bleeds into it.
const MAX_BLEED_LUMA_SHARE = 0.2;
const BLEED_LEEWAY = 1.4;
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
    const [red, green, blue] = color;
    const grid = pixelGrid(hardCut);
    const band = await findEdgeBand(grid, hardCut, REACH, job);
    const groundLuma = lumaOf(wordOf(...color));
    const mixModel = createMixModel(color, COLOR_LEEWAY);

    function isRinging(word, solid) {
        const lumaShare = Math.abs((lumaOf(word) - groundLuma) / (lumaOf(solid) - groundLuma));
        const leeway = lumaShare < MAX_BLEED_LUMA_SHARE ? BLEED_LEEWAY : 1;
        const contrast = Math.sqrt(squaredDistance(solid, red, green, blue));
        const maxDistance = leeway * Math.min(MAX_RINGING_DISTANCE, RINGING_SHARE * contrast);
        return squaredDistance(word, red, green, blue) < maxDistance * maxDistance;
    }

    function isMixOf(word, solid) {
        const halfway = (lumaOf(solid) - groundLuma) / 2;
        const isBetween =
            Math.abs(lumaOf(word) - groundLuma - halfway) < Math.abs(halfway) + LUMA_LEEWAY;
        return (isBetween && isLinearMix(word, solid, mixModel)) || isRinging(word, solid);
    }

    const thinColor = createThinColorEstimator(grid, band, { color, isMixOf });
    const interiorColor = (at, step) => colorAlong(grid.from, band.states, at, step);
    await spreadColors(grid, band, { color, isMixOf, interiorColor, thinColor }, job);
    await redrawEdge(grid, band, { color, distance, isFlat }, job);
}
