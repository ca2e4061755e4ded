import '../engine/workerRuntime.js';
import { expose } from 'comlink';
import * as runtime from 'onnxruntime-web/webgpu';
import { asKisscutError } from '../../engine/KisscutError.js';
import loadModel from './loadModel.js';

let model = null;

const CALLS = {
    async load({ bytes, wasmPaths }) {
        runtime.env.wasm.wasmPaths = wasmPaths;
        model = await loadModel(runtime, bytes, { executionProviders: ['webgpu', 'wasm'] });
        return { family: model.family, size: model.size };
    },
    segment: (bitmap) => model.segment(bitmap),
};

expose(async (name, input) => {
    try {
        return { result: await CALLS[name](input) };
    } catch (error) {
        const { code, details } = asKisscutError(error);
        return { failure: { code, details } };
    }
});
