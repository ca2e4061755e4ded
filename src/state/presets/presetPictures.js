import presetsRecord from './presetsRecord.js';

const PREFIX = 'picture';

/** The watermark and backdrop pictures among the app's own files. */
export default function presetPictures({ privateFiles, files, engine, storage }) {
    const inspect = (id) => engine.run('inspect', { id, source: id });

    async function findCopy(bytes) {
        for (const { id, size } of await privateFiles.list(PREFIX)) {
            if (size !== bytes.length) continue;
            if ((await files.readBytes(id)).every((byte, at) => byte === bytes[at])) return id;
        }
    }

    return {
        /** The id of a re-encoded copy of `bytes`. One that is imported again is not copied again. */
        async keep(bytes) {
            const exportedId = await findCopy(bytes);
            if (exportedId) return exportedId;
            const copy = await engine.run('reencodePicture', { id: PREFIX, bytes });
            return (await findCopy(copy.bytes)) ?? privateFiles.add(copy.bytes, PREFIX);
        },

        read: async (id) => ({ ...(await inspect(id)), bytes: await files.readBytes(id) }),

        /** Goes by the stored text, so that presets which could not be read keep theirs too. */
        async removeUnused() {
            const kept = await privateFiles.list(PREFIX);
            const stored = (await storage.getItem(presetsRecord.key)) ?? '';
            const unused = kept.filter(({ id }) => !stored.includes(id));
            await Promise.all(unused.map(({ id }) => privateFiles.remove(id)));
        },
    };
}
