import { checkFileSize } from '../engine/formats/openingLimits.js';
import KisscutError from '../engine/KisscutError.js';
import { privateFileOf } from './privateFiles.web.js';

function refuse() {
    throw new KisscutError('open.unreadable');
}

/** The bytes of a source, a File or the id of a private file; with `length`, only its start. */
export default async function readBytes(source, length) {
    const blob = typeof source === 'string' ? await privateFileOf(source).catch(refuse) : source;
    checkFileSize(blob.size);
    // A file that is gone has the size 0, and only reading it whole tells that it is not empty.
    const part = blob.size > length ? blob.slice(0, length) : blob;
    return new Uint8Array(await part.arrayBuffer().catch(refuse));
}
