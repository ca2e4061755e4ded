import { containsRect } from '../geometry.js';
import { dilateRuns, erodeRuns } from '../masks/dilateRuns.js';
import { findPieces, touchesBorder } from '../masks/findPieces.js';
import { runsOfAlpha, runsUnlike } from '../masks/findRuns.js';
import { combineRuns, filterRuns, forEachRun, uniteRuns } from '../masks/runs.js';
import { getInnerRect } from './sheetBackgrounds.js';
import { overlapsRect } from './tiles.js';

// Lower alpha values are invisible residue of other tools' cut-outs.
const MIN_ALPHA = 4;

// Pale ink differs from the background by this fraction of the tolerance. Noise and JPEG ringing
// do too, but neither survives the erosion with an area this large.
const PALE_TOLERANCE_RATIO = 0.4;
const PALE_EROSION_RADIUS = 3;
const MIN_PALE_AREA = 64;

// A scanner's edge shadow runs along at least this fraction of a side.
const MIN_SHADOW_LENGTH_RATIO = 0.25;

/** Solid areas within `tolerance` that still differ from `color`, such as a pale sky in a photo. */
async function findPaleInk(bitmap, color, tolerance, strongInk, job) {
    const allInk = await runsUnlike(bitmap, color, tolerance * PALE_TOLERANCE_RATIO, job);
    const eroded = await erodeRuns(allInk, PALE_EROSION_RADIUS, job);
    const cores = await combineRuns(
        eroded,
        strongInk,
        (isInk, isStrong) => isInk && !isStrong,
        job,
    );
    const { pieces, pieceOf } = await findPieces(cores, job);
    const innerRect = getInnerRect(bitmap);
    const isUnevenLighting = (piece) =>
        !containsRect(innerRect, piece) ||
        (piece.width > bitmap.width / 2 && piece.height > bitmap.height / 2);
    const isInk = (piece) => piece.area >= MIN_PALE_AREA && !isUnevenLighting(piece);
    const inkCores = await filterRuns(cores, (run) => isInk(pieces[pieceOf[run]]), job);
    return dilateRuns(inkCores, PALE_EROSION_RADIUS, job);
}

/** Removes long pieces that touch the border and lie entirely in the sheet's margin. */
async function removeEdgeShadows(ink, job) {
    const { pieces, pieceOf } = await findPieces(ink, job);
    const isShadow = pieces.map(
        (piece) =>
            touchesBorder(piece, ink) &&
            Math.max(piece.width / ink.width, piece.height / ink.height) >= MIN_SHADOW_LENGTH_RATIO,
    );
    const innerRect = getInnerRect(ink);
    await forEachRun(ink, job, (y, x, right, run) => {
        isShadow[pieceOf[run]] &&= !overlapsRect(innerRect, { x, y, width: right - x, height: 1 });
    });
    return filterRuns(ink, (run) => !isShadow[pieceOf[run]], job);
}

/** The runs of a sheet's content on a background `color`, which is null for transparency. */
export default async function findInk(bitmap, { color, surroundsTiles }, tolerance, job) {
    if (!color) return runsOfAlpha(bitmap, MIN_ALPHA, job);
    const strongInk = await runsUnlike(bitmap, color, tolerance, job);
    // Both refinements need a margin of background, which most photos lack.
    if (!surroundsTiles) return strongInk;
    const paleInk = await findPaleInk(bitmap, color, tolerance, strongInk, job);
    return uniteRuns(await removeEdgeShadows(strongInk, job), paleInk, job);
}
