import clamp from 'lodash/clamp.js';

const positionsIn = (from, to) =>
    Float32Array.from({ length: to }, (_, at) =>
        clamp(((at + 0.5) * from) / to - 0.5, 0, from - 1),
    );

/** A one-byte mask at another size, blended between its four nearest pixels. */
export default async function resizeMask(mask, { width, height }, job) {
    const columns = positionsIn(mask.width, width);
    const rows = positionsIn(mask.height, height);
    const from = mask.data;
    const data = new Uint8Array(width * height);
    await job.inBands({ width, height }, (top, bottom) => {
        for (let y = top; y < bottom; y++) {
            const above = Math.floor(rows[y]) * mask.width;
            const below = Math.ceil(rows[y]) * mask.width;
            const down = rows[y] % 1;
            for (let x = 0; x < width; x++) {
                const left = columns[x] | 0;
                const across = columns[x] - left;
                const right = across ? left + 1 : left;
                const upper = from[above + left] * (1 - across) + from[above + right] * across;
                const lower = from[below + left] * (1 - across) + from[below + right] * across;
                data[y * width + x] = upper + (lower - upper) * down + 0.5;
            }
        }
    });
    return { width, height, data };
}
