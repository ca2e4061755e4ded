import range from 'lodash/range.js';

export function createNeighborTable({ width, height }) {
    const moves = (sides) => [0, ...(sides & 1 ? [] : [-1]), ...(sides & 2 ? [] : [1])];
    const bySidesTouched = range(16).map((sides) =>
        Int32Array.from(
            moves(sides >> 2).flatMap((dy) => moves(sides).map((dx) => dy * width + dx)),
        ).slice(1),
    );
    return { bySidesTouched, width, lastRow: (height - 1) * width };
}

/** What to add to a pixel's `index` to reach each of its neighbors. */
export function getNeighborSteps({ width, lastRow, bySidesTouched }, index) {
    const x = index % width;
    return bySidesTouched[
        (x === 0 ? 1 : 0) |
            (x === width - 1 ? 2 : 0) |
            (index < width ? 4 : 0) |
            (index >= lastRow ? 8 : 0)
    ];
}
