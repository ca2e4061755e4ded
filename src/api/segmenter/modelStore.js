import maxBy from 'lodash/maxBy.js';
import privateFiles from '../privateFiles';
import readBytes from '../readBytes';

const PREFIX = 'model';

const removeFiles = (files) => Promise.all(files.map(({ id }) => privateFiles.remove(id)));

/** The one stored model file. Its id is `model-<family>-<random>`. */
export default {
    async find() {
        // An interrupted write leaves an empty file.
        const files = (await privateFiles.list(PREFIX)).filter(({ size }) => size > 0);
        const file = maxBy(files, 'addedAt');
        if (!file) return null;
        const [, family] = file.id.split('-');
        return { family, byteCount: file.size, read: () => readBytes(file.id) };
    },

    async save(bytes, family) {
        const previousFiles = await privateFiles.list(PREFIX);
        await privateFiles.add(bytes, `${PREFIX}-${family}`);
        await removeFiles(previousFiles);
    },

    remove: async () => removeFiles(await privateFiles.list(PREFIX)),
};
