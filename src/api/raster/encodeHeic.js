import { wrap } from 'comlink';
import KisscutError from '../../engine/KisscutError.js';

/**
 * A bitmap as HEIC, or null if the encoder fails. It runs for many seconds without a pause and
 * never gives its memory back, so each picture gets a worker that can be ended.
 */
export default function encodeHeic(bitmap, signal) {
    const worker = new Worker(new URL('./heicWorker', self.location.origin));
    return new Promise((resolve, reject) => {
        signal?.addEventListener('abort', () => reject(new KisscutError('canceled')));
        worker.addEventListener('error', (event) => {
            // Unhandled, it would travel on and end the engine's worker too.
            event.preventDefault();
            resolve(null);
        });
        wrap(worker)(bitmap).then(resolve, () => resolve(null));
    }).finally(() => worker.terminate());
}
