import readBackground from '../cutout/readBackground.js';
import { withChanges } from '../pipeline.js';
import renderArtwork from '../render/renderArtwork.js';

// The commonest color around a photo is no background.
const LEAST_BORDER_SHARE = 0.6;
const PLAIN_TOLERANCE = 4;

/** What Vectorize works on: the artwork as cut out and outlined, without its shadow. */
export default function renderTraceable(pipeline, job, options) {
    return renderArtwork(withChanges(pipeline, { 'stylize.shadow.on': false }), job, options);
}

/** The plain background `[red, green, blue]` that is still in the artwork, if there is one. */
export async function backgroundLeft(pipeline, job) {
    const { transform, bg } = pipeline;
    if (bg.mode !== 'off') return null;
    return job.remember('background left', [transform, bg], async () => {
        // Read before the trim, which may leave little of it on the border.
        const whole = await renderArtwork(pipeline, job, { upTo: 'transform' });
        const found = readBackground(whole, await job.pixelsOf(whole.picture), {
            ...bg,
            tolerance: PLAIN_TOLERANCE,
        });
        const isPlain = found && (bg.detectedColor || found.borderShare >= LEAST_BORDER_SHARE);
        return isPlain ? found.color : null;
    });
}
