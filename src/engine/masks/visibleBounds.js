import { wordsOf } from '../bitmap.js';
import { rectOf } from '../geometry.js';

function firstVisible(words, from, to, step) {
    let at = from;
    while (at !== to && words[at] >> 24 === 0) at += step;
    return at;
}

/** The smallest rectangle around a bitmap's pixels with alpha above 0, or null if all are clear. */
export default async function visibleBounds(bitmap, job) {
    if (bitmap.opaque) return rectOf(bitmap);
    const { width, height } = bitmap;
    const words = wordsOf(bitmap);
    let [left, right, top, bottom] = [width, 0, height, 0];
    await job.inBands(bitmap, (from, to) => {
        for (let y = from; y < to; y++) {
            const row = y * width;
            const first = firstVisible(words, row, row + width, 1) - row;
            if (first === width) continue;
            left = Math.min(left, first);
            right = firstVisible(words, row + width - 1, row + right - 1, -1) + 1 - row;
            top = Math.min(top, y);
            bottom = y + 1;
        }
    });
    return bottom ? { x: left, y: top, width: right - left, height: bottom - top } : null;
}
