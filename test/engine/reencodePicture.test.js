import { cameraFile, grain, PRIVATE_TEXTS, tagsOf, textsIn } from '../support/cameraFiles.js';
import { createNodeEngine } from '../support/nodeEngine.js';
import { bitmapOf, decodeWithSharp, pngOf, sharpOf } from '../support/pictures.js';

const reencodePicture = (file) =>
    createNodeEngine().run('reencodePicture', { id: 'picture', bytes: new Uint8Array(file) });

test.each(['jpeg', 'png', 'tiff', 'webp'])('the copy of a %s has no location', async (format) => {
    const { bytes } = await reencodePicture(await cameraFile(format));
    expect([tagsOf(bytes).gps, textsIn(bytes, PRIVATE_TEXTS)]).toEqual([undefined, []]);
});

test('the copy of a translucent logo has the same pixels', async () => {
    const logo = grain(40, 30, (x) => 1 + x * 6);
    const { bytes } = await reencodePicture(await pngOf(logo));
    expect(await decodeWithSharp(bytes)).toEqual(logo);
});

test.each([
    ['jpeg', 100, 'png'],
    ['jpeg', 1500, 'jpeg'],
    ['png', 1500, 'png'],
])('a %s of %i px a side is copied as %s', async (format, side, expected) => {
    const image = sharpOf(bitmapOf(1, 1, () => [200, 30, 90])).resize(side, side);
    const copy = await reencodePicture(await image.toFormat(format).toBuffer());
    expect(copy.format).toBe(expected);
});
