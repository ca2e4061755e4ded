import fc from 'fast-check';
import { DEFAULT_PIPELINE, withChanges } from '../../src/engine/pipeline.js';
import {
    flipChanges,
    seenCrop,
    storedCrop,
    turnChanges,
} from '../../src/engine/transform/transformGeometry.js';
import { anyBitmap, SEEDED } from '../support/arbitraries.js';
import { savedWith } from '../support/nodeEngine.js';
import {
    bitmapOf,
    decodeWithSharp,
    difference,
    drawShapes,
    pixelAt,
    sharpOf,
    sizeOf,
} from '../support/pictures.js';

const ACTIONS = {
    right: { changes: (now) => turnChanges(now, 1), reference: (image) => image.rotate(90) },
    left: { changes: (now) => turnChanges(now, -1), reference: (image) => image.rotate(270) },
    flipH: { changes: (now) => flipChanges(now, 'flipH'), reference: (image) => image.flop() },
    flipV: { changes: (now) => flipChanges(now, 'flipV'), reference: (image) => image.flip() },
};

function afterActions(names, start = {}) {
    const pipeline = names.reduce(
        (now, name) => withChanges(now, ACTIONS[name].changes(now.transform)),
        withChanges(DEFAULT_PIPELINE, start),
    );
    return { transform: pipeline.transform };
}

async function referenceAfter(names, bitmap) {
    let result = bitmap;
    for (const name of names) {
        result = await decodeWithSharp(
            await ACTIONS[name].reference(sharpOf(result)).png().toBuffer(),
        );
    }
    return result;
}

const scene = () =>
    drawShapes(
        200,
        100,
        '<rect width="200" height="100" fill="#08f"/><circle cx="60" cy="40" r="8" fill="red"/>',
    );

test('turns and flips act on the picture as it is seen, bit for bit', async () => {
    const actions = fc.array(fc.constantFrom(...Object.keys(ACTIONS)), { maxLength: 5 });
    const property = fc.asyncProperty(anyBitmap(), actions, async (bitmap, names) => {
        expect(await savedWith(bitmap, afterActions(names))).toEqual(
            await referenceAfter(names, bitmap),
        );
    });
    await fc.assert(property, SEEDED);
});

test.each([
    ['right', 4],
    ['left', 4],
    ['flipH', 2],
    ['flipV', 2],
])('%s, saved and opened %i times, changes no bit', async (name, count) => {
    const property = fc.asyncProperty(anyBitmap(), async (bitmap) => {
        let result = bitmap;
        for (let turn = 0; turn < count; turn++) {
            result = await savedWith(result, afterActions([name]));
        }
        expect(result).toEqual(bitmap);
    });
    await fc.assert(property, { ...SEEDED, numRuns: 10 });
});

test('a crop keeps the same pixels through later turns and flips', async () => {
    const bitmap = bitmapOf(9, 6, (x, y) => [x * 20, y * 30, 7, 3 + x * y]);
    const crop = { x: 2, y: 1, width: 4, height: 3 };
    const part = bitmapOf(4, 3, (x, y) => pixelAt(bitmap, x + 2, y + 1));
    for (const names of [[], ['right'], ['flipH', 'left'], ['right', 'flipV', 'right']]) {
        const saved = await savedWith(bitmap, afterActions(names, { 'transform.crop': crop }));
        expect(saved).toEqual(await referenceAfter(names, part));
    }
});

test('a crop stays on the same artwork through straightening', async () => {
    const saved = await savedWith(await scene(), {
        'transform.crop': { x: 45, y: 25, width: 30, height: 30 },
        'transform.angle': -8,
    });
    expect(sizeOf(saved)).toEqual([30, 30]);
    expect(pixelAt(saved, 15, 15)).toEqual([255, 0, 0, 255]);
    expect(pixelAt(saved, 15, 3)).toEqual([0, 136, 255, 255]);
});

test('a crop in a corner stays on the same artwork through straightening', async () => {
    const shapes =
        '<rect width="400" height="200" fill="#08f"/><circle cx="20" cy="20" r="4" fill="red"/>';
    const saved = await savedWith(await drawShapes(400, 200, shapes), {
        'transform.crop': { x: 5, y: 5, width: 30, height: 30 },
        'transform.angle': 12,
    });
    expect(pixelAt(saved, 15, 15)).toEqual([255, 0, 0, 255]);
});

test('no straightened crop holds a clear corner', async () => {
    const picture = await scene();
    const anyTransform = fc.record({
        'transform.rot90': fc.nat(3),
        'transform.angle': fc.integer({ min: -45, max: 45 }),
        'transform.crop': fc.record({
            x: fc.nat(60),
            y: fc.nat(20),
            width: fc.integer({ min: 1, max: 140 }),
            height: fc.integer({ min: 1, max: 80 }),
        }),
    });
    const property = fc.asyncProperty(anyTransform, async (changes) => {
        const { data } = await savedWith(picture, changes);
        expect(data.filter((byte, index) => index % 4 === 3 && byte < 255)).toHaveLength(0);
    });
    await fc.assert(property, SEEDED);
});

test('a crop drawn on a turned and straightened picture comes back as drawn', () => {
    const size = { width: 301, height: 200 };
    const { transform } = afterActions(['right', 'flipH'], { 'transform.angle': 7.3 });
    const { x, y } = seenCrop(size, transform);
    const drawn = { x: x + 11, y: y + 40, width: 61, height: 90 };
    const crop = storedCrop(size, transform, drawn);
    expect(seenCrop(size, { ...transform, crop })).toEqual(drawn);
});

test('straightening crops to the largest upright rectangle of the same shape', async () => {
    const saved = await savedWith(await scene(), { 'transform.angle': 10 });
    // 100 / (200 sin 10° + 100 cos 10°) = 0.7507
    expect(sizeOf(saved)).toEqual([150, 75]);
    expect(saved.data.filter((byte, at) => at % 4 === 3 && byte < 255)).toHaveLength(0);
});

test('straightening can keep the whole picture, with clear corners', async () => {
    const changes = { 'transform.angle': 10, 'transform.keepWhole': true };
    const saved = await savedWith(await scene(), changes);
    expect(sizeOf(saved)).toEqual([215, 134]);
    expect(pixelAt(saved, 0, 0)[3]).toBe(0);
});

test('flipping a straightened picture mirrors what is seen', async () => {
    const tilted = { 'transform.angle': 12 };
    const mirrored = await referenceAfter(['flipH'], await savedWith(await scene(), tilted));
    const saved = await savedWith(await scene(), afterActions(['flipH'], tilted));
    expect(difference(saved, mirrored).worstBlock).toBeLessThan(0.5);
});

test.each(Object.keys(ACTIONS))('%s is exact on a picture of several tiles', async (name) => {
    const picture = bitmapOf(300, 270, (x, y) => [x % 256, y % 256, (x + y) >> 2]);
    const actual = await savedWith(picture, afterActions([name]));
    expect(difference(actual, await referenceAfter([name], picture)).overall).toBe(0);
});
