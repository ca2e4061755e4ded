import bg from './bg.js';
import frame from './frame.js';
import split from './split.js';
import stylize from './stylize.js';
import transform from './transform.js';
import trim from './trim.js';

/**
 * The stages that change pixels, in order. Each has the `name` of its settings and
 * `apply(artwork, pipeline, job, draftPixels)`; one that reads more names it in `inputs(pipeline)`.
 */
export const PIXEL_STAGES = [transform, bg, split, trim, frame, stylize];
