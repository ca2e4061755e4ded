import { inflateSync } from 'node:zlib';
import fc from 'fast-check';
import sharp from 'sharp';
import createPacer from '../../src/engine/createPacer.js';
import pngChunks from '../../src/engine/formats/containers/pngChunks.js';
import buildHuffmanCode from '../../src/engine/formats/writers/png/buildHuffmanCode.js';
import encodePng from '../../src/engine/formats/writers/png/encodePng.js';
import { FILTER } from '../../src/engine/formats/writers/png/filterRows.js';
import { anyBitmap, SEEDED } from '../support/arbitraries.js';
import { pacer } from '../support/nodeEngine.js';
import { bitmapOf, decodeWithSharp, drawShapes } from '../support/pictures.js';

/** A reproducible byte that looks random. */
function getNoise(x, y, channel = 0) {
    const hash = Math.imul(x + 7919 * y + 104729 * channel, 0x85ebca6b);
    return Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35) >>> 24;
}

// Unlike libpng, zlib always verifies the stream's checksum.
function inflateImageData(png) {
    const chunks = [...pngChunks(png)].filter(({ type }) => type === 'IDAT');
    return inflateSync(Buffer.concat(chunks.map(({ data }) => data)));
}

async function expectRoundTrip(bitmap) {
    const png = await encodePng(bitmap, pacer);
    expect(() => inflateImageData(png)).not.toThrow();
    const decoded = await decodeWithSharp(png);
    expect(Buffer.from(decoded.data).equals(Buffer.from(bitmap.data))).toBe(true);
}

const createGrainyPhoto = () =>
    bitmapOf(700, 500, (x, y) =>
        [0, 1, 2].map((channel) => (x + y) / 6 + getNoise(x, y, channel) / 8),
    );

const createGrayPhoto = () =>
    bitmapOf(700, 500, (x, y) => Array(3).fill(getNoise(x, y >> 4) * 0.9 + getNoise(x, y) / 64));

const createDrawing = () =>
    drawShapes(
        700,
        500,
        '<circle cx="350" cy="250" r="220" fill="#E41366" stroke="#342E37" stroke-width="9"/>',
    );

describe.each([
    ['a grainy photo', createGrainyPhoto, 'average'],
    ['a gray photo', createGrayPhoto, 'up'],
    ['a drawing', createDrawing, 'none'],
])('%s of several bands', (name, createPicture, filterName) => {
    test('decodes to the same bytes', async () => {
        await expectRoundTrip(await createPicture());
    });

    test(`is written with the filter "${filterName}"`, async () => {
        const png = await encodePng(await createPicture(), pacer);
        expect(inflateImageData(png)[0]).toBe(FILTER[filterName]);
    });

    test("is at most 1.15 times the size of sharp's file", async () => {
        const png = await encodePng(await createPicture(), pacer);
        const expected = await sharp(png).png().toBuffer();
        expect(png.length / expected.length).toBeLessThan(1.15);
    });
});

test('any small bitmap decodes to the same bytes', () =>
    fc.assert(fc.asyncProperty(anyBitmap(), expectRoundTrip), SEEDED));

test('any pattern of runs decodes to the same bytes', () => {
    const color = fc.array(fc.constantFrom(0, 128, 255), { minLength: 4, maxLength: 4 });
    const runs = fc.array(fc.tuple(color, fc.integer({ min: 1, max: 200 })), { minLength: 1 });
    const width = fc.integer({ min: 1, max: 600 });
    const property = fc.asyncProperty(runs, width, fc.boolean(), (pattern, columns, isOpaque) => {
        const pixels = pattern.flatMap(([rgba, length]) => Array(length).fill(rgba));
        const getColor = (x, y) => pixels[(x + 3 * y) % pixels.length].slice(0, isOpaque ? 3 : 4);
        return expectRoundTrip(bitmapOf(columns, 20, getColor));
    });
    return fc.assert(property, { ...SEEDED, numRuns: 150 });
});

test.each([
    [8191, 128],
    [8192, 128],
    [10922, 255],
    [10923, 255],
])('rows of %d pixels at alpha %d, at the limit of the window, decode', async (width, alpha) => {
    await expectRoundTrip(bitmapOf(width, 4, (x, y) => [getNoise((x + y) >> 2, 0), 0, 0, alpha]));
});

test('an opaque bitmap gets no alpha channel', async () => {
    const png = await encodePng(createGrayPhoto(), pacer);
    expect((await sharp(png).metadata()).hasAlpha).toBe(false);
});

test('an aborted job stops the encoder', async () => {
    const job = createPacer(async () => {}, AbortSignal.abort());
    const encoding = encodePng({ ...createGrayPhoto(), opaque: true }, job);
    await expect(encoding).rejects.toMatchObject({ code: 'canceled' });
});

describe('a Huffman code for counts that double with each symbol', () => {
    const counts = Int32Array.from({ length: 24 }, (unused, symbol) => 2 ** symbol);
    const { lengths } = buildHuffmanCode(counts, 15);

    test('stays within maxLength', () => {
        expect(Math.max(...lengths)).toBeLessThanOrEqual(15);
    });

    test('is complete', () => {
        expect(lengths.reduce((sum, length) => sum + 2 ** -length, 0)).toBe(1);
    });
});
