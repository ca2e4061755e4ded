import KisscutError from '../../KisscutError.js';
import changePixels from '../changePixels.js';
import codedColorSpace, { isHdr } from './codedColorSpace.js';
import convertPlainInks from './convertPlainInks.js';
import matrixConverter from './matrixConverter.js';
import profileColorSpace, { describes } from './profileColorSpace.js';

/** Lookup tables take a color engine, which only the desktop's raster service has. */
async function convertByTables(bitmap, { profile, isCmyk }, job) {
    const transform = await job.raster.profileTransform?.(profile, { isCmyk });
    if (!transform) throw new KisscutError('open.profile');
    try {
        await changePixels([bitmap], transform.apply, job);
    } finally {
        transform.close();
    }
}

function refuseHdr() {
    throw new KisscutError('open.hdr');
}

const inPlace = (convert) =>
    convert && ((bitmap, header, job) => changePixels([bitmap], convert, job));

function conversionFor({ profile, codedColors, isCmyk }) {
    if (isCmyk) return describes(profile, 'CMYK') ? convertByTables : inPlace(convertPlainInks);
    if (describes(profile, 'RGB ') || describes(profile, 'GRAY')) {
        try {
            const space = profileColorSpace(profile);
            return space ? inPlace(matrixConverter(space)) : convertByTables;
        } catch {
            // Like other viewers, show a picture with a broken profile as if it had none.
        }
    }
    if (!codedColors) return null;
    return isHdr(codedColors) ? refuseHdr : inPlace(matrixConverter(codedColorSpace(codedColors)));
}

export const isSrgb = (header) => conversionFor(header) === null;

/** Turns a bitmap of the values that a file holds into sRGB, in place. */
export default async function convertToSrgb(bitmap, header, job) {
    await conversionFor(header)?.(bitmap, header, job);
}
