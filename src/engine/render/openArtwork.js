import openPicture from '../formats/openPicture.js';
import { artworkOf } from './artwork.js';

/** The job's file as artwork. Given `minPixels`, its picture may be reduced to that many pixels. */
export default async function openArtwork(job, minPixels) {
    const { picture, file } = await openPicture(job.request.source, job, { minPixels });
    const { width, height } = file;
    return { ...artworkOf(picture, { file }), width, height, scale: picture.width / width };
}
