import {
    chain,
    invert,
    mapRect,
    pixelsTouched,
    scaling,
    translation,
} from '../../engine/geometry.js';

// Up to this many source pixels to a drawn one, plain interpolation shows no moiré.
const SAFE_SHRINK = 1.5;
const STRIP_ROWS = 128;

const lengthsOfAxes = ([a, b, c, d]) => [Math.hypot(a, b), Math.hypot(c, d)];

/** 2 for each axis along which a matrix shrinks so much that it needs averaging, else 1. */
export const doublingFor = (matrix) =>
    lengthsOfAxes(invert(matrix)).map((shrink) => (shrink > SAFE_SHRINK ? 2 : 1));

/** `[start, length]` of the pixels that divide evenly, and of the one left over. */
const spansOf = (side, divisor) =>
    [
        [0, side - (side % divisor)],
        [side - 1, side % divisor],
    ].filter(([, length]) => length > 0);

/** An image halved until a matrix no longer skips its pixels, and by how much in all. */
export function halved(image, matrix, createContext, [across, down] = [1, 1]) {
    const scales = lengthsOfAxes(chain(scaling(across, down), matrix));
    const [byX, byY] = scales.map((scale) => (2 * scale < 1 / SAFE_SHRINK ? 2 : 1));
    if (byX === 1 && byY === 1) return { image, across, down };

    const half = createContext({
        width: Math.ceil(image.width / byX),
        height: Math.ceil(image.height / byY),
    });
    for (const [x, width] of spansOf(image.width, byX)) {
        for (const [y, height] of spansOf(image.height, byY)) {
            const target = [x / byX, y / byY, width / byX, height / byY].map(Math.ceil);
            half.drawImage(image, x, y, width, height, ...target);
        }
    }
    return halved(half.canvas, matrix, createContext, [across * byX, down * byY]);
}

/**
 * Lets `draw(context)` work at double size, across or down or both, and halves the result, which
 * averages over exactly each pixel's area. Strips keep the double size out of memory.
 */
export function drawAveraged(context, { bounds, matrix, doubling }, createContext, draw) {
    const { x, y, width, height } = pixelsTouched(mapRect(matrix, bounds), context.canvas, 1);
    if (width === 0 || height === 0) return;
    const rows = Math.min(STRIP_ROWS, height);
    const strip = createContext(mapRect(scaling(...doubling), { width, height: rows }));
    for (let top = y; top < y + height; top += rows) {
        const toStrip = chain(translation(-x, -top), scaling(...doubling));
        strip.reset();
        strip.setTransform(...chain(matrix, toStrip));
        draw(strip);
        context.setTransform(...invert(toStrip));
        context.drawImage(strip.canvas, 0, 0);
        // A canvas draws lazily, and would keep a copy of every strip until it is read.
        context.getImageData(0, 0, 1, 1);
    }
}
