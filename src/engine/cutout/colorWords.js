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
