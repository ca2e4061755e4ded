import { createBitmap } from '../../engine/bitmap.js';
import KisscutError from '../../engine/KisscutError.js';
import readBytes from '../readBytes';
import startModel from './startModel.js';

/** A Segmenter that runs an ONNX model, which it gets from a `shelf` such as keptModel. */
export default function createModelSegmenter(shelf) {
    let running = null;
    let loaded = null;

    const cancel = () => running?.stop();

    return {
        takesModels: true,
        cancel,

        async status() {
            const model = await shelf.find();
            return { isAvailable: model !== null, model };
        },

        async prepare() {
            if (!running?.isRunning) {
                const model = await shelf.find();
                if (!model) throw new KisscutError('subject.unavailable');
                const bytes = await model.read();
                running = startModel();
                loaded = running.load(bytes);
            }
            return loaded;
        },

        segment: (bitmap) => running.segment(bitmap),

        /** Keeps a file in place of the present model, once it has made a mask. */
        async addModel(source) {
            const bytes = await readBytes(source);
            const trial = startModel();
            const { family, size } = await trial.load(bytes.slice());
            await trial.segment(createBitmap(size.width, size.height));
            trial.stop();
            await shelf.keep(bytes, family);
            cancel();
        },

        async removeModel() {
            await shelf.remove();
            cancel();
        },
    };
}
