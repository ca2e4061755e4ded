import raster from '../../../src/api/raster/raster';
import createImageEngine from '../../../src/engine/createImageEngine.js';
import { DEFAULT_PIPELINE, withChanges } from '../../../src/engine/pipeline.js';

// Calls on whichever raster service the platform has. Only plain data goes in and comes out, so
// that they can also be made inside a browser.

const engine = createImageEngine({
    raster,
    readBytes: async (source) => new Uint8Array(source),
    pause: async () => {},
    limits: { pixels: 1e8, draftPixels: 160_000, cacheBytes: 1e8 },
});

/** The file that a source is saved as, with changes to the pipeline. */
export async function save(source, changes = {}, output = { format: 'png' }) {
    const pipeline = withChanges(DEFAULT_PIPELINE, changes);
    return (await engine.run('exportPicture', { id: 'item', source, pipeline, output })).bytes;
}

export async function draw(drawing) {
    for (const font of drawing.layers.flatMap(({ fonts = [] }) => fonts))
        await raster.loadFont(font);
    const picture = await raster.draw(drawing);
    return raster.read(picture).finally(() => raster.release(picture));
}

export async function measure(line) {
    for (const font of line.fonts) await raster.loadFont(font);
    return { ...raster.measureText(line) };
}
