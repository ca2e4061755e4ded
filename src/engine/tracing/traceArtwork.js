import { createBitmap, wordsOf } from '../bitmap.js';
import { rgbaToHex } from '../color.js';
import { colorOfWord, wordOf } from '../cutout/colorWords.js';
import { scaling } from '../geometry.js';
import { alphaMask } from '../masks/byteMask.js';
import { shrunk } from '../render/artwork.js';
import choosePalette, { SHAPE_PALETTE } from './colors/choosePalette.js';
import surveyColors from './colors/surveyColors.js';
import { estimateEdges } from './layers/labelPixels.js';
import { mapOutlines } from './outlines.js';
import traceBitmap from './traceBitmap.js';

// In multiples of the pixels that the device redraws at once. Flat areas cost little: it is the
// edges, above all a photo's, that take time and make the file large.
const MOST_PIXELS = 12;
const MOST_NOISY_PIXELS = 6;
const MOST_EDGES = 0.25;
const SILHOUETTE_INKS = 12;

/** Traces the shape that a one-byte mask describes. */
export async function traceMask(mask, smoothing, job) {
    const bitmap = createBitmap(mask.width, mask.height);
    const words = wordsOf(bitmap);
    await job.inBands(mask, (top, bottom) => {
        for (let at = top * mask.width; at < bottom * mask.width; at++)
            words[at] = mask.data[at] << 24;
    });
    return traceBitmap(
        bitmap,
        SHAPE_PALETTE,
        { smoothing, isSilhouette: true, isClean: true },
        job,
    );
}

/** Layers `{ color, outlines }` in the artwork's pixels, bottom first, without the `background`. */
export default async function traceArtwork(artwork, background, { mode, colors, smoothing }, job) {
    const { draftPixels } = job.limits;
    const isSilhouette = mode === 'silhouette';
    let bitmap = null;

    async function shrinkTo(pixels) {
        if (bitmap && bitmap.width * bitmap.height <= pixels) return;
        bitmap = await job.pixelsOf((await shrunk(artwork, pixels, job)).picture);
    }

    async function traceColors() {
        const survey = await surveyColors(bitmap, job);
        const { isClean } = survey;
        const grounds = background ? [0, wordOf(...background)] : [0];
        const most = isSilhouette ? SILHOUETTE_INKS : colors;
        const palette = await choosePalette(survey, grounds, most, job);
        if (!isClean) await shrinkTo(MOST_NOISY_PIXELS * draftPixels);
        for (let round = 0; round < 2; round++) {
            const excess = (await estimateEdges(bitmap, palette, job)) / (MOST_EDGES * draftPixels);
            if (excess <= 1) break;
            await shrinkTo((bitmap.width * bitmap.height) / excess);
        }
        return traceBitmap(bitmap, palette, { smoothing, isSilhouette, isClean }, job);
    }

    await shrinkTo(MOST_PIXELS * draftPixels);
    const layers =
        isSilhouette && !background
            ? await traceMask(await alphaMask(bitmap, 0, job), smoothing, job)
            : await traceColors();
    const toArtwork = scaling(artwork.width / bitmap.width, artwork.height / bitmap.height);
    return layers.map(({ word, outlines }) => ({
        color: rgbaToHex([...colorOfWord(word), word >>> 24]),
        outlines: mapOutlines(outlines, toArtwork),
    }));
}
