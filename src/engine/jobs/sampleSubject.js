import openSource from '../subject/openSource.js';
import smallPhoto, { matteSizeOf } from '../subject/smallPhoto.js';

/** Renders the Segmenter's input bitmap, at `size` if the Segmenter needs a fixed one. */
export default async function sampleSubject({ pipeline, size }, job) {
    const picture = await openSource(pipeline, job);
    return smallPhoto(picture, size ?? matteSizeOf(picture, job), job);
}
