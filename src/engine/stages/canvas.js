import { translation } from '../geometry.js';
import { CENTER_CELL, placeInCell, sizeAfterCanvas } from '../layout/sizes.js';
import { mapScene } from '../render/scene.js';

function onCanvas(scene, size, cell) {
    const { x, y } = placeInCell(scene, size, cell);
    return mapScene(scene, translation(x, y), size);
}

/** Adjust Canvas, or the frame that takes its place. */
export default function canvas(scene, { frame, canvas: settings }) {
    if (frame.on) return onCanvas(scene, { width: frame.w, height: frame.h }, CENTER_CELL);
    return settings.on ? onCanvas(scene, sizeAfterCanvas(scene, settings), settings.origin) : scene;
}
