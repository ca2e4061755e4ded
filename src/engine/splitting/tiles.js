import sortBy from 'lodash/sortBy.js';

export const LEAST_SIDE = 16;

export const isLargeEnough = ({ width, height }) => width >= LEAST_SIDE && height >= LEAST_SIDE;

/** Row by row, where a row is all that starts above the middle of its topmost tile. */
export function inReadingOrder(tiles) {
    const rows = [];
    for (const tile of sortBy(tiles, 'y')) {
        const [topmost] = rows.at(-1) ?? [];
        if (topmost && tile.y < topmost.y + topmost.height / 2) rows.at(-1).push(tile);
        else rows.push([tile]);
    }
    return rows.flatMap((row) => sortBy(row, 'x'));
}
