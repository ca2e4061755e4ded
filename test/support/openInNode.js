import sharp from 'sharp';
import openPicture from '../../src/engine/formats/openPicture.js';
import { NODE_LIMITS, pacer } from './nodeEngine.js';

async function decodeAsStored(bytes) {
    const stored = sharp(bytes, { ignoreIcc: true }).ensureAlpha().raw();
    const { data, info } = await stored.toBuffer({ resolveWithObject: true });
    const bitmap = { width: info.width, height: info.height, data: new Uint8ClampedArray(data) };
    return { ...bitmap, needsConverting: true, needsTurning: true };
}

/** Opens a file over a decoder that leaves orientation and colors to the engine. */
export default function openInNode(bytes, limits = NODE_LIMITS) {
    return openPicture(bytes, {
        ...pacer,
        limits,
        readBytes: async (source) => new Uint8Array(source),
        raster: { decode: decodeAsStored },
        pixelsOf: async (picture) => picture,
    });
}
