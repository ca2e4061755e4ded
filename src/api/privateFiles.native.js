import { Directory, File, Paths } from 'expo-file-system';
import { nanoid } from 'nanoid/non-secure';
import deviceModule from './phone/deviceModule.js';

function folder() {
    const directory = new Directory(Paths.document, 'private');
    directory.create({ idempotent: true });
    // On Android, app.json turns backups off altogether.
    deviceModule?.excludeFromBackup(directory.uri);
    return directory;
}

export const privateFileOf = (id) => new File(folder(), id);

export default {
    async add(bytes, prefix) {
        const id = `${prefix}-${nanoid()}`;
        privateFileOf(id).write(bytes);
        return id;
    },

    list: async (prefix) =>
        folder()
            .list()
            .filter(({ name }) => name.startsWith(`${prefix}-`))
            .map((file) => ({ id: file.name, size: file.size, addedAt: file.lastModified })),

    remove: async (id) => privateFileOf(id).delete(),
};
