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

// `write` leaves the end of a longer file behind, and a handle never closes its descriptor, which
// is what tells a cloud provider to upload. So the handle empties the file and `write` fills it.
const empty = (document) => document.open(FileMode.Truncate).close();

const androidDocuments = {
    read: async (uri) => new File(uri).bytes(),

    /** Android cannot swap a document in one step, so a write that fails puts the old bytes back. */
    async replace(uri, bytes) {
        const document = new File(uri);
        const before = await document.bytes();
        empty(document);
        try {
            document.write(bytes);
            if ((await document.bytes()).length !== bytes.length)
                throw new KisscutError('save.refused');
        } catch (error) {
            empty(document);
            document.write(before);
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
