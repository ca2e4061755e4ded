import {
    chain,
    invert,
    mapRect,
    pixelsTouched,
    rectOf,
    scaling,
    translation,
} from '../../engine/geometry.js';

// Up to this many source pixels to a drawn one, plain interpolation shows no moiré.
const SAFE_SHRINK = 1.5;
// Averaging holds up to the first of these, and up to the second on a softened source.
const AVERAGED_SHRINK = 2.2;
const SOFTENED_SHRINK = 4;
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
    const [byX, byY] = scales.map((scale) => (scale <= 1 / SOFTENED_SHRINK ? 2 : 1));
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
 * Lets `draw(context, visibleRect)` work at double size, across or down or both, and halves the result, which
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
        draw(strip, mapRect(invert(chain(matrix, toStrip)), strip.canvas));
        context.setTransform(...invert(toStrip));
        context.drawImage(strip.canvas, 0, 0);
        // A canvas draws lazily, and would keep a copy of every strip until it is read.
        context.getImageData(0, 0, 1, 1);
    }
}

/** Gives `soften(rect)`: that part of an image, each pixel the mean of four, on one reused canvas. */
function createSoftener(image, createContext) {
    let context;
    return ({ x, y, width, height }) => {
        const fits = width <= context?.canvas.width && height <= context.canvas.height;
        if (fits) context.reset();
        else context = createContext({ width, height });
        context.drawImage(image, -x - 0.5, -y - 0.5);
        return context.canvas;
    };
}

/** Draws a picture layer much smaller. The canvas's own mipmaps would leave moiré. */
export function drawShrunk(context, { picture, matrix }, { halvedOf, createContext }) {
    const { image, across, down } = halvedOf(picture, matrix);
    const shrink = 1 / Math.min(...lengthsOfAxes(chain(scaling(across, down), matrix)));
    const softens = shrink > AVERAGED_SHRINK && Math.min(image.width, image.height) > 2;
    const soften = softens && createSoftener(image, createContext);
    // There is one mean fewer than there are pixels.
    const bounds = softens
        ? { width: image.width - 1, height: image.height - 1 }
        : { width: picture.width / across, height: picture.height / down };
    const stretch = scaling(picture.width / bounds.width, picture.height / bounds.height);
    const place = { bounds, matrix: chain(stretch, matrix), doubling: doublingFor(matrix) };

    drawAveraged(context, place, createContext, (strip, visible) => {
        const part = softens ? pixelsTouched(visible, bounds, 1) : rectOf(bounds);
        const { x, y, width, height } = part;
        if (width === 0 || height === 0) return;
        strip.drawImage(softens ? soften(part) : image, 0, 0, width, height, x, y, width, height);
    });
}
