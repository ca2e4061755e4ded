import KisscutError from '../../engine/KisscutError.js';

// As in rembg: each value is divided by the image's maximum, then normalized with mean and std.
const NORMALIZATIONS = {
    u2net: { mean: [0.485, 0.456, 0.406], std: [0.229, 0.224, 0.225] },
    isnet: { mean: [0.5, 0.5, 0.5], std: [1, 1, 1] },
};
const U2NET_INPUT_SIDE = 320;
const MAX_INPUT_SIDE = 2048;
// A lower peak probability means no subject; stretching it would turn noise into a mask.
const MIN_PEAK_PROBABILITY = 0.1;
const ROUNDING_ERROR = 0.001;

/** Converts an RGBA bitmap to normalized planar RGB. */
function normalizeBitmap({ data }, { mean, std }) {
    const pixelCount = data.length / 4;
    let maxValue = 1;
    for (let offset = 0; offset < data.length; offset += 4) {
        maxValue = Math.max(maxValue, data[offset], data[offset + 1], data[offset + 2]);
    }
    const planes = new Float32Array(3 * pixelCount);
    for (let channel = 0; channel < 3; channel++) {
        for (let index = 0; index < pixelCount; index++) {
            const value = data[4 * index + channel] / maxValue;
            planes[channel * pixelCount + index] = (value - mean[channel]) / std[channel];
        }
    }
    return planes;
}

/** Returns the fixed size of the session's only input, a float32 tensor [1, 3, height, width]. */
function getInputSize({ inputMetadata }) {
    const { type, shape = [] } = inputMetadata[0] ?? {};
    const [, channelCount, height, width] = shape;
    const isImage = type === 'float32' && shape.length === 4 && channelCount === 3;
    const hasValidSize = [width, height].every((side) => side > 0 && side <= MAX_INPUT_SIDE);
    if (inputMetadata.length !== 1 || !isImage || !hasValidSize) {
        throw new KisscutError('subject.otherModel');
    }
    return { width, height };
}

const isProbability = (value) => value > -ROUNDING_ERROR && value < 1 + ROUNDING_ERROR;

/** Scales probabilities to bytes, with the peak at 255. */
function quantizeProbabilities(probabilities) {
    const peak = probabilities.reduce((max, value) => Math.max(max, value), 0);
    const scale = peak < MIN_PEAK_PROBABILITY ? 0 : 255 / peak;
    return Uint8Array.from(probabilities, (value) => Math.max(0, Math.round(value * scale)));
}

/**
 * Loads the ONNX file in `bytes` with the onnxruntime module `runtime`, and returns
 * `{ family, size, segment }`. `segment` takes a bitmap of `size` and returns a one-byte mask.
 */
export default async function loadModel(runtime, bytes, sessionOptions) {
    const session = await runtime.InferenceSession.create(bytes, sessionOptions).catch((error) => {
        throw error.message.startsWith("Can't create a session")
            ? new KisscutError('subject.notAModel')
            : error;
    });
    const size = getInputSize(session);
    const family = size.width === U2NET_INPUT_SIDE ? 'u2net' : 'isnet';
    const [inputName] = session.inputNames;
    const [outputName] = session.outputNames;

    async function segment(bitmap) {
        const shape = [1, 3, size.height, size.width];
        const input = new runtime.Tensor(normalizeBitmap(bitmap, NORMALIZATIONS[family]), shape);
        const outputs = await session.run({ [inputName]: input }, [outputName]);
        const { data } = outputs[outputName];
        if (data.length !== size.width * size.height || !data.every(isProbability)) {
            throw new KisscutError('subject.otherModel');
        }
        return { ...size, data: quantizeProbabilities(data) };
    }
    return { family, size, segment };
}
