import loadModel from '../../src/api/segmenter/loadModel.js';
import { bitmapOf } from '../support/pictures.js';

/** Creates a stand-in for onnxruntime whose model has one input of `shape` and returns `output`. */
function createRuntime(shape, output = new Array(shape[2] * shape[3]).fill(0)) {
    const run = jest.fn(async () => ({ mask: { data: Float32Array.from(output) } }));
    const session = {
        inputNames: ['image'],
        outputNames: ['mask'],
        inputMetadata: [{ type: 'float32', shape }],
        run,
    };
    class Tensor {
        constructor(data) {
            this.data = data;
        }
    }
    return { run, Tensor, InferenceSession: { create: async () => session } };
}

async function segmentWith(runtime, color = [200, 100, 0]) {
    const { size, segment } = await loadModel(runtime, new Uint8Array());
    return segment(bitmapOf(size.width, size.height, () => color));
}

// rembg divides by the image's maximum, here 200, and then applies each family's mean and std.
test.each([
    ['U²-Net', 320, [(1 - 0.485) / 0.229, (0.5 - 0.456) / 0.224, -0.406 / 0.225]],
    ['IS-Net', 1024, [0.5, 0, -0.5]],
])('%s gets planar RGB, normalized as in rembg', async (family, side, expected) => {
    const runtime = createRuntime([1, 3, side, side]);
    await segmentWith(runtime);
    const [[{ image }]] = runtime.run.mock.calls;
    const actual = [0, 1, 2].map((channel) => image.data[channel * side * side]);
    expect(actual).toEqual(expected.map((value) => expect.closeTo(value, 5)));
});

test('probabilities are stretched so that the highest is opaque', async () => {
    const mask = await segmentWith(createRuntime(['batch', 3, 1, 3], [0, 0.1, 0.5]));
    expect([...mask.data]).toEqual([0, 51, 255]);
});

test('probabilities that are all near zero give an empty mask', async () => {
    const mask = await segmentWith(createRuntime([1, 3, 1, 3], [0, 0.02, 0.05]));
    expect([...mask.data]).toEqual([0, 0, 0]);
});

test.each([
    ['a grayscale input', [1, 1, 1, 3], [0, 0, 1]],
    ['an input of no fixed size', [1, 3, 'height', 'width'], [0]],
    ['an input that is no image', [1, 3], [0]],
    ['an output of class scores', [1, 3, 1, 3], [0.2, 0.8]],
    ['an output of logits', [1, 3, 1, 3], [-9, 0, 9]],
])('a model with %s is refused', async (description, shape, output) => {
    await expect(segmentWith(createRuntime(shape, output))).rejects.toMatchObject({
        code: 'subject.otherModel',
    });
});
