import { translation } from '../geometry.js';
import { mapScene } from '../render/scene.js';

export default function margin(scene, { backdrop }) {
    const { t: top, r: right, b: bottom, l: left } = backdrop.margin;
    return mapScene(scene, translation(left, top), {
        width: left + scene.width + right,
        height: top + scene.height + bottom,
    });
}
