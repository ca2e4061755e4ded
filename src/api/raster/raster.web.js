import { draw, read, release } from './canvasPictures.js';
import { loadFont, measureText } from './canvasText.js';
import decodeInBrowser from './decodeInBrowser.js';
import profileTransform from './decoding/profileTransform.js';
import encodeInBrowser, { blobOf } from './encodeInBrowser.js';

export default {
    decode: decodeInBrowser,
    profileTransform,
    encode: encodeInBrowser,
    draw,
    read,
    release,
    loadFont,
    measureText,
    present: async (picture) => URL.createObjectURL(await blobOf(picture, { type: 'image/png' })),
    dismiss: (uri) => URL.revokeObjectURL(uri),
};
