import { bytesAt, chunkTypeAt, viewOf } from './binary.js';

const SIGNATURE_LENGTH = 8;

/**
 * A PNG's chunks: `{ type, data, start, end }`, with length and CRC inside the span. They end with
 * IEND, or before the first chunk of the type `upTo`.
 */
export default function* pngChunks(bytes, { upTo } = {}) {
    for (let start = SIGNATURE_LENGTH, type; type !== 'IEND';) {
        const head = bytesAt(bytes, start, 8);
        type = chunkTypeAt(head, 4);
        if (type === upTo) return;
        const end = start + bytesAt(bytes, start, viewOf(head).getUint32(0) + 12).length;
        yield { type, data: bytes.subarray(start + 8, end - 4), start, end };
        start = end;
    }
}
