import fc from 'fast-check';
import { anyBitmap, SEEDED } from '../support/arbitraries.js';
import openInNode from '../support/openInNode.js';
import {
    HALF_CLEAR,
    numbersIn,
    PHOTO,
    photoIn,
    threePicturesIn,
    tiffOf,
} from '../support/pictureFiles.js';
import { bitmapOf, decodeWithSharp, difference, sharpOf } from '../support/pictures.js';

const pictureIn = async (file) => (await openInNode(await file)).picture;
const distance = async (file, expected) => difference(await pictureIn(file), expected).worstBlock;

test('any bitmap comes back bit for bit, however it is packed', () =>
    fc.assert(
        fc.asyncProperty(
            anyBitmap(24),
            fc.record({
                compression: fc.constantFrom('none', 'lzw', 'deflate', 'packbits'),
                predictor: fc.constantFrom('none', 'horizontal'),
                tile: fc.boolean(),
                bigtiff: fc.boolean(),
            }),
            async (bitmap, options) => {
                const file = sharpOf(bitmap).tiff({ ...options, tileWidth: 16, tileHeight: 16 });
                expect((await pictureIn(file.toBuffer())).data).toEqual(bitmap.data);
            },
        ),
        SEEDED,
    ));

test.each(['lzw', 'deflate'])(
    'long %s strips of noise and of flat color are exact',
    async (compression) => {
        const large = bitmapOf(400, 300, (x, y) =>
            y < 200 ? [(x * x * y) % 251, (x * y * y) % 241, (x ^ y) & 255] : [9, 9, 9],
        );
        expect(await distance(sharpOf(large).tiff({ compression }).toBuffer(), large)).toBe(0);
    },
);

test.each([
    ['1-bit fax', 'b-w', { bitdepth: 1, compression: 'ccittfax4' }, 0],
    ['1-bit, white is zero', 'b-w', { bitdepth: 1, compression: 'none', miniswhite: true }, 0],
    ['2-bit gray', 'b-w', { bitdepth: 2, compression: 'packbits' }, 0],
    ['4-bit gray', 'b-w', { bitdepth: 4, compression: 'none' }, 0],
    ['16-bit gray', 'grey16', { compression: 'deflate' }, 0.5],
    ['16-bit color', 'rgb16', { compression: 'lzw' }, 0.5],
    ['JPEG in YCbCr', 'srgb', { compression: 'jpeg', quality: 80 }, 2],
    ['JPEG in RGB tiles', 'srgb', { compression: 'jpeg', quality: 95, tile: true }, 1],
])('%s agrees with libtiff', async (kind, space, options, levels) => {
    const file = await photoIn('tiff', options).toColorspace(space).toBuffer();
    expect(await distance(file, await decodeWithSharp(file))).toBeLessThanOrEqual(levels);
});

const TWO_PIXELS = { width: 2, height: 1, bitsPerSample: 8 };
const rgb = (samplesPerPixel) => ({ photometric: 2, samplesPerPixel });

test.each([
    [
        'planes',
        {
            ...rgb(3),
            planarConfiguration: 2,
            strips: [
                [1, 2],
                [3, 4],
                [5, 6],
            ],
        },
        [1, 3, 5, 255, 2, 4, 6, 255],
    ],
    [
        'gray with alpha',
        { photometric: 1, samplesPerPixel: 2, extraSamples: 2, strips: [[10, 20, 30, 40]] },
        [10, 10, 10, 20, 30, 30, 30, 40],
    ],
    [
        'premultiplied alpha',
        { ...rgb(4), extraSamples: 1, strips: [[51, 10, 0, 51, 1, 2, 3, 255]] },
        [255, 50, 0, 51, 1, 2, 3, 255],
    ],
    [
        'a saved selection',
        { ...rgb(4), extraSamples: 0, strips: [[1, 2, 3, 0, 4, 5, 6, 9]] },
        [1, 2, 3, 255, 4, 5, 6, 255],
    ],
    [
        'a palette',
        {
            photometric: 3,
            bitsPerSample: 1,
            colorMap: [65535, 0, 0, 32896, 0, 0],
            strips: [[0x40]],
        },
        [255, 0, 0, 255, 0, 128, 0, 255],
    ],
    [
        'the lowest bit first',
        { photometric: 1, bitsPerSample: 1, fillOrder: 2, strips: [[0x01]] },
        [255, 255, 255, 255, 0, 0, 0, 255],
    ],
    [
        'big-endian 16-bit samples',
        { photometric: 1, bitsPerSample: 16, strips: [numbersIn(2, 'BE', [0x1000, 0xffff])] },
        [16, 16, 16, 255, 255, 255, 255, 255],
    ],
    [
        'inks with alpha',
        {
            photometric: 5,
            samplesPerPixel: 5,
            extraSamples: 2,
            strips: [[0, 0, 0, 0, 77, 0, 255, 255, 0, 255]],
        },
        [255, 255, 255, 77, 237, 28, 36, 255],
    ],
    [
        'fax rows',
        { photometric: 0, bitsPerSample: 1, compression: 2, strips: [[0b00011101, 0]] },
        [255, 255, 255, 255, 0, 0, 0, 255],
    ],
])('a TIFF with %s is read right', async (kind, tags, pixels) => {
    expect([...(await pictureIn(tiffOf({ ...TWO_PIXELS, ...tags }))).data]).toEqual(pixels);
});

test('Lab becomes sRGB', async () => {
    // White, and sRGB's blue, which is L 29.6, a 68, b -112.
    const strips = [[255, 0, 0, 75, 68, 256 - 112]];
    const file = tiffOf({ ...TWO_PIXELS, photometric: 8, samplesPerPixel: 3, strips });
    const expected = bitmapOf(2, 1, (x) => (x === 0 ? [255, 255, 255] : [0, 0, 255]));
    expect(await distance(file, expected)).toBeLessThan(0.5);
});

test.each([
    ['old-style JPEG', { compression: 6 }, 'open.compression'],
    ['floating-point samples', { bitsPerSample: 32, sampleFormat: 3 }, 'open.samples'],
    ['signed samples', { sampleFormat: 2 }, 'open.samples'],
    ['uncompressed YCbCr', { photometric: 6, samplesPerPixel: 3 }, 'open.colorModel'],
    ['the preview of a raw photo', { subfileType: 1, subDirectories: 8 }, 'open.cameraRaw'],
    ['too few bytes', { height: 5 }, 'open.damaged'],
    ['too few strips', { height: 2, rowsPerStrip: 1 }, 'open.damaged'],
    ['a huge tile', { tileWidth: 60000, tileHeight: 60000 }, 'open.damaged'],
])('a TIFF with %s is refused with the cause', async (kind, tags, code) => {
    const file = tiffOf({ ...TWO_PIXELS, photometric: 1, strips: [Buffer.alloc(8)], ...tags });
    await expect(openInNode(file)).rejects.toMatchObject({ code });
});

test('of several pages the first opens', async () => {
    expect(await distance(threePicturesIn('tiff', { compression: 'lzw' }), PHOTO)).toBe(0);
});

test('a picture is opaque if its alpha channel is not used', async () => {
    const opened = (bitmap) => pictureIn(sharpOf(bitmap).tiff({ compression: 'lzw' }).toBuffer());
    expect((await opened(PHOTO)).opaque).toBe(true);
    expect((await opened(HALF_CLEAR)).opaque).toBe(false);
});
