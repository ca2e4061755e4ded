import { wordsOf } from '../bitmap.js';
import { collectRuns } from './runs.js';

const LARGEST_DISTANCE = Math.hypot(255, 255, 255);

/** The RGB distance that a tolerance from 0 to 100 allows. */
export const distanceFor = (tolerance) => (tolerance / 100) * LARGEST_DISTANCE;

function runsOfBytes(size, data, stride, least, job) {
    const { width } = size;
    return collectRuns(size, job, (y, edges, count) => {
        let isIn = false;
        for (let x = 0, at = (y * width + 1) * stride - 1; x < width; x++, at += stride) {
            if (data[at] >= least === isIn) continue;
            isIn = !isIn;
            edges[count++] = x;
        }
        return count;
    });
}

/** Where a one-byte mask `{ width, height, data }` is at `least` this value. */
export const runsOfMask = (mask, least, job) => runsOfBytes(mask, mask.data, 1, least, job);

/** Where a bitmap's alpha is at `least` this value. */
export const runsOfAlpha = (bitmap, least, job) => runsOfBytes(bitmap, bitmap.data, 4, least, job);

function scanUnlike(words, first, width, red, green, blue, limit, edges, count) {
    let isIn = false;
    let previous = 0;
    for (let at = first, end = first + width; at < end; at++) {
        const word = words[at];
        if (word === previous) continue;
        previous = word;
        const r = (word & 255) - red;
        const g = ((word >> 8) & 255) - green;
        const b = ((word >> 16) & 255) - blue;
        const squared = r * r + g * g + b * b;
        const isUnlike =
            word >> 24 === -1 ? squared > limit : squared * ((word >>> 24) / 255) ** 2 > limit;
        if (isUnlike === isIn) continue;
        isIn = isUnlike;
        edges[count++] = at - first;
    }
    return count;
}

/** Where a bitmap, laid over a color `[red, green, blue]`, differs from it beyond a tolerance. */
export function runsUnlike(bitmap, [red, green, blue], tolerance, job) {
    const { width } = bitmap;
    const words = wordsOf(bitmap);
    const limit = Math.round(distanceFor(tolerance) ** 2);
    return collectRuns(bitmap, job, (y, edges, count) =>
        scanUnlike(words, y * width, width, red, green, blue, limit, edges, count),
    );
}
