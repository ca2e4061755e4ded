import chunk from 'lodash/chunk.js';
import { mapPoint, pixelsTouched } from '../geometry.js';

export const FULL_MARK = 127;

function segmentsOf({ points, radius, erase, remove }, matrix) {
    const mapped = chunk(points, 2).map(([x, y]) => mapPoint(matrix, { x, y }));
    const brush = {
        // Half a pixel more, across which the stroke's edge fades.
        reach: radius * Math.hypot(matrix[0], matrix[1]) + 0.5,
        sign: erase ? 0 : remove ? -1 : 1,
    };
    return mapped.map((to, index) => ({ ...brush, from: mapped[index - 1] ?? to, to }));
}

function boundsOf(segments) {
    let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
    for (const { from, to, reach } of segments) {
        left = Math.min(left, from.x - reach, to.x - reach);
        top = Math.min(top, from.y - reach, to.y - reach);
        right = Math.max(right, from.x + reach, to.x + reach);
        bottom = Math.max(bottom, from.y + reach, to.y + reach);
    }
    return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Painting twice changes nothing more, so the joints of a stroke stay as smooth as its sides. */
function painted(mark, sign, cover) {
    if (sign === 0) return Math.sign(mark) * Math.min(Math.abs(mark), FULL_MARK - cover);
    if (mark * sign >= 0) return sign * Math.max(mark * sign, cover);
    return cover > FULL_MARK / 2 ? sign * cover : mark;
}

/** A pixel's distance from the stroke's edge says how many after it are on the same side. */
function paintRow(marks, { from, to, reach, sign }, y, left, right) {
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    const squaredLength = dx * dx + dy * dy || 1;
    const row = (y - marks.y) * marks.width - marks.x;
    const down = y + 0.5 - from.y;
    for (let x = left; x < right;) {
        const across = x + 0.5 - from.x;
        const along = Math.min(1, Math.max(0, (across * dx + down * dy) / squaredLength));
        const depth = reach - Math.sqrt((across - along * dx) ** 2 + (down - along * dy) ** 2);
        const end = Math.min(right, x + Math.max(1, Math.floor(Math.abs(depth))));
        if (depth >= 1) marks.data.fill(sign * FULL_MARK, row + x, row + end);
        else if (depth > 0)
            marks.data[row + x] = painted(marks.data[row + x], sign, depth * FULL_MARK);
        x = end;
    }
}

/**
 * What brush strokes, mapped by a matrix, leave on a picture of this size: the rectangle that they
 * touch, with `data` from FULL_MARK (protected) through 0 to -FULL_MARK (removed).
 */
export default async function paintMarks(strokes, matrix, size, job) {
    const segments = strokes.flatMap((stroke) => segmentsOf(stroke, matrix));
    const rect = pixelsTouched(boundsOf(segments), size);
    const marks = { ...rect, data: new Int8Array(rect.width * rect.height) };
    for (const segment of segments) {
        const part = pixelsTouched(boundsOf([segment]), size);
        await job.inBands(part, (top, bottom) => {
            for (let y = top; y < bottom; y++) {
                paintRow(marks, segment, part.y + y, part.x, part.x + part.width);
            }
        });
    }
    return marks;
}
