import { wrapPixels } from './bitmap.js';

/**
 * A job's source of large arrays, which may cover only the start of the buffer that `allocate`
 * returns. They start as zeros, unless the caller passes `{ isOverwritten: true }`.
 */
export default function createAllocator(allocate = (byteLength) => new ArrayBuffer(byteLength)) {
    const createArray = (ArrayType, length, options) =>
        new ArrayType(allocate(length * ArrayType.BYTES_PER_ELEMENT, options), 0, length);

    return {
        createArray,

        copyArray(array) {
            const copy = createArray(array.constructor, array.length, { isOverwritten: true });
            copy.set(array);
            return copy;
        },

        createBitmap: (width, height, options) =>
            wrapPixels(createArray(Uint8ClampedArray, width * height * 4, options), width, height),
    };
}
