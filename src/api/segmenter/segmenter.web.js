import createModelSegmenter from './createModelSegmenter.js';
import modelStore from './modelStore.js';

/**
 * The Segmenter, which works on one picture at a time.
 * - `getStatus()` gives `{ isAvailable, model }`.
 * - `prepare()` gives the `{ size }` of bitmap that it takes, or no size if it takes any.
 * - `segment(bitmap)` gives a one-byte mask `{ width, height, data }` that covers the bitmap.
 * - `cancel()` stops what it can of the work under way.
 * - Where it `takesModels`, it also has `addModel(source)` and `removeModel()`.
 */
export default createModelSegmenter(modelStore);
