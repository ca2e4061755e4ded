import { expose } from 'comlink';
import KisscutError, { asKisscutError } from '../../engine/KisscutError.js';
import loadModel from './loadModel.js';

let model = null;

const METHODS = {
    async load({ bytes, provider, moduleUrl, wasmUrl }) {
        const runtime = await import(/* @metro-ignore */ moduleUrl).catch(() => {
            throw new KisscutError('partMissing');
        });
        runtime.env.wasm.wasmPaths = { wasm: wasmUrl };
        model = await loadModel(runtime, bytes, { executionProviders: [provider] });
        return { family: model.family, size: model.size };
    },
    segment: (bitmap) => model.segment(bitmap),
};

expose(async (name, input) => {
    try {
        return { result: await METHODS[name](input) };
    } catch (error) {
        const { code, details } = asKisscutError(error);
        return { failure: { code, details } };
    }
});
