import { Directory } from 'expo-file-system';
import { createFreeNames } from '../../engine/formats/fileNames.js';
import explainWriteFailure from './explainWriteFailure.js';

const DISMISSED = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

function addFile(folder, { name, type, bytes }) {
    const file = folder.createFile(name, type);
    try {
        file.write(bytes);
    } catch (error) {
        file.delete();
        throw error;
    }
}

/** A folder that the user picks, or null if they cancel. */
export default async function openFolderSink({ many }) {
    const folder = await Directory.pickDirectoryAsync().catch((error) =>
        DISMISSED.includes(error.code) ? null : explainWriteFailure(error),
    );
    if (!folder) return null;
    let freeName = null;

    async function write(file) {
        // A batch lists the folder once. Between single saves, other files may have come.
        if (!many || !freeName) freeName = createFreeNames(folder.list().map(({ name }) => name));
        const name = freeName(file.name);
        addFile(folder, { ...file, name });
        return name;
    }

    return {
        // Android puts the volume before a top folder's name, as in `primary:Pictures`.
        folderName: folder.name.split(':').pop(),
        write: (file) => write(file).catch(explainWriteFailure),
        async close() {},
    };
}
