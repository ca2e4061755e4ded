import sumBy from 'lodash/sumBy.js';
import KisscutError from '../../KisscutError.js';

export const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** A short run of bytes as Latin-1 text, such as a signature or a chunk's type. */
export const textAt = (bytes, at, length) =>
    String.fromCharCode(...bytes.subarray(at, at + length));

export const hasText = (bytes, text, at = 0) => textAt(bytes, at, text.length) === text;

/** A view of `length` bytes that a file says it has. */
export function bytesAt(bytes, at, length) {
    if (!(at >= 0 && at + length <= bytes.length)) throw new KisscutError('open.cutShort');
    return bytes.subarray(at, at + length);
}

/** An unfinished download can have its full length, with zeros where its chunks should be. */
export function chunkTypeAt(bytes, at) {
    if (bytes[at] === 0) throw new KisscutError('open.cutShort');
    return textAt(bytes, at, 4);
}

export const littleEndianAt = (bytes, at, length) =>
    bytesAt(bytes, at, length).reduceRight((value, byte) => value * 256 + byte, 0);

export function joinBytes(parts) {
    const joined = new Uint8Array(sumBy(parts, 'length'));
    let at = 0;
    for (const part of parts) {
        joined.set(part, at);
        at += part.length;
    }
    return joined;
}

/** Reads big-endian fields one after another. */
export function fieldReader(bytes, start = 0) {
    let at = start;
    function take(length) {
        at += length;
        return bytesAt(bytes, at - length, length);
    }
    return {
        take,
        number: (length) => take(length).reduce((value, byte) => value * 256 + byte, 0),
        text: (length) => textAt(take(length), 0, length),
        rest: () => bytes.subarray(at),
    };
}
