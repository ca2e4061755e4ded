import renderArtwork from '../render/renderArtwork.js';
import smallPhoto, { matteSizeOf } from '../subject/smallPhoto.js';

/** The Segmenter's `input`, at the `size` that it asks for, and the `photo` to refine its mask on. */
export default async function sampleSubject({ pipeline, size }, job) {
    const { picture } = await renderArtwork(pipeline, job, { upTo: 'open' });
    const photo = await smallPhoto(picture, matteSizeOf(picture, job), job);
    return { photo, input: size ? await smallPhoto(picture, size, job) : photo };
}
