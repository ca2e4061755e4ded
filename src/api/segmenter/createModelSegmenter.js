import { createBitmap } from '../../engine/bitmap.js';
import KisscutError from '../../engine/KisscutError.js';
import readBytes from '../readBytes';
import startModelWorker from './startModelWorker.js';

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

        async prepare() {
            if (!worker?.isRunning()) {
                worker = startModelWorker();
                modelInfo = loadStoredModel(worker);
            }
            return modelInfo;
        },

        segment: (bitmap) => worker.segment(bitmap),

        /** Replaces the stored model, once the new one has produced a valid mask. */
        async addModel(source) {
            const bytes = await readBytes(source);
            const candidate = startModelWorker();
            try {
                const { family, size } = await candidate.load(bytes.slice());
                await candidate.segment(createBitmap(size.width, size.height));
                await store.save(bytes, family);
                terminateWorker();
                worker = candidate;
                modelInfo = { family, size };
            } catch (error) {
                candidate.terminate();
                throw error;
            }
        },

        async removeModel() {
            await store.remove();
            terminateWorker();
        },
    };
}
