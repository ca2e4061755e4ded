import { createBitmap } from '../../engine/bitmap.js';
import { viewOf } from '../../engine/formats/containers/binary.js';

function swapRedAndBlue(view, start, end) {
    // Read as big-endian and rotated by one byte, BGRA is RGBA.
    for (let offset = start; offset < end; offset = (offset + 4) | 0) {
        const pixel = view.getInt32(offset);
        view.setInt32(offset, (pixel >>> 8) | (pixel << 24), true);
    }
}

/** A VideoFrame as a bitmap, with one copy (a canvas makes two) and no color or alpha conversion. */
export default async function readFrame(frame, allocate = createBitmap) {
    const bitmap = allocate(frame.visibleRect.width, frame.visibleRect.height, {
        isOverwritten: true,
    });
    await frame.copyTo(bitmap.data);
    if (!frame.format.startsWith('BGR')) return bitmap;
    const view = viewOf(bitmap.data);
    const rowBytes = 4 * bitmap.width;
    for (let y = 0; y < bitmap.height; y++) swapRedAndBlue(view, y * rowBytes, (y + 1) * rowBytes);
    return bitmap;
}
