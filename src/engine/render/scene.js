import { chain, IDENTITY, mapRect, scaling, translation } from '../geometry.js';

const ROUNDING = 1e-6;

/**
 * A scene is what the layout stages hand each other: `layers` for the raster service, bottom
 * first, on a canvas of `width` × `height` full-size pixels. Nothing is drawn until it is painted.
 * `placement`, `facts` and `exact` are as on artwork.
 *
 * A layer has a `matrix`, may have an `opacity`, and with `atop` shows only on what is there.
 * - `picture`: `{ picture, smooth, quick, blur }`: `quick` allows a cheaper filter, `blur` is a sigma.
 * - `fill`: `{ color, width, height }`.
 * - `gradient`: `{ colors, from, to, width, height }`.
 * - `text`: `{ text, fonts, size, color }`, one line from the left end of its baseline.
 */
export function sceneOf({ picture, width, height, placement, facts, exact }) {
    return {
        width,
        height,
        placement,
        facts,
        exact,
        layers: [pictureLayer(picture, { width, height })],
    };
}

/** A picture stretched over a rectangle. */
export const pictureLayer = (picture, { x = 0, y = 0, width, height }) => ({
    type: 'picture',
    picture,
    matrix: chain(scaling(width / picture.width, height / picture.height), translation(x, y)),
});

/** One color over a whole canvas, or a gradient of two that runs between two `ends`. */
export const fillLayer = ({ width, height }, colors, ends) => ({
    ...(ends
        ? { type: 'gradient', colors, from: ends[0], to: ends[1] }
        : { type: 'fill', color: colors[0] }),
    width,
    height,
    matrix: IDENTITY,
    opaque: colors.every((color) => color.endsWith('FF')),
});

export const mapLayer = (layer, matrix) => ({ ...layer, matrix: chain(layer.matrix, matrix) });

/** The scene with all that it holds mapped onto a canvas of another size. */
export function mapScene(scene, matrix, { width, height }) {
    return {
        ...scene,
        width,
        height,
        placement: chain(scene.placement, matrix),
        layers: scene.layers.map((layer) => mapLayer(layer, matrix)),
    };
}

function hidesAll(layer, canvas) {
    const { picture: area = layer, opacity = 1, matrix } = layer;
    if (!area.opaque || opacity < 1 || matrix[1] !== 0) return false;
    const { x, y, width, height } = mapRect(matrix, area);
    return Math.max(x, y, canvas.width - x - width, canvas.height - y - height) < ROUNDING;
}

/** Whether one opaque layer is known to cover the whole canvas. */
export const isCovered = (scene) => scene.layers.some((layer) => hidesAll(layer, scene));
