/** The squared RGB distance between a pixel's word and a color. */
export function squaredDistance(word, red, green, blue) {
    const r = (word & 255) - red;
    const g = ((word >> 8) & 255) - green;
    const b = ((word >> 16) & 255) - blue;
    return r * r + g * g + b * b;
}

export const colorOfWord = (word) => [word & 255, (word >> 8) & 255, (word >> 16) & 255];

/** The words that lie within a distance of a color. */
export const wordsNear = (words, [red, green, blue], distance) =>
    words.filter((word) => squaredDistance(word, red, green, blue) <= distance * distance);

const toByte = (value) => (value <= 0 ? 0 : value >= 255 ? 255 : (value + 0.5) | 0);

export const wordOf = (red, green, blue, alpha = 255) =>
    toByte(red) | (toByte(green) << 8) | (toByte(blue) << 16) | (toByte(alpha) << 24);

/** A pixel with another alpha. A clear one keeps no color, so nothing removed stays in a file. */
export const withAlpha = (word, alpha) =>
    alpha < 0.5 ? 0 : (word & 0xffffff) | (toByte(alpha) << 24);

/** Brightness as JPEG stores it. */
export const lumaOf = (word) =>
    0.299 * (word & 255) + 0.587 * ((word >> 8) & 255) + 0.114 * ((word >> 16) & 255);
