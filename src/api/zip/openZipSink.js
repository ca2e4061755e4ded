import { transfer, wrap } from 'comlink';
import noop from 'lodash/noop.js';
import { nanoid } from 'nanoid/non-secure';
import { createFreeNames } from '../../engine/formats/fileNames.js';
import download from '../download.js';
import { explainWriteError } from '../fileHandles.js';
import privateFiles from '../privateFiles';

const PREFIX = 'zip';
// A browser never tells when it has finished copying a download.
const KEPT_MS = 60 * 60_000;

// Another window may have been quicker.
const remove = (id) => privateFiles.remove(id).catch(noop);

// Windows that were closed within that time have left their archives behind.
privateFiles.list(PREFIX).then((zips) => {
    zips.filter(({ addedAt }) => Date.now() - addedAt > KEPT_MS).forEach(({ id }) => remove(id));
}, noop);

/** A sink that grows one ZIP on disk, in a worker, and downloads it when it is closed. */
export default function openZipSink() {
    const id = `${PREFIX}-${nanoid()}.zip`;
    const worker = new Worker(new URL('./zipWorker', window.location.href));
    const zip = wrap(worker);
    const freeName = createFreeNames();
    let isEmpty = true;

    // The first pictures render while the worker starts. A failure shows at the first write.
    const opened = new Promise((resolve, reject) => {
        worker.addEventListener('error', reject);
        zip.open(id).then(resolve, reject);
    });
    opened.catch(noop);

    function discard() {
        worker.terminate();
        setTimeout(remove, KEPT_MS, id);
    }

    return {
        handsOverAtClose: true,
        discard,
        async write({ name, bytes }) {
            const used = freeName(name);
            await opened
                .then(() => zip.add(used, transfer(bytes, [bytes.buffer])))
                .catch(explainWriteError);
            isEmpty = false;
            return used;
        },
        async close() {
            try {
                if (!isEmpty) download(await zip.finish().catch(explainWriteError), 'Kisscut.zip');
            } finally {
                discard();
            }
        },
    };
}
