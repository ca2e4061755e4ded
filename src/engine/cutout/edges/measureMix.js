const mix = { contrast: NaN, along: NaN, aside: NaN };

/**
 * Places a pixel against the line from the background's color to a `solid` one: the line's length
 * `contrast`, how far `along` it the pixel is, and its squared distance `aside`. Each call
 * overwrites the previous result.
 */
export default function measureMix(word, solid, { red, green, blue }) {
    const r = (word & 255) - red;
    const g = ((word >> 8) & 255) - green;
    const b = ((word >> 16) & 255) - blue;
    const solidR = (solid & 255) - red;
    const solidG = ((solid >> 8) & 255) - green;
    const solidB = ((solid >> 16) & 255) - blue;
    mix.contrast = Math.sqrt(solidR * solidR + solidG * solidG + solidB * solidB);
    mix.along = (r * solidR + g * solidG + b * solidB) / mix.contrast;
    mix.aside = r * r + g * g + b * b - mix.along * mix.along;
    return mix;
}
