import range from 'lodash/range.js';

/** Gives `stepsFrom(at)`: what to add to a pixel's index to reach each of its neighbors. */
export default function createNeighbors({ width, height }) {
    const lastRow = (height - 1) * width;
    const moves = (sides) => [0, ...(sides & 1 ? [] : [-1]), ...(sides & 2 ? [] : [1])];
    const bySidesTouched = range(16).map((sides) =>
        Int32Array.from(
            moves(sides >> 2).flatMap((dy) => moves(sides).map((dx) => dy * width + dx)),
        ).slice(1),
    );
    return function stepsFrom(at) {
        const x = at % width;
        return bySidesTouched[
            (x === 0 ? 1 : 0) |
                (x === width - 1 ? 2 : 0) |
                (at < width ? 4 : 0) |
                (at >= lastRow ? 8 : 0)
        ];
    };
}
