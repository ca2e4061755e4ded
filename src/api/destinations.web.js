import PQueue from 'p-queue';
import { createFreeNames } from '../engine/formats/fileNames.js';
import download from './download.js';
import { explainWriteError, nullIfDismissed, writeWhole } from './fileHandles.js';
import openZipSink from './zip/openZipSink.js';

const singleDownloads = {
    async write({ name, bytes, type }) {
        download(new Blob([bytes], { type }), name);
        return name;
    },
    async close() {},
};

const openDownloads = ({ many }) => (many ? openZipSink() : singleDownloads);

async function openFolder({ many }) {
    const folder = await window
        .showDirectoryPicker({ id: 'save', mode: 'readwrite' })
        .catch(nullIfDismissed);
    if (!folder) return null;
    const turns = new PQueue({ concurrency: 1 });
    let freeName = null;

    async function write(file) {
        // A batch lists the folder once. Between single saves, other files may have come.
        if (!many || !freeName) freeName = createFreeNames(await Array.fromAsync(folder.keys()));
        const name = freeName(file.name);
        const handle = await folder.getFileHandle(name, { create: true });
        if ((await handle.getFile()).size > 0) return write(file);
        try {
            await writeWhole(handle, file.bytes);
        } catch (error) {
            await folder.removeEntry(name);
            throw error;
        }
        return name;
    }

    return {
        folderName: folder.name,
        write: (file) => turns.add(() => write(file)).catch(explainWriteError),
        async close() {},
    };
}

const OPENERS = { downloads: openDownloads, folder: openFolder };

export default {
    /** Where new files can go; the first is the default. */
    kinds: 'showDirectoryPicker' in window ? ['downloads', 'folder'] : ['downloads'],

    /**
     * A sink, or null if the user cancels. Its `write({ name, bytes, type })` never replaces a file
     * and gives the name that it used. One with a `folderName` can be kept for later saves.
     */
    open: async (kind, { many = false } = {}) => OPENERS[kind]({ many }),
};
