import createModelSegmenter from '../src/api/segmenter/createModelSegmenter.js';
import modelStore from '../src/api/segmenter/modelStore.js';

const MODEL_URL = '/development.onnx';

async function findDevelopmentModel() {
    const { headers } = await fetch(MODEL_URL, { method: 'HEAD' });
    return {
        family: 'isnet',
        byteCount: Number(headers.get('Content-Length')),
        read: async () => new Uint8Array(await (await fetch(MODEL_URL)).arrayBuffer()),
    };
}

let isRemoved = false;

/** The real Segmenter with a model already added. Once removed, it is back after a reload. */
export default createModelSegmenter({
    find: async () => (await modelStore.find()) ?? (isRemoved ? null : findDevelopmentModel()),
    save: modelStore.save,
    remove() {
        isRemoved = true;
        return modelStore.remove();
    },
});
