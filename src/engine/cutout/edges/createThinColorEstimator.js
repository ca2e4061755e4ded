import meanBy from 'lodash/meanBy.js';
import { lumaOf, squaredDistance, wordOf } from '../colorWords.js';
import { getNeighborSteps } from './neighbors.js';

// A JPEG rings as far as the block that holds the edge.
const WINDOW_RADIUS = 7;
// The share of a pixel's color that comes from its neighbors.
const CHROMA_BLEED = 0.9;
const MIN_CORE_COVERAGE = 0.85;
// Below this difference from the background, brightness does not show how much a pixel is covered.
const MIN_LUMA_CONTRAST = 36;

/**
 * Returns `estimateThinColor(seedIndex)`: the solid color of a piece too thin to have an interior.
 * Any one of its pixels is noisy and has some of the background's color, so this averages the
 * piece's core nearby and undoes the bleed. A speck of ringing takes the color that caused it.
 */
export default function createThinColorEstimator(grid, band, { color, isMixOf }) {
    const { width, height, from: words } = grid;
    const [red, green, blue] = color;
    const backgroundLuma = lumaOf(wordOf(red, green, blue));
    const getLumaContrast = (index) => lumaOf(words[index]) - backgroundLuma;

    function visitWindow(centerIndex, visit) {
        const centerX = centerIndex % width;
        const centerY = (centerIndex - centerX) / width;
        const right = Math.min(width - 1, centerX + WINDOW_RADIUS);
        const bottom = Math.min(height - 1, centerY + WINDOW_RADIUS);
        for (let y = Math.max(0, centerY - WINDOW_RADIUS); y <= bottom; y++) {
            for (let x = Math.max(0, centerX - WINDOW_RADIUS); x <= right; x++) {
                if (grid.to[y * width + x] >> 24) visit(y * width + x);
            }
        }
    }

    function findStrongestIndex(centerIndex) {
        let strongestIndex = centerIndex;
        let maxDistance = 0;
        visitWindow(centerIndex, (index) => {
            const distance = squaredDistance(words[index], red, green, blue);
            if (distance <= maxDistance) return;
            maxDistance = distance;
            strongestIndex = index;
        });
        return strongestIndex;
    }

    function measureUncoveredShare(index) {
        const steps = getNeighborSteps(band.neighbors, index);
        let uncovered = 0;
        for (const step of steps) {
            const coverage = getLumaContrast(index + step) / getLumaContrast(index);
            if (coverage > -0.2 && coverage < 1) uncovered += 1 - coverage;
        }
        return uncovered / steps.length;
    }

    function findCoreIndices(peakIndex) {
        const indices = [peakIndex];
        visitWindow(peakIndex, (index) => {
            const coverage = getLumaContrast(index) / getLumaContrast(peakIndex);
            if (coverage > MIN_CORE_COVERAGE && isMixOf(words[index], words[peakIndex]))
                indices.push(index);
        });
        return indices;
    }

    return function estimateThinColor(seedIndex) {
        const strongestIndex = findStrongestIndex(seedIndex);
        const peakIndex = isMixOf(words[seedIndex], words[strongestIndex])
            ? strongestIndex
            : seedIndex;
        if (Math.abs(getLumaContrast(peakIndex)) < MIN_LUMA_CONTRAST) return words[peakIndex];

        const core = findCoreIndices(peakIndex);
        const luma = meanBy(core, getLumaContrast);
        const gain = 1 / (1 - CHROMA_BLEED * meanBy(core, measureUncoveredShare));
        const levels = color.map((backgroundLevel, channel) => {
            const level = meanBy(core, (index) => (words[index] >> (8 * channel)) & 255);
            return backgroundLevel + luma + gain * (level - backgroundLevel - luma);
        });
        return wordOf(...levels);
    };
}
