/** Writes bits into `capacity` bytes, least significant bit first. */
export function createBitWriter(capacity) {
    // Every write stores four bytes, of which only the complete ones count.
    const bytes = new Uint8Array(capacity + 4);
    return { bytes, view: new DataView(bytes.buffer), offset: 0, pendingBits: 0, pendingCount: 0 };
}

/** `bitCount` is at most 24. */
export function writeBits(writer, value, bitCount) {
    const bits = writer.pendingBits | (value << writer.pendingCount);
    const count = writer.pendingCount + bitCount;
    writer.view.setInt32(writer.offset, bits, true);
    writer.offset += count >> 3;
    writer.pendingBits = bits >> (count & ~7);
    writer.pendingCount = count & 7;
}

/** Writes one symbol of a code from `buildHuffmanCode`. */
export const writeSymbol = (writer, { entries }, symbol) =>
    writeBits(writer, entries[symbol] >> 8, entries[symbol] & 255);

export const padToByte = (writer) => writeBits(writer, 0, (8 - writer.pendingCount) & 7);

/** The complete bytes written since the last call, as a view that the next write overwrites. */
export function takeBytes(writer) {
    const bytes = writer.bytes.subarray(0, writer.offset);
    writer.offset = 0;
    return bytes;
}
