import { createMask } from '../masks/byteMask.js';
import { findHoles, findPieces } from '../masks/findPieces.js';
import { runsOfMask } from '../masks/findRuns.js';
import growMask from '../masks/growMask.js';
import { fillRuns } from '../masks/runs.js';

export const HALF_COVERAGE = 128;

export async function fillHoles(mask, job) {
    const holes = await findHoles(await runsOfMask(mask, HALF_COVERAGE, job), job);
    await fillRuns(holes, mask.data, 255, job);
}

/** A morphological closing by a disc of `radius` pixels. */
async function closeMask(mask, radius, job) {
    const dilated = await growMask(mask, radius, job, HALF_COVERAGE);
    // A cavity that the dilation sealed would otherwise reopen as a keyhole with two cusps.
    await fillHoles(dilated, job);
    return growMask(dilated, -radius, job, HALF_COVERAGE);
}

/** A mask of `rect` that holds only the runs for which `isIncluded(run)` is true. */
async function rasterizeRuns({ rows, edges }, isIncluded, rect, job) {
    const mask = createMask(rect.width, rect.height);
    await job.inBands(rect, (top, bottom) => {
        for (let row = top; row < bottom; row++) {
            const offset = row * rect.width - rect.x;
            for (let run = rows[rect.y + row]; run < rows[rect.y + row + 1]; run++) {
                if (!isIncluded(run)) continue;
                mask.data.fill(255, offset + edges[2 * run], offset + edges[2 * run + 1]);
            }
        }
    });
    return mask;
}

function mergeMask(target, source, rect, job) {
    return job.inBands(rect, (top, bottom) => {
        for (let row = top; row < bottom; row++) {
            const sourceRow = source.data.subarray(row * rect.width);
            const targetRow = target.data.subarray((rect.y + row) * target.width + rect.x);
            for (let x = 0; x < rect.width; x++) {
                if (sourceRow[x] > targetRow[x]) targetRow[x] = sourceRow[x];
            }
        }
    });
}

/**
 * Rounds the concave corners of `mask` to `radius`, in place. Each piece is closed separately, so
 * no bridge or spike forms between neighbors. The mask needs a margin of `radius` + 2 pixels.
 */
export default async function roundInnerCorners(mask, radius, job) {
    const runs = await runsOfMask(mask, HALF_COVERAGE, job);
    const { pieces, pieceOf } = await findPieces(runs, job);
    for (const [pieceIndex, { x, y, width, height }] of pieces.entries()) {
        // A larger radius would add little rounding, at a cost that grows with its square.
        const pieceRadius = Math.min(radius, Math.max(width, height));
        const padding = Math.ceil(pieceRadius) + 2;
        const rect = {
            x: x - padding,
            y: y - padding,
            width: width + 2 * padding,
            height: height + 2 * padding,
        };
        const pieceMask = await rasterizeRuns(
            runs,
            (run) => pieceOf[run] === pieceIndex,
            rect,
            job,
        );
        await mergeMask(mask, await closeMask(pieceMask, pieceRadius, job), rect, job);
    }
}
