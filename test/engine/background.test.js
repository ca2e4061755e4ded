import fc from 'fast-check';
import { hexToRgba } from '../../src/engine/color.js';
import { anyBitmap, SEEDED } from '../support/arbitraries.js';
import { allPixels, AUTO, factsWith, shapesOn } from '../support/cutouts.js';
import { pixelsOfPreview, runJob, savedWith } from '../support/nodeEngine.js';
import { bitmapOf, difference, pixelAt, sharpOf, sizeOf } from '../support/pictures.js';

const BLUE = [0, 0, 255, 255];
const WHITE = [255, 255, 255, 255];
const CLEAR = [0, 0, 0, 0];
const RING = '<circle cx="60" cy="60" r="30" fill="none" stroke="white" stroke-width="20"/>';
const letterO = (more = '') => shapesOn('blue', RING + more);

const protect = (...points) => ({ points, radius: 4, erase: false });
const erase = (...points) => ({ points, radius: 6, erase: true });
const remove = (...points) => ({ ...protect(...points), remove: true });
const withStrokes = (...strokes) => ({ ...AUTO, 'bg.protectMask': strokes });

describe('Auto', () => {
    test('clears the background and the inside of an O, and keeps white details', async () => {
        const cut = await savedWith(await letterO(), AUTO);
        expect([pixelAt(cut, 5, 5), pixelAt(cut, 60, 60), pixelAt(cut, 30, 60)]).toEqual([
            CLEAR,
            CLEAR,
            WHITE,
        ]);
    });

    test('reports the color and how sure the cut is', async () => {
        expect(await factsWith(await letterO(), AUTO)).toMatchObject({
            backgroundColor: '#0000FFFF',
            borderShare: 1,
            keptShare: expect.closeTo((2 * Math.PI * 30 * 20) / (160 * 120), 2),
            toleranceSwing: expect.closeTo(0, 1),
        });
        const faint = await shapesOn('#DDD', RING);
        expect((await factsWith(faint, AUTO)).toleranceSwing).toBe(1);
    });

    test('noise cannot split the vote in favor of a flat minority', async () => {
        const picture = bitmapOf(60, 60, (x, y) =>
            x < 20 ? [200, 0, 0] : [3, 5, 7].map((seed) => 123 + (((x + 2 * y) * seed) % 11)),
        );
        const { backgroundColor } = await factsWith(picture, AUTO);
        for (const level of hexToRgba(backgroundColor).slice(0, 3))
            expect(Math.abs(level - 128)).toBeLessThanOrEqual(1);
    });

    test('both sides of a long border vote', async () => {
        const tall = bitmapOf(4, 3000, (x, y) => (x === 0 && y > 600 ? WHITE : BLUE));
        expect((await factsWith(tall, AUTO)).backgroundColor).toBe('#0000FFFF');
    });

    test('removes nothing from a cut-out, even black that touches the border', async () => {
        const cutOut = await shapesOn('none', '<rect width="130" height="120"/>');
        expect(await savedWith(cutOut, AUTO)).toEqual(cutOut);
        expect(await factsWith(cutOut, AUTO)).toMatchObject({ alreadyCutOut: true });
    });

    test('finds the background after straightening, and leaves none of the old rim', async () => {
        const changes = {
            ...AUTO,
            'transform.angle': 2,
            'transform.keepWhole': true,
            'trim.auto': true,
        };
        expect((await factsWith(await letterO(), changes)).backgroundColor).toBe('#0000FFFF');
        for (const side of sizeOf(await savedWith(await letterO(), changes)))
            expect(Math.abs(side - 81)).toBeLessThanOrEqual(1);
    });

    test('tells nothing left from a single pixel left', async () => {
        const keptShareWith = async (shapes) =>
            (await factsWith(await shapesOn('blue', shapes), AUTO)).keptShare;
        expect(await keptShareWith('')).toBe(0);
        expect(await keptShareWith('<rect x="8" y="7" width="1" height="1"/>')).toBeGreaterThan(0);
    });

    test('removes the color under the eyedropper instead', async () => {
        const flipped = { ...AUTO, 'transform.flipH': true };
        const pickAt = async (x) =>
            runJob('colorAt', await letterO(), flipped, { point: { x, y: 60.5 } });
        expect(await pickAt(-3)).toBeNull();
        const cut = await savedWith(await letterO(), {
            ...flipped,
            'bg.detectedColor': await pickAt(130.5),
        });
        expect([pixelAt(cut, 5, 5), pixelAt(cut, 130, 60)]).toEqual([BLUE, CLEAR]);
    });

    test('can keep enclosed areas, edges and all', async () => {
        const source = await letterO();
        const cut = await savedWith(source, { ...AUTO, 'bg.keepEnclosed': true });
        for (let x = 30; x < 90; x++) expect(pixelAt(cut, x, 50)).toEqual(pixelAt(source, x, 50));
        expect(pixelAt(cut, 5, 5)).toEqual(CLEAR);
    });

    test('gives a draft that agrees with the full-size pass', async () => {
        const changes = { ...withStrokes(protect(120, 20, 140, 100)), 'bg.edgeShift': -4 };
        const shown = async (draftPixels) =>
            pixelsOfPreview(
                await runJob('preview', await letterO(), changes, {
                    box: { width: 80, height: 60 },
                    draftPixels,
                }),
            );
        expect(difference(await shown(80 * 60), await shown()).overall).toBeLessThan(2);
    });
});

describe('brushes', () => {
    test('Protect restores a whole pocket, but of the outside only what it covers', async () => {
        const cut = await savedWith(
            await letterO(),
            withStrokes(protect(50, 60), protect(120, 20, 140, 20)),
        );
        expect([pixelAt(cut, 75, 60), pixelAt(cut, 130, 23), pixelAt(cut, 130, 24)]).toEqual([
            BLUE,
            BLUE,
            CLEAR,
        ]);
    });

    test('Erase takes away marks of both kinds', async () => {
        const undone = withStrokes(protect(50, 60), remove(30, 60), erase(25, 60, 55, 60));
        expect(await savedWith(await letterO(), undone)).toEqual(
            await savedWith(await letterO(), AUTO),
        );
    });

    test('the later stroke wins', async () => {
        const strokes = withStrokes(remove(30, 60), protect(30, 60, 90, 60), remove(90, 60));
        const cut = await savedWith(await letterO(), strokes);
        expect([pixelAt(cut, 30, 60), pixelAt(cut, 90, 60)]).toEqual([WHITE, CLEAR]);
    });

    test('Remove works with the mode Off, and its stroke is smooth', async () => {
        const changes = { 'bg.protectMask': [remove(20, 20, 70, 45, 140, 30)] };
        const cut = await savedWith(await shapesOn('blue', ''), changes);
        const stroke = await shapesOn(
            'none',
            '<path d="M20 20L70 45 140 30" fill="none" stroke="red" stroke-width="8" stroke-linecap="round" stroke-linejoin="round"/>',
        );
        const errors = allPixels(cut).map((pixel, at) =>
            Math.abs(255 - pixel[3] - stroke.data[4 * at + 3]),
        );
        expect(Math.max(...errors)).toBeLessThan(40);
    });

    test('a stroke stays on its artwork through a turn and a flip', async () => {
        const changes = {
            ...withStrokes(protect(140, 20)),
            'transform.rot90': 1,
            'transform.flipV': true,
        };
        const cut = await savedWith(await letterO(), changes);
        expect([pixelAt(cut, 100, 20), pixelAt(cut, 100, 140)]).toEqual([BLUE, CLEAR]);
    });
});

describe('refining', () => {
    const trimmed = async (more, changes) =>
        savedWith(await letterO(more), { ...AUTO, 'trim.auto': true, ...changes });

    test('Remove specks clears dust and closes pinholes, and keeps a real dot', async () => {
        const dust =
            '<path d="M150 5h2v2h-2zM110 56h8v8h-8z"/><path d="M30 60h2v2h-2z" fill="blue"/>';
        expect(sizeOf(await trimmed(dust))).toEqual([132, 95]);
        const clean = await trimmed(dust, { 'bg.removeSpecks': true });
        expect(sizeOf(clean)).toEqual([98, 80]);
        expect([pixelAt(clean, 10, 40), pixelAt(clean, 40, 40)]).toEqual([BLUE, CLEAR]);
    });

    test.each([-5, 5])('the edge moves by %i px', async (shift) => {
        const side = 80 + 2 * shift;
        expect(sizeOf(await trimmed('', { 'bg.edgeShift': shift }))).toEqual([side, side]);
    });

    test('a softened edge fades in with none of the background color', async () => {
        const cut = await savedWith(await letterO(), { ...AUTO, 'bg.edgeSoften': 6 });
        const alphas = [19, 21, 23, 25, 30].map((x) => pixelAt(cut, x, 60)[3]);
        expect(alphas).toEqual([...new Set(alphas)].sort((a, b) => a - b));
        expect([alphas[0], alphas.at(-1)]).toEqual([0, 255]);
        expect(allPixels(cut).filter(([red, , , alpha]) => alpha && red < 250)).toEqual([]);
    });
});

test('any picture from 1×1 up can be cut, and no pixel gains alpha', async () => {
    const coordinate = fc.integer({ min: -5, max: 20 });
    const anyChanges = fc.record({
        'bg.tolerance': fc.integer({ min: 0, max: 100 }),
        'bg.keepEnclosed': fc.boolean(),
        'bg.removeSpecks': fc.boolean(),
        'bg.edgeShift': fc.integer({ min: -3, max: 3 }),
        'bg.edgeSoften': fc.integer({ min: 0, max: 3 }),
        'bg.protectMask': fc.array(
            fc
                .tuple(fc.constantFrom(protect, erase, remove), coordinate, coordinate)
                .map(([brush, x, y]) => brush(x, y)),
            { maxLength: 2 },
        ),
    });
    await fc.assert(
        fc.asyncProperty(anyBitmap(), anyChanges, fc.boolean(), async (bitmap, changes, isJpeg) => {
            const file = isJpeg ? await sharpOf(bitmap).jpeg().toBuffer() : bitmap;
            const settings = { ...AUTO, 'bg.detectedColor': '#808080FF', ...changes };
            const box = { width: bitmap.width, height: bitmap.height };
            const cut = await pixelsOfPreview(await runJob('preview', file, settings, { box }));
            expect(sizeOf(cut)).toEqual(sizeOf(bitmap));
            const gains = allPixels(cut).filter(
                (pixel, at) => !isJpeg && pixel[3] > bitmap.data[4 * at + 3],
            );
            expect(gains).toEqual([]);
        }),
        SEEDED,
    );
});
