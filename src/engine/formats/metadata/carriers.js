import attempt from 'lodash/attempt.js';
import isError from 'lodash/isError.js';
import heic from './inHeic.js';
import jpeg from './inJpeg.js';
import png from './inPng.js';
import tiff from './inTiff.js';
import webp from './inWebp.js';

/**
 * Where each format keeps metadata. `read(bytes)` gives what its header does not, and
 * `write(bytes, metadata)` gives the file with that in place of all that it had.
 */
export const CARRIERS = { png, jpeg, tiff, webp, heic, avif: heic };

/** Damaged metadata is left behind. It never keeps a picture from opening or saving. */
export function unlessDamaged(read) {
    const result = attempt(read);
    return isError(result) ? undefined : result;
}

export const blocksIn = (bytes, format) => unlessDamaged(() => CARRIERS[format]?.read(bytes)) ?? {};
