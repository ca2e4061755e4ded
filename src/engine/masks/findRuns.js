import clamp from 'lodash/clamp.js';
import sumBy from 'lodash/sumBy.js';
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

/**
 * The largest cube of opaque colors within a squared distance of one, whose side is a power of two.
 * A word lies in it if subtracting its `corner` leaves none of the bits of `beyond`.
 */
function cubeAround(color, limit) {
    for (let side = 128; ; side /= 2) {
        const lows = color.map((level) => clamp(level - (side >> 1), 0, 256 - side));
        const reaches = color.map((level, at) =>
            Math.max(level - lows[at], lows[at] + side - 1 - level),
        );
        if (sumBy(reaches, (reach) => reach * reach) > limit) continue;
        return {
            corner: lows[0] | (lows[1] << 8) | (lows[2] << 16) | (255 << 24),
            beyond: ~((side - 1) * 0x010101),
        };
    }
}

/** Passes over background that is in the cube, four pixels at a time, or that repeats. */
function skipCube(words, at, end, corner, beyond) {
    for (const last = end - 3; at < last; at += 4) {
        const all =
            (words[at] - corner) |
            (words[at + 1] - corner) |
            (words[at + 2] - corner) |
            (words[at + 3] - corner);
        if (all & beyond) break;
    }
    const previous = words[at - 1];
    while (at < end && words[at] === previous) at++;
    return at;
}

/** Passes over opaque artwork. Most pixels are settled by their green alone. */
function skipUnlike(words, at, end, red, green, blue, limit) {
    for (let previous = words[at - 1]; at < end; at++) {
        const word = words[at];
        if (word === previous) continue;
        previous = word;
        if (word >> 24 !== -1) break;
        const g = ((word >> 8) & 255) - green;
        if (g * g > limit) continue;
        const r = (word & 255) - red;
        const b = ((word >> 16) & 255) - blue;
        if (r * r + g * g + b * b <= limit) break;
    }
    return at;
}

function createRowScan(bitmap, [red, green, blue], limit) {
    const { width } = bitmap;
    const words = wordsOf(bitmap);
    const { corner, beyond } = cubeAround([red, green, blue], limit);

    function isUnlike(word) {
        const r = (word & 255) - red;
        const g = ((word >> 8) & 255) - green;
        const b = ((word >> 16) & 255) - blue;
        const squared = r * r + g * g + b * b;
        return (word >> 24 === -1 ? squared : squared * ((word >>> 24) / 255) ** 2) > limit;
    }

    return function scanRow(y, edges, count) {
        const first = y * width;
        const end = first + width;
        let isIn = false;
        for (let at = first; at < end;) {
            const word = words[at];
            if (isUnlike(word) !== isIn) {
                isIn = !isIn;
                edges[count++] = at - first;
            }
            at = isIn
                ? skipUnlike(words, at + 1, end, red, green, blue, limit)
                : skipCube(words, at + 1, end, corner, beyond);
        }
        return count;
    };
}

/** Where a bitmap, laid over a color `[red, green, blue]`, differs from it beyond a tolerance. */
export function runsUnlike(bitmap, color, tolerance, job) {
    const limit = Math.round(distanceFor(tolerance) ** 2);
    return collectRuns(bitmap, job, createRowScan(bitmap, color, limit));
}
