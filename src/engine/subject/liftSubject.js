import { wordsOf } from '../bitmap.js';
import { openedToPicture } from '../cutout/readBorder.js';
import { chain, invert } from '../geometry.js';
import KisscutError from '../KisscutError.js';
import { createMask } from '../masks/byteMask.js';
import createEdgeCutter from './createEdgeCutter.js';
import { findEdgeBand, forEachPixel, nextRing } from './edgeBand.js';
import edgeColors from './edgeColors.js';
import { decompressMask } from './maskCompression.js';
import smallPhoto from './smallPhoto.js';

// In pixels of the mask.
const BLOCK_SIDE = 8;

/** Returns a grid of blocks that is 1 where the edge band is at most one block away. */
async function findEdgeBlocks({ width, height }, band, job) {
    const blocks = createMask(Math.ceil(width / BLOCK_SIDE), Math.ceil(height / BLOCK_SIDE));
    const markBlock = (block) => !blocks.data[block] && (blocks.data[block] = 1);
    const crossedBlocks = [];
    await forEachPixel(band.pixels, 2, job, (index) => {
        const row = Math.floor(index / width / BLOCK_SIDE);
        const block = row * blocks.width + Math.floor((index % width) / BLOCK_SIDE);
        if (markBlock(block)) crossedBlocks.push(block);
    });
    await nextRing(crossedBlocks, blocks, job, markBlock);
    return blocks;
}

/** Computes what cutting needs at the mask's resolution; `data` is the photo's RGBA. */
async function analyzeEdge(picture, subjectMask, toMask, job) {
    const mask = decompressMask(subjectMask);
    const photo = await smallPhoto(picture, mask, job, toMask);
    const band = await findEdgeBand(mask, 1, job);
    const blocks = await findEdgeBlocks(mask, band, job);
    return { mask, blocks, data: photo.data, ...(await edgeColors(photo, mask, band, job)) };
}

/** Returns `cutRow(y)`, which applies the mask to one row of `bitmap`, in place. */
function createRowCutter(bitmap, edge, [a, b, c, d, e, f]) {
    const { mask, blocks } = edge;
    const { data } = mask;
    const { width } = bitmap;
    const words = wordsOf(bitmap);
    const cutEdgePixel = createEdgeCutter(bitmap.data, edge);
    const [maxU, maxV] = [mask.width - 1, mask.height - 1];
    // Outside the edge blocks, the mask is constant for at least this many pixels of a row.
    const spanLength = Math.max(1, Math.floor((BLOCK_SIDE - 1) / Math.hypot(a, b)));

    return function cutRow(y) {
        const rowStart = y * width;
        const firstU = a / 2 + c * (y + 0.5) + e - 0.5;
        const firstV = b / 2 + d * (y + 0.5) + f - 0.5;
        for (let x = 0, end; x < width; x = end) {
            const u = Math.min(maxU, Math.max(0, firstU + a * x));
            const v = Math.min(maxV, Math.max(0, firstV + b * x));
            const block = ((v / BLOCK_SIDE) | 0) * blocks.width + ((u / BLOCK_SIDE) | 0);
            const cell = (v | 0) * mask.width + (u | 0);
            if (!blocks.data[block]) {
                end = Math.min(width, x + spanLength);
                if (data[cell] === 0) words.fill(0, rowStart + x, rowStart + end);
                continue;
            }
            end = x + 1;
            const right = u < maxU ? 1 : 0;
            const below = v < maxV ? cell + mask.width : cell;
            const sum = data[cell] + data[cell + right] + data[below] + data[below + right];
            if (sum === 0) words[rowStart + x] = 0;
            else if (sum < 4 * 255) cutEdgePixel(4 * (rowStart + x), u, v);
        }
    };
}

/**
 * Returns a copy of the artwork's picture, cut by the request's `subjectMask`, whose `matrix` maps
 * the opened picture onto it. Only the edge is computed: the interior keeps its bytes.
 */
export default async function liftSubject(artwork, job) {
    const { subjectMask } = job.request;
    if (!subjectMask) throw new KisscutError('subject.unavailable');
    const { picture } = artwork;
    const toMask = chain(invert(openedToPicture(artwork)), subjectMask.matrix);
    const inputs = [subjectMask.id, toMask, picture.width, picture.height];
    const edge = await job.remember('subject edge', inputs, () =>
        analyzeEdge(picture, subjectMask, toMask, job),
    );

    const bitmap = await job.copyOf(picture);
    const cutRow = createRowCutter(bitmap, edge, toMask);
    await job.inBands(bitmap, (top, bottom) => {
        for (let y = top; y < bottom; y++) cutRow(y);
    });
    return bitmap;
}
