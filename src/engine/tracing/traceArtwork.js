import { rgbaToHex } from '../color.js';
import { colorOfWord } from '../cutout/colorWords.js';
import { scaling } from '../geometry.js';
import { shrunk } from '../render/artwork.js';
import choosePalette, { SHAPE_PALETTE } from './colors/choosePalette.js';
import surveyColors from './colors/surveyColors.js';
import { mapOutlines } from './outlines.js';
import traceBitmap from './traceBitmap.js';
import { createBitmap, wordsOf } from '../bitmap.js';
import { alphaMask } from '../masks/byteMask.js';

// In multiples of the pixels that the device redraws at once. Flat areas cost little, so it is
// the busy pixels of a photo that bound the time and the size of the file.
const MOST_PIXELS = 12;
const MOST_BUSY_PIXELS = 1.5;
const SILHOUETTE_INKS = 12;

const opaqueWord = ([red, green, blue]) => red | (green << 8) | (blue << 16) | (255 << 24);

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

/** Layers `{ color, outlines }` in pixels of the artwork, bottom first, without the `background`. */
export default async function traceArtwork(artwork, background, { mode, colors, smoothing }, job) {
    const { draftPixels } = job.limits;
    const isSilhouette = mode === 'silhouette';
    const within = async (pixels) => job.pixelsOf((await shrunk(artwork, pixels, job)).picture);
    let bitmap = await within(MOST_PIXELS * draftPixels);

    async function traceColors() {
        let survey = await surveyColors(bitmap, job);
        const excess = survey.busyPixels / (MOST_BUSY_PIXELS * draftPixels);
        if (excess > 1) {
            bitmap = await within((bitmap.width * bitmap.height) / excess);
            survey = await surveyColors(bitmap, job);
        }
        const grounds = background ? [0, opaqueWord(background)] : [0];
        const palette = await choosePalette(
            survey,
            grounds,
            isSilhouette ? SILHOUETTE_INKS : colors,
            job,
        );
        return traceBitmap(
            bitmap,
            palette,
            { smoothing, isSilhouette, isClean: survey.isClean },
            job,
        );
    }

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
