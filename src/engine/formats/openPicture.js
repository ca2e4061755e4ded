import { isBitmap } from '../bitmap.js';
import KisscutError from '../KisscutError.js';
import { hasClearPixel } from '../render/transparency.js';
import orientBitmap from '../transform/orientBitmap.js';
import convertToSrgb, { isSrgb } from './colors/convertToSrgb.js';
import cropUnsizedSvg, { isSizeUnknown } from './cropUnsizedSvg.js';
import hideOrientation from './hideOrientation.js';
import readCredits from './metadata/readCredits.js';
import { checkPictureSize } from './openingLimits.js';
import { TURNS } from './orientations.js';
import readHeader, { factsOf } from './readHeader.js';
import decodeTiff from './tiff/decodeTiff.js';

/** A picture that may say what is left to do: `needsConverting` to sRGB, `needsTurning` upright. */
async function decode(bytes, header, job) {
    if (header.format === 'tiff') return decodeTiff(bytes, header, job);
    if (isSizeUnknown(header)) {
        return cropUnsizedSvg(await job.raster.decode(bytes, header), header, job);
    }
    const unorientedBytes = hideOrientation(bytes, header);
    if (!unorientedBytes) return job.raster.decode(bytes, header);
    const stored = await job.raster.decode(unorientedBytes, { ...header, orientation: 1 });
    return { ...stored, needsTurning: true };
}

function asOpenFailure(error) {
    if (error instanceof KisscutError) throw error;
    // No engine has an error type for this, and the file is not to blame.
    const lacksMemory = /allocat|memory/i.test(error.message);
    throw new KisscutError(lacksMemory ? 'outOfMemory' : 'open.damaged');
}

/** Many files have an alpha channel that they do not use. */
const withOpacityKnown = async (picture, job) =>
    isBitmap(picture) ? { ...picture, opaque: !(await hasClearPixel(picture, job)) } : picture;

/**
 * A file's first picture, upright and in sRGB, with the facts of the file. Where that is faster,
 * the decoder may reduce the picture: roughly to `minPixels`, or as far as cannot be seen when it
 * is drawn at `getMaxScale(size)`. The facts keep the full size. An SVG is enlarged until its
 * longer side is `minSvgSide`.
 */
export default async function openPicture(source, job, options = {}) {
    const { minPixels = Infinity, getMaxScale = () => 1, minSvgSide = 0 } = options;
    const bytes = await job.readBytes(source);
    const stated = readHeader(bytes);
    checkPictureSize(stated, job.limits);
    const maxScale = getMaxScale(factsOf(stated));
    const header = { ...stated, isSrgb: isSrgb(stated), minPixels, maxScale, minSvgSide };

    const { needsConverting, needsTurning, isReduced, ...decoded } = await decode(
        bytes,
        header,
        job,
    ).catch(asOpenFailure);
    let picture = await withOpacityKnown(decoded, job);
    if (needsConverting && !header.isSrgb) {
        picture = await job.pixelsOf(picture);
        await convertToSrgb(picture, header, job);
    }
    if (needsTurning && header.orientation !== 1) {
        picture = await orientBitmap(await job.pixelsOf(picture), TURNS[header.orientation], job);
    }
    const { width, height } = isReduced ? factsOf(header) : picture;
    const credits = readCredits(bytes, header);
    return { picture, file: { ...factsOf(header), width, height, credits } };
}
