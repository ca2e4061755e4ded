import { wordsOf } from '../bitmap.js';
import { rgbaToHex } from '../color.js';
import { wordsNear } from '../cutout/colorWords.js';
import readBackground from '../cutout/readBackground.js';
import { findPieces } from '../masks/findPieces.js';
import { distanceFor, runsOfAlpha, runsUnlike } from '../masks/findRuns.js';
import gutterColor from './gutterColor.js';
import tilesByGaps from './tilesByGaps.js';
import tilesByShape from './tilesByShape.js';

const CLEAR = [0, 0, 0, 0];
// Fainter pixels are left over from other tools' cut-outs, and nobody sees them.
const LEAST_ALPHA = 4;
const SAMPLES_A_SIDE = 100;
const LEAST_BORDER_SHARE = 0.6;
const LEAST_EVEN_SHARE = 0.85;
const LEAST_SECOND_SHARE = 0.02;

export const NO_TILES = { gaps: [], shape: [] };

/** A scrap beside one subject does not make a sheet. */
function holdsSeveral(tiles) {
    const [largest, second] = tiles
        .map(({ width, height }) => width * height)
        .sort((a, b) => b - a);
    return second >= largest * LEAST_SECOND_SHARE;
}

/** Paper is all one color around its tiles. A wall or a sky only drifts in and out of tolerance. */
async function liesOnEvenGround(tiles, bitmap, color, tolerance, job) {
    const { width, height } = bitmap;
    const words = wordsOf(bitmap);
    const around = [];
    for (let y = 0; y < height; y += Math.ceil(height / SAMPLES_A_SIDE)) {
        const inRow = tiles.filter((tile) => y >= tile.y && y < tile.y + tile.height);
        for (let x = 0; x < width; x += Math.ceil(width / SAMPLES_A_SIDE)) {
            const isInTile = inRow.some((tile) => x >= tile.x && x < tile.x + tile.width);
            if (!isInTile && words[y * width + x] >> 24) around.push(words[y * width + x]);
        }
        await job.breathe();
    }
    const even = wordsNear(around, color, distanceFor(tolerance) / 2);
    return even.length >= LEAST_EVEN_SHARE * around.length;
}

/** The `color` between the tiles, null where it is clear, and whether it `surrounds` them. */
function groundOf(sheet, bitmap, bg) {
    const { color = null, borderShare = 1 } = readBackground(sheet, bitmap, bg) ?? {};
    const surrounds = borderShare >= LEAST_BORDER_SHARE;
    if (surrounds || bg.detectedColor) return { color, surrounds };
    return { color: gutterColor(bitmap) ?? color, surrounds };
}

/** The tiles of a sheet by its `gaps` and by `shape`, in pixels of its picture, and its `color`. */
export default async function searchSheet(sheet, { bg, split }, job) {
    const bitmap = await job.pixelsOf(sheet.picture);
    const leastGap = Math.max(1, Math.floor(split.leastGap * sheet.scale));
    const { color, surrounds } = groundOf(sheet, bitmap, bg);
    const ink = color
        ? await runsUnlike(bitmap, color, bg.tolerance, job)
        : await runsOfAlpha(bitmap, LEAST_ALPHA, job);
    const { pieces } = await findPieces(ink, job);

    async function ifSheet(tiles) {
        if (!holdsSeveral(tiles)) return [];
        return !color || (await liesOnEvenGround(tiles, bitmap, color, bg.tolerance, job))
            ? tiles
            : [];
    }

    return {
        color: rgbaToHex(color ?? CLEAR),
        gaps: await ifSheet(await tilesByGaps(ink, pieces, leastGap, job)),
        shape: surrounds ? await ifSheet(await tilesByShape(ink, job)) : [],
    };
}
