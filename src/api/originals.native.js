import { File, FileMode } from 'expo-file-system';
import uniqueId from 'lodash/uniqueId.js';
import KisscutError from '../engine/KisscutError.js';
import deviceModule from './phone/deviceModule.js';
import explainWriteFailure from './phone/explainWriteFailure.js';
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

const androidDocuments = {
    read: async (uri) => new File(uri).bytes(),

    /** Android cannot swap a document in one step, so a write that fails puts the old bytes back. */
    async replace(uri, bytes) {
        const document = new File(uri);
        const originalBytes = await document.bytes();
        try {
            await overwriteDocument(document, bytes);
        } catch (error) {
            await overwriteDocument(document, originalBytes);
            throw error;
        }
    },
};

const { read, replace } = deviceModule ? openedInPlace : androidDocuments;

// A handle is the iOS module's token or an Android document's URI. Copies have none.
export default {
    accessTo: ({ handle }) => (handle ? 'held' : 'none'),
    claim: async ({ handle }) => handle,
    read: (handle) => read(handle).catch(explainWriteFailure),
    replace: (handle, bytes) => replace(handle, bytes).catch(explainWriteFailure),
};
