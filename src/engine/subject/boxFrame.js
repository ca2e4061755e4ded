import { DEFAULT_PIPELINE } from '../pipeline.js';

/**
 * The transform in which the subject's box is upright. The box is stored as a crop is, and only
 * straightening changes what it holds.
 */
export const boxFrame = ({ angle, flipH, flipV }) => ({
    ...DEFAULT_PIPELINE.transform,
    angle: flipH === flipV ? angle : 0 - angle,
    keepWhole: true,
});
