import sharp from 'sharp';
import { createBitmap } from '../../src/engine/bitmap.js';

export const sharpOf = ({ width, height, data }) =>
    sharp(Buffer.from(data.buffer, data.byteOffset, data.length), {
        raw: { width, height, channels: 4 },
    });

/** The bitmap in a file, given its path or bytes, as an independent decoder sees it. */
export async function decodeWithSharp(input) {
    const { data, info } = await sharp(input, { autoOrient: true, limitInputPixels: false })
        .toColorspace('srgb')
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
    return { width: info.width, height: info.height, data: new Uint8ClampedArray(data) };
}

export const pngOf = (bitmap) => sharpOf(bitmap).png({ compressionLevel: 1 }).toBuffer();

/** A bitmap whose pixels are `colorAt(x, y)`: [red, green, blue, alpha], opaque if left out. */
export function bitmapOf(width, height, colorAt) {
    const bitmap = createBitmap(width, height);
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
            const [red, green, blue, alpha = 255] = colorAt(x, y);
            bitmap.data.set([red, green, blue, alpha], (y * width + x) * 4);
        }
    }
    return bitmap;
}

/** SVG shapes, drawn by an independent renderer. */
export const drawShapes = (width, height, shapes) =>
    decodeWithSharp(
        Buffer.from(
            `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
        ),
    );

export function pixelAt({ width, data }, x, y) {
    const at = (Math.floor(y) * width + Math.floor(x)) * 4;
    return [...data.subarray(at, at + 4)];
}

export const sizeOf = ({ width, height }) => [width, height];

const BLOCK = 32;

/** Mean premultiplied difference in levels of 255: overall, and in the worst 32×32 block. */
export function difference(a, b) {
    const columns = Math.ceil(a.width / BLOCK);
    const sums = new Float64Array(columns * Math.ceil(a.height / BLOCK));
    const counts = new Float64Array(sums.length);
    for (let y = 0, at = 0; y < a.height; y++) {
        for (let x = 0; x < a.width; x++, at += 4) {
            const block = Math.floor(y / BLOCK) * columns + Math.floor(x / BLOCK);
            const [alphaA, alphaB] = [a.data[at + 3], b.data[at + 3]];
            sums[block] += Math.abs(alphaA - alphaB);
            for (let channel = at; channel < at + 3; channel++) {
                sums[block] += Math.abs(a.data[channel] * alphaA - b.data[channel] * alphaB) / 255;
            }
            counts[block] += 4;
        }
    }
    return {
        overall: sums.reduce((total, sum) => total + sum) / a.data.length,
        worstBlock: sums.reduce((worst, sum, block) => Math.max(worst, sum / counts[block]), 0),
    };
}
