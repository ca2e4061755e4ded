import { requireOptionalNativeModule } from 'expo';
import KisscutError from '../../engine/KisscutError.js';

const vision = requireOptionalNativeModule('SubjectMask');
const isAvailable = Boolean(vision?.isAvailable());

// Android's own segmenter downloads its model and reports usage, so it has Box alone.
export default {
    takesModels: false,
    getStatus: async () => ({ isAvailable, model: null }),

    async prepare() {
        if (!isAvailable) throw new KisscutError('subject.unavailable');
        return {};
    },

    async segment({ width, height, data }) {
        const pixels = new Uint8Array(data.buffer, data.byteOffset, data.length);
        return { width, height, data: await vision.findMask(pixels, width, height) };
    },

    cancel: () => vision?.cancel(),
};
