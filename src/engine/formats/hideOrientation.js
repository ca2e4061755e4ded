import { joinBytes } from './containers/binary.js';
import pngChunks from './containers/pngChunks.js';

const [WEBP_FLAGS_AT, WEBP_HAS_EXIF] = [20, 0x08];

/**
 * By format, a copy of a file in which no decoder finds an orientation. Some decoders turn a PNG
 * or WebP upright and some do not, and none says which.
 */
export const HIDE_ORIENTATION = {
    png(bytes) {
        const { start, end } = [...pngChunks(bytes)].find(({ type }) => type === 'eXIf');
        return joinBytes([bytes.subarray(0, start), bytes.subarray(end)]);
    },
    webp(bytes) {
        const copy = new Uint8Array(bytes);
        copy[WEBP_FLAGS_AT] &= ~WEBP_HAS_EXIF;
        return copy;
    },
};
