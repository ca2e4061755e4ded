import fc from 'fast-check';
import anyPipeline from '../support/anyPipeline.js';
import { anyBitmap, SEEDED } from '../support/arbitraries.js';
import differenceAtScale from '../support/differenceAtScale.js';
import { createNodeEngine, pixelsOfPreview, requestFor } from '../support/nodeEngine.js';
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
    let savedCount = 0;
    await fc.assert(
        fc.asyncProperty(anyBitmap(), anyPipeline(pictures), async (bitmap, changes) => {
            const run = await openItem(bitmap, changes);
            try {
                await run('preview', { box, draftPixels: 30 });
                const announced = await run('preview', { box });
                const { bytes } = await run('exportPicture', { output: PNG });
                expect(sizeOf(await decodeWithSharp(bytes))).toEqual(sizeOf(announced));
                savedCount++;
            } catch (error) {
                if (!EXPLAINED_REFUSALS.includes(error.code)) throw error;
            }
        }),
        { ...SEEDED, numRuns: 80 },
    );
    expect(savedCount).toBeGreaterThan(40);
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
    const changes = await changesFor();
    const run = await openItem(await product(), changes);
    const box = { width: 384, height: 384 };
    const draft = await run('preview', { box, draftPixels: 400_000 });
    const final = await run('preview', { box });
    const saved = await decodeWithSharp((await run('exportPicture', { output: PNG })).bytes);

    for (const frame of [final, draft]) {
        const shown = await pixelsOfPreview(frame);
        const { overall, worstBlock } = await differenceAtScale(shown, saved);
        expect(overall).toBeLessThan(2);
        // A sticker's draft finds its tight crop on coarser pixels, and may lie one of them off.
        const isEstimate = frame === draft && changes['stylize.outline.on'];
        expect(worstBlock).toBeLessThan(isEstimate ? 16 : 8);
    }
});
