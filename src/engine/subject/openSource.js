import noop from 'lodash/noop.js';
import { pixelsTouched, rectOf } from '../geometry.js';
import renderArtwork from '../render/renderArtwork.js';

/** A tile's subject is searched for in its part of the sheet alone. */
const getTileCrop = ({ split }) => split.tile?.['transform.crop'];

/**
 * Returns the item's `picture` before any stage, and the `searchArea` in it. It leaves the job's
 * progress to the caller.
 */
export default async function openSource(pipeline, job) {
    const { picture } = await renderArtwork(pipeline, { ...job, report: noop }, { upTo: 'open' });
    const searchArea = pixelsTouched(getTileCrop(pipeline) ?? rectOf(picture), picture);
    return { picture, searchArea };
}
