import { isCanceled } from '../engine/KisscutError.js';

export const REST_MS = 150;

/**
 * Keeps a preview up with changing requests: a draft of the latest one whenever the engine is
 * free, and the full-size pass once they rest. `render(request, options)` makes a frame.
 */
export default function createPreviewer({ render, draftPixels, onFrame, onProgress, onError }) {
    const lifetime = new AbortController();
    let wanted = null;
    let isDrafting = false;
    let stopRefining = () => {};

    async function attempt(request, signal, isFinal) {
        try {
            onFrame({
                ...(await render(request, isFinal ? { signal, onProgress } : { signal })),
                isFinal: isFinal && !signal.aborted,
            });
        } catch (error) {
            // A draft only estimates sizes and bounds, so the full-size pass has the last word.
            if (isFinal && !isCanceled(error) && !signal.aborted) onError(error);
        }
    }

    async function catchUp() {
        isDrafting = true;
        let request = null;
        while (request !== wanted && !lifetime.signal.aborted) {
            request = wanted;
            await attempt({ ...request, draftPixels, isInterim: true }, lifetime.signal, false);
        }
        isDrafting = false;
        if (lifetime.signal.aborted) return;

        const refining = new AbortController();
        const timer = setTimeout(() => attempt(request, refining.signal, true), REST_MS);
        stopRefining = () => {
            clearTimeout(timer);
            refining.abort();
        };
    }

    return {
        show(request) {
            wanted = request;
            stopRefining();
            onProgress(0);
            if (!isDrafting) catchUp();
        },
        stop() {
            lifetime.abort();
            stopRefining();
        },
    };
}
