import sharp from 'sharp';
import { expect, test } from '../support/browserTest.js';
import { fileOf } from '../support/driveApp.js';
import { presetFile, zipFrom } from '../support/driveBatch.js';
import {
    bitmapOf,
    decodeWithSharp,
    difference,
    drawShapes,
    sharpOf,
    sizeOf,
} from '../support/pictures.js';

const OUTPUT_SIDE = 200;

const SHAPES = `<rect width="100%" height="100%" fill="#94FEEC"/>
    <rect x="10%" y="15%" width="30%" height="40%" fill="#E41366"/>
    <circle cx="80%" cy="70%" r="15%" fill="#342E37"/>`;

const encodeJpeg = (bitmap) => sharpOf(bitmap).jpeg({ quality: 100, chromaSubsampling: '4:4:4' });

/** Resizes JPEG files in one batch, and returns the PNG files in the same order. */
async function resizeInBatch(app, jpegs) {
    await app.open(
        presetFile({
            resize: { on: true, w: OUTPUT_SIDE, h: OUTPUT_SIDE },
            output: { format: 'png' },
        }),
        ...jpegs.map((jpeg, index) => fileOf(`${index}.jpg`, jpeg)),
    );
    await app.button('Save all').click();
    const files = await zipFrom(app, app.button(`Save ${jpegs.length} files`));
    return jpegs.map((jpeg, index) => files[`${index}.png`]);
}

test("JPEGs that a batch shrinks match sharp's, at every decoding scale", async ({ app }) => {
    const inputs = [
        { width: 400, height: 200 },
        { width: 560, height: 280 },
        { width: 562, height: 281 },
        { width: 560, height: 280, orientation: 6, icc: 'p3' },
        { width: 880, height: 440 },
        { width: 1760, height: 880 },
        { width: 3360, height: 1680 },
    ];
    const jpegs = await Promise.all(
        inputs.map(async ({ width, height, ...metadata }) =>
            encodeJpeg(await drawShapes(width, height, SHAPES))
                .withMetadata(metadata)
                .toBuffer(),
        ),
    );
    for (const [index, png] of (await resizeInBatch(app, jpegs)).entries()) {
        const resized = sharpOf(await decodeWithSharp(jpegs[index])).resize(
            OUTPUT_SIDE,
            OUTPUT_SIDE,
            { fit: 'inside' },
        );
        const expected = await decodeWithSharp(await resized.png().toBuffer());
        const actual = await decodeWithSharp(png);
        expect(sizeOf(actual)).toEqual(sizeOf(expected));
        expect(difference(actual, expected).worstBlock, `input ${index}`).toBeLessThan(1.5);
    }
});

test('fine stripes in a JPEG that a batch shrinks fade to under an eighth', async ({ app }) => {
    // Point sampling would turn these into ten broad bands at full contrast.
    const drawStripes = (width) =>
        bitmapOf(width, 80, (x) =>
            Array(3).fill(127.5 * (1 + Math.sin((2 * Math.PI * x * (OUTPUT_SIDE + 10)) / width))),
        );
    const jpegs = await Promise.all(
        [560, 880, 1760].map((width) => encodeJpeg(drawStripes(width)).toBuffer()),
    );
    for (const png of await resizeInBatch(app, jpegs)) {
        const [{ stdev }] = (await sharp(png).stats()).channels;
        expect(stdev / (127.5 * Math.SQRT1_2)).toBeLessThan(0.125);
    }
});
