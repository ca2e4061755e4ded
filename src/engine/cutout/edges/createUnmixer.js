import { wordsOf } from '../../bitmap.js';
import { withAlpha, wordOf } from '../colorWords.js';
import createMixGauge from './createMixGauge.js';

// How far rounding to bytes can move a color.
const ROUNDING = 1.5;

/**
 * Gives `unmix(at, solid)`, which makes a pixel of the cut the solid color at the alpha that it
 * was mixed with. Up to `floorFor(contrast)` from the background a pixel is clear, and within
 * `grain` of the solid color it keeps its bytes.
 */
export default function createUnmixer({ source, cut, color, distance }, grain, floorFor) {
    const [red, green, blue] = color;
    const gauge = createMixGauge(color);
    const [from, to] = [wordsOf(source), wordsOf(cut)];

    return function unmix(at, solid) {
        const word = from[at];
        const { contrast, along } = gauge(word, solid);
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
        const rest = 1 - own - lent;
        const unmixed = wordOf(
            rest * red + own * (word & 255) + lent * (solid & 255),
            rest * green + own * ((word >> 8) & 255) + lent * ((solid >> 8) & 255),
            rest * blue + own * ((word >> 16) & 255) + lent * ((solid >> 16) & 255),
        );
        to[at] = withAlpha(unmixed, alpha * (word >>> 24));
    };
}
