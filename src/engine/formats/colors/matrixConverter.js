import clamp from 'lodash/clamp.js';
import { wordsOf } from '../../bitmap.js';
import { SAME_PRIMARIES } from './codedColorSpace.js';
import { FULL_LIGHT, levelsOfLight } from './srgb.js';

const WEIGHT_BITS = 14;
// The many profiles that call themselves sRGB differ from each other by about this much.
const SAME_WEIGHT = 0.004;

const lightTableOf = (curve) =>
    new Uint16Array(256).map((_, level) => clamp(curve(level / 255), 0, 1) * FULL_LIGHT + 0.5);

function isSrgb(lights, matrix) {
    const [levels, identity] = [levelsOfLight(), SAME_PRIMARIES.flat()];
    return (
        matrix.flat().every((weight, at) => Math.abs(weight - identity[at]) < SAME_WEIGHT) &&
        lights.every((table) => table.every((light, level) => Math.abs(levels[light] - level) <= 1))
    );
}

function convert(words, [reds, greens, blues], weights, levels) {
    const [rr, rg, rb, gr, gg, gb, br, bg, bb] = weights;
    const most = levels.length - 1;
    for (let at = 0; at < words.length; at++) {
        const pixel = words[at];
        const r = reds[pixel & 255];
        const g = greens[(pixel >> 8) & 255];
        const b = blues[(pixel >> 16) & 255];
        const red = (rr * r + rg * g + rb * b) >> WEIGHT_BITS;
        const green = (gr * r + gg * g + gb * b) >> WEIGHT_BITS;
        const blue = (br * r + bg * g + bb * b) >> WEIGHT_BITS;
        words[at] =
            (red < 0 ? 0 : red > most ? 255 : levels[red]) |
            ((green < 0 ? 0 : green > most ? 255 : levels[green]) << 8) |
            ((blue < 0 ? 0 : blue > most ? 255 : levels[blue]) << 16) |
            (pixel & 0xff000000);
    }
}

/** A function that turns pixels of a color space into sRGB in place; null if they already are. */
export default function matrixConverter({ curves, matrix }) {
    const lights = curves.map(lightTableOf);
    if (isSrgb(lights, matrix)) return null;
    const weights = Int32Array.from(matrix.flat(), (weight) =>
        Math.round(weight * 2 ** WEIGHT_BITS),
    );
    return (data) => convert(wordsOf({ data }), lights, weights, levelsOfLight());
}
