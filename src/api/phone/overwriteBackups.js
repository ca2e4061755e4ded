import { Directory, Paths } from 'expo-file-system';
import { createUniqueFile, discard } from './scratch.js';

// Unlike the scratch directory, this one is not cleared at launch.
const backupDirectory = new Directory(Paths.document, 'overwriteBackups');

// Each backup has its own subdirectory. These were created or recovered by this process.
const knownDirectoryNames = new Set();

export const isBackup = (uri) => uri.startsWith(backupDirectory.uri);

/** Writes `bytes` to a file that survives a crash, and returns that File. */
export function createBackup(fileName, bytes) {
    const backup = createUniqueFile(backupDirectory, fileName);
    knownDirectoryNames.add(backup.parentDirectory.name);
    try {
        backup.write(bytes);
    } catch (error) {
        // A partial backup would be offered as the good copy at the next launch.
        discard(backup);
        throw error;
    }
    return backup;
}

/** Returns each backup File that an earlier process left behind, once. */
export function takeOrphanedBackups() {
    if (!backupDirectory.exists) return [];
    const directories = backupDirectory.list().filter(({ name }) => !knownDirectoryNames.has(name));
    directories.forEach(({ name }) => knownDirectoryNames.add(name));
    return directories.flatMap((directory) => directory.list());
}
