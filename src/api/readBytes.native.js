import { File, FileMode } from 'expo-file-system';
import { checkFileSize } from '../engine/formats/openingLimits.js';
import KisscutError from '../engine/KisscutError.js';
import { privateFileOf } from './privateFiles.native.js';

function readStart(file, length) {
    const handle = file.open(FileMode.ReadOnly);
    try {
        return handle.readBytes(length);
    } finally {
        handle.close();
    }
}

/** The bytes of a source, or the first `length` of them. It is a URI, or a private file's id. */
export default async function readBytes(source, length) {
    try {
        const file = source.includes(':') ? new File(source) : privateFileOf(source);
        checkFileSize(file.size);
        return length < file.size ? readStart(file, length) : await file.bytes();
    } catch (error) {
        throw error instanceof KisscutError ? error : new KisscutError('open.unreadable');
    }
}
