const PAINTERS = {
    picture(context, { picture, smooth = true, matrix }, drawableOf) {
        // The best filter softens even a quarter turn or a shift by whole pixels.
        const onlyMoves =
            matrix.every(Number.isInteger) && matrix.slice(0, 4).every((n) => Math.abs(n) <= 1);
        context.imageSmoothingEnabled = smooth && !onlyMoves;
        context.imageSmoothingQuality = 'high';
        context.drawImage(drawableOf(picture), 0, 0);
    },

    fill(context, { color, width, height }) {
        context.fillStyle = color;
        context.fillRect(0, 0, width, height);
    },
};

/** Draws layers on a 2D context. `drawableOf` gives what `drawImage` takes for a picture. */
export default function drawOnCanvas(context, layers, drawableOf) {
    for (const layer of layers) {
        context.save();
        context.setTransform(...layer.matrix);
        context.globalAlpha = layer.opacity ?? 1;
        PAINTERS[layer.type](context, layer, drawableOf);
        context.restore();
    }
}
