import { wordsOf } from '../bitmap.js';
import paint from './paint.js';
import { fillLayer, isCovered } from './scene.js';

const WHITE = '#FFFFFFFF';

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
    if (isCovered(scene)) return false;
    for (const height of [1, scene.height]) {
        const part = await paint(scene, job, {
            region: { x: 0, y: 0, width: scene.width, height },
        });
        if (await hasClearPixel(await job.pixelsOf(part), job)) return true;
    }
    return false;
}

export const onWhite = (scene) => ({
    ...scene,
    layers: [fillLayer(scene, [WHITE]), ...scene.layers],
});
