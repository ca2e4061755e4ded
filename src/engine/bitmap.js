// A bitmap is `{ width, height, data }` with four bytes a pixel: sRGB with straight alpha.
// A picture is a bitmap, or `{ width, height, handle }` for pixels that the raster service holds.
// Either has `opaque: true` where it is known to have no transparency.
// A bitmap may have `clearOutside`: a rectangle beyond which it is known to be clear.

/**
 * A bitmap or mask around `data`. In V8, objects that start with the same key share their field
 * types, so a leading `width` would be a float, as in a scaled size, and so would every index
 * computed from it. For the same reason, any object that a pixel loop reads starts with an array.
 */
export const wrapPixels = (data, width, height) => ({ data, width: width | 0, height: height | 0 });

export const createBitmap = (width, height) =>
    wrapPixels(new Uint8ClampedArray(width * height * 4), width, height);

export const isBitmap = (picture) => 'data' in picture;

/** The same memory with one number a pixel: red in the lowest byte, alpha in the highest. */
export const wordsOf = ({ data }) => new Int32Array(data.buffer, data.byteOffset, data.length / 4);

/** The mean of two words, rounded down, in all four bytes at once. */
export const averageBytes = (a, b) => ((a & b) + (((a ^ b) & 0xfefefefe) >>> 1)) | 0;

/** A copy of a rectangle, bit for bit. What lies outside the bitmap comes out clear. */
export async function cropBitmap(bitmap, rect, job) {
    const left = Math.max(0, rect.x);
    const right = Math.min(bitmap.width, rect.x + rect.width);
    const isInside =
        right - left === rect.width && rect.y >= 0 && rect.y + rect.height <= bitmap.height;
    const result = job.createBitmap(rect.width, rect.height, { isOverwritten: isInside });
    if (left >= right) return result;

    await job.inBands(rect, (top, bottom) => {
        const end = Math.min(bottom + rect.y, bitmap.height);
        for (let y = Math.max(0, top + rect.y); y < end; y++) {
            const row = y * bitmap.width;
            result.data.set(
                bitmap.data.subarray((row + left) * 4, (row + right) * 4),
                ((y - rect.y) * rect.width + left - rect.x) * 4,
            );
        }
    });
    return isInside && bitmap.opaque ? { ...result, opaque: true } : result;
}
