import KisscutError, { isCanceled } from '../../KisscutError.js';
import { tiffFieldsOf } from '../metadata/inTiff.js';
import { withMetadata } from '../metadata/metadataRules.js';
import { canWrite, hasQuality, KILOBYTE } from '../outputFormats.js';
import recognizeFormat from '../recognizeFormat.js';
import encodeTiff from './encodeTiff.js';

// Browsers cut a larger WebP down to this without a word.
const MOST_WEBP_SIDE = 16383;

/** Null where the device has no such encoder. Some browsers then answer with a PNG, unasked. */
async function encodeOnce(picture, { format, quality }, metadata, job) {
    await job.breathe();
    if (!canWrite(format, job.limits)) return null;
    if (format === 'webp' && Math.max(picture.width, picture.height) > MOST_WEBP_SIDE) return null;
    if (format === 'tiff') {
        return encodeTiff(await job.pixelsOf(picture), tiffFieldsOf(metadata), job);
    }
    const bytes = await job.raster.encode(picture, { format, quality }, job);
    if (!bytes || recognizeFormat(bytes) !== format) return null;
    return withMetadata(bytes, format, metadata);
}

// Left as it is, a fault in the new bytes would be taken for one in the item's own file.
function asEncoderFailure(error) {
    throw isCanceled(error)
        ? error
        : new KisscutError('save.encoderFailed', { cause: error.message });
}

/** The best quality below that of `tooLarge` that fits, or else the lowest of all. */
async function bestThatFits(tooLarge, fits, encodeAt) {
    let best = { quality: 0 };
    while (tooLarge.quality - best.quality > 1) {
        const middle = await encodeAt((best.quality + tooLarge.quality) >> 1);
        if (fits(middle)) best = middle;
        else tooLarge = middle;
    }
    return best.bytes ? best : tooLarge;
}

/** A picture as `{ bytes, format, quality }`: a PNG where the wanted format cannot be written. */
export default async function encodeFile(picture, output, metadata, job) {
    const { format, maxKb } = output;
    const fits = ({ bytes }) => !maxKb || bytes.length <= maxKb * KILOBYTE;
    const encodeAt = async (quality) => ({
        format,
        quality,
        bytes: await encodeOnce(picture, { format, quality }, metadata, job).catch(
            asEncoderFailure,
        ),
    });

    let file = await encodeAt(hasQuality(format, job.limits) ? output.quality : undefined);
    if (!file.bytes && format === 'png') throw new KisscutError('save.encoderFailed');
    if (!file.bytes) return encodeFile(picture, { ...output, format: 'png' }, metadata, job);

    if (!fits(file) && file.quality) file = await bestThatFits(file, fits, encodeAt);
    if (fits(file)) return file;
    const leastKb = Math.ceil(file.bytes.length / KILOBYTE);
    throw new KisscutError('save.tooLarge', { maxKb, leastKb });
}
