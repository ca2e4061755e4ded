import { Directory, File, Paths } from 'expo-file-system';
import { nanoid } from 'nanoid/non-secure';

const root = new Directory(Paths.cache, 'scratch');

// The queue ends with the app, so nothing from the last launch is still needed.
if (root.exists) root.delete();

// Android finds no media type for a URI with any other punctuation, and rejects some outright.
const escaped = (name) =>
    encodeURIComponent(name).replace(/[!'*~]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);

/** Returns an unwritten File in a new subdirectory of `parentDirectory`, so `name` cannot collide. */
export function createUniqueFile(parentDirectory, name) {
    const directory = new Directory(parentDirectory, nanoid());
    directory.create({ intermediates: true });
    return new File(directory.uri + escaped(name));
}

/** A temporary file, not yet written. */
export const scratchFile = (name) => createUniqueFile(root, name);

export const isScratch = (uri) => uri.startsWith(root.uri);

/** Deletes a scratch file, given as a File or its URI, if the system has not done so. */
export function discard(file) {
    const folder = new File(file).parentDirectory;
    if (folder.exists) folder.delete();
}

/** The URI of a scratch file that `fill(file)` has written. A failure leaves nothing behind. */
export async function filledScratchFile(name, fill) {
    const file = scratchFile(name);
    try {
        await fill(file);
        return file.uri;
    } catch (error) {
        discard(file);
        throw error;
    }
}

/** Lends bytes as a file to a library that takes only files. */
export async function withScratchFile({ name, bytes }, work) {
    const file = scratchFile(name);
    try {
        file.write(bytes);
        return await work(file);
    } finally {
        discard(file);
    }
}
