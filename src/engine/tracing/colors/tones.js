import { lumaOf } from '../../cutout/colorWords.js';

// A tone is a premultiplied color in a space where blends lie on straight lines. Lightness counts
// most, since JPEG keeps it sharp and smears the rest; no opaque color is near to clear.
const BLUE_WEIGHT = 0.5;
const RED_WEIGHT = 0.65;
const ALPHA_WEIGHT = 1.5;

export const OPAQUE = 255 << 24;

/** A pixel's tone. Loops hand in one `tone` to write over, which spares the collector. */
export function toneOf(word, tone = { light: 0, blue: 0, red: 0, alpha: 0 }) {
    const alpha = (word >>> 24) / 255;
    tone.light = lumaOf(word) * alpha;
    tone.blue = (((word >> 16) & 255) * alpha - tone.light) * BLUE_WEIGHT;
    tone.red = ((word & 255) * alpha - tone.light) * RED_WEIGHT;
    tone.alpha = (word >>> 24) * ALPHA_WEIGHT;
    return tone;
}

/** The same without premultiplying: a half-clear white is still white. */
export function solidToneOf(word, reused) {
    const tone = toneOf(word | OPAQUE, reused);
    tone.alpha = (word >>> 24) * ALPHA_WEIGHT;
    return tone;
}

/** The dot product of the ways from `origin` to two tones. */
export const agreement = (origin, a, b) =>
    (a.light - origin.light) * (b.light - origin.light) +
    (a.blue - origin.blue) * (b.blue - origin.blue) +
    (a.red - origin.red) * (b.red - origin.red) +
    (a.alpha - origin.alpha) * (b.alpha - origin.alpha);

export const toneDistance = (a, b) => Math.sqrt(agreement(a, b, b));

/** How much of a blend of two tones is the `first`, from 0 to 1. */
export function shareOf(tone, first, second) {
    const share =
        first.alpha === 0 || second.alpha === 0
            ? (tone.alpha - second.alpha) / (first.alpha - second.alpha)
            : agreement(second, tone, first) / agreement(second, first, first);
    return share > 0 ? Math.min(1, share) : 0;
}

/** How far a tone is from being a blend of two others. */
export function distanceToBlend(tone, first, second) {
    const share = shareOf(tone, first, second);
    const squared =
        agreement(second, tone, tone) -
        2 * share * agreement(second, tone, first) +
        share * share * agreement(second, first, first);
    return Math.sqrt(Math.max(0, squared));
}

/** The largest difference between two pixels in any channel. */
export function stepBetween(a, b) {
    if (a === b) return 0;
    const color = Math.max(
        Math.abs((a & 255) - (b & 255)),
        Math.abs(((a >> 8) & 255) - ((b >> 8) & 255)),
        Math.abs(((a >> 16) & 255) - ((b >> 16) & 255)),
    );
    return Math.max(
        (color * Math.min(a >>> 24, b >>> 24)) / 255,
        Math.abs((a >>> 24) - (b >>> 24)),
    );
}
