import maxBy from 'lodash/maxBy.js';
import { wordsOf } from '../bitmap.js';
import { findPieces } from '../masks/findPieces.js';
import { runsOfAlpha } from '../masks/findRuns.js';
import { fillRuns, filterRuns } from '../masks/runs.js';

// About 7×7 pixels of a megapixel, and never less than 4×4.
const SHARE_OF_PICTURE = 5e-5;
const LEAST_LIMIT = 16;
// So that a tiny picture keeps its artwork.
const SHARE_OF_LARGEST = 0.1;

/** The largest area of a speck, in pixels of the artwork's picture. Cropping does not change it. */
export const speckArea = ({ facts: { file }, scale }) =>
    Math.max(LEAST_LIMIT, SHARE_OF_PICTURE * file.width * file.height) * scale ** 2;

/** Clears the pieces of a cut that are no larger than this area. */
export async function clearSpecks(cut, area, job) {
    const visible = await runsOfAlpha(cut, 1, job);
    const { pieces, pieceOf } = await findPieces(visible, job);
    if (pieces.length === 0) return;
    const limit = Math.min(area, SHARE_OF_LARGEST * maxBy(pieces, 'area').area);
    const specks = await filterRuns(visible, (run) => pieces[pieceOf[run]].area <= limit, job);
    await fillRuns(specks, wordsOf(cut), 0, job);
}
