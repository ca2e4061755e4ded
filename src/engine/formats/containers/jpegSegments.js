import KisscutError from '../../KisscutError.js';
import { bytesAt, viewOf } from './binary.js';

export const START_OF_SCAN = 0xda;
export const END_OF_IMAGE = 0xd9;

/** Steps over coded data, with its stuffed zeros and restart marks, and over fill bytes. */
function findNextMarker(bytes, from, isCodedData) {
    for (let at = bytes.indexOf(0xff, from); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
        const code = bytes[at + 1];
        if (code >= 0xc0 && code < 0xff && (code < 0xd0 || code > 0xd8)) return at;
        // No encoder writes a reserved marker. Decoders stop at one, and leave the rest gray.
        if (isCodedData && code > 1 && code < 0xc0) throw new KisscutError('open.damaged');
    }
    throw new KisscutError('open.cutShort');
}

/**
 * A JPEG's segments after its first two bytes, up to END_OF_IMAGE: `{ marker, data, start, end }`.
 * The coded picture lies between them, so a caller that wants headers stops at START_OF_SCAN.
 */
export default function* jpegSegments(bytes) {
    let isPastHeader = false;
    for (let end = 2, marker; marker !== END_OF_IMAGE;) {
        const start = findNextMarker(bytes, end, isPastHeader);
        marker = bytes[start + 1];
        isPastHeader ||= marker === START_OF_SCAN;
        const length =
            marker === END_OF_IMAGE ? 0 : viewOf(bytesAt(bytes, start + 2, 2)).getUint16(0);
        end = start + 2 + length;
        yield { marker, data: bytesAt(bytes, start + 2, length).subarray(2), start, end };
        // Coded data after any other segment means that damage only looked like a marker.
        const isBetweenScans = isPastHeader && marker !== START_OF_SCAN && marker !== END_OF_IMAGE;
        if (isBetweenScans && bytes[end] > 0 && bytes[end] < 0xff)
            throw new KisscutError('open.damaged');
    }
}
