import uniqueId from 'lodash/uniqueId.js';
import * as published from '../../../node_modules/expo-file-system/mocks/FileSystem';
import { arrivalOf, codedError, isAndroid, phone } from './phone.js';

// Expo's published mock keeps the files. This adds what its Swift and Kotlin do beyond that.

const StoredFile = published.FileSystemFile;
const documents = new Map();

const isOwn = (uri) => uri.startsWith('file:///mock/');
const outsideFolder = (name) =>
    `${isAndroid ? 'content://documents/tree' : 'file:///providers'}/${uniqueId()}/${name}/`;

export function storeFile(uri, bytes) {
    const file = new StoredFile(uri);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    return uri;
}

export const storeInCache = (folder, name, bytes) =>
    storeFile(
        `${published.cacheDirectory}${folder}/${uniqueId()}-${encodeURIComponent(name)}`,
        bytes,
    );

export const fileAt = (uri) => ({
    name: decodeURIComponent(uri.split('/').pop()),
    bytes: new StoredFile(uri).bytesSync(),
});

/** Puts a chosen item where a file provider keeps it, and notes that place in its `uri`. */
export function storeDocument(item) {
    item.uri = storeFile(outsideFolder('Pictures') + encodeURIComponent(item.name), item.bytes);
    documents.set(item.uri, item);
    return item.uri;
}

export const filesUnder = (uri) =>
    new published.FileSystemDirectory(uri)
        .listAsRecords()
        .flatMap((entry) => (entry.isDirectory ? filesUnder(entry.uri) : fileAt(entry.uri)));

export const cachedFiles = () => filesUnder(published.cacheDirectory);

function checkWritable(uri) {
    if (documents.get(uri)?.isReadOnly)
        throw codedError('ERR_UNEXPECTED', 'java.lang.SecurityException: Permission Denial');
}

class FileSystemFile extends StoredFile {
    validatePath() {
        // java.net.URI takes none of these, and expo-file-system leaves them unescaped.
        if (isAndroid && /[[\]|]/.test(this.uri)) throw new Error('Illegal character in path');
    }

    open(mode) {
        if (mode !== 'r') checkWritable(this.uri);
        return super.open(mode);
    }

    write(bytes, options) {
        if (isOwn(this.uri)) return super.write(bytes, options);
        // Android opens a document without truncating it.
        this.open(isAndroid ? 'w' : 'wt').writeBytes(bytes.subarray(0, phone.roomLeft));
        if (bytes.length > phone.roomLeft)
            throw codedError('ERR_UNEXPECTED', 'No space left on device');
    }

    async copy(destination, options) {
        await arrivalOf(documents.get(this.uri) ?? {});
        return super.copy(destination, options);
    }
}

class FileSystemDirectory extends published.FileSystemDirectory {
    constructor(uri) {
        super(uri.replace(/\/?$/, '/'));
    }

    createFile(name, type) {
        return super.createFile(encodeURIComponent(name), type);
    }
}

export default {
    ...published,
    FileSystemFile,
    FileSystemDirectory,

    async pickDirectoryAsync() {
        if (!phone.choosesFolder) {
            throw codedError(isAndroid ? 'ERR_PICKER_CANCELLED' : 'ERR_FILE_PICKING_CANCELLED');
        }
        const folder = new FileSystemDirectory(
            outsideFolder(isAndroid ? 'primary%3AShop' : 'Shop'),
        );
        folder.create({ intermediates: true });
        phone.folder = folder.uri;
        return folder;
    },
};
