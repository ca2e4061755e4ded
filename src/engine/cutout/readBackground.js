import { hexToRgba } from '../color.js';
import { distanceFor } from '../masks/findRuns.js';
import { wordsNear } from './colorWords.js';
import readBorder from './readBorder.js';

const MOST_CLEAR_BORDER = 0.05;

/**
 * The background's `color`, chosen or found, and the `borderShare` that matches it. It is null
 * where the artwork is already cut out, which a clear chosen color also says.
 */
export default function readBackground(artwork, bitmap, { detectedColor, tolerance }) {
    const border = readBorder(artwork, bitmap);
    const chosen = detectedColor && hexToRgba(detectedColor);
    if (chosen ? chosen[3] === 0 : border.clearShare > MOST_CLEAR_BORDER) return null;
    const color = chosen?.slice(0, 3) ?? border.color;
    const others =
        border.words.length - wordsNear(border.words, color, distanceFor(tolerance)).length;
    return { color, borderShare: 1 - others / Math.max(1, border.words.length) };
}
