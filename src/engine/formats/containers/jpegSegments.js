import KisscutError from '../../KisscutError.js';
import { bytesAt, viewOf } from './binary.js';

export const START_OF_SCAN = 0xda;
export const END_OF_IMAGE = 0xd9;

// Some cameras leave a few stray bytes before a marker.
const MAX_STRAY_BYTES = 1024;

/**
 * Steps over coded data, with its stuffed zeros and restart marks, and over fill bytes. Bytes
 * outside coded data or after a reserved marker are stray: decoders skip them and show gray.
 */
function findNextMarker(bytes, from, { maxStrayBytes, isCodedData }) {
    let strayStart = isCodedData ? Infinity : from;
    for (let at = bytes.indexOf(0xff, from); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
        if (at - strayStart > maxStrayBytes) throw new KisscutError('open.damaged');
        const code = bytes[at + 1];
        if (code >= 0xc0 && code < 0xff && (code < 0xd0 || code > 0xd8)) return at;
        if (code > 1 && code < 0xc0) strayStart = Math.min(strayStart, at);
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
        const start = findNextMarker(bytes, end, {
            maxStrayBytes: isPastHeader ? MAX_STRAY_BYTES : Infinity,
            isCodedData: marker === START_OF_SCAN,
        });
        marker = bytes[start + 1];
        isPastHeader ||= marker === START_OF_SCAN;
        const length =
            marker === END_OF_IMAGE ? 0 : viewOf(bytesAt(bytes, start + 2, 2)).getUint16(0);
        end = start + 2 + length;
        yield { marker, data: bytesAt(bytes, start + 2, length).subarray(2), start, end };
    }
}
