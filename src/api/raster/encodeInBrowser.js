import { imageDataOf } from './canvasPictures.js';

/** Through a bitmap renderer, which keeps the colors of half-clear pixels; a 2D canvas does not. */
export async function blobOf(picture, options) {
    const canvas = new OffscreenCanvas(picture.width, picture.height);
    const image = picture.handle
        ? await createImageBitmap(picture.handle)
        : await createImageBitmap(imageDataOf(picture), { premultiplyAlpha: 'none' });
    canvas.getContext('bitmaprenderer').transferFromImageBitmap(image);
    return canvas.convertToBlob(options);
}

export default async function encodeInBrowser(picture, { format, quality }) {
    const blob = await blobOf(picture, { type: `image/${format}`, quality: quality / 100 });
    return new Uint8Array(await blob.arrayBuffer());
}
