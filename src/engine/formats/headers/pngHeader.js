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

export default function pngHeader(bytes, { isStartOnly }) {
    const chunks = {};
    for (const { type, data } of pngChunks(bytes, { upTo: isStartOnly ? 'IDAT' : undefined })) {
        chunks[type] ??= data;
    }
    const { IHDR, tRNS, pHYs, iCCP, cICP, eXIf, acTL } = chunks;
    if (!IHDR) throw new KisscutError('open.damaged');

    const exif = exifFacts(eXIf);
    const { number } = fieldReader(IHDR);
    return {
        ...exif,
        width: number(4),
        height: number(4),
        bitDepth: number(1),
        hasAlpha: Boolean(number(1) & ALPHA_BIT || tRNS),
        dpi: pHYs?.[8] === PER_METER ? fieldReader(pHYs).number(4) * METERS_AN_INCH : exif.dpi,
        profile: iCCP && profileIn(iCCP),
        codedColors: cICP && { primaries: cICP[0], transfer: cICP[1] },
        pictureCount: acTL && fieldReader(acTL).number(4),
    };
}
