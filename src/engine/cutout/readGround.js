import { hexToRgba } from '../color.js';
import { distanceFor, runsOfAlpha, runsUnlike } from '../masks/findRuns.js';
import { wordsNear } from './colorWords.js';
import readBorder from './readBorder.js';

const MOST_CLEAR_BORDER = 0.05;
const LEAST_PLAIN_SHARE = 0.6;

/**
 * What artwork lies on: a `color`, which is null where it is clear, and whether so much of the
 * border shows it that it `isPlain` background, unlike the commonest color around a photo.
 */
export default function readGround(artwork, bitmap, { detectedColor, tolerance }) {
    const border = readBorder(artwork, bitmap);
    const color = detectedColor ? hexToRgba(detectedColor) : border.color;
    if (border.clearShare > MOST_CLEAR_BORDER || color[3] === 0) {
        return { color: null, isPlain: true };
    }
    const matching = wordsNear(border.words, color, distanceFor(tolerance));
    return { color, isPlain: matching.length >= LEAST_PLAIN_SHARE * border.words.length };
}

/** Where a bitmap shows something other than a ground's color, or has at `leastAlpha`. */
export const runsOffGround = (bitmap, color, { tolerance, leastAlpha }, job) =>
    color ? runsUnlike(bitmap, color, tolerance, job) : runsOfAlpha(bitmap, leastAlpha, job);
