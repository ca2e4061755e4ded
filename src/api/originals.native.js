import { File, FileMode } from 'expo-file-system';
import isEqual from 'lodash/isEqual.js';
import uniqueId from 'lodash/uniqueId.js';
import KisscutError from '../engine/KisscutError.js';
import deviceModule from './phone/deviceModule.js';
import explainWriteFailure from './phone/explainWriteFailure.js';
import { createBackup } from './phone/overwriteBackups.js';
import { discard, scratchFile } from './phone/scratch.js';

const openedInPlace = {
    async read(token) {
        const copy = scratchFile('original');
        try {
            await deviceModule.download(uniqueId('download'), token, copy.uri);
            return await copy.bytes();
        } finally {
            discard(copy);
        }
    },
    replace: (token, bytes) => deviceModule.replaceDocument(token, bytes),
};

const hasLength = async (document, length) => (await document.bytes()).length === length;

async function overwriteDocument(document, bytes) {
    document.write(bytes);
    if (await hasLength(document, bytes.length)) return;

    // This provider does not truncate on `write`. A handle does, but leaks its descriptor, and a
    // cloud provider may upload the empty file when that is collected. So it is the second choice.
    document.open(FileMode.Truncate).close();
    document.write(bytes);
    if (!(await hasLength(document, bytes.length))) throw new KisscutError('save.refused');
}

async function restoreDocument(document, originalBytes) {
    try {
        const isIntact = isEqual(await document.bytes(), originalBytes);
        if (!isIntact) await overwriteDocument(document, originalBytes);
    } catch {
        throw new KisscutError('save.interrupted');
    }
}

const androidDocuments = {
    read: async (uri) => new File(uri).bytes(),

    /**
     * Android has no atomic replace. A failed write is rolled back; if the rollback fails too, or
     * the process is killed, the backup remains and opens at the next launch.
     */
    async replace(uri, bytes, fileName) {
        const document = new File(uri);
        const originalBytes = await document.bytes();
        const backup = createBackup(fileName, originalBytes);
        try {
            await overwriteDocument(document, bytes);
        } catch (error) {
            await restoreDocument(document, originalBytes);
            discard(backup);
            throw error;
        }
        discard(backup);
    },
};

const { read, replace } = deviceModule ? openedInPlace : androidDocuments;

// A handle is the iOS module's token or an Android document's URI. Copies have none.
export default {
    accessTo: ({ handle }) => (handle ? 'held' : 'none'),
    claim: async ({ handle }) => handle,
    read: (handle) => read(handle).catch(explainWriteFailure),
    replace: (handle, bytes, fileName) =>
        replace(handle, bytes, fileName).catch(explainWriteFailure),
};
