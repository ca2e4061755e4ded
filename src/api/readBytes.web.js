import KisscutError from '../engine/KisscutError.js';
import { privateFileOf } from './privateFiles.web.js';

/** The bytes of a source: a File, or the id of a private file. */
export default async function readBytes(source) {
    try {
        const blob = typeof source === 'string' ? await privateFileOf(source) : source;
        return new Uint8Array(await blob.arrayBuffer());
    } catch {
        throw new KisscutError('open.unreadable');
    }
}
