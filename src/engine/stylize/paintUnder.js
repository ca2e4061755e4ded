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

/**
 * Paints a coat `{ mask, cover, dx, dy, rgba }` behind a bitmap, in place. `cover` is a mask of the
 * same size that holds the bitmap's alpha, and `origin` is where the bitmap lies on it.
 */
export default function paintUnder(bitmap, origin, { mask, cover, dx, dy, rgba }, job) {
    const [red, green, blue, alpha] = rgba;
    const tints = new Int32Array(256).map(
        (_, value) => red | (green << 8) | (blue << 16) | (Math.round((value * alpha) / 255) << 24),
    );
    const words = wordsOf(bitmap);
    const { data } = mask;
    const endOfCoat = createRunFinder(data);
    const endOfCover = createRunFinder(cover.data);
    const shift = dy * mask.width + dx;

    function paintBare(at, end, toBitmap) {
        while (at < end) {
            const value = data[at];
            if (value > 0 && value < 255) {
                words[toBitmap + at++] = tints[value];
                continue;
            }
            const start = at;
            at = endOfCoat(at, end);
            if (value > 0) words.fill(tints[value], toBitmap + start, toBitmap + at);
        }
    }

    function paintRow(y) {
        const first = (y + origin.y) * cover.width + origin.x;
        const toBitmap = y * bitmap.width - first;
        for (let at = first, end; at < first + bitmap.width; at = end) {
            end = endOfCover(at, first + bitmap.width);
            if (cover.data[at] === 0) paintBare(at - shift, end - shift, toBitmap + shift);
            else if (cover.data[at] < 255) {
                for (; at < end; at++) {
                    words[toBitmap + at] = over(words[toBitmap + at], tints[data[at - shift]]);
                }
            }
        }
    }

    return job.inBands(bitmap, (top, bottom) => {
        for (let y = top; y < bottom; y++) paintRow(y);
    });
}
