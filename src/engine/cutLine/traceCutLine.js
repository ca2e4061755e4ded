import { chain, scaleWithin, scaling, translation } from '../geometry.js';
import blurMask from '../masks/blurMask.js';
import { alphaMask, createMask } from '../masks/byteMask.js';
import { findHoles, findPieces } from '../masks/findPieces.js';
import { runsOfMask, runsUnlike } from '../masks/findRuns.js';
import growMask from '../masks/growMask.js';
import { fillRuns, filterRuns, forEachRun } from '../masks/runs.js';
import { shrunk } from '../render/artwork.js';
import { mapOutlines } from '../tracing/outlines.js';
import { traceMask } from '../tracing/traceArtwork.js';

const HALF = 128;
// In multiples of the pixels that the device redraws at once.
const MOST_PIXELS = 4;
// The radius of the tightest inner bend at full smoothing.
const WIDEST_BEND_MM = 5;
const DUST_MM = 0.5;
const WIDEST_BLUR = 3;
const CURVE_SMOOTHING = 40;

async function maskOf(bitmap, background, tolerance, padding, job) {
    if (!background) return alphaMask(bitmap, padding, job);
    const mask = createMask(bitmap.width + 2 * padding, bitmap.height + 2 * padding);
    await forEachRun(
        await runsUnlike(bitmap, background, tolerance, job),
        job,
        (y, left, right) => {
            const row = (y + padding) * mask.width + padding;
            mask.data.fill(255, row + left, row + right);
        },
    );
    return mask;
}

/** Leaves each piece without holes, and no piece that is smaller than `leastSide` both ways. */
async function keepSolidPieces(mask, leastSide, job) {
    const runs = await runsOfMask(mask, HALF, job);
    const { pieces, pieceOf } = await findPieces(runs, job);
    const isDust = ({ width, height }) => Math.max(width, height) < leastSide;
    await fillRuns(
        await filterRuns(runs, (run) => isDust(pieces[pieceOf[run]]), job),
        mask.data,
        0,
        job,
    );
    await fillRuns(await findHoles(await runsOfMask(mask, HALF, job), job), mask.data, 255, job);
}

/** One closed outline around each piece of the artwork, `offset` of its pixels away. */
export default async function traceCutLine(artwork, background, layout, pipeline, job) {
    const { mmPerPixel, offset, page } = layout;
    const bend = (WIDEST_BEND_MM * pipeline.vectorize.smoothing) / 100 / mmPerPixel;
    const room = { width: page.width + 2 * bend, height: page.height + 2 * bend };
    const wanted = scaleWithin(room, MOST_PIXELS * job.limits.draftPixels);
    const { picture, scale } = await shrunk(
        artwork,
        artwork.width * artwork.height * wanted ** 2,
        job,
    );
    const padding = Math.ceil((offset + bend) * scale) + WIDEST_BLUR + 1;

    const bitmap = await job.pixelsOf(picture);
    let mask = await maskOf(bitmap, background, pipeline.bg.tolerance, padding, job);
    // Going too far and coming back rounds off the notches that a blade would tear.
    for (const distance of [offset + bend, -bend].filter(Boolean)) {
        mask = await growMask(mask, distance * scale, job, HALF);
    }
    mask = await blurMask(mask, Math.min(WIDEST_BLUR, (offset + bend) * scale), job);
    await keepSolidPieces(mask, (2 * offset + DUST_MM / mmPerPixel) * scale, job);

    const [layer] = await traceMask(mask, CURVE_SMOOTHING, job);
    const toArtwork = chain(
        translation(-padding, -padding),
        scaling(artwork.width / picture.width, artwork.height / picture.height),
    );
    return mapOutlines(layer?.outlines ?? [], toArtwork);
}
