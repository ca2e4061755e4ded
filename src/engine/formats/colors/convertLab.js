import { FULL_LIGHT, levelsOfLight, SRGB_OF_XYZ } from './srgb.js';

const [WHITE_X, WHITE_Z] = [0.96422, 0.82521];
const KNEE = 6 / 29;

const expand = (value) => (value > KNEE ? value ** 3 : 3 * KNEE * KNEE * (value - 4 / 29));

export const lightOfLightness = (share) => expand((share * 100 + 16) / 116);

/** Turns pixels of lightness and two color axes, whose zero is 128, into sRGB in place. */
export default function convertLab(pixels) {
    const levels = levelsOfLight();
    for (let at = 0; at < pixels.length; at += 4) {
        const lightness = (pixels[at] / 2.55 + 16) / 116;
        const x = WHITE_X * expand(lightness + (pixels[at + 1] - 128) / 500);
        const y = expand(lightness);
        const z = WHITE_Z * expand(lightness - (pixels[at + 2] - 128) / 200);
        for (let channel = 0; channel < 3; channel++) {
            const weights = SRGB_OF_XYZ[channel];
            const light = weights[0] * x + weights[1] * y + weights[2] * z;
            pixels[at + channel] = levels[Math.round(Math.min(1, Math.max(0, light)) * FULL_LIGHT)];
        }
    }
}
