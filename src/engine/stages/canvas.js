import { translation } from '../geometry.js';
import { centerScene, placeInCell, sizeAfterCanvas } from '../layout/sizes.js';
import { mapScene } from '../render/scene.js';

/** Adjust Canvas, or the frame that takes its place. */
export default function canvas(scene, { frame, canvas: settings }) {
    if (!frame.on && !settings.on) return scene;
    const size = frame.on ? { width: frame.w, height: frame.h } : sizeAfterCanvas(scene, settings);
    const { x, y } = frame.on
        ? centerScene(scene, size)
        : placeInCell(scene, size, settings.origin);
    return mapScene(scene, translation(x, y), size);
}
