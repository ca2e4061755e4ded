import { Unzlib } from 'fflate';
import KisscutError from '../../KisscutError.js';
import { joinBytes } from './binary.js';

const STEP = 16384;
const MAX_METADATA_BYTES = 2 ** 23;

/** A zlib stream, a little at a time, so that a reader can pause, or stop when it has enough. */
export default function* inflatedParts(bytes) {
    const parts = [];
    const stream = new Unzlib((part) => parts.push(part));
    for (let at = 0; at < bytes.length; at += STEP) {
        try {
            stream.push(bytes.subarray(at, at + STEP), at + STEP >= bytes.length);
        } catch {
            throw new KisscutError('open.damaged');
        }
        yield* parts.splice(0);
    }
}

/** Inflates a profile or a text. Returns null if it exceeds MAX_METADATA_BYTES. */
export function inflateMetadata(bytes) {
    const parts = [];
    let length = 0;
    for (const part of inflatedParts(bytes)) {
        parts.push(part);
        length += part.length;
        if (length > MAX_METADATA_BYTES) return null;
    }
    return joinBytes(parts);
}
