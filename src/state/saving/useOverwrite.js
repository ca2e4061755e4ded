import crc32 from 'crc-32';
import KisscutError from '../../engine/KisscutError.js';
import { useQueueStore } from '../QueueContext.js';
import { useSaving } from '../SavingContext.js';
import { useServices } from '../ServicesContext.js';

const fingerprintOf = (bytes) => `${bytes.length} ${crc32.buf(bytes)}`;

/**
 * Gives `prepare(item)`, which gets leave to write the item's file and keeps a copy of it. That
 * gives `replace(bytes)`, or null if the user cancels. A file that another program has changed
 * is left alone: an item's `fingerprint` is that of its file as Kisscut last knew it.
 */
export default function useOverwrite() {
    const { files, originals } = useServices();
    const { dispatch } = useQueueStore();
    const { keepCopy } = useSaving();

    return async function prepare(item) {
        const handle = await originals.claim(item);
        if (!handle) return null;
        let { fingerprint } = item;

        function remember(bytes) {
            fingerprint = fingerprintOf(bytes);
            dispatch({ type: 'update', id: item.id, fields: { handle, fingerprint } });
        }

        if (!fingerprint) {
            // A browser refuses to read an opened file again once it has changed or gone.
            const opened = await files.readBytes(item.source).catch(async () => {
                await originals.read(handle);
                throw new KisscutError('save.changed');
            });
            await keepCopy(item.source, opened);
            remember(opened);
        }

        return async function replace(bytes) {
            const onDisk = await originals.read(handle);
            if (fingerprintOf(onDisk) !== fingerprint) throw new KisscutError('save.changed');
            await originals.replace(handle, bytes, item.name);
            remember(bytes);
        };
    };
}
