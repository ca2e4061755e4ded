// The fields that files are made of, as arrays of bytes for `joinBytes`.

export const textBytes = (text) => new TextEncoder().encode(text);

export const bigEndian = (size, number) =>
    Uint8Array.from({ length: size }, (_, at) => number >>> (8 * (size - 1 - at)));

export const littleEndian = (size, number) => bigEndian(size, number).reverse();
