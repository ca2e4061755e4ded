import { deflateSync } from 'node:zlib';
import fc from 'fast-check';
import sharp from 'sharp';
import { CARRIERS } from '../../src/engine/formats/metadata/carriers.js';
import {
    metadataOfOriginal,
    withMetadata,
} from '../../src/engine/formats/metadata/metadataRules.js';
import readCredits from '../../src/engine/formats/metadata/readCredits.js';
import readHeader from '../../src/engine/formats/readHeader.js';
import { SEEDED } from '../support/arbitraries.js';
import {
    cameraFile,
    grain,
    PRIVATE_TEXTS,
    tagsOf,
    textsIn,
    xmpOf,
} from '../support/cameraFiles.js';
import { runJob } from '../support/nodeEngine.js';
import { withJpegSegment, withPngChunk } from '../support/pictureFiles.js';
import { decodeWithSharp, pixelAt, pngOf, sharpOf, sizeOf } from '../support/pictures.js';

async function saved(source, format, { dpi, overOriginal } = {}) {
    const request = { output: { format, quality: 95, dpi }, overOriginal };
    return (await runJob('exportPicture', source, {}, request)).bytes;
}

async function expectUprightSrgb(bytes) {
    const { orientation = 1, icc } = await sharp(bytes).metadata();
    const picture = await decodeWithSharp(bytes);
    expect([orientation, icc, sizeOf(picture)]).toEqual([1, undefined, [32, 48]]);
    [200, 60, 60].forEach((level, at) =>
        expect(pixelAt(picture, 16, 8)[at]).toBeCloseTo(level, -1),
    );
}

const hex = (digits) => Buffer.from(digits.replaceAll(' ', ''), 'hex');
const bytesOf = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1')));
const jpegWith = async (blocks) =>
    CARRIERS.jpeg.write(await sharpOf(grain(8, 8)).jpeg().toBuffer(), blocks);

// An IPTC record with an author and a date, and then a thumbnail.
const PHOTOSHOP_RESOURCES = bytesOf(
    ...['8BIM', hex('0404 0000 00000016 1c0250 0004'), 'Café', hex('1c0237 0008'), '20240506'],
    ...['8BIM', hex('040c 0000 0000000c'), 'OLDTHUMBNAIL'],
);

// A maker note with a preview at offset 44, and a second directory with a thumbnail.
const CAMERA_EXIF = bytesOf(
    hex('4949 2a00 08000000 0100 6987 0400 01000000 1a000000 48000000'),
    ...[hex('0100 7c92 0700 1c000000 2c000000 00000000'), 'MAKER NOTE'],
    ...[hex('ffd8 ffdb'), 'OLDTHUMBNAIL', hex('ffd9')],
    hex('0200 0102 0400 01000000 66000000 0202 0400 01000000 0c000000 00000000'),
    'OLDTHUMBNAIL',
);

/** A PNG with EXIF in a text chunk, as GIMP writes it. */
async function createPngWithRawExif() {
    const { exif } = await sharp(await cameraFile('jpeg')).metadata();
    const text = `\nexif\n${exif.length}\n${exif.toString('hex').replace(/.{72}/g, '$&\n')}\n`;
    const data = bytesOf('Raw profile type exif\0\0', deflateSync(text));
    return withPngChunk(await pngOf(grain(8, 8)), 'zTXt', data);
}

describe('a new file', () => {
    test.each(['png', 'jpeg', 'tiff', 'webp'])(
        'as %s has credits and density, and nothing private',
        async (format) => {
            const source = await cameraFile('jpeg');
            expect(textsIn(source, PRIVATE_TEXTS)).toEqual(PRIVATE_TEXTS);
            const bytes = await saved(source, format);
            const { exif } = tagsOf(bytes);
            expect(exif).toMatchObject({
                Artist: { description: 'The Studio' },
                Copyright: { description: '2024 The Studio' },
                DateTimeOriginal: { description: '2024:05:06 07:08:09' },
                XResolution: { description: '300' },
            });
            expect(Object.keys(exif).filter((name) => /GPS|Serial|Make/.test(name))).toEqual([]);
            expect(textsIn(bytes, PRIVATE_TEXTS)).toEqual([]);
            await expectUprightSrgb(bytes);
        },
    );

    test.each(['png', 'jpeg', 'tiff'])(
        'as %s keeps 300 dpi, or takes the one typed',
        async (format) => {
            const source = await sharpOf(grain(8, 8))
                .withMetadata({ density: 300 })
                .png()
                .toBuffer();
            const densityOf = async (dpi) =>
                (await sharp(await saved(source, format, { dpi })).metadata()).density;
            expect([await densityOf(null), await densityOf(150)]).toEqual([300, 150]);
        },
    );

    const XMP = xmpOf(
        'photoshop:DateCreated="2024-05-06T07:08:09.5+02:00"',
        '<dc:creator><rdf:Seq><rdf:li>写真 &amp; Caf&#xE9;</rdf:li><rdf:li>Shop</rdf:li></rdf:Seq></dc:creator>',
    );
    const packedText = {
        type: 'zTXt',
        data: bytesOf('Copyright\0\0', deflateSync(bytesOf('© Shop'))),
    };

    test.each([
        [
            'XMP',
            () => jpegWith({ xmp: Buffer.from(XMP) }),
            { author: '写真 & Café; Shop', capturedAt: '2024:05:06 07:08:09', timeZone: '+02:00' },
        ],
        [
            'IPTC',
            () => jpegWith({ resources: PHOTOSHOP_RESOURCES }),
            { author: 'Café', capturedAt: '2024:05:06 00:00:00' },
        ],
        [
            'PNG text',
            async () => CARRIERS.png.write(await pngOf(grain(8, 8)), { texts: [packedText] }),
            { copyright: '© Shop' },
        ],
        [
            'EXIF inside PNG text',
            createPngWithRawExif,
            {
                author: 'The Studio',
                copyright: '2024 The Studio',
                capturedAt: '2024:05:06 07:08:09',
            },
        ],
    ])('also carries credits that were only in %s', async (where, makeSource, expected) => {
        const bytes = await saved(await makeSource(), 'webp');
        expect(readCredits(bytes, readHeader(bytes))).toEqual(expected);
    });
});

describe('an overwritten original', () => {
    const overOriginal = true;

    test.each(['jpeg', 'png', 'webp'])(
        '%s keeps its metadata, but for what was stale',
        async (format) => {
            const bytes = await saved(await cameraFile(format), format, { overOriginal });
            expect(tagsOf(bytes).exif).toMatchObject({
                Make: { description: 'Pinhole' },
                GPSLatitude: { description: 38.72 },
                PixelXDimension: { value: 32 },
            });
            expect(textsIn(bytes, [...PRIVATE_TEXTS, 'tiff:Orientation'])).toEqual([
                'SERIAL-4711',
                'Lisbon',
                '38,43.2N',
            ]);
            await expectUprightSrgb(bytes);
        },
    );

    test('TIFF keeps its XMP, and none of the fields of its old pixels', async () => {
        const bytes = await saved(await cameraFile('tiff'), 'tiff', { overOriginal });
        expect(textsIn(bytes, ['Lisbon', 'OLDTHUMBNAIL'])).toEqual(['Lisbon']);
        await expectUprightSrgb(bytes);
    });

    test('PNG keeps the EXIF that it had in a text chunk', async () => {
        const bytes = await saved(await createPngWithRawExif(), 'png', { overOriginal });
        expect(tagsOf(bytes).exif.Make.description).toBe('Pinhole');
    });

    test('JPEG keeps its extended XMP', async () => {
        const segment = 'http://ns.adobe.com/xmp/extension/\0A long description';
        const source = withJpegSegment(Buffer.from(await jpegWith({})), 0xe1, segment);
        expect(textsIn(await saved(source, 'jpeg', { overOriginal }), [segment])).toEqual([
            segment,
        ]);
    });

    test('is refused if a video is appended to it', async () => {
        const source = bytesOf(await jpegWith({}), Buffer.alloc(300_000, 'ftypmp42'));
        await expect(saved(source, 'jpeg', { overOriginal })).rejects.toMatchObject({
            code: 'save.extraData',
        });
    });

    test('loses every thumbnail, and keeps its maker note at the same offset', async () => {
        const source = await jpegWith({
            exif: CAMERA_EXIF,
            resources: PHOTOSHOP_RESOURCES,
            comments: [bytesOf('A comment')],
        });
        const bytes = await saved(source, 'jpeg', { overOriginal });
        expect(textsIn(bytes, ['OLDTHUMBNAIL', 'A comment', '20240506'])).toEqual([
            'A comment',
            '20240506',
        ]);
        expect((await sharp(bytes).metadata()).exif.indexOf('MAKER NOTE')).toBe(
            'Exif\0\0'.length + 44,
        );
    });
});

test('damaged metadata never keeps a picture from being saved', async () => {
    const camera = await sharp(await cameraFile('jpeg')).metadata();
    const plain = await jpegWith({});
    const check = (damage) => {
        const damaged = (block) => {
            const copy = Uint8Array.from(block);
            damage.forEach(([at, byte]) => (copy[at % copy.length] = byte));
            return copy;
        };
        const source = CARRIERS.jpeg.write(plain, {
            exif: damaged(damage.length % 2 ? CAMERA_EXIF : camera.exif.subarray(6)),
            xmp: damaged(camera.xmp),
            resources: damaged(PHOTOSHOP_RESOURCES),
        });
        const credits = readCredits(source, readHeader(source));
        const metadata = metadataOfOriginal(source, { credits }, { width: 8, height: 8 });
        expect(readHeader(withMetadata(plain, 'jpeg', metadata))).toMatchObject({
            width: 8,
            orientation: 1,
        });
    };
    const anyDamage = fc.array(fc.tuple(fc.nat(999), fc.nat(255)), { minLength: 1, maxLength: 8 });
    fc.assert(fc.property(anyDamage, check), { ...SEEDED, numRuns: 300 });
});
