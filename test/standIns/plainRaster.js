import { createBitmap, wordsOf } from '../../src/engine/bitmap.js';
import { invert } from '../../src/engine/geometry.js';

function copyNearest(target, { picture, matrix }) {
    const [a, b, c, d, e, f] = invert(matrix);
    const [from, to] = [wordsOf(picture), wordsOf(target)];
    const { width, height } = picture;
    for (let y = 0.5, at = 0; y < target.height; y++) {
        for (let x = 0.5; x < target.width; x++, at++) {
            const column = Math.floor(a * x + c * y + e);
            const row = Math.floor(b * x + d * y + f);
            if (column >= 0 && row >= 0 && column < width && row < height)
                to[at] = from[row * width + column];
        }
    }
}

/**
 * The least raster service, for a runtime with no library at all. Every file opens as the one
 * bitmap, pictures are drawn without filtering or blending, and a preview's `uri` is its bitmap.
 */
export default function plainRaster(bitmap) {
    return {
        decode: async () => bitmap,
        async draw({ width, height, opaque, layers }) {
            const target = createBitmap(width, height);
            layers.filter(({ picture }) => picture).forEach((layer) => copyNearest(target, layer));
            return { ...target, opaque };
        },
        present: async (picture) => picture,
    };
}
