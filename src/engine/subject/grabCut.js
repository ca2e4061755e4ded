import { createColorModel, paletteOf } from './colorModel.js';
import { forEachPixel } from './edgeBand.js';
import createMinimumCut, { DIRECTIONS } from './minimumCut.js';

/** A leaning that no color or edge outweighs. */
export const CERTAIN = 1000;

// The cut takes whole numbers.
const PRECISION = 16;
// Even along a strong edge, the shorter outline wins.
const LEAST_LIKENESS = 0.02;

/** What it costs to part each two neighbors: little where they differ more than is usual. */
async function linksOf(photo, smoothness, job) {
    const { width, height, data } = photo;
    const links = new Int32Array(8 * width * height);
    const forEachPair = (visit) =>
        job.inBands({ width: 4 * width, height }, (top, bottom) => {
            for (let direction = 0; direction < 8; direction += 2) {
                const [across, down] = DIRECTIONS[direction];
                for (let y = top; y < Math.min(bottom, height - down); y++) {
                    const end = (y + 1) * width - Math.max(0, across);
                    for (let at = y * width + Math.max(0, -across); at < end; at++) {
                        visit(at, at + down * width + across, direction);
                    }
                }
            }
        });

    let total = 0;
    await forEachPair((at, other, direction) => {
        const red = data[4 * at] - data[4 * other];
        const green = data[4 * at + 1] - data[4 * other + 1];
        const blue = data[4 * at + 2] - data[4 * other + 2];
        total += links[8 * at + direction] = red * red + green * green + blue * blue;
    });
    const usual = 1 + (2 * total) / (4 * width * height);
    await forEachPair((at, other, direction) => {
        const likeness = LEAST_LIKENESS + Math.exp(-links[8 * at + direction] / usual);
        const cost = PRECISION * smoothness * likeness * (direction < 4 ? 1 : Math.SQRT1_2);
        links[8 * at + direction] = links[8 * other + (direction ^ 1)] = cost;
    });
    return links;
}

/**
 * Parts a photo into subject (255) and background (0), as GrabCut does: it learns each side's colors
 * from a `guess` mask, cuts along edges, and learns again from the cut. `leanings` are what else is
 * known of each pixel, as log odds of being subject.
 */
export default async function grabCut(photo, evidence, job) {
    const { guess, leanings, colorWeight, smoothness, rounds } = evidence;
    const { colors, colorOf } = await paletteOf(photo, job);
    const learnSubject = createColorModel(colors, job);
    const learnBackground = createColorModel(colors, job);
    const cut = createMinimumCut(photo, await linksOf(photo, smoothness, job), job);
    const odds = new Int32Array(colorOf.length);

    let mask = guess;
    for (let round = 0; round < rounds; round++) {
        const inSubject = new Float32Array(colors.length);
        const inBackground = new Float32Array(colors.length);
        const { data } = mask;
        await forEachPixel(colorOf, 1, job, (color, at) => {
            inSubject[color] += data[at];
            inBackground[color] += 255 - data[at];
        });
        const asSubject = await learnSubject(inSubject);
        const asBackground = await learnBackground(inBackground);
        await forEachPixel(colorOf, 1, job, (color, at) => {
            const byColor = colorWeight * (asBackground[color] - asSubject[color]);
            odds[at] = PRECISION * (leanings[at] + byColor);
        });
        mask = await cut(odds);
    }
    return mask;
}
