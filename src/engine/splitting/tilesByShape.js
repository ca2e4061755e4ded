import { createMask } from '../masks/byteMask.js';
import { findHoles } from '../masks/findPieces.js';
import { runsOfMask } from '../masks/findRuns.js';
import { uniteRuns } from '../masks/runs.js';
import groupPieces from './groupPieces.js';
import { forEachRunNear, inReadingOrder } from './tiles.js';

// A soft edge continues for about this many pixels after it has faded into the tolerance.
const FRINGE = 2;

/** The runs of other tiles that reach into `tile`, or null if there are none. */
async function findNeighborRuns(tile, ink, getTileOfRun, job) {
    const ownSpans = [];
    const neighborSpans = [];
    forEachRunNear(ink, tile, FRINGE, (y, left, right, run) => {
        const owner = getTileOfRun(run);
        const span = [y - tile.y, left - tile.x, right - tile.x];
        if (owner === tile) ownSpans.push(span);
        else if (owner) neighborSpans.push(span);
    });
    if (neighborSpans.length === 0) return null;

    const { width, height } = tile;
    const mask = createMask(width, height);
    function fillSpan([y, left, right], padding, value) {
        const [from, to] = [Math.max(0, left - padding), Math.min(width, right + padding)];
        for (let row = Math.max(0, y - padding); row <= y + padding; row++) {
            mask.data.fill(value, row * width + from, row * width + to);
        }
    }
    neighborSpans.forEach((span) => fillSpan(span, FRINGE, 1));
    ownSpans.forEach((span) => fillSpan(span, 0, 0));
    const { rows, edges } = await runsOfMask(mask, 1, job);
    return { width, height, rows: [...rows], edges: [...edges] };
}

/** One tile for each group of pieces in `ink`, with the runs of its `neighbors`. */
export default async function tilesByShape(ink, lengths, job) {
    const solidInk = await uniteRuns(ink, await findHoles(ink, job), job);
    const { tiles, getTileOfRun } = await groupPieces(solidInk, lengths, job);
    const result = [];
    for (const tile of inReadingOrder(tiles)) {
        const neighbors = await findNeighborRuns(tile, solidInk, getTileOfRun, job);
        result.push({ ...tile, neighbors });
        await job.breathe();
    }
    return result;
}
