import fc from 'fast-check';
import range from 'lodash/range.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import { createBox, getBoxBounds, moveVisibleEdges } from '../../src/engine/subject/boxGeometry.js';
import createMinimumCut, { DIRECTIONS } from '../../src/engine/subject/minimumCut.js';
import { anyBitmap, SEEDED } from '../support/arbitraries.js';
import { pacer, runJob } from '../support/nodeEngine.js';
import { drawShapes, pixelAt, sharpOf, sizeOf } from '../support/pictures.js';
import {
    computeIoU,
    drawOnStripes,
    exportCutOut,
    getAlphaChannel,
} from '../support/subjectPhotos.js';

const RED_DISC = '<circle cx="60" cy="60" r="30" fill="#dc1e1e"/>';
const SECOND_DISC = '<circle cx="140" cy="60" r="20" fill="#dc1e1e"/>';
const DISC_BOX = { x: 24, y: 24, width: 72, height: 72 };
const WIDE_BOX = { x: 24, y: 24, width: 144, height: 72 };

const drawPhoto = (shapes) => drawOnStripes(180, 120, shapes);
const cutWithBox = async (shapes, box, changes) =>
    exportCutOut(await drawPhoto(shapes), { 'bg.mode': 'box', 'bg.box': box, ...changes });
const createStroke = (x, y, remove) => ({
    'bg.protectMask': [{ points: [x, y], radius: 3, erase: false, remove }],
});

async function measureIoU(cutOut, expectedShapes) {
    const expected = await drawShapes(cutOut.width, cutOut.height, expectedShapes);
    return computeIoU(getAlphaChannel(cutOut), getAlphaChannel(expected));
}

test('the proposed box lies closely around the subject', async () => {
    const { x, y, width, height } = await runJob('proposeBox', await drawPhoto(RED_DISC));
    for (const gap of [30 - x, 30 - y, x + width - 90, y + height - 90]) {
        expect(gap).toBeGreaterThanOrEqual(0);
        expect(gap).toBeLessThan(8);
    }
});

test('the proposed box is used until the user sets one', async () => {
    expect(await measureIoU(await cutWithBox(RED_DISC, null), RED_DISC)).toBeGreaterThan(0.98);
});

test('an object outside the box is removed, though it has the color of the subject', async () => {
    const cutOut = await cutWithBox(RED_DISC + SECOND_DISC, DISC_BOX);
    expect(await measureIoU(cutOut, RED_DISC)).toBeGreaterThan(0.98);
});

test('a subject that runs off the picture is kept up to the border', async () => {
    const bottle = '<rect x="60" y="30" width="50" height="90" fill="#dc1e1e"/>';
    const cutOut = await cutWithBox(bottle, { x: 54, y: 24, width: 62, height: 96 });
    expect(await measureIoU(cutOut, bottle)).toBeGreaterThan(0.99);
});

test('a short Remove stroke removes the object under it', async () => {
    const cutOut = await cutWithBox(RED_DISC + SECOND_DISC, WIDE_BOX, createStroke(140, 60, true));
    expect(await measureIoU(cutOut, RED_DISC)).toBeGreaterThan(0.98);
});

test('a short Protect stroke restores a part that has the color of the background', async () => {
    const shapes = `${RED_DISC}<circle cx="60" cy="60" r="14" fill="#288c50"/>`;
    const unmarked = await cutWithBox(shapes, DISC_BOX);
    const marked = await cutWithBox(shapes, DISC_BOX, createStroke(60, 60, false));
    expect([pixelAt(unmarked, 70, 60)[3], pixelAt(marked, 70, 60)[3]]).toEqual([0, 255]);
});

describe('with Keep enclosed areas', () => {
    const ring = `${RED_DISC}<circle cx="60" cy="60" r="14" fill="#288c50"/>`;
    const keepEnclosed = { 'bg.keepEnclosed': true };

    test('a hole is filled', async () => {
        expect(pixelAt(await cutWithBox(ring, DISC_BOX, keepEnclosed), 70, 60)[3]).toBe(255);
    });

    test('a hole with a Remove stroke stays open', async () => {
        const changes = { ...keepEnclosed, ...createStroke(60, 60, true) };
        expect(pixelAt(await cutWithBox(ring, DISC_BOX, changes), 70, 60)[3]).toBe(0);
    });
});

test('a Protect stroke that leaves the box keeps nothing beyond its own end', async () => {
    const stroke = { points: [80, 60, 120, 60], radius: 5, erase: false, remove: false };
    const cutOut = await cutWithBox(RED_DISC, DISC_BOX, { 'bg.protectMask': [stroke] });
    expect([pixelAt(cutOut, 115, 60)[3], pixelAt(cutOut, 160, 60)[3]]).toEqual([255, 0]);
});

test('the box stays on its object through a quarter turn', async () => {
    const cutOut = await cutWithBox(RED_DISC + SECOND_DISC, DISC_BOX, { 'transform.rot90': 1 });
    expect(sizeOf(cutOut)).toEqual([120, 180]);
    expect(await measureIoU(cutOut, RED_DISC)).toBeGreaterThan(0.98);
});

test('a close box keeps all of its object through straightening', async () => {
    const bar = '<rect x="30" y="45" width="120" height="30" fill="#dc1e1e"/>';
    const box = { x: 26, y: 41, width: 128, height: 38 };
    const changes = { 'transform.angle': 20, 'transform.keepWhole': true };
    const keptArea = sum(getAlphaChannel(await cutWithBox(bar, box, changes))) / 255;
    expect(keptArea / (120 * 30)).toBeCloseTo(1, 1);
});

test('a box drawn on a mirrored and straightened picture comes back as drawn', () => {
    const size = { width: 301, height: 200 };
    const transform = { rot90: 1, flipH: true, flipV: false, angle: 7.3 };
    const drawn = { x: 51, y: 60, width: 61, height: 90 };
    expect(getBoxBounds(size, transform, createBox(size, transform, drawn))).toEqual(drawn);
});

test('moving one edge of a box keeps the edge that a crop hides', () => {
    const bounds = { x: -40, y: 10, width: 100, height: 50 };
    const visible = { ...bounds, x: 0, width: 60 };
    const moved = { ...visible, width: 61 };
    expect(moveVisibleEdges(bounds, visible, moved)).toEqual({ ...bounds, width: 101 });
});

test("a tile's background is its own, not the sheet's paper", async () => {
    const margin = { left: 200, top: 50, right: 20, bottom: 50, background: 'white' };
    const sheet = await sharpOf(await drawPhoto(RED_DISC))
        .extend(margin)
        .png()
        .toBuffer();
    const tile = { 'transform.crop': { x: 200, y: 50, width: 180, height: 120 } };
    const cutOut = await exportCutOut(sheet, { ...tile, 'split.tile': tile, 'bg.mode': 'box' });
    expect(await measureIoU(cutOut, RED_DISC)).toBeGreaterThan(0.98);
});

test('any small picture gives a cut-out of its size, or reports that nothing is left', () =>
    fc.assert(
        fc.asyncProperty(anyBitmap(), async (bitmap) => {
            const outcome = await exportCutOut(bitmap, { 'bg.mode': 'box' }).then(
                sizeOf,
                (error) => error.code ?? error,
            );
            expect([sizeOf(bitmap), 'save.empty']).toContainEqual(outcome);
        }),
        SEEDED,
    ));

describe('the minimum cut', () => {
    const size = { width: 3, height: 3 };
    const edges = range(9).flatMap((from) =>
        [0, 2, 4, 6].flatMap((direction) => {
            const x = (from % 3) + DIRECTIONS[direction][0];
            const y = Math.floor(from / 3) + DIRECTIONS[direction][1];
            return x >= 0 && x < 3 && y < 3 ? [{ from, to: 3 * y + x, direction }] : [];
        }),
    );
    const createIntegerArbitrary = (length, min, max) =>
        fc.array(fc.integer({ min, max }), { minLength: length, maxLength: length });
    const allLabelings = range(2 ** 9).map((bits) => range(9).map((index) => (bits >> index) & 1));

    function createLinks(costs) {
        const links = new Int32Array(8 * 9);
        edges.forEach(({ from, to, direction }, index) => {
            links[8 * from + direction] = links[8 * to + (direction ^ 1)] = costs[index];
        });
        return links;
    }

    const computeEnergy = (labels, costs, gains) =>
        sumBy(range(edges.length), (index) =>
            labels[edges[index].from] === labels[edges[index].to] ? 0 : costs[index],
        ) - sumBy(range(9), (index) => (labels[index] ? gains[index] : 0));

    test('matches exhaustive search, also when it resumes from an earlier flow', () =>
        fc.assert(
            fc.asyncProperty(
                createIntegerArbitrary(edges.length, 0, 8),
                fc.array(createIntegerArbitrary(9, -20, 20), { minLength: 2, maxLength: 2 }),
                async (costs, gainsByRound) => {
                    const cut = createMinimumCut(size, createLinks(costs), pacer);
                    for (const gains of gainsByRound) {
                        const energies = allLabelings.map((labels) =>
                            computeEnergy(labels, costs, gains),
                        );
                        const { data } = await cut(gains);
                        expect(computeEnergy(data, costs, gains)).toBe(Math.min(...energies));
                    }
                },
            ),
            SEEDED,
        ));
});
