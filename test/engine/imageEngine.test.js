import nodeRaster from '../standIns/nodeRaster.js';
import {
    createNodeEngine,
    NODE_LIMITS,
    pipelineWith,
    pixelsOfPreview,
    requestFor,
} from '../support/nodeEngine.js';
import { bitmapOf, pixelAt, sizeOf } from '../support/pictures.js';

const picture = bitmapOf(120, 80, (x, y) => [x * 2, y * 3, (x * y) % 256]);
const box = { width: 60, height: 60 };

async function setUp(device) {
    const raster = { ...nodeRaster };
    const [decode, draw, release] = ['decode', 'draw', 'release'].map((name) =>
        jest.spyOn(raster, name),
    );
    const engine = createNodeEngine({ raster, ...device });
    const request = { ...(await requestFor(picture)), box };
    const preview = (changes, extra, options) =>
        engine.run('preview', { ...request, pipeline: pipelineWith(changes), ...extra }, options);
    const picturesHeld = () => draw.mock.calls.length - release.mock.calls.length;
    engine.open(request.id);
    return { preview, decode, picturesHeld, close: () => engine.close(request.id) };
}

test('an open item is decoded once, and closing it releases every picture', async () => {
    const { preview, decode, picturesHeld, close } = await setUp();
    for (let angle = 1; angle <= 6; angle++) await preview({ 'transform.angle': angle });
    expect(decode).toHaveBeenCalledTimes(1);
    expect(picturesHeld()).toBe(2);
    await close();
    expect(picturesHeld()).toBe(0);
});

test('over its budget, the cache keeps only what the last job used', async () => {
    const { preview, decode, picturesHeld } = await setUp({
        limits: { ...NODE_LIMITS, cacheBytes: 1 },
    });
    for (let angle = 1; angle <= 3; angle++) await preview({ 'transform.angle': angle });
    expect(decode).toHaveBeenCalledTimes(1);
    expect(picturesHeld()).toBe(1);
});

test('a draft is exact once the full-size pass has run', async () => {
    const { preview } = await setUp();
    const changes = { 'transform.angle': 5 };
    expect((await preview(changes, { draftPixels: 600 })).exact).toBe(false);
    await preview(changes);
    expect((await preview(changes, { draftPixels: 600 })).exact).toBe(true);
});

test('a close-up shows true pixels with hard edges', async () => {
    const { preview } = await setUp();
    const region = { x: 50, y: 20, width: 10, height: 10 };
    const shown = await pixelsOfPreview(await preview({}, { region }));
    expect(sizeOf(shown)).toEqual([60, 60]);
    expect(shown).toEqual(bitmapOf(60, 60, (x, y) => pixelAt(picture, 50 + x / 6, 20 + y / 6)));
});

test('a job reports progress, stops when canceled, and leaves the engine usable', async () => {
    const { preview } = await setUp();
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    const changes = { 'transform.rot90': 1 };
    await expect(preview(changes, {}, options)).rejects.toMatchObject({ code: 'canceled' });
    expect(sizeOf(await preview(changes))).toEqual([80, 120]);
});
