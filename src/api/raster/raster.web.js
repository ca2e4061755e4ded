import { draw, read, release } from './canvasPictures.js';
import { loadFont, measureText } from './canvasText.js';
import decodeInBrowser from './decodeInBrowser.js';
import profileTransform from './decoding/profileTransform.js';
import encodeInBrowser from './encodeInBrowser.js';
import presentInBrowser from './presentInBrowser.js';

export default {
    decode: decodeInBrowser,
    profileTransform,
    encode: encodeInBrowser,
    draw,
    read,
    release,
    loadFont,
    measureText,
    present: presentInBrowser,
    dismiss: (uri) => URL.revokeObjectURL(uri),
};
