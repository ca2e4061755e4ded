import encodePng from '../../engine/formats/writers/png/encodePng.js';
import { imageDataOf } from './canvasPictures.js';
import encodeHeic from './encodeHeic.js';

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

/** A picture's file without metadata, or null where the format cannot hold it. */
export default async function encodeInBrowser(picture, { format, quality }, job) {
    if (format === 'heic') return encodeHeic(await job.pixelsOf(picture), job.signal);
    if (format === 'png') return encodePng(await job.pixelsOf(picture), job);
    const blob = await blobOf(picture, { type: `image/${format}`, quality: quality / 100 });
    return new Uint8Array(await blob.arrayBuffer());
}
