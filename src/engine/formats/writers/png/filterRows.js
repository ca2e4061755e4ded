import { averageBytes, wordsOf } from '../../../bitmap.js';

export const FILTER = { none: 0, up: 2, average: 3 };

const HIGH_BITS = 0x80808080 | 0;

// Works on the four bytes of a word at once, with no carry between them.
const subtractBytes = (a, b) => ((a | HIGH_BITS) - (b & ~HIGH_BITS)) ^ ((a ^ ~b) & HIGH_BITS);

const ROW_FILTERS = {
    [FILTER.none]: (row, rowAbove, output) => output.set(row),
    [FILTER.up](row, rowAbove, output) {
        for (let x = 0; x < row.length; x++) output[x] = subtractBytes(row[x], rowAbove[x]);
    },
    [FILTER.average](row, rowAbove, output) {
        for (let x = 0, left = 0; x < row.length; left = row[x++]) {
            output[x] = subtractBytes(row[x], averageBytes(left, rowAbove[x]));
        }
    },
};

/** Writes `rowCount` rows from `top` into `output`, each byte less its prediction by `filter`. */
export default function filterRows(bitmap, top, rowCount, filter, output) {
    const { width } = bitmap;
    const getRow = (words, y) => words.subarray(y * width, (y + 1) * width);
    const words = wordsOf(bitmap);
    for (let y = top; y < top + rowCount; y++) {
        const rowAbove = y > 0 ? getRow(words, y - 1) : new Int32Array(width);
        ROW_FILTERS[filter](getRow(words, y), rowAbove, getRow(output, y - top));
    }
}
