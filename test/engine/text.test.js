import { TYPEFACES } from '../../src/engine/settings.js';
import wrapText from '../../src/engine/text/wrapText.js';
import nodeRaster from '../standIns/nodeRaster.js';
import { createNodeEngine, requestFor, savedWith } from '../support/nodeEngine.js';
import { bitmapOf, pixelAt, pngOf, sharpOf, sizeOf } from '../support/pictures.js';
import { boundsWhere, isMostly, isVisible, pixelsWhere } from '../support/pixelSearch.js';

const [isRed, isGreen, isBlue] = [0, 1, 2].map(isMostly);
const green = (width, height) => bitmapOf(width, height, () => [0, 255, 0]);
const within = (prefix, settings) =>
    Object.fromEntries(Object.entries(settings).map(([key, value]) => [`${prefix}.${key}`, value]));
const title = (text, more) => within('text.title', { text, size: 30, color: '#FF0000FF', ...more });
const watermark = (settings) =>
    within('text.watermark', { opacity: 100, color: '#FF0000FF', margin: 10, ...settings });
const redMark = async (width, height) => ({
    kind: 'image',
    imageUri: await pngOf(bitmapOf(width, height, () => [255, 0, 0])),
});

test.each([
    ['one two three', ['one', 'two', 'three']],
    ['a b\n\nc', ['a b', '', 'c']],
    ['die-cutter', ['die-', 'cutter']],
    ['abcdefghijklmn', ['abcdef', 'ghijkl', 'mn']],
    ['今日は晴れた。「散歩」', ['今日は晴れ', 'た。「散歩」']],
    ['这是一张没有背景的贴纸', ['这是一张没有', '背景的贴纸']],
    ['안녕 반갑습니다', ['안녕', '반갑습니다']],
    ['abcdee\u0301👍🏽', ['abcde', 'e\u0301👍🏽']],
])('%j wraps at six characters', (text, lines) => {
    expect(wrapText(text, (line) => line.length <= 6)).toEqual(lines);
});

describe('bands', () => {
    test('the title lies above the artwork and the caption below it', async () => {
        const caption = within('text.caption', { text: 'Ripe', size: 20, color: '#0000FFFF' });
        const saved = await savedWith(green(200, 50), { ...title('Pears'), ...caption });
        const [above, artwork, below] = [isRed, isGreen, isBlue].map((is) =>
            boundsWhere(saved, is),
        );
        expect(artwork).toMatchObject({ x: 0, width: 200, height: 50 });
        expect(above.y + above.height).toBeLessThan(artwork.y);
        expect(below.y).toBeGreaterThan(artwork.y + 50);
    });

    test.each([
        ['left', 0],
        ['center', 0.5],
        ['right', 1],
    ])('text aligns %s', async (align, share) => {
        const { x, width } = boundsWhere(
            await savedWith(green(400, 9), title('Hi', { align })),
            isRed,
        );
        expect(Math.abs(x / (400 - width) - share)).toBeLessThan(0.04);
    });

    test('a band grows to hold text that wraps', async () => {
        const oneLine = await savedWith(green(120, 9), title('Pears'));
        const wrapped = await savedWith(green(120, 9), title('Pears Pears Pears'));
        const inkOf = (saved) => pixelsWhere(saved, isRed).length;
        expect(wrapped.height).toBeGreaterThan(oneLine.height + 60);
        expect(inkOf(wrapped) / inkOf(oneLine)).toBeCloseTo(3, 0);
    });

    test.each(TYPEFACES)('no letter of %s is cut off, however large', async (font) => {
        const saved = await savedWith(green(90, 4), title('jÅWf', { font, size: 600 }));
        const artwork = boundsWhere(saved, isGreen);
        const ink = boundsWhere(saved, (pixel) => isVisible(pixel) && pixel[0] > 0);
        expect(
            Math.min(ink.x, ink.y, 90 - ink.x - ink.width, artwork.y - ink.y - ink.height),
        ).toBeGreaterThan(0);
    });
});

describe('watermark', () => {
    test.each([
        [200, 100],
        [100, 200],
    ])('has the same inset on %d×%d', async (width, height) => {
        for (const mark of [{ text: 'HELLO' }, await redMark(30, 20)]) {
            const saved = await savedWith(
                green(width, height),
                watermark({ ...mark, sizePct: 40 }),
            );
            const ink = boundsWhere(saved, (pixel) => pixel[0] > 40);
            expect([width - ink.x - ink.width, height - ink.y - ink.height]).toEqual([10, 10]);
            expect(ink.width).toBe(width * 0.4);
        }
    });

    test.each([0, 1, 2, 3, 4, 5, 6, 7, 8])('lies in cell %d of the grid', async (position) => {
        const settings = { ...(await redMark(20, 10)), sizePct: 20, position };
        expect(boundsWhere(await savedWith(green(100, 60), watermark(settings)), isRed)).toEqual({
            x: [10, 40, 70][position % 3],
            y: [10, 25, 40][Math.floor(position / 3)],
            width: 20,
            height: 10,
        });
    });

    test.each([10, 1000])(
        'a tall one at full width and margin %d stays whole and inside',
        async (margin) => {
            const settings = { ...(await redMark(20, 40)), sizePct: 100, margin };
            const saved = await savedWith(green(200, 100), watermark(settings));
            const { y, width, height } = boundsWhere(saved, isRed);
            expect(sizeOf(saved)).toEqual([200, 100]);
            expect(y).toBeGreaterThanOrEqual(10);
            expect(height).toBe(2 * width);
        },
    );

    test('is as faint as its opacity', async () => {
        const settings = { ...(await redMark(4, 4)), position: 4, opacity: 20 };
        const saved = await savedWith(green(100, 100), watermark(settings));
        expect(pixelAt(saved, 50, 50)).toEqual([51, 204, 0, 255]);
    });

    test('a tiled one reaches every part of the picture', async () => {
        const saved = await savedWith(
            green(400, 200),
            watermark({ text: 'MINE', sizePct: 12, tiled: true }),
        );
        const parts = pixelsWhere(saved, isRed).map(({ x, y }) =>
            [x, y].map((at) => Math.floor(at / 50)).join(),
        );
        expect(new Set(parts).size).toBe(8 * 4);
    });

    test('resizing and stamping a photo loads one font and reads no pixel back', async () => {
        const raster = { ...nodeRaster, read: jest.fn(), loadFont: jest.fn(nodeRaster.loadFont) };
        const photo = await sharpOf(green(300, 200)).jpeg().toBuffer();
        const request = await requestFor(photo, {
            ...watermark({ text: '© Zoë' }),
            'resize.on': true,
            'resize.w': 100,
        });
        await createNodeEngine({ raster }).run('exportPicture', {
            ...request,
            output: { format: 'jpeg', quality: 90 },
        });
        expect(raster.read).not.toHaveBeenCalled();
        expect(raster.loadFont.mock.calls).toEqual([['dm-sans']]);
    });
});

test.each([
    ['ja', 'noto-sans-jp'],
    ['en', 'noto-sans-sc'],
])('with the language %s, text of kanji alone falls back to %s', async (language, expected) => {
    const raster = { ...nodeRaster, loadFont: jest.fn(nodeRaster.loadFont) };
    const request = await requestFor(green(200, 10), title('産地直送'));
    const output = { format: 'png' };
    await createNodeEngine({ raster }).run('exportPicture', { ...request, language, output });
    expect(raster.loadFont).toHaveBeenNthCalledWith(2, expected);
});
