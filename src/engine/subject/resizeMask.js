import clamp from 'lodash/clamp.js';
import { wrapPixels } from '../bitmap.js';
import { rectOf } from '../geometry.js';

/** Returns the centers of `count` equal parts of a span, as coordinates clamped to `limit` pixels. */
const getSampleCoordinates = (start, length, count, limit) =>
    Float32Array.from({ length: count }, (_, index) =>
        clamp(start + ((index + 0.5) * length) / count - 0.5, 0, limit - 1),
    );

/** Resamples `region` of a one-byte mask to another size, bilinearly. */
export default async function resizeMask(mask, { width, height }, job, region = rectOf(mask)) {
    const columns = getSampleCoordinates(region.x, region.width, width, mask.width);
    const rows = getSampleCoordinates(region.y, region.height, height, mask.height);
    const from = mask.data;
    const data = new Uint8Array(width * height);
    await job.inBands({ width, height }, (top, bottom) => {
        for (let y = top; y < bottom; y++) {
            const above = Math.floor(rows[y]) * mask.width;
            const below = Math.ceil(rows[y]) * mask.width;
            const down = rows[y] % 1;
            for (let x = 0; x < width; x++) {
                const left = columns[x] | 0;
                const across = columns[x] - left;
                const right = across ? left + 1 : left;
                const upper = from[above + left] * (1 - across) + from[above + right] * across;
                const lower = from[below + left] * (1 - across) + from[below + right] * across;
                data[y * width + x] = upper + (lower - upper) * down + 0.5;
            }
        }
    });
    return wrapPixels(data, width, height);
}
