import debounce from 'lodash/debounce.js';

const IDLE_TIMEOUT_MS = 1000;

// The first drawing on a new canvas takes six times as long as a later one, because of page
// faults. Photos from one camera and the frames of a drag share a size, so one canvas is kept.
let spareContext = null;
const opaqueContexts = new WeakSet();

/** Frees the pixels now, not at the next garbage collection. */
export function freeContext({ canvas }) {
    canvas.width = 0;
}

function replaceSpareContext(context) {
    if (spareContext) freeContext(spareContext);
    spareContext = context;
}

const scheduleDrop = debounce(() => replaceSpareContext(null), IDLE_TIMEOUT_MS);

// In main memory: results are read back or encoded, and are the same on every graphics card.
export function createContext({ width, height, opaque }) {
    const options = { alpha: !opaque, willReadFrequently: true };
    const context = new OffscreenCanvas(width, height).getContext('2d', options);
    if (opaque) opaqueContexts.add(context);
    return context;
}

/** Like `createContext`, but takes the spare one if it matches. */
export function acquireContext({ width, height, opaque }) {
    const context = spareContext;
    const isMatch =
        context?.canvas.width === width &&
        context.canvas.height === height &&
        opaqueContexts.has(context) === Boolean(opaque);
    if (!isMatch) {
        replaceSpareContext(null);
        return createContext({ width, height, opaque });
    }
    spareContext = null;
    context.reset();
    return context;
}

export function releaseCanvas(canvas) {
    replaceSpareContext(canvas.getContext('2d'));
    scheduleDrop();
}
