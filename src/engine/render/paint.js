import { cropBitmap, isBitmap } from '../bitmap.js';
import {
    chain,
    invert,
    isWholePixelShift,
    mapRect,
    pixelsTouched,
    rectOf,
    scaledSize,
    scaling,
    translation,
} from '../geometry.js';
import { isCovered, mapScene } from './scene.js';

// Resampling reads a few pixels past the edge of what it draws.
const FILTER_REACH = 8;

/** Handing a bitmap to the raster service copies it, so a close-up hands over only its part. */
async function visiblePart(layer, canvas, job) {
    if (!layer.picture || !isBitmap(layer.picture)) return [layer];
    const { picture, matrix } = layer;
    const part = pixelsTouched(mapRect(invert(matrix), canvas), picture, FILTER_REACH);
    const share = (part.width * part.height) / (picture.width * picture.height);
    if (share === 0) return [];
    if (share > 0.5) return [layer];
    return [
        {
            ...layer,
            picture: await cropBitmap(picture, part, job),
            matrix: chain(translation(part.x, part.y), matrix),
        },
    ];
}

/** Draws a region of a scene at a scale. */
export default async function paint(scene, job, { scale = 1, region = rectOf(scene) } = {}) {
    const size = scaledSize(region, scale);
    const toCanvas = chain(
        translation(-region.x, -region.y),
        scaling(size.width / region.width, size.height / region.height),
    );
    const { layers } = mapScene(scene, toCanvas, size);

    // Compositing rounds the colors of half-clear pixels, so a mere move is done on the bytes.
    const [{ picture, matrix }] = layers;
    if (layers.length === 1 && isWholePixelShift(matrix)) {
        const [x, y] = [-matrix[4], -matrix[5]];
        if (!x && !y && size.width === picture.width && size.height === picture.height) {
            return picture;
        }
        if (isBitmap(picture)) return cropBitmap(picture, { x, y, ...size }, job);
    }

    const visible = [];
    for (const layer of layers) visible.push(...(await visiblePart(layer, size, job)));
    const opaque = isCovered({ ...size, layers });
    return job.raster.draw({ ...size, opaque, layers: visible });
}
