import fc from 'fast-check';
import { sizeAfterCanvas, sizeAfterResize } from '../../src/engine/layout/sizes.js';
import nodeRaster from '../standIns/nodeRaster.js';
import { anyBitmap, SEEDED } from '../support/arbitraries.js';
import { createNodeEngine, requestFor, runJob, savedWith } from '../support/nodeEngine.js';
import { bitmapOf, difference, drawShapes, pixelAt, sizeOf } from '../support/pictures.js';
import { boundsWhere, isMostly, isVisible } from '../support/pixelSearch.js';

const resize = (w, h, more) => ({
    resize: { on: true, w, h, lock: true, hardEdges: false, ...more },
});
const frame = (w, h, fillPct) => ({ frame: { on: true, w, h, fillPct } });
const red = (width, height) => bitmapOf(width, height, () => [255, 0, 0]);
const isRed = isMostly(0);

describe('Resize', () => {
    test.each([
        [
            [1000, 500],
            [400, 200],
            [400, 200],
        ],
        [
            [1000, 333],
            [100, 33],
            [100, 33],
        ],
        [
            [1000, 333],
            [99, 33],
            [99, 33],
        ],
        [
            [333, 1000],
            [33, 100],
            [33, 100],
        ],
        [
            [500, 1000],
            [400, 200],
            [100, 200],
        ],
        [
            [5000, 2],
            [100, 100],
            [100, 1],
        ],
    ])('locked, %j asked for %j comes out %j', ([width, height], [w, h], expected) => {
        expect(sizeOf(sizeAfterResize({ width, height }, { w, h, lock: true }))).toEqual(expected);
    });

    test('unlocked, it stretches to the exact size, solid to the edge', async () => {
        const saved = await savedWith(red(30, 30), resize(77, 13, { lock: false }));
        expect(sizeOf(saved)).toEqual([77, 13]);
        expect(difference(saved, red(77, 13)).overall).toBe(0);
    });

    test('solid white beside clear black, halved, is white at half alpha', async () => {
        const picture = bitmapOf(16, 16, (x) => (x % 2 ? [0, 0, 0, 0] : [255, 255, 255]));
        const [r, g, b, alpha] = pixelAt(await savedWith(picture, resize(8, 8)), 4, 4);
        expect([r, g, b]).toEqual([255, 255, 255]);
        expect(Math.abs(alpha - 127.5)).toBeLessThan(1);
    });

    test('hard edges turn each pixel into a block', async () => {
        const colorAt = (x, y) => [x * 80, y * 80, 255 * ((x + y) % 2)];
        const saved = await savedWith(bitmapOf(3, 2, colorAt), resize(15, 10, { hardEdges: true }));
        expect(saved).toEqual(
            bitmapOf(15, 10, (x, y) => colorAt(Math.floor(x / 5), Math.floor(y / 5))),
        );
    });
});

describe('Canvas', () => {
    test('adds or cuts around its origin and changes no bit', () => {
        const side = fc.integer({ min: 1, max: 20 });
        return fc.assert(
            fc.asyncProperty(anyBitmap(), side, side, fc.nat(8), async (bitmap, w, h, origin) => {
                const saved = await savedWith(bitmap, {
                    canvas: { on: true, mode: 'abs', w, h, origin, ratio: null },
                });
                const offset = (room, third) => [0, Math.floor(room / 2), room][third];
                const left = offset(w - bitmap.width, origin % 3);
                const top = offset(h - bitmap.height, Math.floor(origin / 3));
                const isOn = (x, y) => x >= 0 && y >= 0 && x < bitmap.width && y < bitmap.height;
                expect(saved).toEqual(
                    bitmapOf(w, h, (x, y) =>
                        isOn(x - left, y - top) ? pixelAt(bitmap, x - left, y - top) : [0, 0, 0, 0],
                    ),
                );
            }),
            SEEDED,
        );
    });

    test.each([
        [{ mode: 'rel', w: 150, h: 50.5 }, [600, 101]],
        [{ mode: 'rel', w: 100, h: 100, ratio: '1:1' }, [400, 400]],
        [{ mode: 'rel', w: 100, h: 100, ratio: '3:1' }, [600, 200]],
        [{ mode: 'abs', w: 1000, h: 563, ratio: '16:9' }, [1000, 563]],
    ])('%j makes 400×200 into %j', (canvas, expected) => {
        expect(sizeOf(sizeAfterCanvas({ width: 400, height: 200 }, canvas))).toEqual(expected);
    });

    test('follows Resize', async () => {
        const saved = await savedWith(red(100, 50), {
            ...resize(40, 20),
            'canvas.on': true,
            'canvas.h': 300,
        });
        expect(sizeOf(saved)).toEqual([40, 60]);
        expect(boundsWhere(saved, isVisible)).toEqual({ x: 0, y: 20, width: 40, height: 20 });
    });

    test('a result over 16384 px a side is refused before anything is drawn', async () => {
        const raster = { ...nodeRaster, draw: jest.fn() };
        const request = await requestFor(red(200, 200), {
            'canvas.on': true,
            'canvas.w': 9000,
            'canvas.h': 8000,
        });
        const saving = createNodeEngine({ raster }).run('exportPicture', {
            ...request,
            output: { format: 'png' },
        });
        await expect(saving).rejects.toMatchObject({
            code: 'resultTooLarge',
            details: { width: 18000, height: 16000 },
        });
        expect(raster.draw).not.toHaveBeenCalled();
    });
});

describe('Fit to frame', () => {
    const STICKER = {
        ...frame(200, 200, 100),
        'stylize.outline.on': true,
        'stylize.outline.width': 8,
    };

    test.each([
        [40, 20],
        [600, 300],
    ])('centers %d×%d at its share of the frame', async (width, height) => {
        const saved = await savedWith(red(width, height), frame(200, 200, 80));
        expect(sizeOf(saved)).toEqual([200, 200]);
        expect(boundsWhere(saved, isVisible)).toEqual({ x: 20, y: 60, width: 160, height: 80 });
    });

    test.each([30, 500])('an outline around %d px of artwork is in output pixels', async (side) => {
        const picture = await drawShapes(
            side + 90,
            side + 20,
            `<rect x="9" y="9" width="${side}" height="${side}" fill="red"/>`,
        );
        const saved = await savedWith(picture, STICKER);
        expect(boundsWhere(saved, isRed)).toEqual({ x: 8, y: 8, width: 184, height: 184 });
        expect(boundsWhere(saved, isVisible)).toEqual({ x: 0, y: 0, width: 200, height: 200 });
    });

    test('shadow, margin and wrapped text get their room first', async () => {
        const saved = await savedWith(red(30, 300), {
            ...STICKER,
            'stylize.shadow.on': true,
            'backdrop.margin': { t: 3, r: 3, b: 3, l: 3 },
            'text.title.text': 'Three words that wrap here',
            'text.title.size': 20,
        });
        const { x, y, width, height } = boundsWhere(saved, isVisible);
        expect(sizeOf(saved)).toEqual([200, 200]);
        expect(Math.min(x, y, 200 - x - width, 200 - y - height)).toBeGreaterThanOrEqual(3);
        expect(width).toBeGreaterThan(140);
    });

    test('takes the place of Resize and Canvas, and reports how much it enlarges', async () => {
        const changes = {
            ...frame(90, 60, 100),
            ...resize(9, 9),
            'canvas.on': true,
            'canvas.w': 50,
        };
        const result = await runJob('preview', red(20, 20), changes, {
            box: { width: 9, height: 9 },
        });
        expect(result).toMatchObject({ width: 90, height: 60, facts: { enlargement: 3 } });
    });

    test('says so when no room is left for the artwork', async () => {
        const changes = { ...STICKER, ...frame(16, 16, 100) };
        await expect(savedWith(red(9, 9), changes)).rejects.toMatchObject({
            code: 'frameTooSmall',
        });
    });
});
