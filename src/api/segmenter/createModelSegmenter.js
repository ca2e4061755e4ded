import { createBitmap } from '../../engine/bitmap.js';
import KisscutError from '../../engine/KisscutError.js';
import readBytes from '../readBytes';
import startModelWorker from './startModelWorker.js';

/** Runs `bytes` once in a worker of its own, and returns the model's family or throws. */
async function validateModel(bytes) {
    const worker = startModelWorker();
    const { family, size } = await worker.load(bytes.slice());
    await worker.segment(createBitmap(size.width, size.height));
    worker.terminate();
    return family;
}

/** Creates a Segmenter that runs the ONNX model in `store`; see modelStore.js. */
export default function createModelSegmenter(store) {
    let worker = null;
    let modelInfo = null;

    async function loadStoredModel(target) {
        try {
            const model = await store.find();
            if (!model) throw new KisscutError('subject.unavailable');
            return await target.load(await model.read());
        } catch (error) {
            target.terminate();
            throw error;
        }
    }

    const terminateWorker = () => worker?.terminate();

    return {
        takesModels: true,
        cancel: terminateWorker,

        async getStatus() {
            const model = await store.find();
            return { isAvailable: model !== null, model };
        },

        prepare() {
            if (!worker?.isRunning()) {
                worker = startModelWorker();
                modelInfo = loadStoredModel(worker);
            }
            return modelInfo;
        },

        segment: (bitmap) => worker.segment(bitmap),

        async addModel(source) {
            const bytes = await readBytes(source);
            await store.save(bytes, await validateModel(bytes));
            terminateWorker();
        },

        async removeModel() {
            await store.remove();
            terminateWorker();
        },
    };
}
