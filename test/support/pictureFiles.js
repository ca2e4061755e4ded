import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import writeTiff, { longs, shorts } from '../../src/engine/formats/writers/writeTiff.js';
import { TAG } from '../../src/engine/formats/tiff/tiffTags.js';
import { bitmapOf, sharpOf } from './pictures.js';

/** Smooth enough for lossy formats, and different under every turn and flip. */
export const PHOTO = bitmapOf(64, 48, (x, y) => [x * 4, y * 5, 220 - x * 3]);

export const HALF_CLEAR = bitmapOf(64, 48, (x, y) => [x * 4, y * 5, 220 - x * 3, 1 + x * 4]);

export const photoIn = (format, options) => sharpOf(PHOTO).removeAlpha().toFormat(format, options);

/** PHOTO, and then a red and a blue picture, as frames or pages. */
export async function threePicturesIn(format, options) {
    const plain = (color) => bitmapOf(PHOTO.width, PHOTO.height, () => color);
    const frames = [PHOTO, plain([255, 0, 0]), plain([0, 0, 255])];
    const files = await Promise.all(frames.map((frame) => sharpOf(frame).png().toBuffer()));
    return sharp(files, { join: { animated: true } })
        .toFormat(format, options)
        .toBuffer();
}

export function numbersIn(size, order, numbers) {
    const bytes = Buffer.alloc(numbers.length * size);
    numbers.forEach((number, at) => bytes[`writeUInt${order}`](number, at * size, size));
    return bytes;
}

function pngChunkOf(type, data) {
    const body = Buffer.concat([Buffer.from(type), Buffer.from(data)]);
    return Buffer.concat([
        numbersIn(4, 'BE', [data.length]),
        body,
        numbersIn(4, 'BE', [crc32(body)]),
    ]);
}

const AFTER_IHDR = 33;

export const withPngChunk = (png, type, data) =>
    Buffer.concat([png.subarray(0, AFTER_IHDR), pngChunkOf(type, data), png.subarray(AFTER_IHDR)]);

/** A small PNG whose header claims another size. */
export async function pngClaiming(width, height) {
    const png = await photoIn('png').toBuffer();
    const header = pngChunkOf('IHDR', [...numbersIn(4, 'BE', [width, height]), 8, 2, 0, 0, 0]);
    return Buffer.concat([png.subarray(0, 8), header, png.subarray(AFTER_IHDR)]);
}

export const withJpegSegment = (jpeg, marker, ...parts) => {
    const data = Buffer.concat(parts.map((part) => Buffer.from(part)));
    const head = numbersIn(2, 'BE', [0xffd8, 0xff00 + marker, data.length + 2]);
    return Buffer.concat([head, data, jpeg.subarray(2)]);
};

/** 24 bits a pixel at 300 dpi; the width is a multiple of four. */
export function bmpOf({ width, height, data }) {
    const rows = Buffer.alloc(width * height * 3).map((_, at) => {
        const [x, y] = [Math.floor(at / 3) % width, height - 1 - Math.floor(at / 3 / width)];
        return data[(y * width + x) * 4 + 2 - (at % 3)];
    });
    const fields = [54 + rows.length, 0, 54, 40, width, height, 0x180001, 0, 0, 11811, 11811, 0, 0];
    return Buffer.concat([Buffer.from('BM'), numbersIn(4, 'LE', fields), rows]);
}

/** A TIFF of strips as they are given, with tags by their names in TAG. */
export const tiffOf = ({ strips, isLittleEndian, ...tags }) =>
    writeTiff({
        isLittleEndian,
        fields: [
            ...Object.entries(tags).map(([name, value]) => shorts(TAG[name], ...[value].flat())),
            { tag: TAG.stripOffsets, strips: strips.map((strip) => Uint8Array.from(strip)) },
            longs(TAG.stripByteCounts, ...strips.map((strip) => strip.length)),
        ],
    });

export const svgOf = (attributes, shapes = '') =>
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${shapes}</svg>`);
