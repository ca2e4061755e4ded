import minBy from 'lodash/minBy.js';
import times from 'lodash/times.js';
import { wordsOf } from '../bitmap.js';
import { colorOfWord, squaredDistance } from '../cutout/colorWords.js';

const SAMPLES = 64;
const NOISE = 16;

const isLike = (word, color) => squaredDistance(word, ...color) <= NOISE ** 2;

/** The color of a line of `length` pixels, `step` apart, or null if it has more than one. */
function evenColor(words, first, step, length) {
    const color = colorOfWord(words[first]);
    for (let sample = 1; sample <= SAMPLES; sample++) {
        const word = words[first + Math.floor(((length - 1) * sample) / SAMPLES) * step];
        if (!isLike(word, color)) return null;
    }
    return color;
}

/** Bands of even lines that have an uneven line on either side. */
function guttersAmong(lines) {
    const gutters = [];
    let lastUneven = null;
    lines.forEach((color, at) => {
        if (color) return;
        if (lastUneven !== null && at > lastUneven + 1) {
            gutters.push({ color: lines[(lastUneven + at) >> 1], breadth: at - lastUneven });
        }
        lastUneven = at;
    });
    return gutters;
}

/** The color between the pictures of a collage that has no margin to show it, if there is one. */
export default function gutterColor(bitmap) {
    const { width, height } = bitmap;
    const words = wordsOf(bitmap);
    const rows = times(height, (y) => evenColor(words, y * width, 1, width));
    const columns = times(width, (x) => evenColor(words, x, width, height));
    return minBy([rows, columns].flatMap(guttersAmong), 'breadth')?.color;
}
