import createShrinker, { shrinksMuch } from './createShrinker.js';

function setFont(context, { fonts, size }) {
    context.font = `${size}px ${fonts.map((name) => `"${name}"`).join(', ')}`;
    // Hinting would move letters by a different amount at every scale.
    context.textRendering = 'geometricPrecision';
}

const PAINTERS = {
    picture(context, { picture, smooth = true, blur, matrix }, { drawableOf, drawShrunk }) {
        if (smooth && shrinksMuch(matrix)) return drawShrunk({ picture, matrix });
        // The best filter softens even a quarter turn or a shift by whole pixels.
        const onlyMoves =
            matrix.every(Number.isInteger) && matrix.slice(0, 4).every((n) => Math.abs(n) <= 1);
        context.imageSmoothingEnabled = smooth && !onlyMoves;
        context.imageSmoothingQuality = 'high';
        if (blur) context.filter = `blur(${blur}px)`;
        context.drawImage(drawableOf(picture), 0, 0);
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

    text(context, layer) {
        setFont(context, layer);
        context.fillStyle = layer.color;
        context.fillText(layer.text, 0, 0);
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
    const drawShrunk = createShrinker(context, { drawableOf, createContext });
    for (const layer of layers) {
        context.save();
        context.setTransform(...layer.matrix);
        context.globalAlpha = layer.opacity ?? 1;
        if (layer.atop) context.globalCompositeOperation = 'source-atop';
        PAINTERS[layer.type](context, layer, { drawableOf, drawShrunk });
        context.restore();
    }
}
