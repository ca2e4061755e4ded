import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { IDENTITY, scaling, translation } from '../../src/engine/geometry.js';
import { cachedFiles } from '../standIns/phone/fileSystem.js';
import { unreleased } from '../standIns/phone/imageManipulator.js';
import { liveImages } from '../standIns/phone/skia.js';
import * as onPhone from '../support/phone/rasterTrials.js';
import startDesktopRaster from '../support/phone/startDesktopRaster.js';
import {
    bitmapOf,
    decodeWithSharp,
    difference,
    pixelAt,
    pngOf,
    sharpOf,
    sizeOf,
} from '../support/pictures.js';

const rasters = { phone: onPhone };
beforeAll(async () => (rasters.desktop = await startDesktopRaster()));
afterAll(() => rasters.desktop.stop());

afterEach(() =>
    expect([liveImages.size, unreleased.size, cachedFiles().length]).toEqual([0, 0, 0]),
);

const colorful = bitmapOf(96, 64, (x, y) => [40 + 2 * x, 30 + 3 * y, 200 - x - y]);
const halfClear = bitmapOf(61, 40, (x, y) => [
    x * 4,
    y * 6,
    (x * y) % 256,
    x % 3 ? 1 + 4 * x : 255,
]);
const pictureLayer = (picture, matrix, more) => ({ type: 'picture', picture, matrix, ...more });

function expectAlike(actual, expected, { overall = 2, worstBlock = 8 } = {}) {
    expect(sizeOf(actual)).toEqual(sizeOf(expected));
    const found = difference(actual, expected);
    expect(found.overall).toBeLessThanOrEqual(overall);
    expect(found.worstBlock).toBeLessThanOrEqual(worstBlock);
}

const near = (values, within = 2.5) =>
    values.map((value) => expect.closeTo(value, -Math.log10(2 * within)));

describe.each(['phone', 'desktop'])('the raster service on %s', (platform) => {
    const saved = async (...input) =>
        decodeWithSharp(Buffer.from(await rasters[platform].save(...input)));
    const drawn = (width, height, ...layers) => rasters[platform].draw({ width, height, layers });

    it.each(['png', 'jpeg', 'webp', 'gif', 'tiff'])('opens %s', async (format) => {
        const file = await sharpOf(colorful).removeAlpha().toFormat(format).toBuffer();
        expectAlike(await saved(file), await decodeWithSharp(file));
    });

    it.each([2, 3, 4, 5, 6, 7, 8])('turns orientation %i upright', async (orientation) => {
        const file = await sharpOf(colorful).withMetadata({ orientation }).jpeg().toBuffer();
        expectAlike(await saved(file), await decodeWithSharp(file));
    });

    it.each(['jpeg', 'png'])('converts a Display P3 %s to sRGB', async (format) => {
        const wide = bitmapOf(1100, 40, (x) => [240, 30 + x / 8, 40]);
        const file = await sharpOf(wide).withIccProfile('p3').toFormat(format).toBuffer();
        expectAlike(await saved(file), wide);
    });

    it('opens a gray picture', async () => {
        const file = await sharpOf(colorful).removeAlpha().toColorspace('b-w').png().toBuffer();
        expectAlike(await saved(file), await decodeWithSharp(file), { overall: 0 });
    });

    it('keeps every bit of half-clear pixels from file to file', async () => {
        const file = await sharpOf(halfClear).png({ adaptiveFiltering: true }).toBuffer();
        expect([...(await saved(file)).data]).toEqual([...halfClear.data]);
    });

    it.each(['jpeg', 'webp'])('writes %s at the quality asked for', async (format) => {
        const source = await pngOf(colorful);
        const at = (quality) => rasters[platform].save(source, {}, { format, quality });
        const [coarse, fine] = [await at(10), Buffer.from(await at(95))];
        expect((await sharp(fine).metadata()).format).toBe(format);
        expect(coarse.length).toBeLessThan(fine.length);
        expectAlike(await decodeWithSharp(fine), colorful);
    });

    it('keeps the color of clear pixels out of a resampled edge', async () => {
        const picture = bitmapOf(8, 8, (x) => (x % 2 ? [255, 255, 255] : [0, 0, 0, 0]));
        const halved = await drawn(4, 4, pictureLayer(picture, scaling(0.5)));
        expect(pixelAt(halved, 2, 2)).toEqual(near([255, 255, 255, 128]));
    });

    it('shrinks fine stripes to an even, solid gray', async () => {
        const picture = bitmapOf(400, 400, (x) => (x % 2 ? [255, 255, 255] : [0, 0, 0]));
        const small = await drawn(37, 37, pictureLayer(picture, scaling(37 / 400)));
        expectAlike(
            small,
            bitmapOf(37, 37, () => [128, 128, 128]),
        );
    });

    it('enlarges with hard edges on request', async () => {
        const large = await drawn(288, 192, pictureLayer(colorful, scaling(3), { smooth: false }));
        const blocks = bitmapOf(288, 192, (x, y) => pixelAt(colorful, x / 3, y / 3));
        expectAlike(large, blocks, { overall: 0 });
    });

    it('draws fills and gradients, with opacity and atop what is there', async () => {
        const [from, to] = [
            { x: 0, y: 0 },
            { x: 50, y: 0 },
        ];
        const area = { height: 4, matrix: IDENTITY };
        const result = await drawn(
            100,
            4,
            { type: 'gradient', colors: ['#000000FF', '#00FF00FF'], from, to, width: 50, ...area },
            { type: 'fill', color: '#FF000080', opacity: 0.5, atop: true, width: 100, ...area },
        );
        expect(pixelAt(result, 25, 2)).toEqual(near([64, 97, 0, 255]));
        expect(pixelAt(result, 75, 2)[3]).toBe(0);
    });

    it('blurs by a Gaussian of the given sigma', async () => {
        const picture = bitmapOf(40, 40, () => [255, 255, 255]);
        const result = await drawn(80, 80, pictureLayer(picture, translation(20, 20), { blur: 3 }));
        const alphas = [10, 17, 22, 40].map((x) => pixelAt(result, x, 40)[3]);
        expect(alphas).toEqual(near([0, 52, 203, 255], 6));
    });

    it('draws text where it measures it, falling back by glyph', async () => {
        const line = { text: 'Tag Ёж 猫', fonts: ['dm-sans', 'rubik', 'noto-sans-jp'], size: 60 };
        const { advance, ink } = await rasters[platform].measure(line);
        const layer = { type: 'text', ...line, color: '#000000FF', matrix: translation(20, 80) };
        const { info } = await sharpOf(await drawn(400, 120, layer))
            .trim()
            .toBuffer({ resolveWithObject: true });
        expect([
            -info.trimOffsetLeft - 20,
            -info.trimOffsetTop - 80,
            info.width,
            info.height,
        ]).toEqual(near([ink.x, ink.y, ink.width, ink.height]));
        const withoutCat = await rasters[platform].measure({ ...line, text: 'Tag Ёж ' });
        expect(advance - withoutCat.advance).toBeCloseTo(60, 0);
    });
});

const CUT_OUT = { 'bg.mode': 'auto', 'trim.auto': true };
const resized = (side) => ({ 'resize.on': true, 'resize.w': side, 'resize.h': side });

it.each([
    [
        'a sticker',
        'character.png',
        { ...CUT_OUT, 'stylize.outline.on': true, 'stylize.shadow.on': true },
    ],
    [
        'a framed product on a gradient',
        'product.jpg',
        {
            ...CUT_OUT,
            'frame.on': true,
            'frame.w': 500,
            'frame.h': 500,
            'backdrop.fill': 'gradient',
        },
    ],
    ['a blurred backdrop', 'product.jpg', { 'bg.mode': 'auto', 'backdrop.blur.on': true }],
    ['a straightened picture', 'logo.png', { 'transform.angle': 7, 'transform.keepWhole': true }],
    [
        'a turned and shrunk photo',
        'product.jpg',
        { 'transform.rot90': 1, 'transform.flipH': true, ...resized(300) },
    ],
    ['an enlargement', 'logo.png', resized(1900)],
    [
        'a title, a caption and a watermark',
        'logo.png',
        {
            'text.title.text': 'Spring sale',
            'text.title.font': 'playfair-display',
            'text.caption.text': 'Весна 春のセール',
            'text.watermark.text': '© Kisscut',
        },
    ],
])('phone and desktop agree on %s', async (name, sample, changes) => {
    const source = readFileSync(`assets/samples/${sample}`);
    const savedOn = async (platform) =>
        decodeWithSharp(Buffer.from(await rasters[platform].save(source, changes)));
    expectAlike(await savedOn('phone'), await savedOn('desktop'));
});
