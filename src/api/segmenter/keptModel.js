import privateFiles from '../privateFiles';
import readBytes from '../readBytes';

const PREFIX = 'model';

const removeAll = (files) => Promise.all(files.map(({ id }) => privateFiles.remove(id)));

/** The one model file that the app keeps. Its id holds its family. */
export default {
    async find() {
        const [file] = await privateFiles.list(PREFIX);
        if (!file) return null;
        const [, family] = file.id.split('-');
        return { family, byteCount: file.size, read: () => readBytes(file.id) };
    },

    async keep(bytes, family) {
        const earlier = await privateFiles.list(PREFIX);
        await privateFiles.add(bytes, `${PREFIX}-${family}`);
        await removeAll(earlier);
    },

    remove: async () => removeAll(await privateFiles.list(PREFIX)),
};
