import { chain, scaledSize, scaling, translation } from '../geometry.js';
import { getTightCrop } from '../layout/visibleRect.js';
import { mapScene } from '../render/scene.js';

/** Crops a draft where the full-size pass will, which may be between two draft pixels. */
export default function cropDraft(scene, pipeline) {
    const crop = scene.exact ? null : getTightCrop(scene, pipeline);
    if (!crop) return scene;
    const size = scaledSize(crop, 1);
    const toSize = scaling(size.width / crop.width, size.height / crop.height);
    return mapScene(scene, chain(translation(-crop.x, -crop.y), toSize), size);
}
