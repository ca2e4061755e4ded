import backdrop from './backdrop.js';
import bands from './bands.js';
import canvas from './canvas.js';
import cropDraft from './cropDraft.js';
import margin from './margin.js';
import resize from './resize.js';
import sizeLimit from './sizeLimit.js';
import watermark from './watermark.js';

/**
 * The stages that arrange layers, in order. Each is `(scene, pipeline, job, draftPixels) => scene`.
 * The backdrop waits for the final size, so that one fill runs under bands and added canvas too.
 */
export const LAYOUT_STAGES = [
    cropDraft,
    margin,
    bands,
    resize,
    canvas,
    sizeLimit,
    backdrop,
    watermark,
];
