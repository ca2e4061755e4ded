import KisscutError from '../../KisscutError.js';
import { fieldReader, joinBytes } from '../containers/binary.js';
import inflatedParts from '../containers/inflatedParts.js';
import pngChunks from '../containers/pngChunks.js';
import exifFacts from './exifFacts.js';

export const METERS_AN_INCH = 0.0254;

const ALPHA_BIT = 4;
const PER_METER = 1;
const MOST_PROFILE_BYTES = 2 ** 23;

function profileIn(chunk) {
    const parts = [];
    let length = 0;
    // The profile's name ends with a zero, and one byte names the compression.
    for (const part of inflatedParts(chunk.subarray(chunk.indexOf(0) + 2))) {
        parts.push(part);
        length += part.length;
        if (length > MOST_PROFILE_BYTES) throw new KisscutError('open.profile');
    }
    return joinBytes(parts);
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
    const { IHDR, tRNS, pHYs, iCCP, cICP, eXIf, acTL } = leading;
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
        profile: iCCP && profileIn(iCCP),
        codedColors: cICP && { primaries: cICP[0], transfer: cICP[1] },
        pictureCount: acTL && fieldReader(acTL).number(4),
    };
}
