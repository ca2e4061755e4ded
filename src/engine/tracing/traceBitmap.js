import clamp from 'lodash/clamp.js';
import removeArtifactColors from './colors/removeArtifactColors.js';
import fitOutline from './curves/fitOutline.js';
import precisionFor from './curves/precisionFor.js';
import smoothGradualEdges from './curves/smoothGradualEdges.js';
import createContourFinder from './layers/createContourFinder.js';
import labelEnclosedAreas from './layers/labelEnclosedAreas.js';
import labelPixels from './layers/labelPixels.js';
import { addMargin, createEdgeTable, edgePixels } from './layers/pixelLists.js';
import removeSpecks from './layers/removeSpecks.js';
import settleBlends from './layers/settleBlends.js';
import stackLayers, { silhouetteLayer } from './layers/stackLayers.js';

const PROGRESS_BEFORE_FITTING = 0.8;
const REFERENCE_SIDE = 800;

// The curve tolerance in pixels, at smoothing 0 and 100.
const MIN_TOLERANCE = 0.1;
const MAX_TOLERANCE = 2.4;

// Noise makes specks, and makes a third color on an edge less believable.
const CLEAN = { stain: 3, shade: 4, edgeWidth: 2, doubtCost: 12, leastJitter: 0 };
const NOISY = { stain: 16, shade: 48, edgeWidth: 6, doubtCost: 24, leastJitter: 0.25 };

/** The `labels` of all pixels as indexes into `palette`, and the `edges` between labels. */
async function segmentBitmap(bitmap, palette, rules, tolerance, job) {
    const labels = await labelPixels(bitmap, palette, job);
    await settleBlends(bitmap, labels, palette, rules, job);
    const edges = await edgePixels(labels, job);
    const dot = (4 * tolerance) ** 2;
    const minAreas = { dot, stain: dot + rules.stain, shade: dot + rules.shade };
    await removeSpecks(labels, edges, palette, minAreas, job);
    return { labels, edges, palette };
}

async function segmentNoisyBitmap(bitmap, palette, tolerance, job) {
    const segmentation = await segmentBitmap(bitmap, palette, NOISY, tolerance, job);
    const reducedPalette = await removeArtifactColors(segmentation, job);
    if (reducedPalette.length === palette.length) return segmentation;
    return segmentBitmap(bitmap, reducedPalette, NOISY, tolerance, job);
}

/**
 * Traces `source` in the colors of `initialPalette`, or all of them in black if `isSilhouette`.
 * Returns layers `{ word, outlines }` from the bottom up, to be filled by the nonzero rule.
 */
export default async function traceBitmap(source, initialPalette, options, job) {
    const { smoothing, isSilhouette, isClean, hasEnclosedAreas } = options;
    const { leastJitter } = isClean ? CLEAN : NOISY;
    const tolerance = MIN_TOLERANCE * (MAX_TOLERANCE / MIN_TOLERANCE) ** (smoothing / 100);

    const background = initialPalette.filter(({ isGround }) => isGround).at(-1);
    const bitmap = await addMargin(source, background.word, job);
    const segmentation = isClean
        ? await segmentBitmap(bitmap, initialPalette, CLEAN, tolerance, job)
        : await segmentNoisyBitmap(bitmap, initialPalette, tolerance, job);
    const { labels, edges } = segmentation;
    const palette = hasEnclosedAreas
        ? await labelEnclosedAreas(segmentation, job)
        : segmentation.palette;
    const stack = isSilhouette
        ? [silhouetteLayer(palette)]
        : await stackLayers(labels, edges, palette, job);

    // Small pictures are enlarged the most, so their curves get a tighter tolerance.
    const sizeFactor = clamp(Math.max(source.width, source.height) / REFERENCE_SIDE, 0.65, 1);
    const edgeTable = await createEdgeTable(labels, edges, job);
    const findContours = createContourFinder(bitmap, labels, edgeTable, palette, job);
    const layers = [];
    for (const [index, { word, roles }] of stack.entries()) {
        job.report(
            PROGRESS_BEFORE_FITTING + ((1 - PROGRESS_BEFORE_FITTING) * index) / stack.length,
        );
        const outlines = [];
        for (const contour of await findContours(roles)) {
            if (!isClean) smoothGradualEdges(contour);
            const precision = precisionFor(contour, tolerance * sizeFactor, leastJitter);
            const outline = await fitOutline(contour, precision, job);
            if (outline) outlines.push(outline);
        }
        if (outlines.length > 0) layers.push({ word, outlines });
    }
    return layers;
}
