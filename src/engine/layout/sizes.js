import { scaledSize, scaleToFit } from '../geometry.js';

const wholeSide = (side) => Math.max(1, Math.round(side));

export const heightFor = (width, shape) => wholeSide((width * shape.height) / shape.width);

export const widthFor = (height, shape) => wholeSide((height * shape.width) / shape.height);

const hasShape = ({ width, height }, shape) =>
    height === heightFor(width, shape) || width === widthFor(height, shape);

/** `{ width: 16, height: 9 }` for '16:9'. */
export function shapeOfRatio(ratio) {
    const [width, height] = ratio.split(':').map(Number);
    return { width, height };
}

/** What Resize makes of a size. Locked, another shape fits inside the width and height. */
export function sizeAfterResize(size, { w, h, lock }) {
    const box = { width: w, height: h };
    return !lock || hasShape(box, size) ? box : scaledSize(size, scaleToFit(size, box));
}

/** What Canvas makes of a size. A ratio is reached by adding room, never by cutting more off. */
export function sizeAfterCanvas(size, { mode, w, h, ratio }) {
    const width = wholeSide(mode === 'rel' ? (size.width * w) / 100 : w);
    const height = wholeSide(mode === 'rel' ? (size.height * h) / 100 : h);
    const shape = ratio && shapeOfRatio(ratio);
    if (!shape || hasShape({ width, height }, shape)) return { width, height };
    return {
        width: Math.max(width, widthFor(height, shape)),
        height: Math.max(height, heightFor(width, shape)),
    };
}

const CENTER_CELL = 4;

/** The whole pixel at which a size starts when it is put in a cell of the 3×3 grid of an area. */
export const placeInCell = (size, area, cell) => ({
    x: Math.floor(((area.width - size.width) * (cell % 3)) / 2),
    y: Math.floor(((area.height - size.height) * Math.floor(cell / 3)) / 2),
});

/** Where a centered scene starts. A draft's size is an estimate, and rounding would double its error. */
export const centerScene = (scene, area) =>
    scene.exact
        ? placeInCell(scene, area, CENTER_CELL)
        : { x: (area.width - scene.width) / 2, y: (area.height - scene.height) / 2 };

/** As in CSS: 0° runs up and 90° to the right, and the far corners get the pure colors. */
export function gradientEnds({ width, height }, degrees) {
    const [across, up] = [Math.sin, Math.cos].map((part) => part((degrees * Math.PI) / 180));
    const length = Math.abs(width * across) + Math.abs(height * up);
    return [-length, length].map((along) => ({
        x: (width + along * across) / 2,
        y: (height - along * up) / 2,
    }));
}
