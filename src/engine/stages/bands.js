import { translation } from '../geometry.js';
import { centerScene } from '../layout/sizes.js';
import { mapLayer, mapScene } from '../render/scene.js';
import layOutBands from '../text/layOutBands.js';

export default async function bands(scene, { text, frame }, job) {
    const width = frame.on ? frame.w : scene.width;
    const [title, caption] = await layOutBands(text, width, job);
    const size = { width, height: title.height + scene.height + caption.height };
    const { x } = centerScene(scene, size);
    const between = mapScene(scene, translation(x, title.height), size);
    const below = translation(0, title.height + scene.height);
    const captionLayers = caption.layers.map((layer) => mapLayer(layer, below));
    return { ...between, layers: [...between.layers, ...title.layers, ...captionLayers] };
}
