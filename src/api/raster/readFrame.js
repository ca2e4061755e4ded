import { createBitmap, wordsOf } from '../../engine/bitmap.js';

function swapRedAndBlue(pixels) {
    for (let index = 0; index < pixels.length; index++) {
        const pixel = pixels[index];
        pixels[index] = (pixel & 0xff00ff00) | (((pixel << 16) | (pixel >>> 16)) & 0x00ff00ff);
    }
}

/** A VideoFrame as a bitmap, with one copy (a canvas makes two) and no color or alpha conversion. */
export default async function readFrame(frame, allocate = createBitmap) {
    const bitmap = allocate(frame.visibleRect.width, frame.visibleRect.height);
    await frame.copyTo(bitmap.data);
    if (frame.format.startsWith('BGR')) swapRedAndBlue(wordsOf(bitmap));
    return bitmap;
}
