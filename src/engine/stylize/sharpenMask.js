import { wrapPixels } from '../bitmap.js';
import { createRunFinder } from '../masks/byteMask.js';
import { FAINTEST_SEED } from '../masks/growMask.js';

const SEARCH_RADII = [2, 4, 8, 16];
/** The padding that a mask needs, however thin its outline. */
export const MIN_SEARCH_RADIUS = 4;

/** Index offsets of 8 samples on a square ring, in order, with the first repeated. */
function getRingOffsets(radius, width) {
    const clockwise = [-width - 1, -width, -width + 1, 1, width + 1, width, width - 1, -1];
    return Int32Array.from([...clockwise, clockwise[0]], (offset) => offset * radius);
}

const findRowMax = (data, index) => Math.max(data[index - 1], data[index], data[index + 1]);

const findRowMin = (data, index) => Math.min(data[index - 1], data[index], data[index + 1]);

/** The highest coverage that two adjacent samples of a ring share, so a thin line cannot set it. */
function findAreaCoverage(data, index, rings) {
    let coverage = 0;
    for (let ring = 0; ring < rings.length && coverage < 255; ring++) {
        const offsets = rings[ring];
        for (let first = 0; first < 8; first++) {
            const sample = data[index + offsets[first]];
            if (sample <= coverage) continue;
            coverage = Math.max(coverage, Math.min(sample, data[index + offsets[first + 1]]));
        }
    }
    return coverage;
}

function measureSlope(data, index, width) {
    const value = data[index];
    const dx = Math.max(Math.abs(data[index - 1] - value), Math.abs(data[index + 1] - value));
    const dy = Math.max(
        Math.abs(data[index - width] - value),
        Math.abs(data[index + width] - value),
    );
    return Math.sqrt(dx * dx + dy * dy) || 1;
}

function sharpenPixel({ width, data }, index, rings) {
    const above = index - width;
    const below = index + width;
    const max = Math.max(findRowMax(data, above), findRowMax(data, index), findRowMax(data, below));
    if (max < FAINTEST_SEED) return 0;
    const min = Math.min(findRowMin(data, above), findRowMin(data, index), findRowMin(data, below));
    if (max - min === 255) return data[index];

    const peak = max === 255 ? max : Math.max(max, findAreaCoverage(data, index, rings));
    const depth = (data[index] - peak / 2) / measureSlope(data, index, width);
    // A hairline or a sharp tip is faint because it fills only the middle of its pixels.
    return Math.max(0, Math.min(255 * (depth + 0.5), (255 + peak) / 2));
}

/**
 * Redraws every edge of `mask` one pixel wide, where its coverage is half that of the artwork behind
 * it. The faint fringe of a resampled or soft edge is ragged, and an outline grown from it would be
 * too. `mask` must have clear padding of `outlineWidth` and at least MIN_SEARCH_RADIUS.
 */
export default async function sharpenMask(mask, outlineWidth, job) {
    const { width, height, data } = mask;
    const maxRadius = Math.max(MIN_SEARCH_RADIUS, outlineWidth);
    const rings = SEARCH_RADII.filter((radius) => radius <= maxRadius).map((radius) =>
        getRingOffsets(radius, width),
    );
    const sharpened = job.copyArray(data);
    const findRunEnd = createRunFinder(data);
    await job.inBands(mask, (top, bottom) => {
        const end = bottom * width;
        for (let index = top * width; index < end; index++) {
            if (data[index] === 0 || data[index] === 255) index = findRunEnd(index, end) - 1;
            else sharpened[index] = sharpenPixel(mask, index, rings);
        }
    });
    return wrapPixels(sharpened, width, height);
}
