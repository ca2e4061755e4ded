import { wordsOf } from '../bitmap.js';
import { IDENTITY, mapRect } from '../geometry.js';
import paint from './paint.js';
import { pictureLayer } from './scene.js';

const WHITE = '#FFFFFFFF';
const ROUNDING = 1e-6;

function isSolid({ type, picture, blur, color, colors = [color], opacity = 1, atop }) {
    if (opacity < 1 || atop || type === 'text') return false;
    return picture ? picture.opaque && !blur : colors.every((hex) => hex.endsWith('FF'));
}

function covers(layer, scene) {
    const { x, y, width, height } = mapRect(layer.matrix, layer.picture ?? layer);
    const gap = Math.max(x, y, scene.width - x - width, scene.height - y - height);
    const isUpright = layer.matrix[1] === 0 && layer.matrix[2] === 0;
    return isUpright && gap < ROUNDING;
}

function allOpaque(words, from, to) {
    let at = from;
    while (at < to && words[at] >> 24 === -1) at++;
    return at === to;
}

/** Whether any pixel of a bitmap is clear, or partly so. */
export async function hasClearPixel(bitmap, job) {
    if (bitmap.opaque) return false;
    const words = wordsOf(bitmap);
    let found = false;
    await job.inBands(bitmap, (top, bottom) => {
        found ||= !allOpaque(words, top * bitmap.width, bottom * bitmap.width);
    });
    return found;
}

/** The layers, or else the top row, answer for nearly every scene; only the rest are read whole. */
export async function hasTransparency(scene, job) {
    if (scene.layers.some((layer) => isSolid(layer) && covers(layer, scene))) return false;
    for (const height of [1, scene.height]) {
        const part = await paint(scene, job, {
            region: { x: 0, y: 0, width: scene.width, height },
        });
        if (await hasClearPixel(await job.pixelsOf(part), job)) return true;
    }
    return false;
}

export async function onWhite(scene, job) {
    const { width, height } = scene;
    // A layer that shows only on what is under it would show on the white too.
    const layers = scene.layers.some(({ atop }) => atop)
        ? [pictureLayer(await paint(scene, job), scene)]
        : scene.layers;
    const white = { type: 'fill', color: WHITE, width, height, matrix: IDENTITY };
    return { ...scene, layers: [white, ...layers] };
}
