import { wordsOf } from '../bitmap.js';
import { findPieces, touchesBorder } from '../masks/findPieces.js';
import { runsOfAlpha } from '../masks/findRuns.js';
import { filterRuns, forEachRun, invertRuns, uniteRuns } from '../masks/runs.js';
import { protectsAny } from './marks.js';

/** The kept runs and the pockets among them that are protected or no larger than `keptArea`. */
export default async function keepPockets(kept, marks, keptArea, job) {
    if (keptArea === 0 && marks.data.length === 0) return kept;
    const gaps = await invertRuns(kept, job);
    const { pieces, pieceOf } = await findPieces(gaps, job, { joinsCorners: false });
    const isPocket = pieces.map((piece) => !touchesBorder(piece, kept));
    const stays = pieces.map(({ area }, index) => isPocket[index] && area <= keptArea);
    await forEachRun(gaps, job, (y, left, right, run) => {
        if (isPocket[pieceOf[run]]) stays[pieceOf[run]] ||= protectsAny(marks, y, left, right);
    });
    return uniteRuns(kept, await filterRuns(gaps, (run) => stays[pieceOf[run]], job), job);
}

/** Copies back from `source` each pocket of a finished `cut` that a Protect mark touches. */
export async function restoreProtectedPockets(cut, source, marks, job) {
    const kept = await keepPockets(await runsOfAlpha(cut, 255, job), marks, 0, job);
    const [sourceWords, cutWords] = [wordsOf(source), wordsOf(cut)];
    await forEachRun(kept, job, (y, left, right) => {
        const rowStart = y * cut.width;
        cutWords.set(sourceWords.subarray(rowStart + left, rowStart + right), rowStart + left);
    });
}
