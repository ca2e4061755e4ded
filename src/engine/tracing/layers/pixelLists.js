import { createBitmap, wordsOf } from '../../bitmap.js';

// Tracing works on lists of pixel indexes along edges. Its bitmap has a margin this wide,
// so that looking at a pixel's neighbors needs no check of bounds.
export const MARGIN = 8;

const CHUNK_SIZE = 2048;

/**
 * A copy of `source` inside a margin of `marginWord`. Its width is a multiple of four, so that
 * labels can be compared four at a time.
 */
export async function addMargin(source, marginWord, job) {
    const width = Math.ceil(source.width / 4) * 4 + 2 * MARGIN;
    const bitmap = createBitmap(width, source.height + 2 * MARGIN);
    const sourceWords = wordsOf(source);
    const words = wordsOf(bitmap).fill(marginWord);
    await job.inBands(source, (top, bottom) => {
        for (let y = top; y < bottom; y++) {
            const row = sourceWords.subarray(y * source.width, (y + 1) * source.width);
            words.set(row, (y + MARGIN) * width + MARGIN);
        }
    });
    return bitmap;
}

/** The steps to the neighbors above, right, below and left. */
export const sidesOf = ({ width }) => [-width, 1, width, -1];

export const ringOf = ({ width }) => [
    ...sidesOf({ width }),
    ...[-width, width].flatMap((row) => [row - 1, row + 1]),
];

/** Calls `visit(start, end)` for consecutive ranges of `list`, which may grow meanwhile. */
export async function forEachChunk(list, job, visit) {
    for (let start = 0, end; start < list.length; start = end) {
        end = Math.min(list.length, start + CHUNK_SIZE);
        visit(start, end);
        await job.breathe();
    }
}

export const forEachPixel = (list, job, visit) =>
    forEachChunk(list, job, (start, end) => {
        for (let position = start; position < end; position++) visit(list[position]);
    });

const isOnEdge = (data, width, at) =>
    data[at - 1] !== data[at] ||
    data[at + 1] !== data[at] ||
    data[at - width] !== data[at] ||
    data[at + width] !== data[at];

function collectEdges({ width, data }, top, bottom, edges) {
    const fours = new Int32Array(data.buffer);
    const row = width >> 2;
    for (let four = top * row, end = bottom * row; four < end; four++) {
        const even = Math.imul(data[4 * four - 1], 0x01010101);
        const differences =
            (fours[four] ^ even) |
            (fours[four + 1] ^ even) |
            (fours[four - row] ^ even) |
            (fours[four + row] ^ even);
        if (differences === 0) continue;
        for (let at = 4 * four; at < 4 * four + 4; at++)
            if (isOnEdge(data, width, at)) edges.push(at);
    }
}

/** The pixels with a neighbor of another label, in reading order. */
export async function edgePixels(labels, job) {
    const edges = [];
    await job.inBands({ width: labels.width, height: labels.height - 2 }, (top, bottom) =>
        collectEdges(labels, top + 1, bottom + 1, edges),
    );
    return edges;
}

/** For each of the edge pixel `indexes`, its label and a bit set of its four neighbors' labels. */
export async function createEdgeTable({ width, data }, indexes, job) {
    const ownLabels = new Uint8Array(indexes.length);
    const neighborLabelBits = new Int32Array(indexes.length);
    await forEachChunk(indexes, job, (start, end) => {
        for (let edge = start; edge < end; edge++) {
            const index = indexes[edge];
            ownLabels[edge] = data[index];
            neighborLabelBits[edge] =
                (1 << data[index - 1]) |
                (1 << data[index + 1]) |
                (1 << data[index - width]) |
                (1 << data[index + width]);
        }
    });
    return { indexes, ownLabels, neighborLabelBits };
}
