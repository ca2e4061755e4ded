import memoize from 'lodash/memoize.js';
import { doublingFor, drawAveraged, drawShrunk, halved } from './areaAveraging.js';

// Level text up to this size snaps to whole pixels, so a preview would differ from the file.
const LARGEST_SNAPPED_TEXT = 256;
const COLUMN_WIDTH = 256;

function setFont(context, { fonts, size }) {
    context.font = `${size}px ${fonts.map((name) => `"${name}"`).join(', ')}`;
    // Hinting would move letters by a different amount at every scale.
    context.textRendering = 'geometricPrecision';
}

function write(context, layer) {
    setFont(context, layer);
    context.fillStyle = layer.color;
    context.fillText(layer.text, 0, 0);
}

/** A quarter turn reads down the source's columns, which stay in the CPU cache only if short. */
function drawInColumns(context, image, matrix) {
    for (let left = 0; left < context.canvas.width; left += COLUMN_WIDTH) {
        context.save();
        context.resetTransform();
        context.beginPath();
        context.rect(left, 0, COLUMN_WIDTH, context.canvas.height);
        context.clip();
        context.setTransform(...matrix);
        context.drawImage(image, 0, 0);
        context.restore();
    }
}

const PAINTERS = {
    picture(context, layer, canvases) {
        const { picture, smooth = true, quick, blur, matrix } = layer;
        if (smooth && doublingFor(matrix).includes(2)) return drawShrunk(context, layer, canvases);
        // The best filter softens even a quarter turn or a shift by whole pixels.
        const onlyMoves =
            matrix.every(Number.isInteger) && matrix.slice(0, 4).every((n) => Math.abs(n) <= 1);
        context.imageSmoothingEnabled = smooth && !onlyMoves;
        context.imageSmoothingQuality = quick ? 'low' : 'high';
        if (blur) context.filter = `blur(${blur}px)`;
        const image = canvases.drawableOf(picture);
        if (matrix[0] === 0 || picture.isTransposed) drawInColumns(context, image, matrix);
        else context.drawImage(image, 0, 0);
    },

    fill(context, { color, width, height }) {
        context.fillStyle = color;
        context.fillRect(0, 0, width, height);
    },

    gradient(context, { colors, from, to, width, height }) {
        const color = context.createLinearGradient(from.x, from.y, to.x, to.y);
        colors.forEach((stop, at) => color.addColorStop(at, stop));
        PAINTERS.fill(context, { color, width, height });
    },

    text(context, layer, { createContext }) {
        const { matrix, size } = layer;
        if (matrix[1] !== 0 || matrix[3] * size > LARGEST_SNAPPED_TEXT)
            return write(context, layer);
        const place = { bounds: measureOnCanvas(context, layer).ink, matrix, doubling: [2, 2] };
        drawAveraged(context, place, createContext, (strip) => write(strip, layer));
    },
};

/** A line's `advance`, and the bounds of its `ink` from the left end of its baseline. */
export function measureOnCanvas(context, line) {
    setFont(context, line);
    const metrics = context.measureText(line.text);
    const [x, y] = [-metrics.actualBoundingBoxLeft, -metrics.actualBoundingBoxAscent];
    const width = metrics.actualBoundingBoxRight - x;
    const height = metrics.actualBoundingBoxDescent - y;
    return { advance: metrics.width, ink: { x, y, width, height } };
}

/**
 * Draws layers on a 2D context. `drawableOf(picture)` gives what `drawImage` takes, and
 * `createContext(size)` a clear canvas to work on.
 */
export default function drawOnCanvas(context, layers, { drawableOf, createContext }) {
    // The tiles of a watermark share one picture at one scale.
    const halvedOf = memoize((picture, matrix) =>
        halved(drawableOf(picture), matrix, createContext),
    );
    for (const layer of layers) {
        context.save();
        context.setTransform(...layer.matrix);
        context.globalAlpha = layer.opacity ?? 1;
        if (layer.atop) context.globalCompositeOperation = 'source-atop';
        PAINTERS[layer.type](context, layer, { drawableOf, halvedOf, createContext });
        context.restore();
    }
}
