import sharp from 'sharp';
import raster from '../../src/api/raster/raster';
import readHeader from '../../src/engine/formats/readHeader.js';
import { TAG } from '../../src/engine/formats/tiff/tiffTags.js';
import writeTiff, { shorts } from '../../src/engine/formats/writers/writeTiff.js';
import imageManipulator from '../standIns/phone/imageManipulator.js';
import kisscutDevice from '../standIns/phone/kisscutDevice.js';
import { isAndroid, phone } from '../standIns/phone/phone.js';
import { grain } from '../support/cameraFiles.js';
import { save } from '../support/phone/rasterTrials.js';
import { withJpegSegment } from '../support/pictureFiles.js';
import {
    bitmapOf,
    decodeWithSharp,
    difference,
    pngOf,
    sharpOf,
    sizeOf,
} from '../support/pictures.js';

const colorful = bitmapOf(120, 80, (x, y) => [250 - x, 10 + 3 * y, 40]);
const manipulate = jest.spyOn(imageManipulator, 'manipulate');
const saved = async (...input) => decodeWithSharp(Buffer.from(await save(...input)));

beforeEach(() => void manipulate.mockClear());

describe('expo-image-manipulator', () => {
    const turns = [0, 1, 2, 3].flatMap((rot90) => [false, true].map((flipH) => [rot90, flipH]));

    it.each(turns)(
        'crops, shrinks, turns by %i and flips (%s) a JPEG as Skia does',
        async (rot90, flipH) => {
            const jpeg = await sharpOf(colorful).jpeg().toBuffer();
            const changes = {
                'transform.rot90': rot90,
                'transform.flipH': flipH,
                'transform.crop': { x: 10, y: 20, width: 100, height: 50 },
                'resize.on': true,
                'resize.w': 24,
                'resize.h': 24,
            };
            const [bySystem, bySkia] = [
                await saved(jpeg, changes),
                await saved(await sharp(jpeg).png().toBuffer(), changes),
            ];
            expect(manipulate).toHaveBeenCalledTimes(1);
            expect(sizeOf(bySystem)).toEqual(sizeOf(bySkia));
            expect(difference(bySystem, bySkia).overall).toBeLessThan(1);
        },
    );

    it('decodes a draft of a large JPEG reduced and upright', async () => {
        const jpeg = await sharpOf(colorful).withMetadata({ orientation: 6 }).jpeg().toBuffer();
        const picture = await raster.decode(jpeg, { ...readHeader(jpeg), minPixels: 500 });
        const expected = await sharp(jpeg).rotate().resize(20, 30).png().toBuffer();
        const actual = await raster.read(picture);
        expect([picture.isReduced, ...sizeOf(actual)]).toEqual([true, 20, 30]);
        expect(difference(actual, await decodeWithSharp(expected)).overall).toBeLessThan(2);
    });

    it('does not dull a picture that it redraws in wide color', async () => {
        phone.drawsInWideColor = true;
        const jpeg = await sharpOf(colorful).jpeg().toBuffer();
        expect(difference(await saved(jpeg), await decodeWithSharp(jpeg)).overall).toBeLessThan(1);
    });
});

it('refuses a JPEG whose pixels cannot be decoded', async () => {
    const jpeg = await sharpOf(colorful).jpeg().toBuffer();
    // The scan's first component now refers to Huffman tables that do not exist.
    jpeg[jpeg.indexOf(Buffer.of(0xff, 0xda)) + 6] = 0x33;
    await expect(save(jpeg)).rejects.toMatchObject({ code: 'open.damaged' });
});

it.each([3, 4])('refuses a PNG of %i channels with damaged pixel data', async (channelCount) => {
    const image = sharpOf(grain(60, 40));
    const png = await (channelCount === 3 ? image.removeAlpha() : image).png().toBuffer();
    png.fill(7, png.length >> 1, (png.length >> 1) + 200);
    await expect(save(png)).rejects.toMatchObject({ code: 'open.damaged' });
});

it('refuses a transparent GIF whose pixels cannot be decoded', async () => {
    const gif = await sharpOf(grain(60, 40, (x) => (x < 30 ? 255 : 0)))
        .gif()
        .toBuffer();
    const descriptorOffset = gif.indexOf(Buffer.of(0x2c, 0, 0, 0, 0, 60, 0, 40, 0));
    gif.fill(0xff, descriptorOffset + 12, descriptorOffset + 40);
    await expect(save(gif)).rejects.toMatchObject({ code: 'open.damaged' });
});

it('applies the orientation of a CMYK JPEG that has no profile', async () => {
    const jpeg = await sharpOf(colorful).toColorspace('cmyk').jpeg().toBuffer();
    const exif = writeTiff({ fields: [shorts(TAG.orientation, 6)] });
    expect(sizeOf(await saved(withJpegSegment(jpeg, 0xe1, 'Exif\0\0', exif)))).toEqual([80, 120]);
});

describe('HEIC', () => {
    // Any file that the system reads will do, since only the header's word leads to its decoder.
    const openAsHeic = async () =>
        raster.decode(await pngOf(colorful), { format: 'heic', isSrgb: true });

    it('opens through the system, in sRGB whatever that hands over', async () => {
        phone.drawsInWideColor = true;
        expect(difference(await raster.read(await openAsHeic()), colorful).overall).toBeLessThan(1);
        expect(manipulate).toHaveBeenCalledTimes(1);
    });

    if (isAndroid) {
        it('is refused with the cause before Android 9', async () => {
            phone.version = 27;
            await expect(openAsHeic()).rejects.toMatchObject({ code: 'open.unsupported' });
        });
    } else {
        it('is written by the module from straight pixels, at the quality asked for', async () => {
            const file = Uint8Array.of(1);
            const encodeHeic = jest.spyOn(kisscutDevice, 'encodeHeic').mockResolvedValue(file);
            const pixels = bitmapOf(2, 1, () => [200, 100, 0, 10]);
            expect(await raster.encode(pixels, { format: 'heic', quality: 35 })).toBe(file);
            expect(encodeHeic).toHaveBeenCalledWith(new Uint8Array(pixels.data), 2, false, 0.35);
        });
    }
});
