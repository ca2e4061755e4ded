import { findPieces } from '../../masks/findPieces.js';
import { collectRuns, fillRuns, filterRuns } from '../../masks/runs.js';
import { forEachPixel, sidesOf } from './pixelLists.js';
import { ABOVE, BELOW, OWN } from './stackLayers.js';

const DEEPEST_TUCK = 8;
const HEAD_START = 2;

/** The runs of a layer's holes that the layers above fill completely, and so need not be cut. */
async function hiddenHoles(labels, edges, roles, job) {
    const { width, data } = labels;
    const showing = [];
    let next = 0;
    const others = await collectRuns(labels, job, (y, ends, count) => {
        // Each row starts in the margin.
        showing.push(count >> 1);
        ends[count++] = 0;
        for (; edges[next] < (y + 1) * width; next++) {
            const role = roles[data[edges[next]]];
            if ((role === OWN) === (count % 2 === 1)) ends[count++] = edges[next] - y * width;
            if (role === BELOW) showing.push(count >> 1);
        }
        return count;
    });
    const { pieceOf } = await findPieces(others, job);
    const open = new Set(showing.map((run) => pieceOf[run]));
    return filterRuns(others, (run) => !open.has(pieceOf[run]), job);
}

/**
 * Two shapes that only meet leave a hairline, so a layer goes on under those above it: half way to
 * where it would show again, at most. Sets `depths` above 0 for the pixels that it takes, and
 * returns a list that holds all those on its rim.
 */
export default async function tuckUnder(labels, edges, roles, depths, job) {
    if (!roles.includes(ABOVE)) return edges;
    const { width, data } = labels;
    const sides = sidesOf(labels);
    await fillRuns(await hiddenHoles(labels, edges, roles, job), depths, DEEPEST_TUCK, job);

    async function spread(front, depth) {
        const reached = [];
        await forEachPixel(front, job, (at) => {
            for (let side = 0; side < 4; side++) {
                const next = at + sides[side];
                if (depths[next] !== 0 || roles[data[next]] !== ABOVE) continue;
                depths[next] = depth;
                reached.push(next);
            }
        });
        return reached;
    }

    const isAbove = (at) => roles[data[at]] === ABOVE;
    const touchesAbove = (at) =>
        isAbove(at - 1) || isAbove(at + 1) || isAbove(at - width) || isAbove(at + width);
    const taken = [[]];
    let barred = [];
    await forEachPixel(edges, job, (at) => {
        const role = roles[data[at]];
        if (role === OWN) taken[0].push(at);
        else if (role === BELOW && touchesAbove(at)) barred.push(at);
    });
    for (let depth = 1; depth <= DEEPEST_TUCK && taken.at(-1).length > 0; depth++) {
        // The layer has a head start, so that the overlap reaches to where three colors meet.
        if (depth > HEAD_START) barred = await spread(barred, -1);
        taken.push(await spread(taken.at(-1), depth));
    }
    return [].concat(...taken);
}
