import { expect, test } from '../support/browserTest.js';
import { fileOf } from '../support/driveApp.js';
import { bitmapOf, decodeWithSharp, difference, sharpOf } from '../support/pictures.js';

test('a quarter turn that the canvas draws in several columns is exact', async ({ app }) => {
    const picture = bitmapOf(300, 600, (x, y) => [x % 256, y % 256, (x + y) >> 2]);
    await app.open(fileOf('opaque.png', await sharpOf(picture).removeAlpha().png().toBuffer()));
    await app.button('Rotate right').click();
    const expected = await decodeWithSharp(await sharpOf(picture).rotate(90).png().toBuffer());
    expect(difference(await app.savedPixels(), expected).overall).toBe(0);
});
