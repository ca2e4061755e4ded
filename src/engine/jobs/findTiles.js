import { scaledSize, scaleWithin } from '../geometry.js';
import { resample } from '../render/artwork.js';
import renderArtwork from '../render/renderArtwork.js';
import searchSheet, { NO_TILES } from '../splitting/searchSheet.js';

// Every fourth line: a gap of 8 px still leaves two.
const LEAST_GLANCE_SCALE = 0.25;

/** Most pictures are no sheets, and a sample of their pixels is enough to tell. */
async function mayBeSheet(artwork, pipeline, job) {
    const scale = Math.max(LEAST_GLANCE_SCALE, scaleWithin(artwork, job.limits.draftPixels));
    if (scale > 0.5 || pipeline.split.leastGap * scale < 1) return true;
    const size = scaledSize(artwork, scale);
    const picture = await resample(artwork.picture, size, job, { smooth: false });
    const { gaps, shape } = await searchSheet({ ...artwork, picture, scale }, pipeline, job);
    return gaps.length + shape.length > 0;
}

/**
 * The tiles of an item by its `gaps` and by `shape`, in pixels of the turned and cropped picture,
 * with that picture's `placement` and background `color`.
 */
export default async function findTiles({ pipeline }, job) {
    const { transform, bg, split } = pipeline;
    if (split.piece) return NO_TILES;
    const inputs = [transform, bg.detectedColor, bg.tolerance, split.leastGap, split.joinDistance];
    return job.remember('tiles', inputs, async () => {
        const sheet = await renderArtwork(pipeline, job, { upTo: 'transform' });
        if (!(await mayBeSheet(sheet, pipeline, job))) return NO_TILES;
        return { ...(await searchSheet(sheet, pipeline, job)), placement: sheet.placement };
    });
}

// It follows every preview, and must not evict the stage results that Save is about to use.
findTiles.keepsPreviousResults = true;
