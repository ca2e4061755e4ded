import { hasText, joinBytes } from './containers/binary.js';
import jpegSegments from './containers/jpegSegments.js';
import pngChunks from './containers/pngChunks.js';
import { EXIF_PREFIX } from './headers/exifFacts.js';

const [WEBP_FLAGS_OFFSET, WEBP_HAS_EXIF] = [20, 0x08];

function removeFirst(bytes, blocks, isMatch) {
    const { start, end } = [...blocks].find(isMatch);
    return joinBytes([bytes.subarray(0, start), bytes.subarray(end)]);
}

export const removeJpegExif = (bytes) =>
    removeFirst(bytes, jpegSegments(bytes), ({ data }) => hasText(data, EXIF_PREFIX));

/**
 * Returns a copy of `bytes` in which no decoder finds an orientation, or null if all decoders agree
 * on it. They differ on PNG, on WebP, and on a JPEG whose orientation tag has a nonstandard type.
 */
export default function hideOrientation(bytes, { format, orientation, hasNonstandardOrientation }) {
    if (orientation === 1) return null;
    if (format === 'png')
        return removeFirst(bytes, pngChunks(bytes), ({ type }) => type === 'eXIf');
    if (format === 'jpeg' && hasNonstandardOrientation) return removeJpegExif(bytes);
    if (format !== 'webp') return null;
    const copy = new Uint8Array(bytes);
    copy[WEBP_FLAGS_OFFSET] &= ~WEBP_HAS_EXIF;
    return copy;
}
