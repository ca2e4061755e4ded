import { findPieces } from '../../masks/findPieces.js';
import { collectRuns, fillRuns, filterRuns } from '../../masks/runs.js';
import { forEachChunk, sidesOf } from './pixelLists.js';
import { ABOVE, BELOW, OWN } from './stackLayers.js';

const MAX_DEPTH = 8;
// The overlap always reaches this depth, so that it also covers points where three colors meet.
const MIN_DEPTH = 2;
const BLOCKED = -1;

/** The runs of a layer's holes that the layers above fill completely, and so need not be cut. */
async function findHiddenHoles(size, { indexes, ownLabels }, roles, job) {
    const visibleRuns = [];
    let edge = 0;
    const otherRuns = await collectRuns(size, job, (y, ends, count) => {
        const rowStart = y * size.width;
        // Each row starts in the margin.
        visibleRuns.push(count >> 1);
        ends[count++] = 0;
        for (; edge < indexes.length && indexes[edge] < rowStart + size.width; edge++) {
            const role = roles[ownLabels[edge]];
            if ((role === OWN) === (count % 2 === 1)) ends[count++] = indexes[edge] - rowStart;
            if (role === BELOW) visibleRuns.push(count >> 1);
        }
        return count;
    });
    const { pieces, pieceOf } = await findPieces(otherRuns, job);
    const isVisible = new Uint8Array(pieces.length);
    for (const run of visibleRuns) isVisible[pieceOf[run]] = 1;
    return filterRuns(otherRuns, (run) => !isVisible[pieceOf[run]], job);
}

/** The layer's `own` edge pixels. The two fronts hold only pixels adjacent to a layer above. */
async function classifyEdges({ indexes, ownLabels, neighborLabelBits }, roles, job) {
    const aboveBits = roles.reduce(
        (bits, role, label) => (role === ABOVE ? bits | (1 << label) : bits),
        0,
    );
    const own = [];
    const ownFront = [];
    const belowFront = [];
    await forEachChunk(indexes, job, (start, end) => {
        for (let edge = start; edge < end; edge++) {
            const role = roles[ownLabels[edge]];
            if (role === OWN) own.push(indexes[edge]);
            if (role === ABOVE || (neighborLabelBits[edge] & aboveBits) === 0) continue;
            (role === OWN ? ownFront : belowFront).push(indexes[edge]);
        }
    });
    return { own, ownFront, belowFront };
}

/**
 * Two shapes that only abut leave a hairline, so a layer extends under those above it, at most half
 * way to where it would be visible again. Sets `depths` above 0 for the added pixels, and returns
 * lists of pixel indexes that together include the boundary of the extended layer.
 */
export default async function tuckUnder(labels, edgeTable, roles, depths, job) {
    const { data } = labels;
    const sides = sidesOf(labels);

    async function advanceFront(front, depth) {
        const nextFront = [];
        await forEachChunk(front, job, (start, end) => {
            for (let position = start; position < end; position++) {
                for (let side = 0; side < 4; side++) {
                    const neighbor = front[position] + sides[side];
                    if (depths[neighbor] !== 0 || roles[data[neighbor]] !== ABOVE) continue;
                    depths[neighbor] = depth;
                    nextFront.push(neighbor);
                }
            }
        });
        return nextFront;
    }

    const edges = await classifyEdges(edgeTable, roles, job);
    let { ownFront, belowFront } = edges;
    const pixelLists = [edges.own];
    if (ownFront.length === 0) return pixelLists;

    await fillRuns(await findHiddenHoles(labels, edgeTable, roles, job), depths, MAX_DEPTH, job);
    for (let depth = 1; depth <= MAX_DEPTH && ownFront.length > 0; depth++) {
        if (depth > MIN_DEPTH) belowFront = await advanceFront(belowFront, BLOCKED);
        ownFront = await advanceFront(ownFront, depth);
        pixelLists.push(ownFront);
    }
    return pixelLists;
}
