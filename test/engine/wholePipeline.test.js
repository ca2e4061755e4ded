import fc from 'fast-check';
import anyPipeline from '../support/anyPipeline.js';
import { anyBitmap, SEEDED } from '../support/arbitraries.js';
import differenceAtScale from '../support/differenceAtScale.js';
import {
    createNodeEngine,
    pipelineWith,
    pixelsOfPreview,
    requestFor,
} from '../support/nodeEngine.js';
import { decodeWithSharp, drawShapes, pngOf, sizeOf } from '../support/pictures.js';

const PNG = { format: 'png' };
const EXPLAINED_REFUSALS = ['frameTooSmall', 'save.empty'];

const product = () =>
    drawShapes(
        1200,
        900,
        `<rect width="1200" height="900" fill="#39c"/><path d="M0 200H1200M300 0V900" stroke="#4ad" stroke-width="40"/>
        <ellipse cx="560" cy="470" rx="400" ry="300" fill="gold"/><circle cx="480" cy="400" r="90" fill="#39c"/>
        <path d="M700 90L1080 300L720 420Z" fill="crimson"/>`,
    );
const logo = async (width, height) =>
    pngOf(
        await drawShapes(
            width,
            height,
            '<ellipse cx="50%" cy="50%" rx="60%" ry="45%" fill="indigo"/>',
        ),
    );

/** An open item, as in the Editor: `run(job, request)` shares one cache. */
async function openItem(picture, changes) {
    const engine = createNodeEngine();
    const request = await requestFor(picture, changes);
    engine.open(request.id);
    return (name, more) => engine.run(name, { ...request, ...more });
}

test('any pipeline on any picture from 1×1 up saves at the size that the preview announced', async () => {
    const pictures = [await logo(1, 1), await logo(40, 9)];
    const box = { width: 24, height: 24 };
    await fc.assert(
        fc.asyncProperty(anyBitmap(), anyPipeline(pictures), async (bitmap, changes) => {
            const run = await openItem(bitmap, changes);
            try {
                await run('preview', { box, draftPixels: 30 });
                const announced = await run('preview', { box });
                const { bytes } = await run('exportPicture', { output: PNG });
                expect(sizeOf(await decodeWithSharp(bytes))).toEqual(sizeOf(announced));
            } catch (error) {
                if (!EXPLAINED_REFUSALS.includes(error.code)) throw error;
                // A refused pipeline does not count toward numRuns.
                fc.pre(false);
            }
        }),
        { ...SEEDED, numRuns: 50 },
    );
});

const CUT = { 'bg.mode': 'auto', 'trim.auto': true };
const STICKER = {
    ...CUT,
    'stylize.outline.on': true,
    'stylize.outline.width': 30,
    'stylize.shadow.on': true,
};
const WORDS = {
    'text.title.text': 'Fresh lemons',
    'text.caption.text': 'Picked today',
    'text.watermark.text': '© Grove',
};

test.each([
    ['a sticker', () => STICKER],
    [
        'a straightened photo with corners',
        () => ({ 'transform.angle': 7, 'stylize.corners.on': true }),
    ],
    [
        'bands on a gradient',
        () => ({ ...CUT, ...WORDS, 'backdrop.fill': 'gradient', 'backdrop.margin.l': 90 }),
    ],
    ['a blurred background', () => ({ 'bg.mode': 'auto', 'backdrop.blur.on': true })],
    [
        'a blurred picture fill',
        async () => ({
            ...CUT,
            'backdrop.fill': 'image',
            'backdrop.imageUri': await logo(700, 900),
            'backdrop.blur.on': true,
        }),
    ],
    [
        'a framed sticker',
        () => ({ ...STICKER, ...WORDS, frame: { on: true, w: 1024, h: 1024, fillPct: 85 } }),
    ],
    [
        'a stretch on a larger canvas',
        () => ({
            ...WORDS,
            'resize.on': true,
            'resize.lock': false,
            'resize.w': 700,
            'canvas.on': true,
            'canvas.w': 130,
        }),
    ],
    [
        'a tiled logo',
        async () => ({
            'text.watermark.kind': 'image',
            'text.watermark.imageUri': await logo(900, 500),
            'text.watermark.tiled': true,
        }),
    ],
])('draft and final preview of %s match the saved file', async (name, changesFor) => {
    const run = await openItem(await product(), await changesFor());
    const box = { width: 384, height: 384 };
    const draft = await run('preview', { box, draftPixels: 400_000 });
    const final = await run('preview', { box });
    const saved = await decodeWithSharp((await run('exportPicture', { output: PNG })).bytes);

    for (const frame of [final, draft]) {
        const shown = await pixelsOfPreview(frame);
        const { overall, worstBlock } = await differenceAtScale(shown, saved);
        expect(overall).toBeLessThan(2);
        expect(worstBlock).toBeLessThan(8);
    }
});

describe('a draft at a tenth of the scale has the final size within 1 px', () => {
    const box = { width: 100, height: 100 };

    async function getSizeError(shapes, changes) {
        const picture = await drawShapes(
            800,
            600,
            `<rect width="800" height="600" fill="white"/>${shapes}`,
        );
        const run = await openItem(picture, { 'bg.mode': 'auto' });
        await run('preview', { box });
        const pipeline = pipelineWith({ 'bg.mode': 'auto', ...changes });
        const draft = await run('preview', { box, pipeline, draftPixels: 5000 });
        const final = await run('preview', { box, pipeline });
        return Math.max(Math.abs(draft.width - final.width), Math.abs(draft.height - final.height));
    }

    const BLOCK = '<rect x="103" y="107" width="301" height="203"/>';

    test.each([3, 14, 50])('with an outline of %d px', async (width) => {
        const outline = { 'stylize.outline.on': true, 'stylize.outline.width': width };
        expect(await getSizeError(BLOCK, outline)).toBeLessThanOrEqual(1);
    });

    test('with a shadow', async () => {
        expect(await getSizeError(BLOCK, { 'stylize.shadow.on': true })).toBeLessThanOrEqual(1);
    });

    test('when trimmed around a speck that is too small for it to show', async () => {
        const speck = '<rect x="700" y="500" width="1" height="1" fill="silver"/>';
        expect(await getSizeError(BLOCK + speck, { 'trim.auto': true })).toBeLessThanOrEqual(1);
    });
});
