import sortBy from 'lodash/sortBy.js';
import sortedIndex from 'lodash/sortedIndex.js';

export const MAX_TILE_COUNT = 1000;

export const hasMinSide = ({ width, height }, minSide) => width >= minSide && height >= minSide;

export const overlapsRect = (a, b) =>
    a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

/** Calls `visit(y, left, right, run)` for each run within `padding` pixels of `rect`. */
export function forEachRunNear({ rows, edges, height }, rect, padding, visit) {
    const bottom = Math.min(height, rect.y + rect.height + padding);
    const right = rect.x + rect.width + padding;
    for (let y = Math.max(0, rect.y - padding); y < bottom; y++) {
        const row = edges.subarray(2 * rows[y], 2 * rows[y + 1]);
        for (let run = sortedIndex(row, rect.x - padding + 1) >> 1; row[2 * run] < right; run++) {
            visit(y, row[2 * run], row[2 * run + 1], rows[y] + run);
        }
    }
}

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
