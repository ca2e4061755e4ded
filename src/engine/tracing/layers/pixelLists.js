// Tracing works on lists of pixel indexes along edges. Its bitmap has a clear margin this wide,
// so that looking at a pixel's neighbors needs no check of bounds.
export const MARGIN = 4;

const PIXELS_A_STRETCH = 2048;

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

function collectEdges(data, width, from, to, edges) {
    for (let at = from; at < to; at++) {
        const label = data[at];
        if (
            data[at - 1] !== label ||
            data[at + 1] !== label ||
            data[at - width] !== label ||
            data[at + width] !== label
        ) {
            edges.push(at);
        }
    }
}

/** The pixels with a neighbor of another label. */
export async function edgePixels({ width, height, data }, job) {
    const edges = [];
    await job.inBands({ width, height: height - 2 }, (top, bottom) =>
        collectEdges(data, width, (top + 1) * width, (bottom + 1) * width, edges),
    );
    return edges;
}
