import { wordsOf } from '../bitmap.js';
import { wordOf, wordsNear } from '../cutout/colorWords.js';
import commonestColor from '../cutout/commonestColor.js';
import readBackground from '../cutout/readBackground.js';
import { distanceFor } from '../masks/findRuns.js';
import gutterColor from './gutterColor.js';

const MIN_BORDER_SHARE = 0.6;
const MIN_PAPER_SHARE = 0.8;
// The width of the margin in which scanners leave shadows, as a fraction of the shorter side.
const MARGIN_RATIO = 0.03;

/** The rectangle of a sheet without its margin. */
export function getInnerRect({ width, height }) {
    const margin = Math.floor(Math.min(width, height) * MARGIN_RATIO);
    return { x: margin, y: margin, width: width - 2 * margin, height: height - 2 * margin };
}

/** The uniform color just inside a sheet's margin, or null if there is none. */
function findPaperColor(bitmap, maxDistance) {
    const { x, y, width, height } = getInnerRect(bitmap);
    const words = wordsOf(bitmap);
    const readWord = (column, row) => words[(y + row) * bitmap.width + x + column];
    const perimeter = [];
    for (let column = 0; column < width; column++) {
        perimeter.push(readWord(column, 0), readWord(column, height - 1));
    }
    for (let row = 0; row < height; row++) {
        perimeter.push(readWord(0, row), readWord(width - 1, row));
    }
    const color = commonestColor(perimeter);
    const share = wordsNear(perimeter, color, maxDistance).length / perimeter.length;
    return share >= MIN_PAPER_SHARE ? color : null;
}

/**
 * The backgrounds that a sheet may have, most likely first. Each has a `color`, null for
 * transparency, and `surroundsTiles`, which is false for a collage that has only gutters.
 */
export function listBackgrounds(sheet, bitmap, bg) {
    const { color = null, borderShare = 1 } = readBackground(sheet, bitmap, bg) ?? {};
    const onBorder = { color, surroundsTiles: borderShare >= MIN_BORDER_SHARE };
    if (!color) return [onBorder];

    const maxDistance = distanceFor(bg.tolerance);
    const paperColor = findPaperColor(bitmap, maxDistance);
    if (paperColor && wordsNear([wordOf(...paperColor)], color, maxDistance).length > 0) {
        return [{ color, surroundsTiles: true }];
    }
    if (bg.detectedColor) return [onBorder];

    const paper = paperColor ? [{ color: paperColor, surroundsTiles: true }] : [];
    if (onBorder.surroundsTiles) return [onBorder, ...paper];
    return [...paper, { color: gutterColor(bitmap) ?? color, surroundsTiles: false }];
}
