import { wordsOf } from '../bitmap.js';
import { rectOf } from '../geometry.js';

function firstVisible(words, from, to, step) {
    let at = from;
    while (at !== to && words[at] >> 24 === 0) at += step;
    return at;
}

/**
 * The smallest rectangle around a bitmap's pixels with alpha above 0, or null if all are clear.
 * A bitmap that is known to be `clearOutside` a rectangle is searched only there.
 */
export default async function visibleBounds(bitmap, job) {
    if (bitmap.opaque) return rectOf(bitmap);
    const area = bitmap.clearOutside ?? rectOf(bitmap);
    const words = wordsOf(bitmap);
    const end = area.x + area.width;
    let [left, right, top, bottom] = [end, area.x, bitmap.height, 0];
    await job.inBands(area, (from, to) => {
        for (let y = area.y + from; y < area.y + to; y++) {
            const row = y * bitmap.width;
            const first = firstVisible(words, row + area.x, row + end, 1) - row;
            if (first === end) continue;
            left = Math.min(left, first);
            right = firstVisible(words, row + end - 1, row + right - 1, -1) + 1 - row;
            top = Math.min(top, y);
            bottom = y + 1;
        }
    });
    return bottom ? { x: left, y: top, width: right - left, height: bottom - top } : null;
}
