import withSubjectMasks from '../../src/engine/subject/withSubjectMasks.js';
import { createNodeEngine, requestFor } from './nodeEngine.js';
import { decodeWithSharp, drawShapes } from './pictures.js';

/** Returns the pixels of the PNG that `changes` save, with masks found as the app finds them. */
export async function exportCutOut(picture, changes, segmenter, engine = createNodeEngine()) {
    const request = { ...(await requestFor(picture, changes)), output: { format: 'png' } };
    const { bytes } = await withSubjectMasks(engine, segmenter).run('exportPicture', request);
    return decodeWithSharp(bytes);
}

/** Draws SVG `shapes` on green and blue stripes, a background that Auto cannot remove. */
export const drawOnStripes = (width, height, shapes) =>
    drawShapes(
        width,
        height,
        `<pattern id="stripes" width="12" height="12" patternUnits="userSpaceOnUse">
            <rect width="12" height="12" fill="#288c50"/><rect width="6" height="12" fill="#2864b4"/>
        </pattern>
        <rect width="${width}" height="${height}" fill="url(#stripes)"/>${shapes}`,
    );

export function getAlphaChannel({ data }) {
    const alphas = new Uint8Array(data.length / 4);
    for (let index = 0; index < alphas.length; index++) alphas[index] = data[4 * index + 3];
    return alphas;
}

/** Computes the intersection over union of two one-byte masks, each thresholded at half. */
export function computeIoU(actual, expected) {
    let intersection = 0;
    let union = 0;
    for (let index = 0; index < expected.length; index++) {
        if (actual[index] > 127 && expected[index] > 127) intersection++;
        if (actual[index] > 127 || expected[index] > 127) union++;
    }
    return intersection / union;
}

/** Computes the mean absolute difference of two one-byte masks, in levels of 255. */
export const computeAlphaError = (actual, expected) =>
    expected.reduce((sum, alpha, index) => sum + Math.abs(alpha - actual[index]), 0) /
    expected.length;
