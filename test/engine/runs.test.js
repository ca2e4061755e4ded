import fc from 'fast-check';
import sum from 'lodash/sum.js';
import { findHoles, findPieces } from '../../src/engine/masks/findPieces.js';
import { runsOfMask, runsUnlike } from '../../src/engine/masks/findRuns.js';
import {
    areaOfRuns,
    boundsOfRuns,
    fillRuns,
    invertRuns,
    uniteRuns,
} from '../../src/engine/masks/runs.js';
import visibleBounds from '../../src/engine/masks/visibleBounds.js';
import { anyBitmap, SEEDED } from '../support/arbitraries.js';
import { allPixels } from '../support/cutouts.js';
import { pacer } from '../support/nodeEngine.js';
import { bitmapOf, pixelAt } from '../support/pictures.js';

function runsOfGrid(rows) {
    const data = Uint8Array.from(rows.join(''), (cell) => (cell === '.' ? 0 : 255));
    return runsOfMask({ width: rows[0].length, height: rows.length, data }, 1, pacer);
}

async function cellsOf(runs) {
    const cells = new Uint8Array(runs.width * runs.height);
    await fillRuns(runs, cells, 1, pacer);
    return [...cells];
}

const channelOf = ({ width, height, data }, channel) => ({
    width,
    height,
    data: Uint8Array.from(data.filter((byte, at) => at % 4 === channel)),
});

// prettier-ignore
const GRID = [
    '#.#..###.',
    '#.#..#.#.',
    '###..##..',
    '...#....#',
];

test('pieces join around bends and across corners, in reading order', async () => {
    const { pieces } = await findPieces(await runsOfGrid(GRID), pacer);
    expect(pieces).toEqual([
        { x: 0, y: 0, width: 4, height: 4, area: 8 },
        { x: 5, y: 0, width: 3, height: 3, area: 7 },
        { x: 8, y: 3, width: 1, height: 1, area: 1 },
    ]);
});

test('a hole does not leak through a corner, and a bay is no hole', async () => {
    const holes = await findHoles(await runsOfGrid(GRID), pacer);
    expect(boundsOfRuns(holes)).toEqual({ x: 6, y: 1, width: 1, height: 1 });
});

test('runs unite and invert as their pixels do', async () => {
    await fc.assert(
        fc.asyncProperty(anyBitmap(), async (bitmap) => {
            const [a, b] = [channelOf(bitmap, 0), channelOf(bitmap, 1)];
            const notB = await invertRuns(await runsOfMask(b, 128, pacer), pacer);
            const united = await uniteRuns(await runsOfMask(a, 128, pacer), notB, pacer);
            const expected = [...a.data].map((byte, at) => Number(byte >= 128 || b.data[at] < 128));
            expect(await cellsOf(united)).toEqual(expected);
            expect(areaOfRuns(united)).toBe(expected.filter(Boolean).length);
        }),
        SEEDED,
    );
});

test('the quick scan by color agrees with the distance of each pixel', async () => {
    const level = fc.oneof(fc.constantFrom(0, 255), fc.nat(255));
    await fc.assert(
        fc.asyncProperty(
            anyBitmap(30),
            fc.tuple(level, level, level),
            fc.nat(30),
            async (noise, color, tolerance) => {
                const bitmap = bitmapOf(noise.width, noise.height, (x, y) =>
                    color.map(
                        (own, channel) =>
                            (own + ((pixelAt(noise, x, y)[channel] - 128) * y) / 40) & 255,
                    ),
                );
                const expected = allPixels(bitmap).map((pixel) =>
                    Number(
                        sum(color.map((own, channel) => (pixel[channel] - own) ** 2)) >
                            Math.round(3 * (2.55 * tolerance) ** 2),
                    ),
                );
                expect(await cellsOf(await runsUnlike(bitmap, color, tolerance, pacer))).toEqual(
                    expected,
                );
            },
        ),
        SEEDED,
    );
});

test('visible bounds hold the faintest pixels, and are null for a clear picture', async () => {
    const faint = ['5,1', '2,2', '6,3', '3,4'];
    const dots = bitmapOf(9, 7, (x, y) => [9, 9, 9, Number(faint.includes(`${x},${y}`))]);
    expect(await visibleBounds(dots, pacer)).toEqual({ x: 2, y: 1, width: 5, height: 4 });
    expect(
        await visibleBounds(
            bitmapOf(3, 3, () => [9, 9, 9, 0]),
            pacer,
        ),
    ).toBeNull();
});
