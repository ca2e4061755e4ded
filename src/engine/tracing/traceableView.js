import findBleedColor from '../cutLine/findBleedColor.js';
import stickerLayout from '../cutLine/stickerLayout.js';
import { translation } from '../geometry.js';
import { fillLayer, mapScene, sceneOf } from '../render/scene.js';
import renderTraceable from './renderTraceable.js';

/** The artwork that Vectorize works on; with a cut line, on the page that has room for it. */
export default async function traceableView(pipeline, job, options) {
    const scene = sceneOf(await renderTraceable(pipeline, job, options));
    const { cutLine } = pipeline.vectorize;
    if (!cutLine.on) return scene;
    const { page } = stickerLayout(scene, cutLine, pipeline.output);
    const pageScene = mapScene(scene, translation(-page.x, -page.y), page);
    const bleedColor = await findBleedColor(pipeline, job);
    if (!bleedColor) return pageScene;
    return { ...pageScene, layers: [fillLayer(page, [bleedColor]), ...pageScene.layers] };
}
