import { lumaOf, withAlpha, wordOf } from '../colorWords.js';
import markExposedPixels from './markExposedPixels.js';
import { getNeighborSteps } from './neighbors.js';
import { walk } from './pixelList.js';

// How much a squared level of color counts beside one of brightness.
const COLOR_WEIGHT = 0.013;
// How fast blurred cover rises across a sharp edge, where brightness shows it and where only color does.
const SLOPE_BY_LUMA = 0.47;
const SLOPE_BY_COLOR = 0.3;
// The differences in brightness from which it shows the edge, and from which it outweighs shape.
const VISIBLE_LUMA = 28;
const TRUSTED_LUMA = 120;
const SNAP = 0.04;
// Brightness this far off is too much for ringing: it is a thin line or a soft edge.
const RINGING = 24;

const within0And1 = (value) => (value > 0 ? (value < 1 ? value : 1) : 0);

const lightened = (word, levels) =>
    wordOf((word & 255) + levels, ((word >> 8) & 255) + levels, ((word >> 16) & 255) + levels);

/**
 * Draws a compressed edge anew in the band's solid colors. One pixel's cover is noisy, but the
 * cover around it tells how far it is from a smooth edge, and so what its alpha was.
 * Unless the artwork `isFlat`, opaque pixels keep their brightness, which holds the texture.
 */
export default async function redrawEdge(grid, band, { color, distance, isFlat }, job) {
    const { width, from, to } = grid;
    const { cells, states, neighbors } = band;
    const [red, green, blue] = color;
    const groundLuma = lumaOf(wordOf(...color));

    function measureCover(word, solid) {
        const r = (solid & 255) - red;
        const g = ((solid >> 8) & 255) - green;
        const b = ((solid >> 16) & 255) - blue;
        const contrast = r * r + g * g + b * b;
        if (contrast <= distance * distance) return solid >> 24 ? 1 : 0;
        const luma = lumaOf(solid) - groundLuma;
        const byColor =
            r * ((word & 255) - red) +
            g * (((word >> 8) & 255) - green) +
            b * (((word >> 16) & 255) - blue);
        const byLuma = luma * (lumaOf(word) - groundLuma);
        return within0And1(
            (byLuma + COLOR_WEIGHT * byColor) / (luma * luma + COLOR_WEIGHT * contrast),
        );
    }

    // From here on a state of the band is its pixel's cover, from 1 to 255.
    const coverAt = (at) => (states[at] ? (states[at] - 1) / 254 : to[at] ? 1 : 0);

    function blurredCover(at) {
        const steps = getNeighborSteps(neighbors, at);
        let sum = 4 * coverAt(at);
        let total = 4;
        for (let index = 0; index < steps.length; index++) {
            const step = steps[index];
            const weight = step === 1 || step === -1 || step === width || step === -width ? 2 : 1;
            sum += weight * coverAt(at + step);
            total += weight;
        }
        return sum / total;
    }

    function alphaAt(at, luma, solidLuma) {
        const power = solidLuma * solidLuma;
        const sharpness = power / (power + VISIBLE_LUMA ** 2);
        const slope = SLOPE_BY_COLOR + sharpness * (SLOPE_BY_LUMA - SLOPE_BY_COLOR);
        const depth = (blurredCover(at) - 0.5) / slope;
        const trust = power / (power + TRUSTED_LUMA ** 2);
        const blend =
            (1 - trust) * within0And1(depth + 0.5) + trust * within0And1(luma / solidLuma);
        const isOnEdge = Math.abs(depth) < Math.SQRT1_2 && blend > SNAP && blend < 1 - SNAP;
        const alpha = isOnEdge ? blend : Math.round(blend);
        return Math.abs(luma - alpha * solidLuma) > RINGING ? coverAt(at) : alpha;
    }

    function redrawPixel(index) {
        const luma = lumaOf(from[index]) - groundLuma;
        const solidLuma = lumaOf(to[index]) - groundLuma;
        const isInterior = to[index] >> 24 !== 0;
        // Two colors of the artwork meet here, and their edge must stay smooth.
        if (isInterior && Math.abs(luma - solidLuma) > RINGING) return from[index];
        const alpha = isInterior ? 1 : alphaAt(index, luma, solidLuma);
        const solid = alpha === 1 && !isFlat ? lightened(to[index], luma - solidLuma) : to[index];
        return withAlpha(solid, alpha * (from[index] >>> 24));
    }

    await walk(cells, job, (index) => {
        states[index] = 1.5 + 254 * measureCover(from[index], to[index]);
    });
    await markExposedPixels(grid, band, coverAt, job);
    await walk(cells, job, (index) => {
        to[index] = redrawPixel(index);
    });
}
