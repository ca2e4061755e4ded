import { chain, scaleWithin, scaling, translation } from '../geometry.js';
import blurMask from '../masks/blurMask.js';
import { alphaMask, createMask } from '../masks/byteMask.js';
import { dilateRuns } from '../masks/dilateRuns.js';
import { findPieces } from '../masks/findPieces.js';
import { runsOfMask, runsUnlike } from '../masks/findRuns.js';
import growMask from '../masks/growMask.js';
import { fillRuns, filterRuns, forEachRun } from '../masks/runs.js';
import { shrunk } from '../render/artwork.js';
import { mapOutlines } from '../tracing/outlines.js';
import traceMask from '../tracing/traceMask.js';
import roundInnerCorners, { fillHoles, HALF_COVERAGE } from './roundInnerCorners.js';

// The size limit of the working mask, in multiples of `limits.draftPixels`.
const MAX_PIXELS_RATIO = 4;
// The radius of concave corners at full smoothing.
const MAX_FILLET_MM = 10;
const MAX_DUST_MM = 0.8;
const MAX_BLUR_RADIUS = 3;
const CURVE_SMOOTHING = 40;

async function createArtworkMask(bitmap, background, tolerance, padding, job) {
    if (!background) return alphaMask(bitmap, padding, job);
    const mask = createMask(bitmap.width + 2 * padding, bitmap.height + 2 * padding);
    const runs = await runsUnlike(bitmap, background, tolerance, job);
    await forEachRun(runs, job, (y, left, right) => {
        const rowStart = (y + padding) * mask.width + padding;
        mask.data.fill(255, rowStart + left, rowStart + right);
    });
    return mask;
}

/** Clears each piece that is smaller than `dustSize` and has no other piece within that distance. */
async function removeDust(mask, dustSize, job) {
    const radius = Math.ceil(dustSize / 2);
    const clusters = await dilateRuns(await runsOfMask(mask, HALF_COVERAGE, job), radius, job);
    const { pieces, pieceOf } = await findPieces(clusters, job);
    const isDust = ({ width, height }) => Math.max(width, height) - 2 * radius < dustSize;
    const dust = await filterRuns(clusters, (run) => isDust(pieces[pieceOf[run]]), job);
    await fillRuns(dust, mask.data, 0, job);
}

/** One closed outline around each piece of the artwork, at `layout.offset` pixels from it. */
export default async function traceCutLine(artwork, background, layout, pipeline, job) {
    const { mmPerPixel, offset, page } = layout;
    const filletRadius = (MAX_FILLET_MM * pipeline.vectorize.smoothing) / 100 / mmPerPixel;
    const dustSize = MAX_DUST_MM / mmPerPixel;
    const workArea = {
        width: page.width + 2 * filletRadius,
        height: page.height + 2 * filletRadius,
    };
    const maxScale = scaleWithin(workArea, MAX_PIXELS_RATIO * job.limits.draftPixels);
    const maxPixels = artwork.width * artwork.height * maxScale ** 2;
    const { picture, scale } = await shrunk(artwork, maxPixels, job);
    const padding = Math.ceil((offset + filletRadius + dustSize) * scale) + MAX_BLUR_RADIUS + 1;

    const bitmap = await job.pixelsOf(picture);
    let mask = await createArtworkMask(bitmap, background, pipeline.bg.tolerance, padding, job);
    await removeDust(mask, dustSize * scale, job);
    if (offset > 0) mask = await growMask(mask, offset * scale, job, HALF_COVERAGE);
    if (filletRadius > 0) await roundInnerCorners(mask, filletRadius * scale, job);
    mask = await blurMask(mask, Math.min(MAX_BLUR_RADIUS, (offset + filletRadius) * scale), job);
    await fillHoles(mask, job);

    const [layer] = await traceMask(mask, CURVE_SMOOTHING, job);
    const toArtwork = chain(
        translation(-padding, -padding),
        scaling(artwork.width / picture.width, artwork.height / picture.height),
    );
    return mapOutlines(layer?.outlines ?? [], toArtwork);
}
