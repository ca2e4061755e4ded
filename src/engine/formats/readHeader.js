import defaults from 'lodash/defaults.js';
import pick from 'lodash/pick.js';
import round from 'lodash/round.js';
import KisscutError from '../KisscutError.js';
import bmpHeader from './headers/bmpHeader.js';
import gifHeader from './headers/gifHeader.js';
import heifHeader from './headers/heifHeader.js';
import jpegHeader from './headers/jpegHeader.js';
import pngHeader from './headers/pngHeader.js';
import svgHeader from './headers/svgHeader.js';
import tiffHeader from './headers/tiffHeader.js';
import webpHeader from './headers/webpHeader.js';
import { uprightSize } from './orientations.js';
import recognizeFormat from './recognizeFormat.js';

const READERS = {
    jpeg: jpegHeader,
    png: pngHeader,
    avif: heifHeader,
    heic: heifHeader,
    tiff: tiffHeader,
    webp: webpHeader,
    gif: gifHeader,
    bmp: bmpHeader,
    svg: svgHeader,
};

const PLAIN = {
    orientation: 1,
    pictureCount: 1,
    bitDepth: 8,
    hasAlpha: false,
    isCmyk: false,
    hasExtraMaps: false,
};

const ONE_PIXEL_A_MILLIMETER = 25.4;

/** Programs that know no density write 0, 1, or a pixel a millimeter. */
function knownDpi(stated) {
    const dpi = round(stated, 1);
    return dpi > 1 && Number.isFinite(dpi) && dpi !== ONE_PIXEL_A_MILLIMETER ? dpi : null;
}

/**
 * What a file says of its first picture, without decoding it: `format`, the stored `width` and
 * `height`, `dpi` and the fields of PLAIN. Where the file has them, also `exif` (a block laid out
 * like a TIFF), `profile` (ICC) and `codedColors` (the numbers of its primaries and transfer curve).
 * A file that ends too soon is refused, unless `bytes` are said to be only its start.
 */
export default function readHeader(bytes, { isStartOnly = false } = {}) {
    if (bytes.length === 0) throw new KisscutError('open.empty');
    const format = recognizeFormat(bytes);
    if (!format) throw new KisscutError('open.notAPicture');

    const found = READERS[format](bytes, { isStartOnly });
    const isSide = (length) => Number.isInteger(length) && length > 0;
    if (!isSide(found.width) || !isSide(found.height)) throw new KisscutError('open.damaged');
    return defaults({ format, dpi: knownDpi(found.dpi) }, found, PLAIN);
}

const ITEM_FIELDS = [
    'format',
    'dpi',
    'pictureCount',
    'bitDepth',
    'isCmyk',
    'isLosslessWebp',
    'hasExtraMaps',
    'hasLinkedImages',
];

/** The part of a header that stays with a queue item. */
export const factsOf = (header) => ({ ...pick(header, ITEM_FIELDS), ...uprightSize(header) });
