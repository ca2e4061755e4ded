import { wordsOf } from '../../bitmap.js';
import { withAlpha, wordOf } from '../colorWords.js';
import measureMix from './measureMix.js';

// How far rounding to bytes can move a color.
const ROUNDING = 1.5;

/**
 * A pixel is clear up to `noise` from the background, or up to `minContrast` less the solid color's
 * contrast if that is more. Within `grain` of the solid color it keeps its bytes.
 */
export function createUnmixer({ source, cut, color, distance }, { noise, grain, minContrast = 0 }) {
    const [red, green, blue] = color;
    const [from, to] = [wordsOf(source), wordsOf(cut)];
    return { from, to, red, green, blue, distance, noise, grain, minContrast };
}

/** Makes a pixel of the cut the `solid` color at the alpha that it was mixed with. */
export default function unmixPixel(index, solid, unmixer) {
    const { from, to, red, green, blue, distance, noise, grain, minContrast } = unmixer;
    const word = from[index];
    const { contrast, along } = measureMix(word, solid, unmixer);
    const floor = Math.max(noise, minContrast - contrast);
    const ceiling = contrast - grain;
    if (ceiling <= distance || along >= ceiling - ROUNDING) {
        to[index] = to[index] >> 24 ? word : 0;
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
    to[index] = withAlpha(unmixed, alpha * (word >>> 24));
}
