import fc from 'fast-check';
import { isSrgb } from '../../src/engine/formats/colors/convertToSrgb.js';
import { metadataOfOriginal } from '../../src/engine/formats/metadata/metadataRules.js';
import readCredits from '../../src/engine/formats/metadata/readCredits.js';
import readHeader, { factsOf } from '../../src/engine/formats/readHeader.js';
import english from '../../src/locales/en.json';
import { SEEDED } from '../support/arbitraries.js';
import { xmpOf } from '../support/cameraFiles.js';
import openInNode from '../support/openInNode.js';
import {
    bmpOf,
    HALF_CLEAR,
    PHOTO,
    photoIn,
    svgOf,
    threePicturesIn,
} from '../support/pictureFiles.js';
import { sharpOf } from '../support/pictures.js';

// Small pictures with much metadata, so that most changes fall on structure.
const described = (format, options) =>
    sharpOf(HALF_CLEAR)
        .resize(8, 6)
        .withMetadata({ orientation: 6, density: 300 })
        .withIccProfile('p3')
        .withXmp(xmpOf('tiff:Orientation="6"', '<dc:rights>Shop</dc:rights>'))
        .toFormat(format, options)
        .toBuffer();

function mutationsOf(file) {
    const place = fc.oneof(fc.nat(file.length - 1), fc.nat(Math.min(file.length - 1, 64)));
    const byte = fc.oneof(fc.constantFrom(0, 1, 0x7f, 0x80, 0xff), fc.nat(255));
    const changes = fc.array(fc.tuple(place, byte, fc.constantFrom(1, 1, 2, 4)), {
        minLength: 1,
        maxLength: 6,
    });
    return fc
        .tuple(changes, fc.option(fc.constant(file.length)), place)
        .map(([list, whole, cut]) => {
            const bytes = new Uint8Array(file);
            list.forEach(([at, value, count]) => bytes.fill(value, at, at + count));
            return bytes.slice(0, whole ?? cut);
        });
}

function expectWordedRefusal(error) {
    if (!error.code) throw error;
    expect(english.errors).toHaveProperty(error.code);
}

test.each([
    ['JPEG', () => described('jpeg')],
    ['PNG', () => described('png')],
    ['WebP', () => described('webp')],
    ['HEIF', () => described('avif', { effort: 0 })],
    ['TIFF', () => described('tiff', { compression: 'lzw' })],
    ['BigTIFF', () => described('tiff', { compression: 'lzw', bigtiff: true })],
    ['GIF', () => threePicturesIn('gif', { colors: 2 })],
    ['BMP', () => bmpOf(PHOTO)],
    ['SVG', () => svgOf('width="10mm" height="4e1" viewBox="0 0 10 10"', '<!-- -->')],
])('damaged %s headers and metadata are read, or refused with a cause', async (format, make) => {
    const isHandled = (bytes) => {
        try {
            const header = readHeader(bytes);
            const { width, height } = factsOf(header);
            metadataOfOriginal(bytes, { credits: readCredits(bytes, header) }, { width, height });
            return width > 0 && height > 0 && typeof isSrgb(header) === 'boolean';
        } catch (error) {
            return expectWordedRefusal(error);
        }
    };
    fc.assert(fc.property(mutationsOf(await make()), isHandled), { ...SEEDED, numRuns: 600 });
});

test.each([
    ['lzw', 'srgb', { tile: true, tileWidth: 16, tileHeight: 16 }],
    ['deflate', 'rgb16', {}],
    ['packbits', 'srgb', {}],
    ['jpeg', 'srgb', {}],
    ['ccittfax4', 'b-w', { bitdepth: 1 }],
])('a damaged %s TIFF is decoded, or refused with a cause', async (compression, space, options) => {
    const file = await photoIn('tiff', { compression, ...options })
        .resize(20, 12)
        .toColorspace(space)
        .toBuffer();
    const isHandled = (bytes) =>
        openInNode(bytes, { pixels: 1e5 }).then(
            ({ picture: { data, width, height } }) => data.length === width * height * 4,
            expectWordedRefusal,
        );
    await fc.assert(fc.asyncProperty(mutationsOf(file), isHandled), { ...SEEDED, numRuns: 200 });
});

test.each(['png', 'jpeg'])('an unfinished %s that ends in zeros is cut short', async (format) => {
    const file = await photoIn(format).toBuffer();
    expect(() => readHeader(file.fill(0, file.length - 100))).toThrow('open.cutShort');
});

test('a TIFF page that names itself as the next is counted once', async () => {
    const file = await photoIn('tiff').toBuffer();
    const page = file.readUInt32LE(4);
    file.writeUInt32LE(page, page + 2 + file.readUInt16LE(page) * 12);
    expect(readHeader(file).pictureCount).toBe(1);
});

describe.each([
    ['a reserved marker', [0xff, 0x5a]],
    ['a stray segment', [0xff, 0xe5, 0x00, 0x02]],
])('a JPEG with %s', (name, marker) => {
    async function createJpeg(followingByteCount) {
        const bytes = await photoIn('jpeg').toBuffer();
        const following = Array(followingByteCount).fill(0x12);
        return Uint8Array.from([...bytes.subarray(0, -2), ...marker, ...following, 0xff, 0xd9]);
    }

    test('is refused as damaged if much coded data follows it', async () => {
        const bytes = await createJpeg(2000);
        expect(() => readHeader(bytes)).toThrow(expect.objectContaining({ code: 'open.damaged' }));
    });

    test('opens if only a little padding follows it', async () => {
        expect(readHeader(await createJpeg(20)).width).toBe(PHOTO.width);
    });
});
