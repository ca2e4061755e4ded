import { bytesAt, chunkTypeAt, viewOf } from './binary.js';

const HEADER_LENGTH = 12;

/** A WebP's chunks: `{ type, data, start, end }`, with the head and padding inside the span. */
export default function* riffChunks(bytes) {
    const fileEnd = viewOf(bytesAt(bytes, 4, 4)).getUint32(0, true) + 8;
    for (let start = HEADER_LENGTH; start + 8 <= fileEnd;) {
        const head = bytesAt(bytes, start, 8);
        const data = bytesAt(bytes, start + 8, viewOf(head).getUint32(4, true));
        const end = start + 8 + data.length + (data.length % 2);
        yield { type: chunkTypeAt(head, 0), data, start, end };
        start = end;
    }
}
