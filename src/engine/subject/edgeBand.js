/** Puts the indexes of the up to eight pixels around one into `found`, and gives their count. */
export function neighborsOf(at, width, height, found) {
    const x = at % width;
    const y = (at - x) / width;
    let count = 0;
    for (let row = y > 0 ? y - 1 : 0; row <= y + 1 && row < height; row++) {
        for (let column = x > 0 ? x - 1 : 0; column <= x + 1 && column < width; column++) {
            if (row !== y || column !== x) found[count++] = row * width + column;
        }
    }
    return count;
}

/** Calls `visit(pixel, position)` for a list of pixels, each of which takes about `steps` steps. */
export const forEachPixel = (pixels, steps, job, visit) =>
    job.inBands({ width: steps, height: pixels.length }, (from, to) => {
        for (let position = from; position < to; position++) visit(pixels[position], position);
    });

/** The pixels next to a ring that `claim(pixel)` takes; it must take each only once. */
export async function nextRing(ring, { width, height }, job, claim) {
    const around = new Int32Array(8);
    const next = [];
    await forEachPixel(ring, 8, job, (at) => {
        for (let n = neighborsOf(at, width, height, around) - 1; n >= 0; n--) {
            if (claim(around[n])) next.push(around[n]);
        }
    });
    return next;
}

/**
 * Where a mask is partial or changes, and all within `reach` of that: the `pixels` in reading
 * order, and `holds`, which is 1 for each of them.
 */
export async function findEdgeBand(mask, reach, job) {
    const { width, height, data } = mask;
    const holds = new Uint8Array(data.length);
    const claim = (at) => !holds[at] && (holds[at] = 1);
    const edge = [];
    const add = (at) => claim(at) && edge.push(at);

    await job.inBands(mask, (top, bottom) => {
        for (let y = top; y < bottom; y++) {
            const rowStride = y < height - 1 ? width : 0;
            for (let index = y * width, last = index + width - 1; index <= last; index++) {
                const value = data[index];
                if (value !== 0 && value !== 255) {
                    add(index);
                    continue;
                }
                if (data[index + 1] === 255 - value && index < last)
                    [index, index + 1].forEach(add);
                if (data[index + rowStride] === 255 - value)
                    [index, index + rowStride].forEach(add);
            }
        }
    });

    const rings = [edge];
    while (rings.length <= reach) rings.push(await nextRing(rings.at(-1), mask, job, claim));
    return { pixels: new Int32Array([].concat(...rings)).sort(), holds };
}
