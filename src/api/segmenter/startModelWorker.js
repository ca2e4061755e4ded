import { transfer, wrap } from 'comlink';
import KisscutError from '../../engine/KisscutError.js';
import selectRuntime from './selectRuntime.js';

/**
 * Starts a worker for one model: `load(bytes)`, then `segment(bitmap)` until `terminate()` or a
 * failure. Inference cannot be interrupted, so terminating the worker is how a run is canceled.
 */
export default function startModelWorker() {
    const worker = new Worker(new URL('./modelWorker', window.location.href));
    const remote = wrap(worker);
    const pendingResolvers = new Set();
    let exitCode = null;

    function terminate(code = 'canceled') {
        exitCode ??= code;
        worker.terminate();
        pendingResolvers.forEach((resolve) => resolve({ failure: { code } }));
    }

    async function callMethod(name, input) {
        if (exitCode) throw new KisscutError(exitCode);
        const { promise, resolve, reject } = Promise.withResolvers();
        pendingResolvers.add(resolve);
        remote(name, input).then(resolve, reject);
        const { result, failure } = await promise.finally(() => pendingResolvers.delete(resolve));
        if (!failure) return result;
        terminate();
        throw new KisscutError(failure.code, failure.details);
    }

    worker.addEventListener('error', () => terminate('workerStopped'));
    return {
        isRunning: () => exitCode === null,
        async load(bytes) {
            const input = { bytes, ...(await selectRuntime()) };
            return callMethod('load', transfer(input, [bytes.buffer]));
        },
        segment: (bitmap) => callMethod('segment', bitmap),
        terminate,
    };
}
