import memoize from 'lodash/memoize.js';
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

export const shrinksMuch = (matrix) => Math.min(...lengthsOfAxes(matrix)) < 1 / SAFE_SHRINK;

/** `[start, length]` of the pixels that divide evenly, and of the one left over. */
const spansOf = (side, divisor) =>
    [
        [0, side - (side % divisor)],
        [side - 1, side % divisor],
    ].filter(([, length]) => length > 0);

/** An image halved until a matrix no longer skips its pixels, and by how much in all. */
function halved(image, matrix, createContext, [across, down] = [1, 1]) {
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
 * Gives a function that draws a picture layer much smaller than it is. A canvas's own mipmaps let a
 * quarter of a fine pattern through as moiré. Drawing at double size and then halving averages over
 * exactly each pixel's area, which cancels it; strips keep the double size out of memory.
 */
export default function createShrinker(context, { drawableOf, createContext }) {
    // The tiles of a watermark share one picture at one scale.
    const halvedOnce = memoize((picture, matrix) =>
        halved(drawableOf(picture), matrix, createContext),
    );

    return ({ picture, matrix }) => {
        const { image, across, down } = halvedOnce(picture, matrix);
        const source = [0, 0, picture.width / across, picture.height / down];
        const doubling = lengthsOfAxes(invert(matrix)).map((by) => (by > SAFE_SHRINK ? 2 : 1));
        const { x, y, width, height } = pixelsTouched(mapRect(matrix, picture), context.canvas);
        if (width === 0 || height === 0) return;
        const rows = Math.min(STRIP_ROWS, height);
        const strip = createContext(mapRect(scaling(...doubling), { width, height: rows }));
        for (let top = y; top < y + height; top += rows) {
            const toStrip = chain(translation(-x, -top), scaling(...doubling));
            strip.reset();
            strip.setTransform(...chain(matrix, toStrip));
            strip.drawImage(image, ...source, 0, 0, picture.width, picture.height);
            context.setTransform(...invert(toStrip));
            context.drawImage(strip.canvas, 0, 0);
            // A canvas draws lazily, and would keep a copy of every strip until it is read.
            context.getImageData(0, 0, 1, 1);
        }
    };
}
