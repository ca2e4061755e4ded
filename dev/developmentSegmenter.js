import createModelSegmenter from '../src/api/segmenter/createModelSegmenter.js';
import keptModel from '../src/api/segmenter/keptModel.js';

const ADDRESS = '/development.onnx';

async function findDevelopmentModel() {
    const { headers } = await fetch(ADDRESS, { method: 'HEAD' });
    return {
        family: 'isnet',
        byteCount: Number(headers.get('Content-Length')),
        read: async () => new Uint8Array(await (await fetch(ADDRESS)).arrayBuffer()),
    };
}

let isRemoved = false;

/** The real Segmenter with a model already added. Once removed, it is back after a reload. */
export default createModelSegmenter({
    find: async () => (await keptModel.find()) ?? (isRemoved ? null : findDevelopmentModel()),
    keep: keptModel.keep,
    remove() {
        isRemoved = true;
        return keptModel.remove();
    },
});
