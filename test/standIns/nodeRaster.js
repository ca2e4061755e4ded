import { createCanvas, GlobalFonts, ImageData } from '@napi-rs/canvas';
import memoize from 'lodash/memoize.js';
import sharp from 'sharp';
import drawOnCanvas, { measureOnCanvas } from '../../src/api/raster/drawOnCanvas.js';
import fontPathOf from '../support/fontPathOf.js';
import { decodeWithSharp, sharpOf } from '../support/pictures.js';

const createContext = ({ width, height }) => createCanvas(width, height).getContext('2d');
const measuringContext = createContext({ width: 1, height: 1 });

function drawableOf({ width, height, data, handle }) {
    if (handle) return handle;
    const canvas = createCanvas(width, height);
    canvas.getContext('2d').putImageData(new ImageData(data, width, height), 0, 0);
    return canvas;
}

async function read({ width, height, opaque, handle }) {
    const data = new Uint8ClampedArray(
        handle.getContext('2d').getImageData(0, 0, width, height).data,
    );
    return { width, height, opaque, data };
}

async function encode(picture, { format, quality }) {
    const bitmap = picture.handle ? await read(picture) : picture;
    const options = format === 'png' ? { compressionLevel: 1 } : { quality };
    return new Uint8Array(await sharpOf(bitmap).toFormat(format, options).toBuffer());
}

/** The raster service under Node: sharp's codecs, and the desktop's drawing code on Skia. */
export default {
    read,
    encode,
    loadFont: memoize(async (name) => GlobalFonts.registerFromPath(fontPathOf(name), name)),
    measureText: (line) => measureOnCanvas(measuringContext, line),

    async decode(bytes) {
        const { hasAlpha } = await sharp(bytes).metadata();
        return { ...(await decodeWithSharp(bytes)), opaque: !hasAlpha };
    },

    async draw({ width, height, layers, opaque }) {
        const handle = createCanvas(width, height);
        const context = handle.getContext('2d');
        if (opaque) context.fillRect(0, 0, width, height);
        drawOnCanvas(context, layers, { drawableOf, createContext });
        return { width, height, opaque, handle };
    },

    async present(picture) {
        const bytes = await encode(picture, { format: 'png' });
        return `data:image/png;base64,${Buffer.from(bytes).toString('base64')}`;
    },

    release({ handle }) {
        // Wipes the pixels, so that a use after release shows in a test.
        handle.width = 1;
    },

    dismiss() {},
};
