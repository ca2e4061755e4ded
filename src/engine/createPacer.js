import KisscutError from './KisscutError.js';

const STRETCH_MS = 10;
const BAND_PIXELS = 32768;

/** Lets long work share its thread and stop when it is canceled. */
export default function createPacer(pause, signal) {
    let stretchStart = Date.now();

    async function breathe() {
        if (Date.now() - stretchStart >= STRETCH_MS) {
            await pause();
            stretchStart = Date.now();
        }
        if (signal?.aborted) throw new KisscutError('canceled');
    }

    /**
     * Calls `work(top, bottom)` for a few rows at a time, from the first row to the last. Keep hot
     * loops in module-level functions: V8 recompiles a closure after every major garbage collection.
     */
    async function inBands({ width, height }, work) {
        const rows = Math.ceil(BAND_PIXELS / Math.max(1, width));
        for (let top = 0; top < height; top += rows) {
            work(top, Math.min(height, top + rows));
            await breathe();
        }
    }

    return { breathe, inBands };
}
