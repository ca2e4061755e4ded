import times from 'lodash/times.js';
import { createBitmap, isBitmap } from '../../engine/bitmap.js';
import { translation } from '../../engine/geometry.js';
import { canvasOf, imageDataOf, read } from './canvasPictures.js';
import encodeHeic from './encodeHeic.js';
import unfilteredPng from './unfilteredPng.js';

const [SAMPLE_STRIPS, STRIP_ROWS] = [8, 8];
const WORTH_THE_TIME = 0.92;

/** Through a bitmap renderer, which keeps the colors of half-clear pixels; a 2D canvas does not. */
async function blobOf(picture, options) {
    const canvas = new OffscreenCanvas(picture.width, picture.height);
    const renderer = canvas.getContext('bitmaprenderer');
    const image = picture.handle
        ? await createImageBitmap(picture.handle)
        : await createImageBitmap(imageDataOf(picture), { premultiplyAlpha: 'none' });
    renderer.transferFromImageBitmap(image);
    try {
        return await canvas.convertToBlob(options);
    } finally {
        // Releases `image`. Passing null would allocate and clear a bitmap of the full size.
        renderer.transferFromImageBitmap(await createImageBitmap(new ImageData(1, 1)));
    }
}

async function encodeOnCanvas(picture, { format, quality = 100 }) {
    const blob = await blobOf(picture, { type: `image/${format}`, quality: quality / 100 });
    return new Uint8Array(await blob.arrayBuffer());
}

async function rowsOf(picture, top, height) {
    const { width, data } = picture;
    if (data) return data.subarray(top * width * 4, (top + height) * width * 4);
    const layers = [{ type: 'picture', picture, matrix: translation(0, -top) }];
    const canvas = await canvasOf({ width, height, layers });
    return canvas.getContext('2d').getImageData(0, 0, width, height).data;
}

/** Strips from all over a picture, as one small bitmap. */
async function sampleOf(picture) {
    const rows = Math.min(STRIP_ROWS, picture.height);
    const sample = createBitmap(picture.width, SAMPLE_STRIPS * rows);
    for (const index of times(SAMPLE_STRIPS)) {
        const top = Math.floor(((picture.height - rows) * (index + 0.5)) / SAMPLE_STRIPS);
        const strip = await rowsOf(picture, top, rows);
        sample.data.set(strip, index * strip.length);
    }
    return sample;
}

const bitmapOf = (picture) => (isBitmap(picture) ? picture : read(picture));

/**
 * The browser's PNG encoder takes a third of zlib's time and suits photos, but leaves drawings
 * half again as large. A sample through both tells which kind a picture is.
 */
async function isDrawing(picture) {
    const sample = await sampleOf(picture);
    const quick = await encodeOnCanvas(sample, { format: 'png' });
    return (await unfilteredPng(sample)).length < quick.length * WORTH_THE_TIME;
}

/** A picture's file without metadata, or null where the format cannot hold it. */
export default async function encodeInBrowser(picture, options) {
    const { format, signal } = options;
    if (format === 'heic') return encodeHeic(await bitmapOf(picture), signal);
    if (format === 'png' && (await isDrawing(picture))) {
        return unfilteredPng(await bitmapOf(picture));
    }
    return encodeOnCanvas(picture, options);
}
