import sharp from 'sharp';
import doubtOf from '../../src/state/batch/doubtOf.js';
import { changesOf, withoutSubject } from '../../src/state/presets/look.js';
import { createWatermarkLook, TEMPLATES } from '../../src/state/presets/templates.js';
import { runJob } from '../support/nodeEngine.js';
import { decodeWithSharp, drawShapes, pixelAt } from '../support/pictures.js';

const BACKGROUND = '<rect width="900" height="600" fill="#ccc"/>';
const PRODUCT = '<rect x="100" y="100" width="400" height="200" fill="red"/>';
// In the middle of the product, and of the background's color.
const LABEL = '<rect x="280" y="180" width="40" height="40" fill="#ccc"/>';
const DUST = '<rect x="850" y="550" width="2" height="2"/>';

async function exportWithLook(look, shapes) {
    const photo = await drawShapes(900, 600, BACKGROUND + shapes);
    const { output = { format: 'png' } } = look.pipeline;
    return (await runJob('exportPicture', photo, changesOf(look), { output })).bytes;
}

function exportWithTemplate(name, shapes = PRODUCT) {
    const look = TEMPLATES.find(({ template }) => template === name);
    return exportWithLook(withoutSubject(look), shapes);
}

async function measureContent(bytes) {
    const { info } = await sharp(bytes)
        .trim({ threshold: 30 })
        .raw()
        .toBuffer({ resolveWithObject: true });
    return info;
}

test.each([
    ['marketplace', { format: 'jpeg', width: 2000, height: 2000 }],
    ['transparent', { format: 'png', width: 400, height: 200 }],
    ['dieCut', { format: 'png', width: 448, height: 248 }],
    ['whatsApp', { format: 'webp', width: 512, height: 512, hasAlpha: true }],
    ['shirt', { format: 'png', width: 4500, height: 5400, density: 300 }],
])('the template %s gives %j', async (name, expected) => {
    expect(await sharp(await exportWithTemplate(name)).metadata()).toMatchObject(expected);
});

test('a marketplace subject fills 85% despite dust on the background', async () => {
    const subject = await measureContent(await exportWithTemplate('marketplace', PRODUCT + DUST));
    expect(subject.width / 2000).toBeCloseTo(0.85, 2);
    expect(subject.width / subject.height).toBeCloseTo(2, 1);
});

test("a product keeps an enclosed area of the background's color", async () => {
    const pixels = await decodeWithSharp(await exportWithTemplate('transparent', PRODUCT + LABEL));
    expect(pixelAt(pixels, 200, 100)).toEqual([204, 204, 204, 255]);
});

test('a kept area of a gray background is flagged', async () => {
    const photo = await drawShapes(900, 600, BACKGROUND + PRODUCT + LABEL);
    const changes = { 'bg.mode': 'auto', 'bg.keepEnclosed': true };
    const { facts } = await runJob('exportPicture', photo, changes, { output: { format: 'png' } });
    expect(doubtOf(facts)).toBe('filledHoles');
});

test('a WhatsApp sticker has no hole where the artwork matches the background', async () => {
    const pixels = await decodeWithSharp(await exportWithTemplate('whatsApp', PRODUCT + LABEL));
    expect(pixelAt(pixels, 256, 256)[3]).toBe(255);
});

test('the corner watermark has about the same type size for a short and a long text', async () => {
    const measureText = async (text) =>
        (await measureContent(await exportWithLook(createWatermarkLook(text), ''))).height;
    const ratio = (await measureText('Hat Hub')) / (await measureText('Hanna Holm Handmade Hats'));
    expect(Math.abs(ratio - 1)).toBeLessThan(0.25);
});

test.each(['black', 'gray', 'white'])('the corner watermark stands out on %s', async (fill) => {
    const backdrop = `<rect width="900" height="600" fill="${fill}"/>`;
    const bytes = await exportWithLook(createWatermarkLook('© Handmade Hats'), backdrop);
    const [{ min, max }] = (await sharp(bytes).stats()).channels;
    expect(max - min).toBeGreaterThan(100);
});
