import { deflateSync } from 'node:zlib';
import sharp from 'sharp';
import { TAG } from '../../src/engine/formats/tiff/tiffTags.js';
import writeTiff, { ascii, longs, shorts } from '../../src/engine/formats/writers/writeTiff.js';
import { savedWith } from '../support/nodeEngine.js';
import openInNode from '../support/openInNode.js';
import {
    HALF_CLEAR,
    numbersIn,
    PHOTO,
    photoIn,
    withJpegSegment,
    withPngChunk,
} from '../support/pictureFiles.js';
import {
    bitmapOf,
    decodeWithSharp,
    difference,
    pixelAt,
    pngOf,
    sharpOf,
    sizeOf,
} from '../support/pictures.js';

const pictureIn = async (file) => (await openInNode(await file)).picture;
const LOSSLESS = { png: {}, webp: { lossless: true }, tiff: { compression: 'lzw' } };

const withProfile = (png, profile) =>
    withPngChunk(png, 'iCCP', Buffer.concat([Buffer.from('name\0\0'), deflateSync(profile)]));

/** An ICC profile with a single tag. */
function profileOf(model, name, tag) {
    const header = Buffer.alloc(128);
    header.write(`${model}XYZ `, 16);
    const place = numbersIn(4, 'BE', [144, tag.length]);
    return Buffer.concat([header, numbersIn(4, 'BE', [1]), Buffer.from(name), place, tag]);
}

describe.each(Object.keys(LOSSLESS))('a %s', (format) => {
    const file = () => sharpOf(HALF_CLEAR).toFormat(format, LOSSLESS[format]);

    test.each([2, 3, 4, 5, 6, 7, 8])('with orientation %i opens upright', async (orientation) => {
        const bytes = await file().withMetadata({ orientation }).toBuffer();
        const [ours, theirs] = [await pictureIn(bytes), await decodeWithSharp(bytes)];
        expect(sizeOf(ours)).toEqual(sizeOf(theirs));
        expect(difference(ours, theirs).worstBlock).toBe(0);
    });

    test('is turned only once by a decoder that knows orientation', async () => {
        const bytes = await file().withMetadata({ orientation: 6 }).toBuffer();
        expect(sizeOf(await savedWith(bytes))).toEqual([48, 64]);
    });

    test('in Display P3 gets the colors that Little CMS gives it', async () => {
        const bytes = await file().withIccProfile('p3').toBuffer();
        expect(
            difference(await pictureIn(bytes), await decodeWithSharp(bytes)).worstBlock,
        ).toBeLessThan(0.2);
    });

    test('with an sRGB profile keeps every bit', async () => {
        const bytes = await file().withIccProfile('srgb').toBuffer();
        const stored = await sharp(bytes, { ignoreIcc: true }).raw().toBuffer();
        expect(stored.equals(Buffer.from((await pictureIn(bytes)).data))).toBe(true);
    });
});

test('a JPEG with its orientation stored as a LONG is rotated exactly once', async () => {
    const exif = writeTiff({ fields: [longs(TAG.orientation, 6)] });
    const file = withJpegSegment(await photoIn('jpeg').toBuffer(), 0xe1, 'Exif\0\0', exif);
    expect(sizeOf(await savedWith(file))).toEqual([48, 64]);
});

test('Display P3 that is named by numbers is converted like its profile', async () => {
    const tagged = await photoIn('png').withIccProfile('p3').toBuffer();
    const bare = await sharp(tagged, { ignoreIcc: true }).png().toBuffer();
    expect(difference(await pictureIn(bare), PHOTO).overall).toBeGreaterThan(5);
    const named = withPngChunk(bare, 'cICP', [12, 13, 0, 1]);
    expect(difference(await pictureIn(named), PHOTO).overall).toBeLessThan(0.5);
});

test("a camera's Adobe RGB is converted though it embeds no profile", async () => {
    const interop = { tag: TAG.interopDirectory, fields: [ascii(TAG.interopIndex, 'R03')] };
    const details = { tag: TAG.exifDirectory, fields: [shorts(TAG.colorSpace, 0xffff), interop] };
    // This is sRGB's pure green in Adobe RGB.
    const jpeg = await sharpOf(bitmapOf(8, 8, () => [144, 255, 60]))
        .jpeg({ quality: 100 })
        .toBuffer();
    const file = withJpegSegment(jpeg, 0xe1, 'Exif\0\0', writeTiff({ fields: [details] }));
    expect(
        difference(
            await pictureIn(file),
            bitmapOf(8, 8, () => [0, 255, 0]),
        ).overall,
    ).toBeLessThan(2);
});

test('a gray profile is applied', async () => {
    const linear = profileOf('GRAY', 'kTRC', Buffer.from('curv\0\0\0\0\0\0\0\0'));
    const file = withProfile(await pngOf(bitmapOf(1, 1, () => [128, 128, 128])), linear);
    expect(pixelAt(await pictureIn(file), 0, 0)).toEqual([188, 188, 188, 255]);
});

test('a profile that lacks its curves is passed over', async () => {
    const file = withProfile(await pngOf(PHOTO), profileOf('RGB ', 'desc', Buffer.alloc(12)));
    expect(difference(await pictureIn(file), PHOTO).worstBlock).toBe(0);
});

test('colors that a device cannot convert are refused, not shown wrong', async () => {
    const inks = await photoIn('tiff', LOSSLESS.tiff).withIccProfile('cmyk').toBuffer();
    await expect(openInNode(inks)).rejects.toMatchObject({ code: 'open.profile' });
    const hdr = withPngChunk(await pngOf(PHOTO), 'cICP', [9, 16, 0, 1]);
    await expect(openInNode(hdr)).rejects.toMatchObject({ code: 'open.hdr' });
});
