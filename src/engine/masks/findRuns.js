import { wordsOf } from '../bitmap.js';
import { alphaMask, createRunFinder } from './byteMask.js';
import { collectRuns } from './runs.js';

const LARGEST_DISTANCE = Math.hypot(255, 255, 255);

/** The RGB distance that a tolerance from 0 to 100 allows. */
export const distanceFor = (tolerance) => (tolerance / 100) * LARGEST_DISTANCE;

/** Where a one-byte mask is at `least` this value. */
export function runsOfMask(mask, least, job) {
    const { width, data } = mask;
    const endOfRun = createRunFinder(data);
    return collectRuns(mask, job, (y, edges, count) => {
        const first = y * width;
        for (let at = first, end = first + width; at < end;) {
            const value = data[at];
            if (value >= least !== (count % 2 === 1)) edges[count++] = at - first;
            at = value === 0 || value === 255 ? endOfRun(at, end) : at + 1;
        }
        return count;
    });
}

/** Where a bitmap's alpha is at `least` this value. */
export const runsOfAlpha = async (bitmap, least, job) =>
    runsOfMask(await alphaMask(bitmap, 0, job), least, job);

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
