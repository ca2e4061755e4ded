// Tracing works on lists of pixel indexes along edges. Its bitmap has a clear margin this wide,
// so that looking at a pixel's neighbors needs no check of bounds.
export const MARGIN = 8;

const PIXELS_A_STRETCH = 2048;

/** Rows come out a multiple of four long, so that their labels can be compared four at a time. */
export const withMargin = ({ width, height }) => ({
    x: -MARGIN,
    y: -MARGIN,
    width: Math.ceil(width / 4) * 4 + 2 * MARGIN,
    height: height + 2 * MARGIN,
});

/** The steps to the neighbors above, right, below and left. */
export const sidesOf = ({ width }) => [-width, 1, width, -1];

export const ringOf = ({ width }) => [
    ...sidesOf({ width }),
    ...[-width, width].flatMap((row) => [row - 1, row + 1]),
];

/** Visits a list, and whatever is added to it on the way. */
export async function forEachPixel(list, job, visit) {
    for (let index = 0; index < list.length;) {
        const end = Math.min(list.length, index + PIXELS_A_STRETCH);
        while (index < end) visit(list[index++]);
        await job.breathe();
    }
}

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
