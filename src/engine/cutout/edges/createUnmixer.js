import { wordsOf } from '../../bitmap.js';
import { wordOf } from '../colorWords.js';

// How far rounding to bytes can move a color.
const ROUNDING = 1.5;

/**
 * Gives `unmix(at, solid)`, which makes a pixel of the cut the solid color at the alpha that it
 * was mixed with. Up to `floorFor(contrast)` from the background a pixel is clear, and within
 * `grain` of the solid color it keeps its bytes.
 */
export default function createUnmixer({ source, cut, color, distance }, grain, floorFor) {
    const [red, green, blue] = color;
    const [from, to] = [wordsOf(source), wordsOf(cut)];

    return function unmix(at, solid) {
        const word = from[at];
        const r = (word & 255) - red;
        const g = ((word >> 8) & 255) - green;
        const b = ((word >> 16) & 255) - blue;
        const solidR = (solid & 255) - red;
        const solidG = ((solid >> 8) & 255) - green;
        const solidB = ((solid >> 16) & 255) - blue;
        const contrast = Math.sqrt(solidR * solidR + solidG * solidG + solidB * solidB);
        const along = (r * solidR + g * solidG + b * solidB) / contrast;
        const floor = floorFor(contrast);
        const ceiling = contrast - grain;
        if (ceiling <= distance || along >= ceiling - ROUNDING) {
            to[at] = to[at] >> 24 ? word : 0;
            return;
        }
        const alpha = (along - floor) / (ceiling - floor);
        // What the mix leaves unexplained is texture in a strong pixel and a fringe in a faint one.
        const own = alpha * alpha;
        const lent = 1 - (own * along) / contrast;
        to[at] =
            alpha * (word >>> 24) < 1
                ? 0
                : wordOf(
                      red + own * r + lent * solidR,
                      green + own * g + lent * solidG,
                      blue + own * b + lent * solidB,
                      alpha * (word >>> 24),
                  );
    };
}
