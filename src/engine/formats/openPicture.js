import KisscutError from '../KisscutError.js';

/** A file's first picture, upright and in sRGB, with the facts of the file. */
export default async function openPicture(source, job) {
    const bytes = await job.readBytes(source);
    if (bytes.length === 0) throw new KisscutError('open.empty');
    const picture = await job.raster.decode(bytes).catch(() => {
        throw new KisscutError('open.damaged');
    });
    return { picture, file: { width: picture.width, height: picture.height } };
}
