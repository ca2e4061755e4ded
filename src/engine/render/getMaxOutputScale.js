import { scaleToFit } from '../geometry.js';
import { sizeAfterResize } from '../layout/sizes.js';
import { isInUse } from '../pipeline.js';
import { PIXEL_STAGES } from '../stages/index.js';

/**
 * The largest scale at which `pipeline` uses an opened picture of `size`. It is below 1 only if
 * the picture is smoothly shrunk before any stage reads its pixels.
 */
export default function getMaxOutputScale(size, pipeline) {
    const firstStage = PIXEL_STAGES.find(({ name }) => isInUse(pipeline, name));
    if (firstStage?.name === 'frame') {
        const { w, h, fillPct } = pipeline.frame;
        return (scaleToFit(size, { width: w, height: h }) * fillPct) / 100;
    }
    if (firstStage || !isInUse(pipeline, 'resize') || pipeline.resize.hardEdges) return 1;
    const { width, height } = sizeAfterResize(size, pipeline.resize);
    return Math.max(width / size.width, height / size.height);
}
