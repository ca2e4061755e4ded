import { readFileSync } from 'node:fs';
import protobuf from 'onnx-proto';

const { ModelProto } = protobuf.onnx;

const readPart = (name) =>
    readFileSync(new URL(import.meta.resolve(`@imgly/background-removal-data/dist/${name}`)));

function halveShape({ type }) {
    for (const side of type.tensorType.shape.dim.slice(2)) side.dimValue /= 2;
}

function halveSizes(tensor) {
    const sizes = new BigInt64Array(new Uint8Array(tensor.rawData).buffer);
    tensor.rawData = new Uint8Array(
        sizes.map((size, axis) => (axis < 2 ? size : size / 2n)).buffer,
    );
}

/**
 * The bytes of IMG.LY's small IS-Net, changed to take 512 px in place of 1024, where it is both
 * quicker and more accurate. It is under the AGPL, so it never goes into the shipped app.
 */
export default function buildDevelopmentModel() {
    const { chunks } = JSON.parse(readPart('resources.json'))['/models/small'];
    const model = ModelProto.decode(Buffer.concat(chunks.map(({ hash }) => readPart(hash))));
    const { graph } = model;
    graph.output = graph.output.slice(0, 1);
    graph.valueInfo = [];
    [...graph.input, ...graph.output].forEach(halveShape);

    const resizes = graph.node.filter(({ opType }) => opType === 'Resize');
    const sizeNames = new Set(resizes.map(({ input }) => input.at(-1)));
    graph.initializer.filter(({ name }) => sizeNames.has(name)).forEach(halveSizes);
    return ModelProto.encode(model).finish();
}
