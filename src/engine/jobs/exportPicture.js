import paint from '../render/paint.js';
import renderScene from '../render/renderScene.js';

/** The finished file of an item. */
export default async function exportPicture({ pipeline, output }, job) {
    const scene = await renderScene(pipeline, job);
    const bytes = await job.raster.encode(await paint(scene, job), output);
    return { bytes, format: output.format, width: scene.width, height: scene.height };
}
