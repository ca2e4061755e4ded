import clamp from 'lodash/clamp.js';
import { cropBitmap } from '../bitmap.js';
import fitOutline from './curves/fitOutline.js';
import precisionFor from './curves/precisionFor.js';
import createContourFinder from './layers/createContourFinder.js';
import labelPixels from './layers/labelPixels.js';
import { edgePixels, withMargin } from './layers/pixelLists.js';
import removeSpecks from './layers/removeSpecks.js';
import settleBlends from './layers/settleBlends.js';
import stackLayers, { silhouetteLayer } from './layers/stackLayers.js';

const PREPARED_SHARE = 0.8;
const USUAL_SIDE = 800;

// In pixels, at no smoothing and at the most.
const FINEST_TOLERANCE = 0.1;
const COARSEST_TOLERANCE = 2.4;

// Noise makes specks, and makes a third color on an edge less believable.
const CLEAN = { stain: 3, shade: 4, edgeWidth: 2, doubtCost: 12, leastJitter: 0 };
const NOISY = { stain: 16, shade: 48, edgeWidth: 6, doubtCost: 24, leastJitter: 0.25 };

/**
 * Traces a bitmap in the colors of a palette, or all of them in black if it `isSilhouette`. Gives
 * layers `{ word, outlines }` from the bottom up, to be filled by the nonzero rule.
 */
export default async function traceBitmap(source, palette, options, job) {
    const { smoothing, isSilhouette, isClean } = options;
    const rules = isClean ? CLEAN : NOISY;
    const tolerance =
        FINEST_TOLERANCE * (COARSEST_TOLERANCE / FINEST_TOLERANCE) ** (smoothing / 100);

    const bitmap = await cropBitmap(source, withMargin(source), job);
    const labels = await labelPixels(bitmap, palette, job);
    await settleBlends(bitmap, labels, palette, rules, job);
    const edges = await edgePixels(labels, job);
    const dot = (4 * tolerance) ** 2;
    const leastArea = { dot, stain: dot + rules.stain, shade: dot + rules.shade };
    await removeSpecks(labels, edges, palette, leastArea, job);
    const stack = isSilhouette
        ? [silhouetteLayer(palette)]
        : await stackLayers(labels, edges, palette, job);

    // A small picture will be enlarged the most, and its curves keep closer.
    const closer = clamp(Math.max(source.width, source.height) / USUAL_SIDE, 0.65, 1);
    const contoursOf = createContourFinder(bitmap, labels, edges, palette, job);
    const layers = [];
    for (const [index, { word, roles }] of stack.entries()) {
        job.report(PREPARED_SHARE + ((1 - PREPARED_SHARE) * index) / stack.length);
        const outlines = [];
        for (const contour of await contoursOf(roles)) {
            const outline = await fitOutline(
                contour,
                precisionFor(contour, tolerance * closer, rules.leastJitter),
                job,
            );
            if (outline) outlines.push(outline);
        }
        if (outlines.length > 0) layers.push({ word, outlines });
    }
    return layers;
}
