import { wordsOf } from '../bitmap.js';
import { forEachPixel } from './edgeBand.js';
import edgeColors from './edgeColors.js';

// The color distance between subject and background at which separability is 0.5.
const HALF_SEPARABLE_DISTANCE = 50;
// The offset at which further subject colors are sampled, as a fraction of the photo's mean side.
const SAMPLE_OFFSET = 0.012;
// The tolerated squared residual of a two-color mix, as a fraction of their squared distance.
const MIX_TOLERANCE = 0.05;
const MIX_CONTRAST = 1.2;
// A color that covers this fraction of the photo as background is not taken for fur.
const COMMON_COLOR_FRACTION = 0.0001;
const WEIGHTS = { min: 0.02, maskInside: 0.5, maskOutside: 1, color: 0.3 };
// The fraction of its weight that the mask loses where the colors are conclusive.
const MASK_DISCOUNT = 0.6;

/** Scales the distance of `alpha`, 0 to 255, from the midpoint. */
export const scaleContrast = (alpha, factor) => 127.5 + (alpha - 127.5) * factor;

const getColorBin = (word) => ((word >> 3) & 0x1f) | ((word >> 6) & 0x3e0) | ((word >> 9) & 0x7c00);

async function buildBackgroundHistogram(photo, mask, band, job) {
    const words = wordsOf(photo);
    const counts = new Int32Array(2 ** 15);
    await job.inBands(photo, (top, bottom) => {
        for (let index = top * photo.width; index < bottom * photo.width; index++) {
            if (!mask.data[index] && !band.holds[index]) counts[getColorBin(words[index])]++;
        }
    });
    return counts;
}

/** Explains a pixel as a mix of the two sides' colors: its `alpha` and the `fit`, each 0 to 1. */
function unmixPixel(index, { data }, { subject, behind }) {
    let dotProduct = 0;
    let squaredContrast = 1;
    let squaredDistance = 0;
    for (let offset = 4 * index; offset < 4 * index + 3; offset++) {
        const contrast = subject[offset] - behind[offset];
        const distance = data[offset] - behind[offset];
        dotProduct += contrast * distance;
        squaredContrast += contrast * contrast;
        squaredDistance += distance * distance;
    }
    const alpha = Math.min(1, Math.max(0, dotProduct / squaredContrast));
    const residual = squaredDistance - 2 * alpha * dotProduct + alpha * alpha * squaredContrast;
    return { alpha, fit: Math.exp(-residual / (MIX_TOLERANCE * squaredContrast)) };
}

/**
 * Returns `getSeparability(index)`: how well color tells subject from background there, 0 to 1.
 * It takes the worst of 3 × 3 subject samples, so that white fur beside brown fur is not mistaken
 * for a white background.
 */
function createSeparabilityMeter({ width, height, data }, band, { subject, behind }) {
    const step = Math.ceil(SAMPLE_OFFSET * Math.sqrt(data.length));
    return function getSeparability(index) {
        const centerX = index % width;
        const centerY = (index - centerX) / width;
        let minSquaredDistance = Infinity;
        for (let y = centerY - step; y <= centerY + step && y < height; y += step) {
            for (let x = centerX - step; x <= centerX + step && x < width; x += step) {
                const sample = y * width + x;
                if (x < 0 || y < 0 || !(band.holds[sample] || data[sample])) continue;
                const red = subject[4 * sample] - behind[4 * index];
                const green = subject[4 * sample + 1] - behind[4 * index + 1];
                const blue = subject[4 * sample + 2] - behind[4 * index + 2];
                const squaredDistance = red * red + green * green + blue * blue;
                if (squaredDistance < minSquaredDistance) minSquaredDistance = squaredDistance;
            }
        }
        return minSquaredDistance ** 2 / (minSquaredDistance ** 2 + HALF_SEPARABLE_DISTANCE ** 4);
    };
}

/**
 * Estimates alpha for each pixel of the edge band from the mask and the colors. Returns, by band
 * index, `targets` (0 to 255), their `confidences` and the colors' `separabilities`.
 */
export default async function estimateAlpha(photo, mask, band, job) {
    const words = wordsOf(photo);
    const sideColors = await edgeColors(photo, mask, band, job);
    const histogram = await buildBackgroundHistogram(photo, mask, band, job);
    const commonCount = COMMON_COLOR_FRACTION * words.length;
    const getSeparability = createSeparabilityMeter(mask, band, sideColors);

    const targets = new Float32Array(band.pixels.length);
    const confidences = targets.slice();
    const separabilities = targets.slice();
    await forEachPixel(band.pixels, 16, job, (index, bandIndex) => {
        const { alpha, fit } = unmixPixel(index, photo, sideColors);
        separabilities[bandIndex] = getSeparability(index);
        const colorCertainty = separabilities[bandIndex] * fit;
        const colorWeight = WEIGHTS.color * colorCertainty;

        const signedLevel = mask.data[index] / 127.5 - 1;
        const isInside = signedLevel > 0;
        const maskCertainty = signedLevel ** 8 * (1 - MASK_DISCOUNT * colorCertainty);
        const maskWeight =
            WEIGHTS.min + (isInside ? WEIGHTS.maskInside : WEIGHTS.maskOutside) * maskCertainty;

        const backgroundCount = isInside ? 0 : histogram[getColorBin(words[index])];
        const rarity = commonCount / (commonCount + signedLevel ** 2 * backgroundCount);
        const weightedSum =
            maskWeight * mask.data[index] + colorWeight * scaleContrast(255 * alpha, MIX_CONTRAST);
        confidences[bandIndex] = maskWeight + colorWeight;
        targets[bandIndex] = (rarity * weightedSum) / confidences[bandIndex];
    });
    return { targets, confidences, separabilities };
}
