import { createBitmap, wordsOf } from '../bitmap.js';
import { createRunFinder } from '../masks/byteMask.js';
import { SHAPE_PALETTE } from './colors/choosePalette.js';
import traceBitmap from './traceBitmap.js';

/** Traces the shape that a one-byte mask describes, as one black layer. */
export default async function traceMask(mask, smoothing, job) {
    const { width, height, data } = mask;
    const bitmap = createBitmap(width, height);
    const words = wordsOf(bitmap);
    const findRunEnd = createRunFinder(data);
    await job.inBands(mask, (top, bottom) => {
        for (let start = top * width, end; start < bottom * width; start = end) {
            end = findRunEnd(start, bottom * width);
            words.fill(data[start] << 24, start, end);
        }
    });
    const options = { smoothing, isSilhouette: true, isClean: true };
    return traceBitmap(bitmap, SHAPE_PALETTE, options, job);
}
