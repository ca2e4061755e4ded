import { findPieces, touchesBorder } from '../masks/findPieces.js';
import { runsOfMask } from '../masks/findRuns.js';
import { areaOfRuns, fillRuns, filterRuns, forEachRun, invertRuns } from '../masks/runs.js';

/** The runs of the pieces that are slight and hold no mark. */
async function strayRuns(runs, isSlight, marks, job) {
    const { pieces, pieceOf } = await findPieces(runs, job);
    const isStray = pieces.map(isSlight);
    await forEachRun(runs, job, (y, left, right, run) => {
        const row = y * runs.width;
        isStray[pieceOf[run]] &&= !marks.subarray(row + left, row + right).some(Boolean);
    });
    return filterRuns(runs, (run) => isStray[pieceOf[run]], job);
}

/**
 * Clears a cut's crumbs and fills its pinholes, in place: those below a share of its area, unless
 * they hold one of the `marks`.
 */
export default async function tidyCut(cut, marks, { crumb, pinhole }, job) {
    const kept = await runsOfMask(cut, 255, job);
    const area = areaOfRuns(kept);
    const isCrumb = (piece) => piece.area < area * crumb;
    const isPinhole = (gap) => gap.area < area * pinhole && !touchesBorder(gap, cut);
    const gaps = await invertRuns(kept, job);
    await fillRuns(await strayRuns(gaps, isPinhole, marks, job), cut.data, 255, job);
    const filled = await runsOfMask(cut, 255, job);
    await fillRuns(await strayRuns(filled, isCrumb, marks, job), cut.data, 0, job);
    return cut;
}
