import { chain, scaling } from '../geometry.js';

/**
 * A scene is what the layout stages hand each other: `layers` for the raster service, bottom
 * first, on a canvas of `width` × `height` full-size pixels. Nothing is drawn until it is painted.
 * `placement`, `facts` and `exact` are as on artwork.
 */
export function sceneOf({ picture, width, height, placement, facts, exact }) {
    const matrix = scaling(width / picture.width, height / picture.height);
    return {
        width,
        height,
        placement,
        facts,
        exact,
        layers: [{ type: 'picture', picture, matrix }],
    };
}

/** The scene with all that it holds mapped onto a canvas of another size. */
export function mapScene(scene, matrix, { width, height }) {
    return {
        ...scene,
        width,
        height,
        placement: chain(scene.placement, matrix),
        layers: scene.layers.map((layer) => ({ ...layer, matrix: chain(layer.matrix, matrix) })),
    };
}
