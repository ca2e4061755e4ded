import KisscutError from '../KisscutError.js';
import { MAX_SIDE } from '../settings.js';

export default function sizeLimit(scene) {
    const { width, height, facts } = scene;
    if (width <= MAX_SIDE && height <= MAX_SIDE) return scene;
    // With no preview to learn it from, Resize takes the size to start from out of the error.
    const { sizeBeforeResize } = facts;
    throw new KisscutError('resultTooLarge', { width, height, limit: MAX_SIDE, sizeBeforeResize });
}
