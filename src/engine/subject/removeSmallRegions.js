import { findPieces, touchesBorder } from '../masks/findPieces.js';
import { runsOfMask } from '../masks/findRuns.js';
import { areaOfRuns, fillRuns, filterRuns, forEachRun, invertRuns } from '../masks/runs.js';

/** Returns the runs of the connected regions that match `predicate` and hold no mark. */
async function findUnmarkedRuns(runs, predicate, marks, job) {
    const { pieces, pieceOf } = await findPieces(runs, job);
    const isSelected = pieces.map(predicate);
    await forEachRun(runs, job, (y, left, right, run) => {
        const rowStart = y * runs.width;
        isSelected[pieceOf[run]] &&= !marks
            .subarray(rowStart + left, rowStart + right)
            .some(Boolean);
    });
    return filterRuns(runs, (run) => isSelected[pieceOf[run]], job);
}

/**
 * Fills the holes and clears the islands of a binary `mask`, in place, that are smaller than
 * `minFractions.hole` and `minFractions.island` of its area and hold none of the `marks`.
 */
export default async function removeSmallRegions(mask, marks, minFractions, job) {
    const foreground = await runsOfMask(mask, 255, job);
    const area = areaOfRuns(foreground);
    const isSmallIsland = (region) => region.area < area * minFractions.island;
    const isSmallHole = (region) =>
        region.area < area * minFractions.hole && !touchesBorder(region, mask);
    const background = await invertRuns(foreground, job);
    await fillRuns(
        await findUnmarkedRuns(background, isSmallHole, marks, job),
        mask.data,
        255,
        job,
    );
    const filled = await runsOfMask(mask, 255, job);
    await fillRuns(await findUnmarkedRuns(filled, isSmallIsland, marks, job), mask.data, 0, job);
    return mask;
}
