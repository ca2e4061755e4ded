import { wordsOf } from '../bitmap.js';
import { rgbaToHex } from '../color.js';
import { wordsNear } from '../cutout/colorWords.js';
import { distanceFor } from '../masks/findRuns.js';
import findInk from './findInk.js';
import { getInnerRect, listBackgrounds } from './sheetBackgrounds.js';
import { MAX_TILE_COUNT } from './tiles.js';
import tilesByGaps from './tilesByGaps.js';
import tilesByShape from './tilesByShape.js';

const TRANSPARENT = [0, 0, 0, 0];
const MIN_TILE_SIDE = 16;
const MIN_SECOND_AREA_RATIO = 0.02;
const SAMPLES_PER_SIDE = 100;
const MIN_UNIFORM_SHARE = 0.85;

export const NO_TILES = { gaps: [], shape: [] };

/** Rejects one subject with a small fragment beside it, and patterns such as a halftone. */
function hasPlausibleTiles(tiles) {
    const [largestArea, secondArea] = tiles
        .map(({ width, height }) => width * height)
        .sort((a, b) => b - a);
    return tiles.length <= MAX_TILE_COUNT && secondArea >= largestArea * MIN_SECOND_AREA_RATIO;
}

/** Paper is uniform between its tiles, whereas a wall or a sky varies across the `tolerance`. */
async function isUniformBetweenTiles(tiles, bitmap, color, tolerance, job) {
    const words = wordsOf(bitmap);
    const { x: left, y: top, width, height } = getInnerRect(bitmap);
    const samples = [];
    for (let y = top; y < top + height; y += Math.ceil(height / SAMPLES_PER_SIDE)) {
        const rowTiles = tiles.filter((tile) => y >= tile.y && y < tile.y + tile.height);
        for (let x = left; x < left + width; x += Math.ceil(width / SAMPLES_PER_SIDE)) {
            const word = words[y * bitmap.width + x];
            const isInTile = rowTiles.some((tile) => x >= tile.x && x < tile.x + tile.width);
            if (!isInTile && word >>> 24 > 0) samples.push(word);
        }
        await job.breathe();
    }
    const uniformSamples = wordsNear(samples, color, distanceFor(tolerance) / 2);
    return uniformSamples.length >= MIN_UNIFORM_SHARE * samples.length;
}

/** The tiles of a sheet by its `gaps` and by `shape`, in pixels of its picture, and its `color`. */
export default async function searchSheet(sheet, { bg, split }, job) {
    const bitmap = await job.pixelsOf(sheet.picture);
    const scaleLength = (length) => Math.floor(length * sheet.scale);
    const lengths = {
        minSide: scaleLength(MIN_TILE_SIDE),
        minGap: Math.max(1, scaleLength(split.leastGap)),
        joinDistance: scaleLength(split.joinDistance),
    };

    async function validateTiles(tiles, color) {
        const isSheet =
            hasPlausibleTiles(tiles) &&
            (!color || (await isUniformBetweenTiles(tiles, bitmap, color, bg.tolerance, job)));
        return isSheet ? tiles : [];
    }

    for (const { color, surroundsTiles } of listBackgrounds(sheet, bitmap, bg)) {
        const ink = await findInk(bitmap, { color, surroundsTiles }, bg.tolerance, job);
        const gaps = await validateTiles(await tilesByGaps(ink, lengths, job), color);
        const shape = surroundsTiles
            ? await validateTiles(await tilesByShape(ink, lengths, job), color)
            : [];
        if (gaps.length + shape.length > 0) {
            return { color: rgbaToHex(color ?? TRANSPARENT), gaps, shape };
        }
    }
    return NO_TILES;
}
