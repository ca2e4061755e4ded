function readShorts(bytes, values, littleEndian) {
    const [high, low] = littleEndian ? [1, 0] : [0, 1];
    for (let index = 0, at = 0; index < values.length; index++, at += 2) {
        values[index] = (bytes[at + high] << 8) | bytes[at + low];
    }
}

function readPacked(bytes, values, bits) {
    const mask = (1 << bits) - 1;
    for (let index = 0, at = 0, held = 0, heldBits = 0; index < values.length; index++) {
        for (; heldBits < bits; heldBits += 8) held = (held << 8) | bytes[at++];
        heldBits -= bits;
        values[index] = (held >> heldBits) & mask;
    }
}

function addUpDifferences(values, step, bits) {
    const mask = (1 << bits) - 1;
    for (let index = step; index < values.length; index++) {
        values[index] = (values[index] + values[index - step]) & mask;
    }
}

/** Gives a function from the bytes of a block's row to its samples, good until the next call. */
export default function createSampleReader(layout) {
    const { page, blockWidth, bits, samples, planes, isDifferenced } = layout;
    const step = samples / planes;
    const values = new Uint16Array(blockWidth * step);
    return (bytes) => {
        if (bits === 8) values.set(bytes);
        else if (bits === 16) readShorts(bytes, values, page.littleEndian);
        else readPacked(bytes, values, bits);
        if (isDifferenced) addUpDifferences(values, step, bits);
        return values;
    };
}
