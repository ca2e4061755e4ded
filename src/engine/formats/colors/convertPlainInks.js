// How solid inks look on coated paper, for red, green and blue. The eight values are bare paper,
// cyan, magenta, both, and the same four under yellow. Solid cyan lies outside sRGB, below zero.
const SOLIDS = [
    [255, -40, 236, 46, 255, -20, 237, 54],
    [255, 174, 0, 49, 242, 166, 28, 54],
    [255, 239, 140, 146, 0, 81, 36, 57],
];
const BLACK_INK = [35, 31, 32];

const mix = (from, to, share) => from + (to - from) * share;

/**
 * Turns CMYK pixels that come with no profile into opaque sRGB in place, by mixing the colors of
 * the solid inks. Simply inverting them would give colors far louder than any press prints.
 */
export default function convertPlainInks(pixels) {
    for (let at = 0; at < pixels.length; at += 4) {
        const cyan = pixels[at] / 255;
        const magenta = pixels[at + 1] / 255;
        const yellow = pixels[at + 2] / 255;
        const black = pixels[at + 3] / 255;
        for (let channel = 0; channel < 3; channel++) {
            const solids = SOLIDS[channel];
            const bare = mix(
                mix(solids[0], solids[1], cyan),
                mix(solids[2], solids[3], cyan),
                magenta,
            );
            const yellowed = mix(
                mix(solids[4], solids[5], cyan),
                mix(solids[6], solids[7], cyan),
                magenta,
            );
            pixels[at + channel] =
                mix(bare, yellowed, yellow) * mix(1, BLACK_INK[channel] / 255, black);
        }
        pixels[at + 3] = 255;
    }
}
