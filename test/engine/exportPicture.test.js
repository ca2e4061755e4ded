import fc from 'fast-check';
import sharp from 'sharp';
import nodeRaster from '../standIns/nodeRaster.js';
import { anyBitmap, SEEDED } from '../support/arbitraries.js';
import { grain } from '../support/cameraFiles.js';
import { createNodeEngine, requestFor, runJob } from '../support/nodeEngine.js';
import { bitmapOf, decodeWithSharp, pixelAt, pngOf } from '../support/pictures.js';

const JPEG = { format: 'jpeg', quality: 95 };

const exported = (picture, output, changes) =>
    runJob('exportPicture', picture, changes, { output });

async function exportedWith(raster, picture, request, changes) {
    const engine = createNodeEngine({ raster: { ...nodeRaster, ...raster } });
    return engine.run('exportPicture', { ...(await requestFor(picture, changes)), ...request });
}

test.each(['png', 'tiff'])('partial alpha comes back bit for bit as %s', async (format) => {
    const check = async (bitmap) => {
        expect(await decodeWithSharp((await exported(bitmap, { format })).bytes)).toEqual(bitmap);
    };
    await fc.assert(fc.asyncProperty(anyBitmap(), check), SEEDED);
});

test('a TIFF of several strips is compressed, and has no alpha channel unless it needs one', async () => {
    const ramp = bitmapOf(401, 333, (x, y) => [x & 255, y & 255, 7]);
    const { bytes } = await exported(ramp, { format: 'tiff' });
    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'tiff', hasAlpha: false });
    expect(Buffer.from((await decodeWithSharp(bytes)).data).equals(Buffer.from(ramp.data))).toBe(
        true,
    );
    expect(bytes.length).toBeLessThan(ramp.data.length / 20);
});

describe('JPEG', () => {
    const withHole = bitmapOf(64, 64, (x, y) => [
        0,
        0,
        0,
        Math.hypot(x - 32, y - 32) < 20 ? 0 : 255,
    ]);

    test('flattens transparency onto white, and says so', async () => {
        const { bytes, flattened } = await exported(withHole, JPEG);
        const saved = await decodeWithSharp(bytes);
        expect(flattened).toBe(true);
        expect(pixelAt(saved, 32, 32)).toEqual([255, 255, 255, 255]);
        expect(pixelAt(saved, 2, 2)).toEqual([0, 0, 0, 255]);
    });

    test.each([
        ['an unused alpha channel', grain(20, 20), {}, false],
        ['a hole over a backdrop', withHole, { 'backdrop.fill': 'gradient' }, false],
        [
            'a hole that is cropped away',
            withHole,
            { 'transform.crop': { x: 0, y: 0, width: 8, height: 8 } },
            false,
        ],
        ['a clear margin', grain(20, 20), { 'backdrop.margin.b': 1 }, true],
        [
            'a half-clear backdrop',
            withHole,
            { 'backdrop.fill': 'color', 'backdrop.color': '#FF000080' },
            true,
        ],
    ])('tells whether %s is flattened', async (what, picture, changes, expected) => {
        expect((await exported(picture, JPEG, changes)).flattened).toBe(expected);
    });

    test('of a resized, watermarked photo is made without reading pixels', async () => {
        const read = jest.fn(nodeRaster.read);
        const changes = { 'resize.on': true, 'resize.w': 70, 'text.watermark.text': 'Shop' };
        const { width } = await exportedWith({ read }, grain(90, 61), { output: JPEG }, changes);
        expect(width).toBe(70);
        expect(read).not.toHaveBeenCalled();
    });
});

describe('a size limit', () => {
    const picture = grain(280, 280);

    test.each(['jpeg', 'webp'])('gets the best %s quality that fits', async (format) => {
        const { bytes, quality } = await exported(picture, { format, quality: 95, maxKb: 30 });
        const better = await exported(picture, { format, quality: quality + 1 });
        expect(bytes.length).toBeLessThanOrEqual(30_000);
        expect(better.bytes.length).toBeGreaterThan(30_000);
    });

    test('never raises the quality', async () => {
        expect((await exported(picture, { ...JPEG, quality: 40, maxKb: 900 })).quality).toBe(40);
    });

    test.each(['png', 'jpeg'])(
        'that no %s meets is refused with the least size',
        async (format) => {
            const smallest = await exported(picture, { format, quality: 1 });
            await expect(
                exported(picture, { format, quality: 90, maxKb: 1 }),
            ).rejects.toMatchObject({
                code: 'save.tooLarge',
                details: { maxKb: 1, leastKb: Math.ceil(smallest.bytes.length / 1000) },
            });
        },
    );
});

test.each(['heic', 'webp'])('%s becomes PNG where the device cannot write it', async (format) => {
    const encode = (picture) => nodeRaster.encode(picture, { format: 'png' });
    const result = await exportedWith({ encode }, grain(8, 8), { output: { format, quality: 80 } });
    expect([result.format, (await sharp(result.bytes).metadata()).format]).toEqual(['png', 'png']);
});

test('a cut-out that leaves nothing is not saved, even on a backdrop', async () => {
    const plain = bitmapOf(30, 30, () => [9, 90, 200]);
    const saving = exported(plain, JPEG, { 'bg.mode': 'auto', 'backdrop.fill': 'color' });
    await expect(saving).rejects.toMatchObject({ code: 'save.empty' });
});

test.each([
    ['throws', () => Promise.reject(new Error('Out of memory'))],
    ['gives nothing', async () => new Uint8Array(0)],
    ['stops halfway', async (picture) => (await pngOf(picture)).subarray(0, 300)],
    ['garbles the pixels', async (picture) => (await pngOf(picture)).fill(7, 70, 300)],
    ['changes the size', () => pngOf(grain(3, 3))],
])('an encoder that %s makes no replacement for an original', async (what, encode) => {
    const request = { output: { format: 'png' }, overOriginal: true };
    await expect(exportedWith({ encode }, grain(20, 20), request)).rejects.toMatchObject({
        code: 'save.encoderFailed',
    });
});
