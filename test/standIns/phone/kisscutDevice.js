import uniqueId from 'lodash/uniqueId.js';
import { fileAt, storeDocument, storeFile } from './fileSystem.js';
import { arrivalOf, codedError, phone } from './phone.js';

const picks = new Map();

function register(item) {
    const token = uniqueId('token');
    picks.set(token, item);
    return { token, name: item.name };
}

/** Stands in for KisscutDeviceModule.swift. */
export default {
    addListener: (name, listener) => phone.events.addListener(name, listener),

    pickPhotos: async () =>
        phone.chooses.map((item) => ({ ...register(item), assetId: item.name })),

    async pickDocuments() {
        phone.chooses.forEach(storeDocument);
        return phone.chooses.map(register);
    },

    async download(id, token, destination) {
        const item = picks.get(token);
        const report = (fraction) => phone.events.emit('onDownloadProgress', { id, fraction });
        await arrivalOf(item, { id, report }).catch((error) => {
            throw phone.isOffline ? codedError('ERR_OFFLINE') : error;
        });
        storeFile(destination, item.uri ? fileAt(item.uri).bytes : item.bytes);
    },

    cancelDownload: async (id) => phone.downloads.find((download) => download.id === id)?.cancel(),

    async replaceDocument(token, bytes) {
        const { uri, isReadOnly } = picks.get(token);
        if (isReadOnly) throw codedError('ERR_ACCESS_DENIED', 'The file cannot be written');
        if (bytes.length > phone.roomLeft) throw codedError('ERR_DISK_FULL', 'The volume is full');
        storeFile(uri, bytes);
    },

    // As on a device that has no encoder. A test that needs one says what it gives.
    async encodeHeic() {
        throw codedError('ERR_HEIC_UNAVAILABLE');
    },

    excludeFromBackup: jest.fn(),
};
