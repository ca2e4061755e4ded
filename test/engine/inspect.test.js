import { randomFillSync } from 'node:crypto';
import sharp from 'sharp';
import { checkFileSize } from '../../src/engine/formats/openingLimits.js';
import readHeader from '../../src/engine/formats/readHeader.js';
import writeTiff, { UNDEFINED } from '../../src/engine/formats/writers/writeTiff.js';
import { createNodeEngine, NODE_LIMITS } from '../support/nodeEngine.js';
import {
    bmpOf,
    HALF_CLEAR,
    numbersIn,
    PHOTO,
    photoIn,
    pngClaiming,
    svgOf,
    threePicturesIn,
    withJpegSegment,
    withPngChunk,
} from '../support/pictureFiles.js';
import { sharpOf } from '../support/pictures.js';

const readBytes = async (source, length) => new Uint8Array(source.subarray(0, length));
const inspect = async (file, device) =>
    createNodeEngine({ readBytes, ...device }).run('inspect', { source: await file });
const refusalOf = (file, device) => inspect(file, device).catch(({ code }) => code);

const FILES = {
    png: () => photoIn('png').toBuffer(),
    jpeg: () => photoIn('jpeg').toBuffer(),
    tiff: () => photoIn('tiff').toBuffer(),
    webp: () => photoIn('webp').toBuffer(),
    gif: () => photoIn('gif').toBuffer(),
    avif: () => photoIn('avif', { effort: 0 }).toBuffer(),
    bmp: () => bmpOf(PHOTO),
};

const createAnimatedPng = async (frameCount) =>
    withPngChunk(await FILES.png(), 'acTL', numbersIn(4, 'BE', [frameCount, 0]));

describe.each(Object.keys(FILES))('a plain %s', (format) => {
    test('is known by its content', async () => {
        expect(await inspect(FILES[format]())).toEqual({
            format,
            width: 64,
            height: 48,
            dpi: format === 'bmp' ? 300 : null,
            pictureCount: 1,
            bitDepth: 8,
            isCmyk: false,
            hasExtraMaps: false,
            ...(format === 'webp' && { isLosslessWebp: false }),
        });
    });

    test('is refused wherever it is cut short', async () => {
        const bytes = new Uint8Array(await FILES[format]());
        for (let length = 40; length < bytes.length - 2; length += bytes.length >> 6) {
            expect(() => readHeader(bytes.subarray(0, length))).toThrow('open.cutShort');
        }
    });
});

test.each(['jpeg', 'png', 'tiff', 'webp', 'avif'])(
    'a turned %s has its upright size',
    async (format) => {
        const file = photoIn(format).withMetadata({ orientation: 6 }).toBuffer();
        expect(await inspect(file)).toMatchObject({ width: 48, height: 64 });
    },
);

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'HEIF turns and mirrors add up to orientation %i',
    async (orientation) => {
        const file = await photoIn('avif', { effort: 0 }).withMetadata({ orientation }).toBuffer();
        expect(readHeader(file).orientation).toBe(orientation);
    },
);

test.each([
    ['PNG', () => photoIn('png').withMetadata({ density: 300 }).toBuffer()],
    ['EXIF', () => photoIn('jpeg').withMetadata({ density: 300 }).toBuffer()],
    [
        'JFIF',
        async () =>
            withJpegSegment(await FILES.jpeg(), 0xe0, 'JFIF\0', [1, 1, 1, 1, 44, 1, 44, 0, 0]),
    ],
    [
        'EXIF, where JFIF has the default of 72',
        async () => {
            const jpeg = await photoIn('jpeg').withMetadata({ density: 300 }).toBuffer();
            return withJpegSegment(jpeg, 0xe0, 'JFIF\0', [1, 1, 1, 0, 72, 0, 72, 0, 0]);
        },
    ],
    [
        'TIFF, by the centimeter',
        () => photoIn('tiff', { xres: 11.811, resolutionUnit: 'cm' }).toBuffer(),
    ],
])('300 dpi is read from %s', async (where, make) => {
    expect((await inspect(make())).dpi).toBe(300);
});

test.each([
    ['GIF', () => threePicturesIn('gif')],
    ['WebP', () => threePicturesIn('webp')],
    ['TIFF', () => threePicturesIn('tiff')],
    ['PNG', async () => withPngChunk(await createAnimatedPng(3), 'fcTL', Buffer.alloc(26))],
    ['PNG whose still image is not a frame', () => createAnimatedPng(2)],
])('the pictures in a %s are counted', async (format, make) => {
    expect(await inspect(make())).toMatchObject({ pictureCount: 3, width: 64, height: 48 });
});

test("a pyramid's smaller copies are not pages", async () => {
    const pyramid = photoIn('tiff', { pyramid: true, tile: true, tileWidth: 16, tileHeight: 16 });
    expect((await inspect(pyramid.toBuffer())).pictureCount).toBe(1);
});

test.each([
    ['png', 'rgb16', { bitDepth: 16 }],
    ['tiff', 'rgb16', { bitDepth: 16 }],
    ['jpeg', 'cmyk', { isCmyk: true }],
    ['tiff', 'cmyk', { isCmyk: true }],
])('a %s in %s says what saving over it would lose', async (format, space, facts) => {
    const file = photoIn(format, { compression: 'lzw' }).toColorspace(space).toBuffer();
    expect(await inspect(file)).toMatchObject(facts);
});

test.each([
    ['gain map', 0, { pictureCount: 1, hasExtraMaps: true }],
    ['large preview', 0x010002, { pictureCount: 1, hasExtraMaps: false }],
    ['second view', 0x020002, { pictureCount: 2, hasExtraMaps: false }],
])("a JPEG's appended %s is told apart", async (what, kind, facts) => {
    const data = numbersIn(4, 'BE', [0x030000, 0, 0, 0, kind, 0, 0, 0]);
    const index = writeTiff({ fields: [{ tag: 0xb002, type: UNDEFINED, data }] });
    expect(await inspect(withJpegSegment(await FILES.jpeg(), 0xe2, 'MPF\0', index))).toMatchObject(
        facts,
    );
});

test.each(['png', 'webp', 'avif', 'tiff'])(
    'only a %s with alpha is said to have it',
    async (format) => {
        const clear = await sharpOf(HALF_CLEAR)
            .toFormat(format, format === 'tiff' ? { compression: 'lzw' } : {})
            .toBuffer();
        expect(readHeader(clear).hasAlpha).toBe(true);
        expect(readHeader(await FILES[format]()).hasAlpha).toBe(false);
    },
);

test.each([
    ['width="120" height="80"', 120, 80, null],
    ['viewBox="0,0,512,256" stroke-width="3"', 512, 256, null],
    ['width="100%" height="100%" viewBox="0 0 40 30"', 40, 30, null],
    ["aria-label='a > b' height='60px' viewBox='0 0 2 1'", 120, 60, null],
    ['width="25.4mm" height="2in"', 96, 192, 96],
])('an SVG with %j is %i × %i', async (attributes, width, height, dpi) => {
    const prolog = '\ufeff<?xml version="1.0"?>\n<!-- <g> -->\n<!DOCTYPE svg>\n';
    const file = Buffer.concat([Buffer.from(prolog), svgOf(attributes)]);
    expect(await inspect(file)).toMatchObject({ format: 'svg', width, height, dpi });
});

test.each([
    ['<image href="photo.jpg"/>', true],
    ['<image width="9"\n xlink:href="file:///photo.jpg"/>', true],
    ['<image href="data:image/png;base64,AAAA"/>', false],
    ['<a href="page.html"><use href="#star"/></a>', false],
])('an SVG with %j has linked images: %s', async (content, expected) => {
    const { hasLinkedImages } = await inspect(svgOf('viewBox="0 0 9 9"', content));
    expect(hasLinkedImages).toBe(expected);
});

test.each(['jpeg', 'avif'])('a video appended to a %s counts as extra data', async (format) => {
    const file = Buffer.concat([await FILES[format](), Buffer.alloc(300_000, 'ftypmp42')]);
    expect(readHeader(file).hasExtraMaps).toBe(true);
});

test('padding after a JPEG does not count as extra data', async () => {
    const file = Buffer.concat([await FILES.jpeg(), Buffer.alloc(30_000)]);
    expect(readHeader(file).hasExtraMaps).toBe(false);
});

test('a JPEG opens with broken EXIF, and with a video after its end', async () => {
    const jpeg = withJpegSegment(await FILES.jpeg(), 0xe1, 'Exif\0\0MM\0*', [255, 255, 0, 0]);
    expect(readHeader(Buffer.concat([jpeg, Buffer.from('ftypmp42')])).width).toBe(64);
});

test('of a large JPEG only the start is read, unless its header is longer', async () => {
    const raw = { width: 600, height: 600, channels: 3 };
    const jpeg = await sharp(randomFillSync(Buffer.alloc(600 * 600 * 3)), { raw })
        .jpeg({ quality: 100 })
        .toBuffer();
    const counted = jest.fn(readBytes);
    await inspect(jpeg, { readBytes: counted });
    expect(counted.mock.calls.map(([, length]) => length)).toEqual([2 ** 17]);

    const padded = [1, 2, 3].reduce(
        (file) => withJpegSegment(file, 0xfe, Buffer.alloc(60000)),
        jpeg,
    );
    expect((await inspect(padded)).width).toBe(600);
});

test.each([
    ['open.empty', () => Buffer.alloc(0)],
    ['open.notAPicture', () => Buffer.from('BMW and other words, but no picture')],
    ['open.notAPicture', () => Buffer.from('<!doctype html><html><svg></svg></html>')],
    ['open.damaged', () => pngClaiming(0, 10)],
    ['open.tooManyPixels', () => pngClaiming(60000, 60000)],
    ['open.tooManyPixels', () => pngClaiming(16385, 16384)],
    ['open.tooManyPixels', () => svgOf('width="1e6" height="1e6"')],
    ['open.tooLong', () => pngClaiming(40000, 2)],
])('%s comes from the header alone (%#)', async (code, make) => {
    expect(await refusalOf(make())).toBe(code);
});

test("the limit on pixels is the device's", async () => {
    const file = await pngClaiming(16384, 16384);
    expect((await inspect(file)).width).toBe(16384);
    const phone = { limits: { ...NODE_LIMITS, pixels: 110e6 } };
    await expect(inspect(file, phone)).rejects.toMatchObject({ details: { limit: 110 } });
});

test('a file may have 1 GB and no more', () => {
    expect(() => checkFileSize(2 ** 30)).not.toThrow();
    expect(() => checkFileSize(2 ** 30 + 1)).toThrow('open.fileTooBig');
});
