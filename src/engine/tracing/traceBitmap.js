import { cropBitmap } from '../bitmap.js';
import fitOutline from './curves/fitOutline.js';
import precisionFor from './curves/precisionFor.js';
import createContourFinder from './layers/createContourFinder.js';
import labelPixels from './layers/labelPixels.js';
import { edgePixels, MARGIN } from './layers/pixelLists.js';
import removeSpecks from './layers/removeSpecks.js';
import stackLayers, { BELOW, OWN } from './layers/stackLayers.js';

const BLACK = 0xff000000;

// In pixels, at no smoothing and at the most.
const FINEST_TOLERANCE = 0.1;
const COARSEST_TOLERANCE = 2.4;

// Noise makes specks, and makes a third color on an edge less believable.
const CLEAN = { leastArea: 2, doubtCost: 12, leastTolerance: 0 };
const NOISY = { leastArea: 10, doubtCost: 24, leastTolerance: 0.15 };

/**
 * Traces a bitmap in the colors of a palette, or all of them as one `isSilhouette`. Gives layers
 * `{ word, outlines }` from the bottom up, to be filled by the nonzero rule.
 */
export default async function traceBitmap(source, palette, options, job) {
    const { smoothing, isSilhouette, isClean } = options;
    const rules = isClean ? CLEAN : NOISY;
    const tolerance =
        rules.leastTolerance +
        FINEST_TOLERANCE * (COARSEST_TOLERANCE / FINEST_TOLERANCE) ** (smoothing / 100);

    const [width, height] = [source.width + 2 * MARGIN, source.height + 2 * MARGIN];
    const bitmap = await cropBitmap(source, { x: -MARGIN, y: -MARGIN, width, height }, job);
    const labels = await labelPixels(bitmap, palette, rules.doubtCost, job);
    await removeSpecks(labels, palette.length, rules.leastArea + (4 * tolerance) ** 2, job);
    const edges = await edgePixels(labels, job);
    const stack = isSilhouette
        ? [
              {
                  word: BLACK,
                  roles: Uint8Array.from(palette, ({ isGround }) => (isGround ? BELOW : OWN)),
              },
          ]
        : await stackLayers(labels, edges, palette, job);

    const contoursOf = createContourFinder(bitmap, labels, edges, palette, job);
    const layers = [];
    for (const { word, roles } of stack) {
        const outlines = [];
        for (const contour of await contoursOf(roles)) {
            const outline = await fitOutline(contour, precisionFor(contour, tolerance), job);
            if (outline) outlines.push(outline);
        }
        if (outlines.length > 0) layers.push({ word, outlines });
    }
    return layers;
}
