import { bytesAt, textAt, viewOf } from './binary.js';

const SIGNATURE_LENGTH = 8;

/** A PNG's chunks up to IEND: `{ type, data, start, end }`, with length and CRC inside the span. */
export default function* pngChunks(bytes) {
    for (let start = SIGNATURE_LENGTH, type; start < bytes.length && type !== 'IEND';) {
        const head = bytesAt(bytes, start, 8);
        const { length } = bytesAt(bytes, start, viewOf(head).getUint32(0) + 12);
        const end = start + length;
        type = textAt(head, 4, 4);
        yield { type, data: bytes.subarray(start + 8, end - 4), start, end };
        start = end;
    }
}
