import { rectOf } from '../geometry.js';
import { createMask } from '../masks/byteMask.js';
import { runsOfMask } from '../masks/findRuns.js';
import { boundsOfRuns } from '../masks/runs.js';
import { forEachPixel } from './edgeBand.js';

/** Lower levels of a Segmenter's mask are certainly background. */
export const NOISE_LEVEL = 8;

/** Scales a Segmenter's mask so that its level-weighted mean level is 255. */
export async function normalizeMask(mask, job) {
    let sum = 1;
    let squaredSum = 0;
    await forEachPixel(mask.data, 1, job, (level) => {
        sum += level;
        squaredSum += level * level;
    });
    const gain = 255 / Math.max(NOISE_LEVEL, squaredSum / sum);
    const normalized = createMask(mask.width, mask.height);
    await forEachPixel(mask.data, 1, job, (level, index) => {
        normalized.data[index] = Math.min(255, gain * level);
    });
    return normalized;
}

/** Returns the bounds of everything that may be subject, or the whole mask if it is empty. */
export const findSubjectBounds = async (mask, job) =>
    boundsOfRuns(await runsOfMask(mask, NOISE_LEVEL, job)) ?? rectOf(mask);
