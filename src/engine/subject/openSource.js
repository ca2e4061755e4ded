import noop from 'lodash/noop.js';
import renderArtwork from '../render/renderArtwork.js';

/** Returns the item's picture before any stage, and leaves the job's progress to the caller. */
export default async function openSource(pipeline, job) {
    const { picture } = await renderArtwork(pipeline, { ...job, report: noop }, { upTo: 'open' });
    return picture;
}
