import { wordsOf } from '../bitmap.js';
import { rectOf } from '../geometry.js';

function findVisibleIndex(words, start, end, step) {
    let index = start;
    for (; (end - index) * step >= 4; index += 4 * step) {
        const firstPair = words[index] | words[index + step];
        if ((firstPair | words[index + 2 * step] | words[index + 3 * step]) >> 24 !== 0) break;
    }
    while (index !== end && words[index] >> 24 === 0) index += step;
    return index;
}

/**
 * The smallest rectangle around a bitmap's pixels with alpha above 0, or null if all are clear.
 * A bitmap that is known to be `clearOutside` a rectangle is searched only there.
 */
export default async function visibleBounds(bitmap, job) {
    if (bitmap.opaque) return rectOf(bitmap);
    const area = bitmap.clearOutside ?? rectOf(bitmap);
    const words = wordsOf(bitmap);
    const areaRight = area.x + area.width;

    function findVisibleColumn(y, start, end, step) {
        const rowStart = y * bitmap.width;
        return (
            findVisibleIndex(words, (rowStart + start) | 0, (rowStart + end) | 0, step) - rowStart
        );
    }

    async function findVisibleRow(start, end, step) {
        let y = start;
        for (; y !== end && findVisibleColumn(y, area.x, areaRight, 1) === areaRight; y += step) {
            await job.breathe();
        }
        return y;
    }

    const areaBottom = area.y + area.height;
    const top = await findVisibleRow(area.y, areaBottom, 1);
    if (top === areaBottom) return null;
    const height = (await findVisibleRow(areaBottom - 1, top, -1)) + 1 - top;

    // Each row is read only up to the bounds found so far.
    let [left, right] = [areaRight, area.x];
    await job.inBands({ width: area.width, height }, (firstRow, endRow) => {
        for (let y = top + firstRow; y < top + endRow; y++) {
            left = findVisibleColumn(y, area.x, left, 1);
            right = findVisibleColumn(y, areaRight - 1, right - 1, -1) + 1;
        }
    });
    return { x: left, y: top, width: right - left, height };
}
