import { wordsOf, wrapPixels } from '../bitmap.js';

// A mask is `{ width, height, data }` with one byte of coverage a pixel.

export const createMask = (width, height) =>
    wrapPixels(new Uint8Array(width * height), width, height);

export const wholeWordsOf = (bytes) =>
    new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);

/**
 * Gives `endOfRun(at, end)`: where the bytes first differ from the one at `at`. It strides over
 * even areas, which is what keeps the work on a mask to its edges.
 */
export function createRunFinder(bytes) {
    const words = wholeWordsOf(bytes);
    return (at, end) => findRunEnd(bytes, words, at, end);
}

/** createRunFinder without the closure, for hot loops. `words` is `wholeWordsOf(bytes)`. */
export function findRunEnd(bytes, words, at, end) {
    const value = bytes[at++];
    for (; at & 3; at++) if (at === end || bytes[at] !== value) return at;
    const four = value | (value << 8) | (value << 16) | (value << 24);
    const lastPair = (end >> 2) - 1;
    let word = at >> 2;
    while (word < lastPair && words[word] === four && words[word + 1] === four) word += 2;
    at = word << 2;
    while (at < end && bytes[at] === value) at++;
    return at;
}

function copyAlpha(words, at, end, bytes, offset) {
    const lastFour = end - 3;
    while (at < end) {
        const start = at;
        const alpha = words[at] >>> 24;
        if (alpha === 255) {
            for (; at < lastFour; at += 4) {
                if ((words[at] & words[at + 1] & words[at + 2] & words[at + 3]) >> 24 !== -1) break;
            }
            if (at > start) bytes.fill(255, start + offset, at + offset);
        } else if (alpha === 0) {
            for (; at < lastFour; at += 4) {
                if ((words[at] | words[at + 1] | words[at + 2] | words[at + 3]) >> 24 !== 0) break;
            }
        }
        if (at === start) bytes[offset + at++] = alpha;
    }
}

/** A bitmap's alpha, with `padding` clear pixels on every side. */
export async function alphaMask(bitmap, padding, job) {
    const { width, height, opaque } = bitmap;
    const [maskWidth, maskHeight] = [width + 2 * padding, height + 2 * padding];
    const mask = wrapPixels(
        job.createArray(Uint8Array, maskWidth * maskHeight),
        maskWidth,
        maskHeight,
    );
    const words = wordsOf(bitmap);
    await job.inBands(bitmap, (top, bottom) => {
        for (let y = top; y < bottom; y++) {
            const to = (y + padding) * mask.width + padding;
            if (opaque) mask.data.fill(255, to, to + width);
            else copyAlpha(words, y * width, (y + 1) * width, mask.data, to - y * width);
        }
    });
    return mask;
}

export async function invertMask({ width, height, data }, job) {
    const result = createMask(width, height);
    const endOf = createRunFinder(data);
    await job.inBands(result, (top, bottom) => {
        for (let at = top * width, end; at < bottom * width; at = end) {
            end = endOf(at, bottom * width);
            result.data.fill(255 - data[at], at, end);
        }
    });
    return result;
}
