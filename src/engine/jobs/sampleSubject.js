import openSource from '../subject/openSource.js';
import smallPhoto, { fitting, matteSizeOf } from '../subject/smallPhoto.js';

/** Renders the Segmenter's input bitmap, at `size` if the Segmenter needs a fixed one. */
export default async function sampleSubject({ pipeline, size }, job) {
    const { picture, searchArea } = await openSource(pipeline, job);
    const inputSize = size ?? matteSizeOf(searchArea, job);
    return smallPhoto(picture, inputSize, job, fitting(searchArea, inputSize));
}
