import { useSyncExternalStore } from 'react';

const DEFAULT_FONT_SIZE = 16;

// Browsers send no event when their font size setting changes, but this element resizes with it.
const probe = document.createElement('div');
Object.assign(probe.style, { position: 'fixed', width: '1rem' });
document.body.append(probe);

const listeners = new Set();
let fontScale = probe.offsetWidth / DEFAULT_FONT_SIZE;

new ResizeObserver(() => {
    fontScale = probe.offsetWidth / DEFAULT_FONT_SIZE;
    listeners.forEach((listener) => listener());
}).observe(probe);

function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

/** The factor by which the browser's font size setting enlarges body text. */
export const useFontScale = () => useSyncExternalStore(subscribe, () => fontScale);

/**
 * The `fontSize` style for text of `points` at the default font size. Titles grow less, so that
 * their words fit.
 */
export const toFontSize = (points) => `min(${points / DEFAULT_FONT_SIZE}rem, max(32px, 1rem))`;

// `maxFontSizeMultiplier` exists only on phones.
export function getMaxFontScale() {}
