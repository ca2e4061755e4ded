import clamp from 'lodash/clamp.js';
import { wrapPixels } from '../bitmap.js';
import { findRunEnd, wholeWordsOf } from './byteMask.js';

const PARTS = 16;
const UNEVEN = 1;

/**
 * A triangle of weights, in sixteenths so that sums stay whole. Its slope changes only at its peak
 * and at its feet, so a running sum needs those few pixels whatever the reach. A foot that falls
 * between two pixels is shared by them: `near` lies `span` from the peak, and `far` one beyond.
 */
function triangleOf(reach) {
    const span = Math.floor(reach) + 1;
    const far = Math.round((reach % 1) * PARTS);
    const near = PARTS - far;
    return { span, near, far, total: near * span ** 2 + far * (span + 1) ** 2 };
}

/** Blurs `row` in place. `line` is scratch space for it, padded by two spans before and one after. */
function blurRow(row, line, lineWords, { span, near, far, total }) {
    const width = row.length;
    const lead = 2 * span + 2;
    line.fill(row[0], 0, lead)
        .fill(row[width - 1], lead + width)
        .set(row, lead);
    let sum = row[0] * total;
    let slope = 0;
    for (let at = span + 1; at < lead + width - 1; at++) {
        if (slope === 0 && (sum === 0 || sum === 255 * total)) {
            at = Math.max(at, findRunEnd(line, lineWords, at + span - 1, line.length) - span - 2);
        }
        slope +=
            near * (line[at - span] + line[at + span]) +
            far * (line[at - span - 1] + line[at + span + 1]) -
            2 * PARTS * line[at];
        sum += slope;
        if (at + 1 >= lead) row[at + 1 - lead] = sum / total + 0.5;
    }
}

function createColumns({ width, height, data }, { total }) {
    const sums = Int32Array.from(data.subarray(0, width), (value) => value * total);
    const slopes = new Int32Array(width);
    // 0 or 255 for a column whose triangle covers nothing else.
    const levels = new Uint8Array(width).fill(UNEVEN);
    const levelWords = wholeWordsOf(levels);
    const words = wholeWordsOf(data);
    return { data, width, height, sums, slopes, levels, levelWords, words };
}

/** Moves every column's sum from row `y` to the next, and writes that row of `blurred`. */
function advanceColumns(columns, y, { span, near, far, total }, blurred) {
    const { width, height, data, sums, slopes, levels, levelWords, words } = columns;
    const [farUp, nearUp, peak, nearDown, farDown] = [-span - 1, -span, 0, span, span + 1].map(
        (offset) => clamp(y + offset, 0, height - 1) * width,
    );
    const entering = far ? farDown : nearDown;
    for (let x = 0, levelEnd = 0; x < width; x++) {
        if (levels[x] !== UNEVEN && levels[x] === data[entering + x]) {
            if (x >= levelEnd) levelEnd = findRunEnd(levels, levelWords, x, width);
            x = findRunEnd(data, words, entering + x, entering + levelEnd) - entering - 1;
            continue;
        }
        const slope = (slopes[x] +=
            near * (data[nearUp + x] + data[nearDown + x]) +
            far * (data[farUp + x] + data[farDown + x]) -
            2 * PARTS * data[peak + x]);
        const level = (sums[x] += slope) / total;
        levels[x] = slope === 0 && (level === 0 || level === 255) ? level : UNEVEN;
        if (y >= -1) blurred[(y + 1) * width + x] = level + 0.5;
    }
}

/**
 * A mask of the same size whose edges fade over `reach` pixels, whole or not, to either side.
 * Beyond its border a mask is taken to go on as it ends.
 */
export default async function blurMask({ width, height, data }, reach, job) {
    const triangle = triangleOf(reach);
    const across = wrapPixels(job.copyArray(data), width, height);
    const line = new Uint8Array(width + 3 * (triangle.span + 1));
    const lineWords = wholeWordsOf(line);
    await job.inBands(across, (top, bottom) => {
        for (let y = top; y < bottom; y++) {
            blurRow(across.data.subarray(y * width, (y + 1) * width), line, lineWords, triangle);
        }
    });

    const blurred = job.copyArray(across.data);
    const columns = createColumns(across, triangle);
    await job.inBands({ width, height: height + triangle.span }, (top, bottom) => {
        for (let y = top; y < bottom; y++) {
            advanceColumns(columns, y - triangle.span - 1, triangle, blurred);
        }
    });
    return wrapPixels(blurred, width, height);
}
