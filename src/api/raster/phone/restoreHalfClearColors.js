import { Unzlib } from 'fflate';
import { joinBytes } from '../../../engine/formats/containers/binary.js';
import pngChunks from '../../../engine/formats/containers/pngChunks.js';

// Deflate expands a thousandfold at most, which keeps one piece within a short stretch of work.
const PIECE_BYTES = 512;

function paeth(left, up, upLeft) {
    const toLeft = Math.abs(up - upLeft);
    const toUp = Math.abs(left - upLeft);
    const toCorner = Math.abs(left + up - 2 * upLeft);
    if (toLeft <= toUp && toLeft <= toCorner) return left;
    return toUp <= toCorner ? up : upLeft;
}

const PREDICTORS = [
    () => 0,
    (left) => left,
    (left, up) => up,
    (left, up) => (left + up) >> 1,
    paeth,
];

/** Opaque pixels are right already, and serve as the neighbors that the others are predicted from. */
function restoreRow({ data, width }, y, filtered) {
    const predict = PREDICTORS[filtered[0]];
    const stride = width * 4;
    for (let x = 0, pixel = y * stride; x < stride; x += 4, pixel += 4) {
        if (data[pixel + 3] === 255) continue;
        for (let channel = 0, at = pixel; channel < 3; channel++, at++) {
            const guess = predict(
                x && data[at - 4],
                y && data[at - stride],
                x && y && data[at - stride - 4],
            );
            data[at] = (filtered[1 + x + channel] + guess) & 255;
        }
    }
}

function hasHalfClear(data, start, end) {
    for (let at = start + 3; at < end; at += 4) if (data[at] % 255 !== 0) return true;
    return false;
}

/**
 * Skia decodes to premultiplied alpha, which rounds the colors of half-clear pixels. This reads
 * them again from the usual kind of transparent PNG: 8-bit RGBA, not interlaced.
 */
export default async function restoreHalfClearColors(bitmap, png, pacer) {
    const chunks = [...pngChunks(png)];
    const [bitDepth, colorType, , , interlaced] = chunks[0].data.subarray(8);
    if (bitDepth !== 8 || colorType !== 6 || interlaced) return;

    const stride = bitmap.width * 4;
    let isNeeded = false;
    await pacer.inBands(bitmap, (top, bottom) => {
        isNeeded ||= hasHalfClear(bitmap.data, top * stride, bottom * stride);
    });
    if (!isNeeded) return;

    let rows = new Uint8Array();
    const inflater = new Unzlib((inflated) => (rows = joinBytes([rows, inflated])));
    const packed = joinBytes(chunks.filter(({ type }) => type === 'IDAT').map(({ data }) => data));
    for (let at = 0, y = 0; at < packed.length; at += PIECE_BYTES) {
        inflater.push(packed.subarray(at, at + PIECE_BYTES), at + PIECE_BYTES >= packed.length);
        for (; rows.length > stride && y < bitmap.height; y++) {
            restoreRow(bitmap, y, rows);
            rows = rows.subarray(stride + 1);
            await pacer.breathe();
        }
    }
}
