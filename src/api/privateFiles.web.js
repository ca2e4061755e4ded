import { nanoid } from 'nanoid/non-secure';
import { explainWriteError, writeWhole } from './fileHandles.js';

const folder = () => navigator.storage.getDirectory();

/** Files of the app's own, which outlive a restart and whatever they were copied from. */
export default {
    /** Keeps a copy of bytes and returns its id, which is also a source for the engine. */
    async add(bytes, prefix) {
        const id = `${prefix}-${nanoid()}`;
        await (
            await folder()
        )
            .getFileHandle(id, { create: true })
            .then((handle) => writeWhole(handle, bytes))
            .catch(explainWriteError);
        navigator.storage.persist();
        return id;
    },

    async list(prefix) {
        const found = [];
        for await (const [id, handle] of await folder()) {
            if (!id.startsWith(`${prefix}-`)) continue;
            const { size, lastModified } = await handle.getFile();
            found.push({ id, size, addedAt: lastModified });
        }
        return found;
    },

    remove: async (id) => (await folder()).removeEntry(id),
};

export const privateFileOf = async (id) => (await (await folder()).getFileHandle(id)).getFile();
