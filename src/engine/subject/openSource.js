import noop from 'lodash/noop.js';
import { pixelsTouched, rectOf } from '../geometry.js';
import { getTileCrop } from '../pipeline.js';
import renderArtwork from '../render/renderArtwork.js';

/**
 * Returns the item's `picture` before any stage, and the `searchArea`: a tile's part of it, or all.
 * It leaves the job's progress to the caller.
 */
export default async function openSource(pipeline, job) {
    const { picture } = await renderArtwork(pipeline, { ...job, report: noop }, { upTo: 'open' });
    const searchArea = pixelsTouched(getTileCrop(pipeline) ?? rectOf(picture), picture);
    return { picture, searchArea };
}
