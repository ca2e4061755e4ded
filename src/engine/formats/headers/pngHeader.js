import KisscutError from '../../KisscutError.js';
import { fieldReader } from '../containers/binary.js';
import { inflateMetadata } from '../containers/inflatedParts.js';
import pngChunks from '../containers/pngChunks.js';
import exifFacts from './exifFacts.js';

export const METERS_AN_INCH = 0.0254;

const ALPHA_BIT = 4;
const PER_METER = 1;

function readProfile(chunk) {
    // The profile's name ends with a zero, and one byte names the compression.
    const profile = inflateMetadata(chunk.subarray(chunk.indexOf(0) + 2));
    if (!profile) throw new KisscutError('open.profile');
    return profile;
}

function firstOfEachType(chunks) {
    const found = {};
    for (const { type, data } of chunks) found[type] ??= data;
    return found;
}

export default function pngHeader(bytes, { isStartOnly }) {
    // Only what comes before the pixels has a say in how they are shown.
    const leading = firstOfEachType(pngChunks(bytes, { upTo: 'IDAT' }));
    const all = isStartOnly ? leading : firstOfEachType(pngChunks(bytes));
    const { IHDR, tRNS, pHYs, iCCP, cICP, eXIf, acTL, fcTL } = leading;
    if (!IHDR) throw new KisscutError('open.damaged');

    const { orientation, dpi } = exifFacts(eXIf);
    const { number } = fieldReader(IHDR);
    return {
        exif: all.eXIf,
        orientation,
        width: number(4),
        height: number(4),
        bitDepth: number(1),
        hasAlpha: Boolean(number(1) & ALPHA_BIT || tRNS),
        dpi: pHYs?.[8] === PER_METER ? fieldReader(pHYs).number(4) * METERS_AN_INCH : dpi,
        profile: iCCP && readProfile(iCCP),
        codedColors: cICP && { primaries: cICP[0], transfer: cICP[1] },
        // Without an fcTL before it, the IDAT image is not one of the animation's frames.
        pictureCount: acTL && fieldReader(acTL).number(4) + (fcTL ? 0 : 1),
    };
}
