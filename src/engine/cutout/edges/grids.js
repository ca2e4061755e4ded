import { averageBytes, wordsOf } from '../../bitmap.js';
import { wordOf } from '../colorWords.js';

// A grid lays square cells over a hard cut. `from` has each cell's color in the source, as a word,
// and `to` has it in the cut, where a removed cell is 0.

/** A cell for each pixel, on the pictures' own memory. */
export function pixelGrid({ source, cut }) {
    const { width, height } = source;
    return { from: wordsOf(source), to: wordsOf(cut), width, height, cellSide: 1 };
}

/** Larger cells. One is kept if its center is, and then has the mean of four of its pixels. */
export async function coarseGrid({ source, kept: { rows, edges }, color }, cellSide, job) {
    const width = Math.ceil(source.width / cellSide);
    const height = Math.ceil(source.height / cellSide);
    const words = wordsOf(source);
    const from = job.createArray(Int32Array, width * height).fill(wordOf(...color));
    const to = job.createArray(Int32Array, width * height);
    const near = cellSide >> 2;
    const center = cellSide >> 1;
    const far = cellSide - 1 - near;
    const [lastColumn, lastRow] = [source.width - 1, source.height - 1];

    function sampleRow(row) {
        const y = Math.min(row * cellSide + center, lastRow);
        const top = Math.min(row * cellSide + near, lastRow) * source.width;
        const bottom = Math.min(row * cellSide + far, lastRow) * source.width;
        for (let at = 2 * rows[y]; at < 2 * rows[y + 1]; at += 2) {
            const first = Math.ceil((edges[at] - center) / cellSide) | 0;
            const end = edges[at + 1] > lastColumn ? width : (edges[at + 1] - center) / cellSide;
            for (let column = first; column < end; column++) {
                const left = Math.min(column * cellSide + near, lastColumn);
                const right = Math.min(column * cellSide + far, lastColumn);
                from[row * width + column] = to[row * width + column] = averageBytes(
                    averageBytes(words[top + left], words[top + right]),
                    averageBytes(words[bottom + left], words[bottom + right]),
                );
            }
        }
    }

    await job.inBands({ width, height }, (top, bottom) => {
        for (let row = top; row < bottom; row++) sampleRow(row);
    });
    return { from, to, width, height, cellSide };
}
