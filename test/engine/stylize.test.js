import clamp from 'lodash/clamp.js';
import { roomForStyle } from '../../src/engine/stages/stylize.js';
import { pipelineWith, savedWith } from '../support/nodeEngine.js';
import { bitmapOf, difference, drawShapes, pixelAt, sizeOf } from '../support/pictures.js';
import { boundsWhere, isVisible, pixelsWhere } from '../support/pixelSearch.js';

const outline = (width) => ({ 'stylize.outline.on': true, 'stylize.outline.width': width });
const shadow = (blur, dx, dy, opacity = 100) => ({
    'stylize.shadow': { on: true, blur, dx, dy, opacity, color: '#000000FF' },
});
const corners = (radius) => ({ 'stylize.corners': { on: true, radius } });

const RED = [255, 0, 0, 255];
const WHITE = [255, 255, 255, 255];
const redBlock = (width, height) => bitmapOf(width, height, () => RED);
const disc = () => drawShapes(200, 160, '<circle cx="90" cy="70" r="40" fill="red"/>');

function distanceToSegment([x, y], [ax, ay], [bx, by]) {
    const along = ((x - ax) * (bx - ax) + (y - ay) * (by - ay)) / ((bx - ax) ** 2 + (by - ay) ** 2);
    const share = Math.min(1, Math.max(0, along));
    return Math.hypot(x - ax - share * (bx - ax), y - ay - share * (by - ay));
}

describe('outline', () => {
    test('a thin triangle with outline 10 is opaque within 9 px and clear beyond 11', async () => {
        const points = [
            [40, 40],
            [160, 84.5],
            [44, 49],
        ];
        // The dot, and so the triangle, lies 10 px farther right and down in the result.
        const shapes = `<rect width="1" height="1"/><polygon points="${points.join(' ')}"/>`;
        const saved = await savedWith(await drawShapes(200, 120, shapes), outline(10));
        const distanceAt = (x, y) =>
            Math.min(
                ...points.map((point, at) =>
                    distanceToSegment([x - 9.5, y - 9.5], point, points.at(at - 1)),
                ),
            );

        const near = pixelsWhere(saved, (pixel, x, y) => distanceAt(x, y) <= 9);
        const far = pixelsWhere(saved, (pixel, x, y) => distanceAt(x, y) > 11 && x + y > 42);
        expect(near.length).toBeGreaterThan(3000);
        expect(near.filter(({ pixel }) => pixel[3] < 255)).toEqual([]);
        expect(far.filter(({ pixel }) => pixel[3] > 0)).toEqual([]);
    });

    test('looks like a stroke with round joins behind the artwork', async () => {
        const square = '<rect x="20" y="20" width="56" height="56" fill="red"';
        const stroke = 'stroke="white" stroke-width="40" stroke-linejoin="round"';
        const expected = await drawShapes(96, 96, `${square} ${stroke}/>${square}/>`);
        const saved = await savedWith(redBlock(56, 56), outline(20));
        expect(sizeOf(saved)).toEqual([96, 96]);
        // A quarter of a pixel along each join.
        expect(difference(saved, expected).worstBlock).toBeLessThan(2);
    });

    test.each([
        ['enlarged', 80],
        ['shrunk', 450],
    ])('is smooth and of its true width around artwork that a frame has %s', async (name, side) => {
        const picture = await drawShapes(side, side, '<circle cx="50%" cy="50%" r="50%"/>');
        const frame = { on: true, w: 160, h: 160, fillPct: 100 };
        const saved = await savedWith(picture, { ...outline(10), frame });
        const isOffTheCircle = ([, , , alpha], x, y) => {
            const depth = 80 - Math.hypot(x - 79.5, y - 79.5);
            const expectedAlpha = 255 * clamp(depth + 0.5, 0, 1);
            return Math.abs(alpha - expectedAlpha) > 255 / 2;
        };
        expect(pixelsWhere(saved, isOffTheCircle)).toEqual([]);
    });

    test('surrounds translucent artwork at its full width', async () => {
        const glass = bitmapOf(30, 20, () => [0, 0, 255, 60]);
        expect(sizeOf(await savedWith(glass, outline(5)))).toEqual([40, 30]);
    });

    test('specks too faint to see get none', async () => {
        const picture = bitmapOf(100, 9, (x, y) =>
            x < 9 ? RED : [0, 0, 0, x === 70 && y === 4 ? 2 : 0],
        );
        const saved = await savedWith(picture, outline(5));
        expect(boundsWhere(saved, (pixel) => pixel[3] > 2)).toMatchObject({ x: 0, width: 19 });
    });

    test('Fill holes backs a ring, and a pocket that only the outline closes', async () => {
        const pen = 'fill="none" stroke="red" stroke-width="8"';
        for (const path of ['M4 4H96V96H4Z', 'M53 4H96V96H4V4H47']) {
            const picture = await drawShapes(100, 100, `<path d="${path}" ${pen}/>`);
            const filled = { ...outline(6), 'stylize.outline.fillHoles': true };
            expect(pixelAt(await savedWith(picture, outline(6)), 56, 56)[3]).toBe(0);
            expect(pixelAt(await savedWith(picture, filled), 56, 56)).toEqual(WHITE);
        }
    });
});

describe('shadow', () => {
    test('a hard one is the shape of artwork and outline, moved and faded', async () => {
        const saved = await savedWith(redBlock(30, 20), { ...outline(2), ...shadow(0, -7, 9, 50) });
        expect(sizeOf(saved)).toEqual([41, 33]);
        expect(pixelAt(saved, 0, 20)).toEqual([0, 0, 0, 128]);
        expect(pixelAt(saved, 7, 12)).toEqual(WHITE);
        expect(pixelAt(saved, 9, 12)).toEqual(RED);
        expect(pixelAt(saved, 40, 32)[3]).toBe(0);
    });

    test('a soft one is close to a Gaussian and fades out before the edge', async () => {
        const square = '<rect x="20" y="20" width="80" height="80"';
        const blur =
            '<filter id="soft" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="8.6"/></filter>';
        const expected = await drawShapes(
            120,
            120,
            `${blur}${square} filter="url(#soft)"/>${square} fill="red"/>`,
        );
        const saved = await savedWith(redBlock(80, 80), shadow(20, 0, 0));
        expect(sizeOf(saved)).toEqual([120, 120]);
        expect(difference(saved, expected).worstBlock).toBeLessThan(1);
        expect(pixelAt(saved, 0, 60)[3]).toBe(1);
    });
});

describe('corners', () => {
    test.each([10, 50])('are round at %d%% of the shorter side', async (percent) => {
        const shape = `<rect width="120" height="80" rx="${0.8 * percent}" fill="red"/>`;
        const saved = await savedWith(redBlock(120, 80), corners(percent));
        expect(difference(saved, await drawShapes(120, 80, shape)).worstBlock).toBeLessThan(0.5);
    });

    test('belong to the visible artwork, and the outline follows them', async () => {
        const picture = await drawShapes(
            200,
            200,
            '<rect x="50" y="70" width="60" height="60" fill="red"/>',
        );
        const discs =
            '<circle cx="40" cy="40" r="40" fill="white"/><circle cx="40" cy="40" r="30" fill="red"/>';
        const saved = await savedWith(picture, { ...corners(50), ...outline(10) });
        expect(sizeOf(saved)).toEqual([80, 80]);
        expect(difference(saved, await drawShapes(80, 80, discs)).worstBlock).toBeLessThan(1);
    });
});

test.each([
    ['outline', outline(12)],
    ['shadow', shadow(20, 30, -8, 40)],
    ['corners', corners(10)],
    ['all three', { ...outline(50), ...shadow(50, -100, 3, 7), ...corners(30) }],
])(
    '%s: the result is cropped tight, and is the same with trim on or off',
    async (name, changes) => {
        const saved = await savedWith(await disc(), changes);
        const trimmed = await savedWith(await disc(), { ...changes, 'trim.auto': true });
        const room = roomForStyle(pipelineWith(changes).stylize);
        expect(sizeOf(trimmed)).toEqual(sizeOf(saved));
        expect(difference(saved, trimmed).overall).toBe(0);
        expect(sizeOf(boundsWhere(saved, isVisible))).toEqual(sizeOf(saved));
        expect(saved.width).toBeLessThanOrEqual(80 + room.width);
        expect(saved.height).toBeLessThanOrEqual(80 + room.height);
    },
);
