import { expose } from 'comlink';
import createZipWriter from './createZipWriter.js';

let handle = null;
let writer = null;

expose({
    async open(id) {
        const folder = await navigator.storage.getDirectory();
        handle = await folder.getFileHandle(id, { create: true });
        writer = createZipWriter(await handle.createSyncAccessHandle());
    },
    add: (name, bytes) => writer.add(name, bytes),
    async finish() {
        await writer.finish();
        return handle.getFile();
    },
});
