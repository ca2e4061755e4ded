import sortBy from 'lodash/sortBy.js';
import sortedIndex from 'lodash/sortedIndex.js';
import { createMask } from '../masks/byteMask.js';
import { findHoles, findPieces } from '../masks/findPieces.js';
import { runsOfMask } from '../masks/findRuns.js';
import { uniteRuns } from '../masks/runs.js';
import { inReadingOrder, isLargeEnough, LEAST_SIDE } from './tiles.js';

// A dot or a sparkle belongs to a piece nearby that is this many times its area.
const HOST_TIMES = 12;
const DUST_AREA = 6;
// A soft edge goes on for about this many pixels after it has faded into the tolerance.
const FRINGE = 2;

function forRunsNear({ rows, edges, height }, rect, reach, visit) {
    const bottom = Math.min(height, rect.y + rect.height + reach);
    for (let y = Math.max(0, rect.y - reach); y < bottom; y++) {
        const row = edges.subarray(2 * rows[y], 2 * rows[y + 1]);
        const end = rect.x + rect.width + reach;
        for (let run = sortedIndex(row, rect.x - reach + 1) >> 1; row[2 * run] < end; run++) {
            visit(y, row[2 * run], row[2 * run + 1], rows[y] + run);
        }
    }
}

function takeIn(tile, { x, y, width, height }) {
    const right = Math.max(tile.x + tile.width, x + width);
    const bottom = Math.max(tile.y + tile.height, y + height);
    tile.x = Math.min(tile.x, x);
    tile.y = Math.min(tile.y, y);
    tile.width = right - tile.x;
    tile.height = bottom - tile.y;
    return tile;
}

/** One tile for each connected piece, with all that it encloses and the small parts beside it. */
export default async function tilesByShape(ink, job) {
    const solid = await uniteRuns(ink, await findHoles(ink, job), job);
    const { pieces, pieceOf } = await findPieces(solid, job);
    const tileOf = new Map();

    function hostTileOf(part) {
        let nearest = { distance: Infinity };
        forRunsNear(solid, part, LEAST_SIDE, (y, left, right, run) => {
            const host = pieces[pieceOf[run]];
            if (!tileOf.has(host) || host.area < part.area * HOST_TIMES) return;
            const distance = Math.hypot(
                Math.max(0, left - part.x - part.width, part.x - right),
                Math.max(0, y - part.y - part.height, part.y - y),
            );
            if (distance < nearest.distance) nearest = { distance, tile: tileOf.get(host) };
        });
        return nearest.tile;
    }

    /** The runs of other tiles' pieces that reach into a tile, or null where none does. */
    async function neighborsIn(tile) {
        const [own, others] = [[], []];
        forRunsNear(solid, tile, FRINGE, (y, left, right, run) => {
            const owner = tileOf.get(pieces[pieceOf[run]]);
            const span = [y - tile.y, left - tile.x, right - tile.x];
            if (owner) (owner === tile ? own : others).push(span);
        });
        if (others.length === 0) return null;

        const { width, height } = tile;
        const mask = createMask(width, height);
        function mark([y, left, right], reach, value) {
            const [from, to] = [Math.max(0, left - reach), Math.min(width, right + reach)];
            for (let row = Math.max(0, y - reach); row <= y + reach; row++) {
                mask.data.fill(value, row * width + from, row * width + to);
            }
        }
        others.forEach((span) => mark(span, FRINGE, 1));
        own.forEach((span) => mark(span, 0, 0));
        const { rows, edges } = await runsOfMask(mask, 1, job);
        return { width, height, rows: [...rows], edges: [...edges] };
    }

    const parts = pieces.filter(({ area }) => area >= DUST_AREA);
    for (const piece of sortBy(parts, ({ area }) => -area)) {
        const { area, ...bounds } = piece;
        const hostTile = hostTileOf(piece);
        if (hostTile) tileOf.set(piece, takeIn(hostTile, bounds));
        else if (isLargeEnough(bounds)) tileOf.set(piece, bounds);
        await job.breathe();
    }

    const tiles = [];
    for (const tile of inReadingOrder([...new Set(tileOf.values())])) {
        tiles.push({ ...tile, neighbors: await neighborsIn(tile) });
    }
    return tiles;
}
