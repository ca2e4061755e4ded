import { isBitmap } from '../../engine/bitmap.js';
import drawOnCanvas from './drawOnCanvas.js';
import readFrame from './readFrame.js';

export const imageDataOf = ({ data, width, height }) => new ImageData(data, width, height);

// In main memory: results are read back or encoded, and are the same on every graphics card.
const createContext = ({ width, height, opaque }) =>
    new OffscreenCanvas(width, height).getContext('2d', {
        alpha: !opaque,
        willReadFrequently: true,
    });

/** A canvas that holds a drawing `{ width, height, layers, opaque }`. */
export async function canvasOf(drawing) {
    const uploads = new Map();
    for (const { picture } of drawing.layers) {
        if (picture && isBitmap(picture) && !uploads.has(picture)) {
            uploads.set(picture, await createImageBitmap(imageDataOf(picture)));
        }
    }
    // On an opaque canvas, letters get colored fringes that suit only this screen.
    const opaque = drawing.opaque && !drawing.layers.some(({ type }) => type === 'text');
    const context = createContext({ ...drawing, opaque });
    const drawableOf = (picture) => picture.handle ?? uploads.get(picture);
    drawOnCanvas(context, drawing.layers, { drawableOf, createContext });
    uploads.forEach((upload) => upload.close());
    return context.canvas;
}

export async function draw(drawing) {
    const { width, height, opaque } = drawing;
    return { width, height, opaque, handle: (await canvasOf(drawing)).transferToImageBitmap() };
}

/** A handle's pixels. `allocate(width, height)` may supply the bitmap. */
export async function read({ width, height, opaque, handle }, allocate) {
    if (opaque) {
        const frame = new VideoFrame(handle, { timestamp: 0 });
        return { ...(await readFrame(frame, allocate).finally(() => frame.close())), opaque };
    }
    // Translucent colors are premultiplied, which getImageData undoes.
    const context = createContext({ width, height });
    context.drawImage(handle, 0, 0);
    const { data } = context.getImageData(0, 0, width, height);
    // Frees the canvas now, not at the next garbage collection.
    context.canvas.width = 0;
    return { width, height, opaque, data };
}

export const release = ({ handle }) => handle.close();
