import fc from 'fast-check';
import { anyBitmap, SEEDED } from '../support/arbitraries.js';
import { savedWith } from '../support/nodeEngine.js';
import {
    bitmapOf,
    decodeWithSharp,
    difference,
    drawShapes,
    pixelAt,
    pngOf,
    sharpOf,
    sizeOf,
} from '../support/pictures.js';
import { boundsWhere, isVisible, pixelsWhere } from '../support/pixelSearch.js';

const margin = (t, r = t, b = t, l = r) => ({ 'backdrop.margin': { t, r, b, l } });
const blur = (radius) => ({ 'backdrop.blur': { on: true, radius } });
const imageFill = async (bitmap) => ({
    'backdrop.fill': 'image',
    'backdrop.imageUri': await pngOf(bitmap),
});

const clear = (width, height) => bitmapOf(width, height, () => [0, 0, 0, 0]);
const stripes = (width, height, pitch) =>
    bitmapOf(width, height, (x) => (x % pitch < pitch / 2 ? [250, 20, 0] : [0, 60, 250]));

test('a margin adds clear pixels on each side and changes no bit', () => {
    const side = fc.nat(5);
    return fc.assert(
        fc.asyncProperty(
            anyBitmap(),
            side,
            side,
            side,
            side,
            async (bitmap, top, right, bottom, left) => {
                const saved = await savedWith(bitmap, margin(top, right, bottom, left));
                const { width, height } = bitmap;
                expect(sizeOf(saved)).toEqual([left + width + right, top + height + bottom]);
                expect(boundsWhere(saved, isVisible)).toEqual({ x: left, y: top, width, height });
                expect(
                    bitmapOf(width, height, (x, y) => pixelAt(saved, x + left, y + top)),
                ).toEqual(bitmap);
            },
        ),
        SEEDED,
    );
});

describe('fill', () => {
    const GROWN = {
        ...margin(7),
        'text.title.text': '.',
        'text.title.color': '#00000000',
        'canvas.on': true,
        'canvas.w': 150,
        'canvas.h': 130,
    };

    test.each(['color', 'gradient', 'image'])(
        'over an opaque %s every pixel has alpha 255',
        async (fill) => {
            const soft = await drawShapes(61, 47, '<circle cx="30" cy="22" r="20" opacity="0.6"/>');
            const changes = { ...(await imageFill(stripes(33, 21, 6))), 'backdrop.fill': fill };
            const resize = { 'resize.on': true, 'resize.w': 53, 'resize.h': 200 };
            const saved = await savedWith(soft, { ...changes, ...GROWN, ...resize, ...blur(4) });
            expect(pixelsWhere(saved, (pixel) => pixel[3] < 255)).toEqual([]);
        },
    );

    test.each([
        [180, 'x2="0" y2="1"'],
        [90, 'x2="1" y2="0"'],
        [0, 'y1="1" x2="0" y2="0"'],
    ])('one gradient at %d° runs under margin, band and added canvas', async (angle, ends) => {
        const gradient = { c1: '#FF0000FF', c2: '#0000FFFF', angle };
        const saved = await savedWith(clear(60, 40), {
            ...GROWN,
            'backdrop.fill': 'gradient',
            'backdrop.gradient': gradient,
        });
        const stops = '<stop stop-color="red"/><stop offset="1" stop-color="blue"/>';
        const shapes = `<linearGradient id="g" ${ends}>${stops}</linearGradient><rect width="100%" height="100%" fill="url(#g)"/>`;
        expect(
            difference(saved, await drawShapes(...sizeOf(saved), shapes)).worstBlock,
        ).toBeLessThan(1);
    });

    test('a picture covers the canvas from its center, undistorted', async () => {
        const picture = await drawShapes(
            400,
            200,
            '<rect width="400" height="200" fill="teal"/><circle cx="200" cy="100" r="60" fill="gold"/>',
        );
        const expected = await sharpOf(picture).resize(80, 100, { fit: 'cover' }).png().toBuffer();
        const saved = await savedWith(clear(80, 100), await imageFill(picture));
        expect(difference(saved, await decodeWithSharp(expected)).worstBlock).toBeLessThan(2);
    });

    test('a picture that cannot be opened is named as the cause, and the item is not', async () => {
        const changes = { 'backdrop.fill': 'image', 'backdrop.imageUri': [1, 2, 3] };
        await expect(savedWith(clear(8, 8), changes)).rejects.toMatchObject({
            code: 'missingPicture.backdrop',
        });
    });
});

describe('blur', () => {
    const isOutsideDisc = (x, y) => Math.hypot(x - 300, y - 200) > 103;

    test.each([2, 12])('of %d on a picture fill is a Gaussian', async (radius) => {
        const picture = await drawShapes(
            240,
            160,
            '<rect width="240" height="160" fill="navy"/><rect x="70" y="50" width="90" height="60" fill="gold"/>',
        );
        const expected = await sharpOf(picture)
            .blur({ sigma: radius, minAmplitude: 0.005, precision: 'float' })
            .png()
            .toBuffer();
        const saved = await savedWith(clear(240, 160), {
            ...(await imageFill(picture)),
            ...blur(radius),
        });
        expect(difference(saved, await decodeWithSharp(expected)).worstBlock).toBeLessThan(3);
    });

    test.each([1, 8, 100])(
        'of %d behind a white subject on black leaves the backdrop black',
        async (radius) => {
            const photo = await drawShapes(
                600,
                400,
                '<rect width="600" height="400"/><circle cx="300" cy="200" r="100" fill="white"/>',
            );
            const saved = await savedWith(photo, { 'bg.mode': 'auto', ...blur(radius) });
            const isWrong = (pixel, x, y) =>
                pixel[3] < 255 || (isOutsideDisc(x, y) && pixel[0] > 0);
            expect(pixelsWhere(saved, isWrong).slice(0, 3)).toEqual([]);
            expect(difference(saved, photo).worstBlock).toBeLessThan(1);
        },
    );

    test('makes a striped background smooth, and keeps it in place under a margin', async () => {
        const photo = bitmapOf(600, 400, (x, y) =>
            Math.hypot(x - 300, y - 200) < 100 ? [255, 255, 255] : [0, 0, x % 8 < 4 ? 100 : 160],
        );
        const saved = await savedWith(photo, {
            'bg.mode': 'auto',
            'bg.tolerance': 30,
            ...blur(20),
            ...margin(0, 10, 10, 0),
        });
        const isRough = (pixel, x, y) =>
            isVisible(pixel) && isOutsideDisc(x, y) && Math.abs(pixel[2] - 130) > 5;
        expect(pixelsWhere(saved, isRough).slice(0, 3)).toEqual([]);
        expect(boundsWhere(saved, isVisible)).toEqual({ x: 0, y: 0, width: 600, height: 400 });
    });

    test('keeps the clear corners of a straightened photo sharp', async () => {
        const photo = await drawShapes(
            120,
            80,
            '<rect width="120" height="80" fill="blue"/><circle cx="60" cy="40" r="15"/>',
        );
        const tilted = { 'transform.angle': 10, 'transform.keepWhole': true };
        const blurred = { ...tilted, 'bg.mode': 'auto', 'backdrop.blur.on': true };
        const getAlphas = async (changes) =>
            (await savedWith(photo, changes)).data.filter((byte, offset) => offset % 4 === 3);
        expect(await getAlphas(blurred)).toEqual(await getAlphas(tilted));
    });

    test('leaves a photo without a cut-out as it is', async () => {
        const photo = stripes(40, 30, 4);
        expect(difference(await savedWith(photo, blur(30)), photo).overall).toBe(0);
    });
});
