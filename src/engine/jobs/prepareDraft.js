import renderArtwork from '../render/renderArtwork.js';

/** Decodes an open item into the cache at `draftPixels`, ahead of its first preview. */
export default async function prepareDraft({ pipeline, draftPixels }, job) {
    await renderArtwork(pipeline, job, { upTo: 'open', draftPixels });
}
