import { discard, filledScratchFile } from '../phone/scratch.js';
import decodeOnPhone from './phone/decodeOnPhone.js';
import drawWithSkia from './phone/drawWithSkia.js';
import encodeOnPhone, { encodeWithSkia } from './phone/encodeOnPhone.js';
import { read, release } from './phone/skiaImages.js';
import { loadFont, measureText } from './phone/skiaText.js';

/** Encoding blocks the JavaScript thread, and a photo takes many times longer as PNG. */
async function present(picture) {
    const format = picture.opaque ? 'jpeg' : 'png';
    const bytes = await encodeWithSkia(picture, { format, quality: 100 });
    return filledScratchFile(`preview.${format}`, (file) => file.write(bytes));
}

export default {
    decode: decodeOnPhone,
    encode: encodeOnPhone,
    draw: drawWithSkia,
    read,
    release,
    loadFont,
    measureText,
    present,
    dismiss: discard,
};
