import { metadataOfNewFile } from '../formats/metadata/metadataRules.js';
import openPicture from '../formats/openPicture.js';
import encodeFile from '../formats/writers/encodeFile.js';

const PHOTO_FORMATS = ['jpeg', 'heic', 'avif', 'webp'];
// As PNG, a larger photo would add tens of megabytes to a preset file.
const MAX_LOSSLESS_PHOTO_PIXELS = 2_000_000;
const PHOTO_QUALITY = 95;
// Logos often state a size of a few dozen pixels.
const MIN_SVG_SIDE = 2048;

/**
 * A watermark or backdrop as a new file. It is safe to share inside a preset, because it carries
 * no location, and it opens on every device.
 */
export default async function reencodePicture({ bytes }, job) {
    const readingJob = { ...job, readBytes: () => bytes };
    const { picture, file } = await openPicture(bytes, readingJob, { minSvgSide: MIN_SVG_SIDE });
    const { width, height, opaque } = picture;
    const isLargePhoto =
        opaque && PHOTO_FORMATS.includes(file.format) && width * height > MAX_LOSSLESS_PHOTO_PIXELS;
    const output = isLargePhoto ? { format: 'jpeg', quality: PHOTO_QUALITY } : { format: 'png' };
    return encodeFile(picture, output, metadataOfNewFile(file, { width, height }), job);
}
