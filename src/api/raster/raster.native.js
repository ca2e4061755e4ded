import { discard, filledScratchFile } from '../phone/scratch.js';
import decodeOnPhone from './phone/decodeOnPhone.js';
import drawWithSkia from './phone/drawWithSkia.js';
import encodeOnPhone, { encodeWithSkia } from './phone/encodeOnPhone.js';
import { read, release } from './phone/skiaImages.js';
import { loadFont, measureText } from './phone/skiaText.js';

export default {
    decode: decodeOnPhone,
    encode: encodeOnPhone,
    draw: drawWithSkia,
    read,
    release,
    loadFont,
    measureText,
    present: (picture) =>
        filledScratchFile('preview.png', async (file) =>
            file.write(await encodeWithSkia(picture, { format: 'png' })),
        ),
    dismiss: discard,
};
