import { fromByteArray, toByteArray } from 'base64-js';

// Playwright does not know the typed arrays of Jest's sandbox.

export const stringify = (data) =>
    JSON.stringify(data, function (key, value) {
        return ArrayBuffer.isView(this[key]) ? { base64: fromByteArray(this[key]) } : value;
    });

export const parse = (text) =>
    JSON.parse(text, (key, value) =>
        value?.base64 ? new Uint8ClampedArray(toByteArray(value.base64).buffer) : value,
    );
