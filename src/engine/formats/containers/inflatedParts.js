import { Unzlib } from 'fflate';
import KisscutError from '../../KisscutError.js';

const STEP = 16384;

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
