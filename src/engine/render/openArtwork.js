import openPicture from '../formats/openPicture.js';
import { artworkOf } from './artwork.js';

/** The job's file as artwork. With the `options` of `openPicture`, its picture may be reduced. */
export default async function openArtwork(job, options) {
    const { picture, file } = await openPicture(job.request.source, job, options);
    const { width, height } = file;
    return { ...artworkOf(picture, { file }), width, height, scale: picture.width / width };
}
