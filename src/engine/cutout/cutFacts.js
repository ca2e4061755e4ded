import meanBy from 'lodash/meanBy.js';
import { wordsOf } from '../bitmap.js';
import visibleBounds from '../masks/visibleBounds.js';
import { wordsNear } from './colorWords.js';

const SAMPLES_A_SIDE = 80;

/** The words of pixels spread evenly over a bitmap. */
function sampleOf(bitmap) {
    const words = wordsOf(bitmap);
    const [columns, rows] = [bitmap.width, bitmap.height].map((side) => {
        const length = Math.min(side, SAMPLES_A_SIDE);
        return Array.from({ length }, (unset, index) =>
            Math.floor(((index + 0.5) * side) / length),
        );
    });
    return rows.flatMap((y) => columns.map((x) => words[y * bitmap.width + x]));
}

/** About how much of the picture a cut keeps. It is 0 only where nothing at all is left. */
export async function keptShareOf(cut, job) {
    const share = meanBy(sampleOf(cut), (word) => word >>> 24) / 255;
    return share || ((await visibleBounds(cut, job)) ? 1 / (cut.width * cut.height) : 0);
}

/** Of what half the tolerance would keep, the share that half as much again would remove. */
export function toleranceSwingOf({ source, color, distance }) {
    const words = sampleOf(source).filter((word) => word >> 24);
    const [most, least] = [0.5, 1.5].map(
        (factor) => words.length - wordsNear(words, color, factor * distance).length,
    );
    return most && 1 - least / most;
}

/** The share of the cut's opaque pixels that are within `distance` of the background `color`. */
export function measureKeptBackground({ cut, color, distance }) {
    const words = sampleOf(cut).filter((word) => word >>> 24 === 255);
    return words.length && wordsNear(words, color, distance).length / words.length;
}
