import pick from 'lodash/pick.js';
import { isBitmap, wrapPixels } from '../../engine/bitmap.js';
import { acquireContext, createContext, freeContext, releaseCanvas } from './canvasPool.js';
import drawOnCanvas from './drawOnCanvas.js';
import readFrame from './readFrame.js';

export const imageDataOf = ({ data, width, height }) => new ImageData(data, width, height);

/** The picture of a drawing `{ width, height, layers, opaque }`. */
export async function draw(drawing) {
    const uploads = new Map();
    for (const { picture } of drawing.layers) {
        if (picture && isBitmap(picture) && !uploads.has(picture)) {
            uploads.set(picture, await createImageBitmap(imageDataOf(picture)));
        }
    }
    // On an opaque canvas, letters get colored fringes that suit only this screen.
    const opaque = drawing.opaque && !drawing.layers.some(({ type }) => type === 'text');
    const context = acquireContext({ ...drawing, opaque });
    const drawableOf = (picture) => picture.handle ?? uploads.get(picture);
    const scratchContexts = [];
    function createScratchContext(size) {
        scratchContexts.push(createContext(size));
        return scratchContexts.at(-1);
    }
    drawOnCanvas(context, drawing.layers, { drawableOf, createContext: createScratchContext });
    // A canvas draws lazily, and would keep its sources in memory until it is read.
    context.getImageData(0, 0, 1, 1);
    scratchContexts.forEach(freeContext);
    uploads.forEach((upload) => upload.close());
    return { ...pick(drawing, 'width', 'height', 'opaque'), handle: context.canvas };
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
    freeContext(context);
    return { ...wrapPixels(data, width, height), opaque };
}

export const release = ({ handle }) =>
    handle instanceof ImageBitmap ? handle.close() : releaseCanvas(handle);
