import { findPieces, touchesBorder } from '../masks/findPieces.js';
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
