import KisscutError from '../engine/KisscutError.js';
import { explainWriteError, nullIfDismissed, writeWhole } from './fileHandles.js';

// Through the open dialog, since a browser's save dialog empties the chosen file at once.
async function askFor({ name, source }) {
    const [handle] = (await window.showOpenFilePicker().catch(nullIfDismissed)) ?? [];
    if (!handle) return null;
    const { size, lastModified } = await handle.getFile();
    if (handle.name !== name || size !== source.size || lastModified !== source.lastModified) {
        throw new KisscutError('save.notTheOriginal', { name });
    }
    return handle;
}

/** The files that items were opened from. */
export default {
    /** Whether the way to an item's file is 'held', can be had if we 'ask', or there is 'none'. */
    accessTo({ handle, isOnDisk }) {
        if (handle) return 'held';
        return isOnDisk && 'showOpenFilePicker' in window ? 'ask' : 'none';
    },

    /** A handle that may be written, or null if the user cancels. Only works during a press. */
    async claim(item) {
        const handle = item.handle ?? (await askFor(item));
        if (!handle) return null;
        const answer = await handle
            .requestPermission({ mode: 'readwrite' })
            .catch(explainWriteError);
        if (answer !== 'granted') throw new KisscutError('save.refused');
        return handle;
    },

    /** The bytes that the file has now. */
    async read(handle) {
        const file = await handle.getFile().catch(explainWriteError);
        return new Uint8Array(await file.arrayBuffer());
    },

    /** Replaces the file's bytes wholly, or not at all. */
    replace: (handle, bytes) => writeWhole(handle, bytes).catch(explainWriteError),
};
