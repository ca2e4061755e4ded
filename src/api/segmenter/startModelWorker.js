import { transfer, wrap } from 'comlink';
import { Asset } from 'expo-asset';
import wasmAsset from 'onnxruntime-web/ort-wasm-simd-threaded.asyncify.wasm';
import runtimeAsset from 'onnxruntime-web/webgpu';
import KisscutError from '../../engine/KisscutError.js';

const getAssetUrl = (asset) => new URL(Asset.fromModule(asset).uri, window.location.href).href;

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
        load(bytes) {
            const urls = { runtimeUrl: getAssetUrl(runtimeAsset), wasmUrl: getAssetUrl(wasmAsset) };
            return callMethod('load', transfer({ bytes, ...urls }, [bytes.buffer]));
        },
        segment: (bitmap) => callMethod('segment', bitmap),
        terminate,
    };
}
