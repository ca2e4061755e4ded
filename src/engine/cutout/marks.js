import { wordsOf } from '../bitmap.js';
import { createRunFinder } from '../masks/byteMask.js';
import { withAlpha } from './colorWords.js';
import { FULL_MARK } from './paintMarks.js';

/** Whether a Protect mark lies on a stretch of a row. */
export function protectsAny({ x, y, width, height, data }, row, left, right) {
    if (row < y || row >= y + height) return false;
    const end = Math.min(width, right - x);
    for (let column = Math.max(0, left - x); column < end; column++) {
        if (data[(row - y) * width + column] > 0) return true;
    }
    return false;
}

function marked(word, original, share) {
    if (share < 0) return withAlpha(word, (1 + share) * (word >>> 24));
    const alpha = share * (original >>> 24);
    return alpha > word >>> 24 ? withAlpha(original, alpha) : word;
}

/** Restores the source's pixels under Protect marks, and clears the cut under Remove marks. */
export function applyMarks(cut, source, marks, job) {
    const [from, to] = [wordsOf(source), wordsOf(cut)];
    const endOfRun = createRunFinder(new Uint8Array(marks.data.buffer));

    function applyRow(row) {
        const shift = (marks.y + row) * cut.width + marks.x - row * marks.width;
        const rowEnd = (row + 1) * marks.width;
        for (let at = row * marks.width, end; at < rowEnd; at = end) {
            const mark = marks.data[at];
            end = mark % FULL_MARK ? at + 1 : endOfRun(at, rowEnd);
            const start = at + shift;
            if (mark === FULL_MARK) to.set(from.subarray(start, end + shift), start);
            else if (mark === -FULL_MARK) to.fill(0, start, end + shift);
            else if (mark !== 0) to[start] = marked(to[start], from[start], mark / FULL_MARK);
        }
    }
    return job.inBands(marks, (top, bottom) => {
        for (let row = top; row < bottom; row++) applyRow(row);
    });
}
