import { wordsOf } from '../bitmap.js';
import { invert, mapPoint } from '../geometry.js';
import { orientation } from './transformGeometry.js';

// A quarter turn reads down columns. In tiles, it uses all 16 pixels of each cache line.
const TILE_HEIGHT = 16;
const TILE_WIDTH = 256;

function copyTiles({ source, target, width, first, perColumn, perRow }, top, bottom) {
    for (let left = 0; left < width; left += TILE_WIDTH) {
        for (let y = top; y < bottom; y++) {
            const end = y * width + Math.min(width, left + TILE_WIDTH);
            let sourceIndex = first + y * perRow + left * perColumn;
            for (let index = y * width + left; index < end; sourceIndex += perColumn) {
                target[index++] = source[sourceIndex];
            }
        }
    }
}

/** Quarter turns and flips `{ rot90, flipH, flipV }`, bit for bit. */
export default async function orientBitmap(bitmap, transform, job) {
    const { width, height, matrix } = orientation(bitmap, transform);
    const back = invert(matrix);
    const corner = mapPoint(back, { x: 0.5, y: 0.5 });
    const first = Math.floor(corner.y) * bitmap.width + Math.floor(corner.x);
    const perColumn = (back[1] * bitmap.width + back[0]) | 0;
    const perRow = (back[3] * bitmap.width + back[2]) | 0;

    const result = job.createBitmap(width, height, { isOverwritten: true });
    const copy = {
        source: wordsOf(bitmap),
        target: wordsOf(result),
        width: result.width,
        first: first | 0,
        perColumn,
        perRow,
    };
    for (let top = 0; top < height; top += TILE_HEIGHT) {
        copyTiles(copy, top, Math.min(result.height, top + TILE_HEIGHT));
        await job.breathe();
    }
    return { ...result, opaque: bitmap.opaque };
}
