import meanBy from 'lodash/meanBy.js';
import range from 'lodash/range.js';
import fixedMaskSegmenter, { DISC_MASK } from '../standIns/fixedMaskSegmenter.js';
import { allPixels } from '../support/cutouts.js';
import { createNodeEngine, NODE_LIMITS, savedWith } from '../support/nodeEngine.js';
import { bitmapOf, difference, drawShapes, pixelAt, sizeOf } from '../support/pictures.js';
import {
    computeAlphaError,
    drawOnStripes,
    exportCutOut,
    getAlphaChannel,
} from '../support/subjectPhotos.js';

const SIDE = 200;
const RED = [220, 30, 30, 255];

// DISC_MASK covers the same disc, at 64 × 64 px and without antialiasing.
const createDisc = (side = SIDE) =>
    `<circle cx="${side / 2}" cy="${side / 2}" r="${side / 4}" fill="#dc1e1e"/>`;
const drawPhoto = (shapes = createDisc()) => drawOnStripes(SIDE, SIDE, shapes);
const liftSubject = (photo, changes, mask) =>
    exportCutOut(photo, { 'bg.mode': 'subject', ...changes }, fixedMaskSegmenter(mask));

/** Lifts the subject with a matte of 200 × 200 px, so that a small photo behaves as a large one. */
function liftWithSmallMatte(photo, mask) {
    const engine = createNodeEngine({ limits: { ...NODE_LIMITS, draftPixels: 16_000 } });
    return exportCutOut(photo, { 'bg.mode': 'subject' }, fixedMaskSegmenter(mask), engine);
}

/** Renders `shapes`, in the photo's coordinates, as a 64 × 64 px mask of their red channel. */
async function drawRoughMask(shapes) {
    const svg = `<rect width="64" height="64"/><g transform="scale(${64 / SIDE})">${shapes}</g>`;
    const { data } = await drawShapes(64, 64, svg);
    return {
        width: 64,
        height: 64,
        data: new Uint8Array(data.filter((_, offset) => offset % 4 === 0)),
    };
}

function selectByRadius(bitmap, isSelected) {
    return allPixels(bitmap).filter((pixel, index) => {
        const [x, y] = [index % bitmap.width, Math.floor(index / bitmap.width)];
        return isSelected(Math.hypot(x + 0.5 - bitmap.width / 2, y + 0.5 - bitmap.height / 2));
    });
}

describe('a disc lifted from stripes', () => {
    let photo;
    let cutOut;
    beforeAll(async () => {
        photo = await drawPhoto(
            `${createDisc()}<rect x="85" y="85" width="30" height="30" fill="#288c50"/>`,
        );
        cutOut = await liftSubject(photo);
    });

    test('keeps its interior bit for bit, even in the color of the background', () => {
        const isInterior = (radius) => radius < 47;
        expect(selectByRadius(cutOut, isInterior)).toEqual(selectByRadius(photo, isInterior));
    });

    test('is exactly clear outside', () => {
        const outside = selectByRadius(cutOut, (radius) => radius > 53);
        expect(new Set(outside.flat())).toEqual(new Set([0]));
    });

    test('has no background color in its rim', () => {
        const rim = allPixels(cutOut).filter(([, , , alpha]) => alpha > 30 && alpha < 225);
        expect(rim.length).toBeGreaterThan(100);
        // The disc has 30 in green and the stripes average 120, so the photo's rim has about 75.
        expect(meanBy(rim, ([, green]) => green)).toBeLessThan(35);
    });
});

test('the edge follows the photo at full resolution, above the size of the matte', async () => {
    const side = 640;
    const cutOut = await liftWithSmallMatte(await drawOnStripes(side, side, createDisc(side)));
    const expected = getAlphaChannel(await drawShapes(side, side, createDisc(side)));
    const wrongArea = (computeAlphaError(getAlphaChannel(cutOut), expected) / 255) * side ** 2;
    // One pixel of DISC_MASK spans 10 px here.
    expect(wrongArea / ((Math.PI * side) / 2)).toBeLessThan(0.5);
});

test('a small subject in a large photo keeps a narrow gap', async () => {
    const shapes = `<rect width="600" height="600" fill="#2864b4"/>
        <circle cx="300" cy="300" r="45" fill="#dc1e1e"/>
        <rect x="335" y="300" width="20" height="2" fill="#2864b4"/>`;
    const mask = await drawRoughMask('<circle cx="100" cy="100" r="15" fill="white"/>');
    const cutOut = await liftWithSmallMatte(await drawShapes(600, 600, shapes), mask);
    expect(pixelAt(cutOut, 342, 300)[3]).toBeLessThan(64);
    expect(pixelAt(cutOut, 342, 297)[3]).toBeGreaterThan(240);
});

test('a soft edge stays soft', async () => {
    const softDisc = `<filter id="blur" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="3"/></filter>
        <g filter="url(#blur)">${createDisc()}</g>`;
    const photo = await drawShapes(
        SIDE,
        SIDE,
        `<rect width="200" height="200" fill="#2864b4"/>${softDisc}`,
    );
    const cutOut = await liftSubject(photo);
    const alphas = range(140, 160).map((x) => pixelAt(cutOut, x, 100)[3]);
    expect(alphas.filter((alpha) => alpha > 0 && alpha < 255).length).toBeGreaterThanOrEqual(4);
});

test('a white part of the subject stays opaque on a white background', async () => {
    const shapes = `<rect width="200" height="200" fill="#f0f0f0"/>${createDisc()}
        <path d="M50 100a50 50 0 0 0 100 0z" fill="#e6e4e0"/>`;
    const cutOut = await liftSubject(await drawShapes(SIDE, SIDE, shapes));
    const alphas = selectByRadius(cutOut, (radius) => radius < 47).map((pixel) => pixel[3]);
    expect(Math.min(...alphas)).toBe(255);
});

test('an area of which the Segmenter is unsure becomes opaque inside the subject', async () => {
    const mask = await drawRoughMask(
        '<circle cx="100" cy="100" r="50" fill="white"/><circle cx="100" cy="100" r="20" fill="#666"/>',
    );
    expect(pixelAt(await liftSubject(await drawPhoto(), {}, mask), 100, 100)).toEqual(RED);
});

test('an area of which the Segmenter is unsure becomes clear in the background', async () => {
    const mask = await drawRoughMask(
        '<circle cx="100" cy="100" r="50" fill="white"/><circle cx="25" cy="25" r="20" fill="#666"/>',
    );
    expect(pixelAt(await liftSubject(await drawPhoto(), {}, mask), 25, 25)[3]).toBe(0);
});

test('a hole in the subject stays open', async () => {
    const createRing = (color) =>
        `<circle cx="100" cy="100" r="40" fill="none" stroke="${color}" stroke-width="30"/>`;
    const mask = await drawRoughMask(createRing('white'));
    const cutOut = await liftSubject(await drawPhoto(createRing('#dc1e1e')), {}, mask);
    expect([pixelAt(cutOut, 100, 100)[3], pixelAt(cutOut, 140, 100)[3]]).toEqual([0, 255]);
});

test('an empty mask is never saved as a blank file', async () => {
    const emptyMask = { ...DISC_MASK, data: new Uint8Array(DISC_MASK.data.length) };
    await expect(liftSubject(await drawPhoto(), {}, emptyMask)).rejects.toMatchObject({
        code: 'save.empty',
    });
});

test('pixels that were clear stay clear', async () => {
    const photo = bitmapOf(SIDE, SIDE, (x) => (x < 100 ? RED : [0, 0, 0, 0]));
    const cutOut = await liftSubject(photo);
    expect([pixelAt(cutOut, 90, 100)[3], pixelAt(cutOut, 110, 100)[3]]).toEqual([255, 0]);
});

test.each([
    [1, 1],
    [1, 40],
    [300, 2],
])('a full mask keeps a picture of %i × %i px whole', async (width, height) => {
    const photo = bitmapOf(width, height, () => RED);
    const fullMask = { ...DISC_MASK, data: DISC_MASK.data.map(() => 255) };
    expect(await liftSubject(photo, {}, fullMask)).toEqual(photo);
});

test.each([
    ['a quarter turn and a flip', { 'transform.rot90': 1, 'transform.flipV': true }],
    ['a crop', { 'transform.crop': { x: 40, y: 20, width: 120, height: 90 } }],
    ['straightening', { 'transform.angle': 12, 'transform.keepWhole': true }],
])('the mask stays on the subject through %s', async (name, changes) => {
    const createBar = (color) => `<rect x="25" y="50" width="100" height="50" fill="${color}"/>`;
    const mask = await drawRoughMask(createBar('white'));
    const cutOut = await liftSubject(await drawPhoto(createBar('#dc1e1e')), changes, mask);
    const expected = await savedWith(await drawShapes(SIDE, SIDE, createBar('#dc1e1e')), changes);
    expect(difference(cutOut, expected).worstBlock).toBeLessThan(3);
});

test('trim crops to the subject', async () => {
    const trimmed = await liftSubject(await drawPhoto(), { 'trim.auto': true });
    for (const side of sizeOf(trimmed)) expect(Math.abs(side - 100)).toBeLessThanOrEqual(2);
});

test('an outline goes around the subject', async () => {
    const changes = { 'stylize.outline.on': true, 'stylize.outline.width': 10 };
    const sticker = await liftSubject(await drawPhoto(), changes);
    expect(pixelAt(sticker, 5, sticker.height / 2)).toEqual([255, 255, 255, 255]);
    expect(pixelAt(sticker, 5, 5)[3]).toBe(0);
});

test('backdrop blur smooths the background behind the sharp subject', async () => {
    const changes = { 'backdrop.blur.on': true, 'backdrop.blur.radius': 100 };
    const blurred = await liftSubject(await drawPhoto(), changes);
    expect(pixelAt(blurred, 100, 100)).toEqual(RED);
    expect(Math.abs(pixelAt(blurred, 27, 20)[2] - pixelAt(blurred, 33, 20)[2])).toBeLessThan(10);
});

test('a Protect stroke restores the whole hole that it touches, and no other', async () => {
    const mask = await drawRoughMask(
        '<circle cx="100" cy="100" r="90" fill="red"/><circle cx="60" cy="100" r="22"/><circle cx="140" cy="100" r="22"/>',
    );
    const photo = await drawPhoto(
        '<circle cx="100" cy="100" r="90" fill="red"/><g fill="white"><circle cx="60" cy="100" r="22"/><circle cx="140" cy="100" r="22"/></g>',
    );
    const strokes = [{ points: [60, 100], radius: 2 }];
    const cut = await liftSubject(photo, { 'bg.protectMask': strokes }, mask);
    expect([60, 140].map((x) => pixelAt(cut, x, 112)[3])).toEqual([255, 0]);
});
