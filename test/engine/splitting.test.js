import fc from 'fast-check';
import { cropBitmap } from '../../src/engine/bitmap.js';
import { withChanges } from '../../src/engine/pipeline.js';
import tilePipeline from '../../src/engine/splitting/tilePipeline.js';
import { SEEDED } from '../support/arbitraries.js';
import { pacer, pipelineWith, runJob, savedWith } from '../support/nodeEngine.js';
import { bitmapOf, drawShapes, pixelAt, sharpOf, sizeOf } from '../support/pictures.js';

const WHITE = [255, 255, 255, 255];
const PAPER = '<rect width="100%" height="100%" fill="white"/>';

const rect = (x, y, width, height) => ({ x, y, width, height });
const GRID = [
    rect(10, 10, 60, 40),
    rect(78, 10, 60, 40),
    rect(10, 58, 60, 40),
    rect(78, 58, 60, 40),
];

const holds = ({ x, y, width, height }, column, row) =>
    column >= x && column < x + width && row >= y && row < y + height;

/** Busy pictures at the given rectangles. */
const sheetOf = (width, height, rects, groundAt = () => WHITE) =>
    bitmapOf(width, height, (x, y) =>
        rects.some((one) => holds(one, x, y))
            ? [(x * 37) % 200, (y * 53) % 200, (x * y) % 200]
            : groundAt(x, y),
    );

const find = (sheet, changes) => runJob('findTiles', sheet, changes);

async function savedTiles(sheet, by, changes, laterChanges = {}) {
    const found = await find(sheet, changes);
    return Promise.all(
        found[by].map((tile) => {
            const pipeline = tilePipeline(pipelineWith(changes), sheet, found, tile);
            return savedWith(sheet, withChanges(pipeline, laterChanges));
        }),
    );
}

function countPixels({ data }, matches) {
    let count = 0;
    for (let at = 0; at < data.length; at += 4) count += matches(data.subarray(at, at + 4));
    return count;
}

describe('by gaps', () => {
    test('any uneven grid gives its pictures in reading order', async () => {
        const sides = fc.array(fc.integer({ min: 16, max: 50 }), { minLength: 1, maxLength: 4 });
        const rows = fc.array(fc.tuple(fc.integer({ min: 16, max: 50 }), sides), {
            minLength: 2,
            maxLength: 4,
        });
        const property = fc.asyncProperty(
            rows,
            fc.integer({ min: 8, max: 14 }),
            async (layout, gap) => {
                const rects = [];
                let y = gap;
                for (const [height, widths] of layout) {
                    let x = gap;
                    for (const width of widths) {
                        rects.push(rect(x, y, width, height));
                        x += width + gap;
                    }
                    y += height + gap;
                }
                expect((await find(sheetOf(280, 280, rects))).gaps).toEqual(rects);
            },
        );
        await fc.assert(property, { ...SEEDED, numRuns: 15 });
    });

    test('a gap of 7 px counts only once the least gap is lowered', async () => {
        const rects = [rect(10, 10, 40, 40), rect(57, 10, 40, 40)];
        const sheet = sheetOf(110, 60, rects);
        expect((await find(sheet)).gaps).toEqual([]);
        expect((await find(sheet, { 'split.leastGap': 7 })).gaps).toEqual(rects);
    });

    test('a tile under 16 px is ignored', async () => {
        const rects = [rect(10, 10, 40, 40), rect(60, 10, 16, 16), rect(90, 10, 15, 15)];
        expect((await find(sheetOf(120, 60, rects))).gaps).toEqual(rects.slice(0, 2));
    });

    test('neither dust, a hair nor JPEG noise closes a gap', async () => {
        const photos = [rect(10, 10, 200, 580), rect(220, 10, 200, 580)];
        const dust = [rect(213, 50, 1, 1), rect(216, 300, 2, 1), rect(210, 400, 10, 1)];
        const scan = await sharpOf(sheetOf(430, 600, [...photos, ...dust]))
            .jpeg({ quality: 85 })
            .toBuffer();
        expect((await find(scan)).gaps).toHaveLength(2);
    });

    test('thin drawings and sharp tips are not taken for dust', async () => {
        const shapes = `${PAPER}<circle cx="300" cy="300" r="200" fill="none" stroke="black" stroke-width="6"/>
            <path d="M600 100h200v300l-100 200l-100-200z"/>`;
        const [ring, shield] = (await find(await drawShapes(3000, 700, shapes))).gaps;
        expect(ring).toEqual(rect(97, 97, 406, 406));
        expect(shield).toEqual(rect(600, 100, 200, 500));
    });

    test('a collage without a margin splits at its gutters', async () => {
        const rects = [rect(0, 0, 90, 60), rect(100, 0, 90, 60), rect(0, 70, 190, 60)];
        expect((await find(sheetOf(190, 130, rects))).gaps).toEqual(rects);
    });

    test('the quick look at a large sheet still sees a gap of 8 px', async () => {
        const shapes = `${PAPER}<rect x="21" y="21" width="1400" height="2300"/>
            <rect x="1429" y="21" width="1400" height="2300"/>`;
        expect((await find(await drawShapes(2850, 2350, shapes))).gaps).toHaveLength(2);
    });

    test('the downscaled search of a large sheet still finds small tiles', async () => {
        const shapes = `${PAPER}<rect x="100" y="100" width="24" height="24"/>
            <rect x="200" y="100" width="24" height="24"/>`;
        expect((await find(await drawShapes(1600, 1600, shapes))).gaps).toHaveLength(2);
    });

    test.each([
        ['two sides', 'M2 0V298H300'],
        ['all sides', 'M2 2V298H298V2z'],
    ])("a scanner's shadow on %s is neither background nor a tile", async (name, shadowPath) => {
        const shapes = `${PAPER}<path d="${shadowPath}" fill="none" stroke="#333" stroke-width="4"/>
            <rect x="40" y="40" width="80" height="80" fill="red"/>
            <rect x="160" y="40" width="80" height="80" fill="blue"/>`;
        expect(await find(await drawShapes(300, 300, shapes))).toMatchObject({
            color: '#FFFFFFFF',
            gaps: [rect(40, 40, 80, 80), rect(160, 40, 80, 80)],
        });
    });

    test('a tile includes a pale area that is within the tolerance', async () => {
        const shapes = `${PAPER}<rect x="40" y="40" width="80" height="40" fill="#E8F0FF"/>
            <rect x="40" y="80" width="80" height="40" fill="green"/>
            <rect x="160" y="40" width="80" height="80" fill="blue"/>`;
        expect((await find(await drawShapes(300, 160, shapes))).gaps[0]).toEqual(
            rect(40, 40, 80, 80),
        );
    });

    test('a pattern of more than 1000 tiles is not a sheet', async () => {
        const pattern = bitmapOf(792, 792, (x, y) =>
            (x + 20) % 24 < 16 && (y + 20) % 24 < 16 ? [0, 0, 0] : WHITE,
        );
        expect(await find(pattern)).toMatchObject({ gaps: [], shape: [] });
    });

    test('two things under a fading sky are no sheet', async () => {
        const things = [rect(30, 60, 40, 40), rect(130, 60, 40, 40)];
        const sky = (x, y) => [120, 150, 200].map((level) => level + 20 * Math.sin(y / 9));
        expect(await find(sheetOf(200, 160, things, sky))).toMatchObject({ gaps: [], shape: [] });
    });
});

describe('a tile', () => {
    test('is bit-exact, also of a turned and cropped sheet', async () => {
        const sheet = sheetOf(150, 110, GRID);
        const changes = {
            'transform.rot90': 1,
            'transform.flipH': true,
            'transform.crop': rect(3, 2, 141, 103),
        };
        const seen = await savedWith(sheet, changes);
        const { gaps } = await find(seen);
        expect(gaps).toHaveLength(4);
        expect(await savedTiles(sheet, 'gaps', changes)).toEqual(
            await Promise.all(gaps.map((tile) => cropBitmap(seen, tile, pacer))),
        );
    });

    test.each([
        ['white', PAPER],
        ['clear', ''],
    ])('of a %s sheet does not take its own edge for the background', async (name, ground) => {
        const shapes = `${ground}<rect x="10" y="10" width="30" height="30" fill="red"/>
            <rect x="60" y="10" width="30" height="30" fill="blue"/>`;
        const [red] = await savedTiles(await drawShapes(100, 50, shapes), 'gaps', {
            'bg.mode': 'auto',
        });
        expect(red).toEqual(bitmapOf(30, 30, () => [255, 0, 0]));
    });

    test.each([
        ['white', PAPER],
        ['clear', ''],
    ])('of a %s sheet keeps its own edge under Auto-trim', async (name, ground) => {
        const cards = [10, 60].map(
            (x) => `<rect x="${x}" y="10" width="30" height="30" fill="red"/>
                <rect x="${x + 10}" y="20" width="10" height="10" fill="gold"/>`,
        );
        const sheet = await drawShapes(100, 50, ground + cards.join(''));
        const [card] = await savedTiles(sheet, 'gaps', { 'trim.auto': true });
        expect(sizeOf(card)).toEqual([30, 30]);
    });

    test("keeps the sheet's strokes", async () => {
        const rings = [40, 120].map(
            (x) =>
                `<circle cx="${x}" cy="40" r="22" fill="none" stroke="black" stroke-width="12"/>`,
        );
        const stroke = { points: [120, 40], radius: 4, erase: false, remove: false };
        const changes = { 'bg.mode': 'auto', 'bg.protectMask': [stroke] };
        const tiles = await savedTiles(
            await drawShapes(160, 80, PAPER + rings.join('')),
            'gaps',
            changes,
        );
        expect(tiles.map((tile) => pixelAt(tile, 28, 28)[3])).toEqual([0, 255]);
    });
});

describe('by shape', () => {
    const packed = () =>
        drawShapes(
            140,
            140,
            `${PAPER}<path d="M10 10h110l-110 110z" fill="red"/><path d="M130 20v110h-110z" fill="blue"/>`,
        );
    const isBluish = ([red, , blue, alpha]) => alpha > 0 && blue > red;
    const isRed = ([red, green]) => red === 255 && green === 0;

    test.each([
        ['as it is', {}],
        ['cut out', { 'bg.mode': 'auto' }],
        ['turned afterwards', { 'transform.rot90': 1 }],
        ['without its crop', { 'transform.crop': null }],
    ])('a tile holds all of its piece and none of its neighbor, %s', async (name, later) => {
        const sheet = await packed();
        const [red, blue] = await savedTiles(sheet, 'shape', {}, later);
        expect(countPixels(red, isBluish)).toBe(0);
        expect(countPixels(red, isRed)).toBeGreaterThanOrEqual(countPixels(sheet, isRed));
        expect(countPixels(blue, isRed)).toBe(0);
    });

    test('the Remove brush also clears where a neighbor was', async () => {
        const stroke = { points: [100, 100], radius: 6, erase: false, remove: true };
        const [red] = await savedTiles(await packed(), 'shape', {}, { 'bg.protectMask': [stroke] });
        expect(pixelAt(red, 90, 90)[3]).toBe(0);
    });

    test('a piece inside an open outline belongs to that outline', async () => {
        const shapes = `<path d="M20 110V20H110V110" fill="none" stroke="black" stroke-width="8"/>
            <circle cx="65" cy="65" r="15"/><circle cx="170" cy="70" r="40"/>`;
        expect((await find(await drawShapes(220, 130, shapes))).shape).toHaveLength(2);
    });

    test.each([
        [0, [30, 30, 30]],
        [10, [70, 30]],
    ])(
        'a join distance of %d px gives tiles of widths %j',
        async (joinDistance, expectedWidths) => {
            const rects = [rect(10, 10, 30, 30), rect(50, 10, 30, 30), rect(100, 10, 30, 30)];
            const { shape } = await find(sheetOf(140, 50, rects), {
                'split.joinDistance': joinDistance,
            });
            expect(shape.map(({ width }) => width)).toEqual(expectedWidths);
        },
    );

    test('what a piece encloses, and a dot beside it, stay with it', async () => {
        const shapes = `<circle cx="60" cy="70" r="44" fill="none" stroke="black" stroke-width="12"/>
            <circle cx="60" cy="70" r="20"/><circle cx="60" cy="10" r="5"/><circle cx="170" cy="70" r="40"/>`;
        const tiles = await savedTiles(await drawShapes(220, 130, shapes), 'shape');
        expect(tiles.map(sizeOf)).toEqual([
            [100, 115],
            [80, 80],
        ]);
    });
});
