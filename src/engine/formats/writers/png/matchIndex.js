import { MAX_MATCH_BYTES } from './symbols.js';

const WINDOW_BYTES = 32768;
const HASH_BITS = 14;

/** Hash tables of the latest index of each pixel and pair of pixels, with a chain for the pairs. */
export const createMatchIndex = (pixelCount) => ({
    latestPixels: new Int32Array(2 ** HASH_BITS),
    latestPairs: new Int32Array(2 ** HASH_BITS),
    previousPairs: new Int32Array(pixelCount),
    windowPixels: 0,
    maxMatchPixels: 0,
});

export function resetMatchIndex(matchIndex, { width, channelCount }) {
    matchIndex.latestPixels.fill(-1);
    matchIndex.latestPairs.fill(-1);
    matchIndex.windowPixels = ((WINDOW_BYTES - 1) / (channelCount + 1 / width)) | 0;
    matchIndex.maxMatchPixels = (MAX_MATCH_BYTES / channelCount) | 0;
}

const hashPixel = (pixel) => Math.imul(pixel, 0x9e3779b1) >>> (32 - HASH_BITS);
const hashPair = (first, second) => hashPixel(hashPixel(first) ^ second);

/** Adds the pixels from `start` up to `end`, except those inside a run. */
export function indexPixels({ latestPixels, latestPairs, previousPairs }, pixels, start, end) {
    for (let index = start; index < end && index < pixels.length - 1; index++) {
        const pixel = pixels[index];
        if (index > 0 && pixel === pixels[index - 1] && pixel === pixels[index + 1]) continue;
        const hash = hashPair(pixel, pixels[index + 1]);
        previousPairs[index] = latestPairs[hash];
        latestPairs[hash] = latestPixels[hashPixel(pixel)] = index;
    }
}

/** How many pixels from `start` repeat those from `source`, up to `maxLength`. */
export function measureMatch(pixels, source, start, maxLength) {
    let length = 0;
    while (length < maxLength && pixels[source + length] === pixels[start + length]) length++;
    return length;
}

/** Replaces `match`, a `{ source, length }` for the pixels from `start`, with any longer one. */
export function improveMatch(match, matchIndex, band, start, rowEnd) {
    const { latestPixels, latestPairs, previousPairs, windowPixels, maxMatchPixels } = matchIndex;
    const { pixels, width, searchDepth } = band;
    const windowStart = Math.max(0, start - windowPixels);
    const maxLength = Math.min(maxMatchPixels, rowEnd - start);

    const latestIndex = latestPixels[hashPixel(pixels[start])];
    if (latestIndex < windowStart) return;
    if (match.length === 0 && pixels[latestIndex] === pixels[start]) {
        match.source = latestIndex;
        match.length = 1;
    }
    if (maxLength === 1) return;

    let source = latestPairs[hashPair(pixels[start], pixels[start + 1])];
    for (let depth = 1; depth <= searchDepth && source >= windowStart; depth++) {
        if (match.length >= maxLength) return;
        if (pixels[source + match.length] === pixels[start + match.length]) {
            // A match stays within one row at its source too, since a filter byte separates rows.
            const limit = Math.min(maxLength, width - (source % width));
            const length = measureMatch(pixels, source, start, limit);
            if (length > match.length) {
                match.source = source;
                match.length = length;
            }
        }
        // The row above often has the longest match, so it ends a search that uses its full depth.
        source = depth === searchDepth - 1 ? start - width : previousPairs[source];
    }
}
