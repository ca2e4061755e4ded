import sortBy from 'lodash/sortBy.js';
import { containsRect } from '../geometry.js';
import { dilateRuns } from '../masks/dilateRuns.js';
import { findPieces } from '../masks/findPieces.js';
import { filterRuns, forEachRun } from '../masks/runs.js';
import { forEachRunNear, hasMinSide, MAX_TILE_COUNT } from './tiles.js';

const MIN_PIECE_AREA = 6;
// A dot or a sparkle belongs to a nearby piece with at least this many times its area.
const MIN_HOST_AREA_RATIO = 12;

function extendTile(tile, { x, y, width, height }) {
    const right = Math.max(tile.x + tile.width, x + width);
    const bottom = Math.max(tile.y + tile.height, y + height);
    tile.x = Math.min(tile.x, x);
    tile.y = Math.min(tile.y, y);
    tile.width = right - tile.x;
    tile.height = bottom - tile.y;
}

/** Maps each piece but dust to a cluster index that all pieces within `joinDistance` share. */
async function findClusters(ink, getPieceOfRun, { minSide, joinDistance }, job) {
    const clusterByPiece = new Map();
    if (joinDistance === 0) return clusterByPiece;
    const isDust = ({ width, height }) => Math.max(width, height) < minSide;
    const parts = await filterRuns(ink, (run) => !isDust(getPieceOfRun(run)), job);
    const dilated = await dilateRuns(parts, Math.ceil(joinDistance / 2), job);
    const { pieceOf: clusterOfRun } = await findPieces(dilated, job);
    await forEachRun(ink, job, (y, x, right, run) => {
        const piece = getPieceOfRun(run);
        if (isDust(piece) || clusterByPiece.has(piece)) return;
        forEachRunNear(dilated, { x, y, width: 1, height: 1 }, 0, (row, from, to, dilatedRun) =>
            clusterByPiece.set(piece, clusterOfRun[dilatedRun]),
        );
    });
    return clusterByPiece;
}

/**
 * Groups the connected pieces of `ink` into `tiles`. `getTileOfRun(run)` returns the tile that a
 * run belongs to, or undefined for dust.
 */
export default async function groupPieces(ink, lengths, job) {
    const { pieces, pieceOf } = await findPieces(ink, job);
    const getPieceOfRun = (run) => pieces[pieceOf[run]];
    const clusterByPiece = await findClusters(ink, getPieceOfRun, lengths, job);
    const tiles = [];
    const tileByPiece = new Map();
    const tileByCluster = new Map();
    const getTileOfRun = (run) => tileByPiece.get(getPieceOfRun(run));

    /** Whether `tile` has ink on three or four sides of `piece`, as an open outline has of a face. */
    function isSurroundedBy(piece, tile) {
        if (!containsRect(tile, piece)) return false;
        const centerX = piece.x + (piece.width >> 1);
        const centerY = piece.y + (piece.height >> 1);
        const sides = new Set();
        forEachRunNear(ink, { ...tile, y: centerY, height: 1 }, 0, (y, left, right, run) => {
            if (getTileOfRun(run) === tile) sides.add(left < centerX ? 'left' : 'right');
        });
        forEachRunNear(ink, { ...tile, x: centerX, width: 1 }, 0, (y, left, right, run) => {
            if (getTileOfRun(run) === tile) sides.add(y < centerY ? 'top' : 'bottom');
        });
        return sides.size >= 3;
    }

    function findHostTile(piece) {
        let nearest = { distance: Infinity };
        forEachRunNear(ink, piece, lengths.minSide, (y, left, right, run) => {
            const tile = getTileOfRun(run);
            if (!tile || getPieceOfRun(run).area < piece.area * MIN_HOST_AREA_RATIO) return;
            const distance = Math.hypot(
                Math.max(0, left - piece.x - piece.width, piece.x - right),
                Math.max(0, y - piece.y - piece.height, piece.y - y),
            );
            if (distance < nearest.distance) nearest = { distance, tile };
        });
        return nearest.tile;
    }

    function findOrCreateTile(piece) {
        const joinedTile = tileByCluster.get(clusterByPiece.get(piece)) ?? findHostTile(piece);
        if (joinedTile || !hasMinSide(piece, lengths.minSide)) return joinedTile;
        const surroundingTile = tiles.find((tile) => isSurroundedBy(piece, tile));
        if (surroundingTile) return surroundingTile;
        const { area, ...bounds } = piece;
        tiles.push(bounds);
        return bounds;
    }

    const candidates = pieces.filter(({ area }) => area >= MIN_PIECE_AREA);
    for (const piece of sortBy(candidates, ({ area }) => -area)) {
        const tile = findOrCreateTile(piece);
        if (tile) {
            extendTile(tile, piece);
            tileByPiece.set(piece, tile);
            if (clusterByPiece.has(piece)) tileByCluster.set(clusterByPiece.get(piece), tile);
        }
        // The caller rejects this many tiles, and the search is quadratic in their count.
        if (tiles.length > MAX_TILE_COUNT) break;
        await job.breathe();
    }
    return { tiles, getTileOfRun };
}
