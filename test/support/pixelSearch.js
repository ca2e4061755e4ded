import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import { pixelAt } from './pictures.js';

export const isVisible = (pixel) => pixel[3] > 0;

export const isMostly = (channel) => (pixel) =>
    pixel[3] > 127 && [0, 1, 2].every((other) => pixel[other] > 127 === (other === channel));

/** Each `{ x, y, pixel }` of a bitmap for which `holds(pixel, x, y)`. */
export function pixelsWhere(bitmap, holds) {
    const found = [];
    for (let y = 0; y < bitmap.height; y++) {
        for (let x = 0; x < bitmap.width; x++) {
            const pixel = pixelAt(bitmap, x, y);
            if (holds(pixel, x, y)) found.push({ x, y, pixel });
        }
    }
    return found;
}

export function boundsWhere(bitmap, holds) {
    const found = pixelsWhere(bitmap, holds);
    const [x, y] = [minBy(found, 'x').x, found[0].y];
    return { x, y, width: maxBy(found, 'x').x + 1 - x, height: found.at(-1).y + 1 - y };
}
