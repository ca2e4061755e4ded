import { expose, wrap } from 'comlink';
import uniqueId from 'lodash/uniqueId.js';
import KisscutError from '../../engine/KisscutError.js';
import drawSvg from '../raster/decoding/drawSvg.js';

/** An ImageEngine in a worker, which starts on first use and again after it has died. */
export default function createWorkerEngine() {
    const running = new Map();
    const openIds = new Set();
    let remote = null;

    function start() {
        const worker = new Worker(new URL('./engineWorker', window.location.href));
        worker.addEventListener('message', ({ data }) => {
            running.get(data.ticket)?.onProgress?.(data.progress);
        });
        worker.addEventListener('error', () => {
            worker.terminate();
            remote = null;
            running.forEach(({ reject }) => reject(new KisscutError('workerStopped')));
        });
        expose({ drawSvg }, worker);
        const started = wrap(worker);
        openIds.forEach((id) => started.open(id));
        return started;
    }
    const connect = () => (remote ??= start());

    return {
        async run(name, request, { signal, onProgress } = {}) {
            if (signal?.aborted) throw new KisscutError('canceled');
            const ticket = uniqueId();
            const cancel = () => remote?.cancel(ticket);
            signal?.addEventListener('abort', cancel);
            try {
                const { result, failure } = await new Promise((resolve, reject) => {
                    running.set(ticket, { onProgress, reject });
                    connect().run(ticket, name, request).then(resolve, reject);
                });
                if (failure) throw new KisscutError(failure.code, failure.details);
                return result;
            } finally {
                running.delete(ticket);
                signal?.removeEventListener('abort', cancel);
            }
        },
        open(id) {
            connect().open(id);
            openIds.add(id);
        },
        close(id) {
            openIds.delete(id);
            remote?.close(id);
        },
        warmUp() {
            connect();
        },
    };
}
