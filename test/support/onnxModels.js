import protobuf from 'onnx-proto';

const { onnx } = protobuf;
const { FLOAT } = onnx.TensorProto.DataType;

const describeTensor = (name, shape) => ({
    name,
    type: {
        tensorType: {
            elemType: FLOAT,
            shape: {
                dim: shape.map((dimValue) => ({ dimValue })),
            },
        },
    },
});

/**
 * Builds an ONNX model that applies a sigmoid to a weighted sum of each pixel's channels. With
 * the defaults it has the interface of U²-Net and segments whatever is red.
 */
export function buildOnnxModel({ side = 320, weights = [20, -10, -10], bias = -8 } = {}) {
    const graph = {
        name: 'test',
        input: [describeTensor('image', [1, weights.length, side, side])],
        output: [describeTensor('mask', [1, 1, side, side])],
        initializer: [
            {
                name: 'weights',
                dataType: FLOAT,
                dims: [1, weights.length, 1, 1],
                floatData: weights,
            },
            { name: 'bias', dataType: FLOAT, dims: [1], floatData: [bias] },
        ],
        node: [
            { opType: 'Conv', input: ['image', 'weights', 'bias'], output: ['logits'] },
            { opType: 'Sigmoid', input: ['logits'], output: ['mask'] },
        ],
    };
    const model = { irVersion: 7, opsetImport: [{ version: 13 }], graph };
    return new Uint8Array(onnx.ModelProto.encode(model).finish());
}
