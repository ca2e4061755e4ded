import { wordsOf } from '../bitmap.js';
import { hexToRgba } from '../color.js';
import { withAlpha } from '../cutout/colorWords.js';
import { openedToPicture } from '../cutout/readBorder.js';
import { chain, invert, translation } from '../geometry.js';
import { measureVisibleRect } from '../layout/visibleRect.js';
import { createMask } from '../masks/byteMask.js';
import { fillRuns } from '../masks/runs.js';

/**
 * Clears a tile's neighbors. `split.piece` holds their runs as they were found, with the
 * `placement` that leads there from the opened picture, so they stay cleared when the tile turns.
 */
export default {
    name: 'split',

    async apply(artwork, { bg, split }, job) {
        const { neighbors, placement, color } = split.piece;
        const { width, height, data: isNeighbor } = createMask(neighbors.width, neighbors.height);
        await fillRuns(neighbors, isNeighbor, 1, job);

        const [ground] = wordsOf({ data: Uint8Array.from(hexToRgba(color)) });
        const cleared = bg.mode === 'off' ? ground : 0;
        const toOpened = invert(openedToPicture(artwork));
        const [a, b, c, d, e, f] = chain(translation(0.5, 0.5), toOpened, placement);
        const picture = await job.copyOf(artwork.picture);
        const words = wordsOf(picture);
        await job.inBands(picture, (top, bottom) => {
            for (let y = top; y < bottom; y++) {
                for (let x = 0, at = y * picture.width; x < picture.width; x++, at++) {
                    const column = a * x + c * y + e;
                    const row = b * x + d * y + f;
                    const isOutside = column < 0 || row < 0 || column >= width || row >= height;
                    if (isOutside || isNeighbor[(row | 0) * width + (column | 0)]) {
                        // A pixel that the Remove brush has cleared stays clear.
                        words[at] = withAlpha(cleared, Math.min(cleared >>> 24, words[at] >>> 24));
                    }
                }
            }
        });
        return measureVisibleRect({ ...artwork, picture }, job);
    },
};
