import KisscutError from '../../engine/KisscutError.js';

// As rembg feeds them: colors over the picture's brightest value, less the mean, over the spread.
const FAMILIES = {
    u2net: { mean: [0.485, 0.456, 0.406], spread: [0.229, 0.224, 0.225] },
    isnet: { mean: [0.5, 0.5, 0.5], spread: [1, 1, 1] },
};
const U2NET_SIDE = 320;
const LARGEST_SIDE = 2048;
// A model that is less sure than this of every pixel has found nothing.
const LEAST_PEAK = 0.5;
const ROUNDING = 0.001;

function planesOf({ data }, { mean, spread }) {
    const count = data.length / 4;
    const brightest = data.reduce((most, byte, at) => (at % 4 < 3 && byte > most ? byte : most), 1);
    const planes = new Float32Array(count * 3);
    for (let channel = 0; channel < 3; channel++) {
        for (let at = 0; at < count; at++) {
            const level = data[at * 4 + channel] / brightest;
            planes[channel * count + at] = (level - mean[channel]) / spread[channel];
        }
    }
    return planes;
}

function inputSizeOf({ inputMetadata }) {
    const { type, shape = [] } = inputMetadata[0] ?? {};
    const [, channels, height, width] = shape;
    const takesOnePicture = inputMetadata.length === 1 && type === 'float32' && channels === 3;
    if (!takesOnePicture || shape.length !== 4 || !(Math.max(width, height) <= LARGEST_SIDE)) {
        throw new KisscutError('subject.otherModel');
    }
    return { width, height };
}

/**
 * An ONNX file, run by the `runtime` given, as `{ family, size, segment }`. `segment` takes a
 * bitmap of that size and gives a one-byte mask.
 */
export default async function loadModel(runtime, bytes, options) {
    const session = await runtime.InferenceSession.create(bytes, options).catch((error) => {
        throw error.message.startsWith("Can't create a session")
            ? new KisscutError('subject.notAModel')
            : error;
    });
    const size = inputSizeOf(session);
    const family = size.width === U2NET_SIDE ? 'u2net' : 'isnet';
    const [[input], [output]] = [session.inputNames, session.outputNames];

    async function segment(bitmap) {
        const shape = [1, 3, size.height, size.width];
        const planes = new runtime.Tensor(planesOf(bitmap, FAMILIES[family]), shape);
        const { data } = (await session.run({ [input]: planes }, [output]))[output];
        const isShare = (value) => value > -ROUNDING && value < 1 + ROUNDING;
        if (data.length !== size.width * size.height || !data.every(isShare)) {
            throw new KisscutError('subject.otherModel');
        }
        const peak = data.reduce((most, value) => Math.max(most, value), LEAST_PEAK);
        return {
            ...size,
            data: Uint8Array.from(data, (value) => Math.round((255 * value) / peak)),
        };
    }
    return { family, size, segment };
}
