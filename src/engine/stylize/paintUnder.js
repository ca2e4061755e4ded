import { wordsOf } from '../bitmap.js';
import { createRunFinder } from '../masks/byteMask.js';

function over(top, under) {
    const showing = ((under >>> 24) * (255 - (top >>> 24))) / 255;
    const alpha = (top >>> 24) + showing;
    let word = (alpha + 0.5) << 24;
    for (let shift = 0; shift < 24; shift += 8) {
        const own = (top >> shift) & 255;
        word |= (own + ((((under >> shift) & 255) - own) * showing) / alpha + 0.5) << shift;
    }
    return word;
}

function paintUncovered({ words, tints, coat, endOfCoat }, index, end, toBitmap) {
    while (index < end) {
        const value = coat[index];
        if (value > 0 && value < 255) {
            words[toBitmap + index++] = tints[value];
            continue;
        }
        const start = index;
        index = endOfCoat(index, end);
        if (value > 0) words.fill(tints[value], toBitmap + start, toBitmap + index);
    }
}

/** Paints row `y` of the bitmap, which starts at index `first` of the cover. */
function paintRow(painter, y, first) {
    const { width, words, tints, coat, cover, endOfCover, shift } = painter;
    const toBitmap = y * width - first;
    for (let index = first, end; index < first + width; index = end) {
        end = endOfCover(index, first + width);
        if (cover[index] === 0)
            paintUncovered(painter, index - shift, end - shift, toBitmap + shift);
        else if (cover[index] < 255) {
            for (; index < end; index++) {
                words[toBitmap + index] = over(words[toBitmap + index], tints[coat[index - shift]]);
            }
        }
    }
}

/**
 * Paints a coat `{ mask, cover, dx, dy, rgba }` behind a bitmap, in place. `cover` is a mask of the
 * same size that holds the bitmap's alpha, and `origin` is where the bitmap lies on it.
 */
export default function paintUnder(bitmap, origin, { mask, cover, dx, dy, rgba }, job) {
    const [red, green, blue, alpha] = rgba;
    const tints = new Int32Array(256).map(
        (_, value) => red | (green << 8) | (blue << 16) | (Math.round((value * alpha) / 255) << 24),
    );
    const painter = {
        words: wordsOf(bitmap),
        width: bitmap.width,
        tints,
        coat: mask.data,
        cover: cover.data,
        endOfCoat: createRunFinder(mask.data),
        endOfCover: createRunFinder(cover.data),
        shift: (dy * mask.width + dx) | 0,
    };
    return job.inBands(bitmap, (top, bottom) => {
        for (let y = top; y < bottom; y++) {
            paintRow(painter, y, ((y + origin.y) * cover.width + origin.x) | 0);
        }
    });
}
