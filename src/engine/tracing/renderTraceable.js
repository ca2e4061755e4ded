import readGround from '../cutout/readGround.js';
import { withChanges } from '../pipeline.js';
import renderArtwork from '../render/renderArtwork.js';

/** What Vectorize works on: the artwork as cut out and outlined, without its shadow. */
export default function renderTraceable(pipeline, job, options) {
    return renderArtwork(withChanges(pipeline, { 'stylize.shadow.on': false }), job, options);
}

/** The plain background `[red, green, blue]` that is still in the artwork, if there is one. */
export async function backgroundLeft(pipeline, job) {
    if (pipeline.bg.mode !== 'off') return null;
    // Read before the trim, which may leave little of it on the border.
    const whole = await renderArtwork(pipeline, job, { upTo: 'transform' });
    const { color, isPlain } = await job.remember(
        'ground',
        [pipeline.transform, pipeline.bg],
        async () => readGround(whole, await job.pixelsOf(whole.picture), pipeline.bg),
    );
    return isPlain ? color : null;
}
