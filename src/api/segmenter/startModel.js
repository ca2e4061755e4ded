import { transfer, wrap } from 'comlink';
import { Asset } from 'expo-asset';
import loader from 'onnxruntime-web/ort-wasm-simd-threaded.asyncify.mjs';
import binary from 'onnxruntime-web/ort-wasm-simd-threaded.asyncify.wasm';
import KisscutError from '../../engine/KisscutError.js';

const addressOf = (asset) => new URL(Asset.fromModule(asset).uri, window.location.href).href;

/** A worker for one model: `load(bytes)`, then `segment(bitmap)` until `stop()` or a failure. */
export default function startModel() {
    const worker = new Worker(new URL('./modelWorker', window.location.href));
    const remote = wrap(worker);
    const end = Promise.withResolvers();

    const model = {
        isRunning: true,
        load(bytes) {
            const wasmPaths = { mjs: addressOf(loader), wasm: addressOf(binary) };
            return call('load', transfer({ bytes, wasmPaths }, [bytes.buffer]));
        },
        segment: (bitmap) => call('segment', bitmap),
        stop(code = 'canceled') {
            model.isRunning = false;
            worker.terminate();
            end.resolve({ failure: { code } });
        },
    };

    async function call(name, input) {
        const { result, failure } = await Promise.race([remote(name, input), end.promise]);
        if (!failure) return result;
        model.stop();
        throw new KisscutError(failure.code, failure.details);
    }

    worker.addEventListener('error', () => model.stop('workerStopped'));
    return model;
}
