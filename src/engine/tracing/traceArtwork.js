import { rgbaToHex } from '../color.js';
import { colorOfWord, wordOf } from '../cutout/colorWords.js';
import { scaling } from '../geometry.js';
import { alphaMask } from '../masks/byteMask.js';
import { distanceFor } from '../masks/findRuns.js';
import { shrunk } from '../render/artwork.js';
import choosePalette, { measureDroppedShare } from './colors/choosePalette.js';
import surveyColors from './colors/surveyColors.js';
import { estimateEdges } from './layers/labelPixels.js';
import { createRectOutline, mapOutlines } from './outlines.js';
import restoreBackground from './restoreBackground.js';
import traceBitmap from './traceBitmap.js';
import traceMask from './traceMask.js';

// Size limits in multiples of `limits.draftPixels`. Time and file size depend mostly on the number
// of edge pixels, so that has its own limit.
const MAX_PIXELS_RATIO = 12;
const MAX_NOISY_PIXELS_RATIO = 6;
const MAX_EDGES_RATIO = 0.25;
const MAX_DOWNSCALE_STEPS = 2;

const SILHOUETTE_COLOR_COUNT = 12;
const MAX_DROPPED_SHARE = 0.002;

const countPixels = ({ width, height }) => width * height;

async function readDownscaled(artwork, maxPixels, job) {
    return job.pixelsOf((await shrunk(artwork, maxPixels, job)).picture);
}

/** Adds the `bitmap`, `survey` and `palette` to `{ artwork, background, hasEnclosedAreas }`. */
async function analyzeColors(input, { mode, colors }, job) {
    const { artwork, background, hasEnclosedAreas } = input;
    const bitmap = await readDownscaled(artwork, MAX_PIXELS_RATIO * job.limits.draftPixels, job);
    const survey = await surveyColors(
        bitmap,
        { isJpeg: artwork.facts.file.format === 'jpeg' },
        job,
    );
    const groundWords = background ? [0, wordOf(...background)] : [0];
    const colorCount = mode === 'silhouette' ? SILHOUETTE_COLOR_COUNT : colors;
    const inkCount = hasEnclosedAreas ? colorCount - 1 : colorCount;
    const palette = await choosePalette(survey, groundWords, inkCount, job);
    return { ...input, bitmap, survey, palette };
}

/** The analysis of an Auto cut-out's source pixels, or null if the cut-out itself traces better. */
async function analyzeSourceColors(cutOut, pipeline, job) {
    if (countPixels(cutOut) > MAX_NOISY_PIXELS_RATIO * job.limits.draftPixels) return null;
    const input = await restoreBackground(cutOut, pipeline, job);
    if (!input) return null;
    const analysis = await analyzeColors(input, pipeline.vectorize, job);
    const droppedShare = await measureDroppedShare(
        analysis,
        distanceFor(pipeline.bg.tolerance),
        job,
    );
    return droppedShare > MAX_DROPPED_SHARE ? null : analysis;
}

async function traceColors(analysis, { mode, smoothing }, job) {
    const { artwork, survey, palette, hasEnclosedAreas } = analysis;
    const { draftPixels } = job.limits;
    const { isClean } = survey;
    let { bitmap } = analysis;
    if (!isClean && countPixels(bitmap) > MAX_NOISY_PIXELS_RATIO * draftPixels) {
        bitmap = await readDownscaled(artwork, MAX_NOISY_PIXELS_RATIO * draftPixels, job);
    }
    for (let step = 0; step < MAX_DOWNSCALE_STEPS; step++) {
        const edgeCount = await estimateEdges(bitmap, palette, job);
        const excess = edgeCount / (MAX_EDGES_RATIO * draftPixels);
        if (excess <= 1) break;
        bitmap = await readDownscaled(artwork, countPixels(bitmap) / excess, job);
    }
    const options = { smoothing, isSilhouette: mode === 'silhouette', isClean, hasEnclosedAreas };
    return { size: bitmap, layers: await traceBitmap(bitmap, palette, options, job) };
}

async function traceAlpha(artwork, { smoothing }, job) {
    const bitmap = await readDownscaled(artwork, MAX_PIXELS_RATIO * job.limits.draftPixels, job);
    const mask = await alphaMask(bitmap, 0, job);
    return { size: mask, layers: await traceMask(mask, smoothing, job) };
}

async function traceLayers(artwork, background, pipeline, job) {
    const { vectorize } = pipeline;
    const sourceAnalysis = await analyzeSourceColors(artwork, pipeline, job);
    if (sourceAnalysis) return traceColors(sourceAnalysis, vectorize, job);
    if (vectorize.mode === 'silhouette' && !background) return traceAlpha(artwork, vectorize, job);
    const analysis = await analyzeColors({ artwork, background }, vectorize, job);
    return traceColors(analysis, vectorize, job);
}

/** Layers `{ color, outlines }` in the artwork's pixels, bottom first, without the `background`. */
export default async function traceArtwork(artwork, background, pipeline, job) {
    const { size, layers } = await traceLayers(artwork, background, pipeline, job);
    if (artwork.picture.opaque && !background && layers.length > 0) {
        // Otherwise a notch would show wherever two colors meet on the picture's border.
        layers[0].outlines = [createRectOutline(size)];
    }
    const toArtwork = scaling(artwork.width / size.width, artwork.height / size.height);
    return layers.map(({ word, outlines }) => ({
        color: rgbaToHex([...colorOfWord(word), word >>> 24]),
        outlines: mapOutlines(outlines, toArtwork),
    }));
}
