import findLastIndex from 'lodash/findLastIndex.js';
import openPicture from '../formats/openPicture.js';
import { isInUse } from '../pipeline.js';
import { PIXEL_STAGES } from '../stages/index.js';
import { artworkOf, shrunk } from './artwork.js';

// The rest of a job's progress is left for what it does with the artwork.
const PROGRESS_SHARE = 0.7;

const opening = {
    name: 'open',
    async apply(nothing, pipeline, job) {
        const { picture, file } = await openPicture(job.request.source, job);
        return artworkOf(picture, { file });
    },
};

/** The stages in use, each with everything that its result depends on. */
function stepsFor(pipeline, upTo, job) {
    const end = upTo ? PIXEL_STAGES.findIndex(({ name }) => name === upTo) + 1 : Infinity;
    const steps = [{ stage: opening, inputs: [] }];
    for (const stage of PIXEL_STAGES.slice(0, end)) {
        if (!isInUse(pipeline, stage.name)) continue;
        const own = stage.inputs?.(pipeline, job.request) ?? pipeline[stage.name];
        steps.push({ stage, inputs: [...steps.at(-1).inputs, stage.name, own] });
    }
    return steps;
}

/**
 * Runs the pixel stages, all or `upTo` a named one ('open' for none), from the last full-size
 * result that is still good. Given `draftPixels`, that result is shrunk first, so the time does
 * not depend on the picture's size. `exact` tells whether size and facts are the full-size ones.
 */
export default async function renderArtwork(pipeline, job, { upTo, draftPixels = Infinity } = {}) {
    const steps = stepsFor(pipeline, upTo, job);
    const known = steps.map(({ stage, inputs }) => job.recall(stage.name, inputs));
    const start = Math.max(0, findLastIndex(known));

    const run = (index, artwork, step, inputs) =>
        job.remember(step, inputs, async () => {
            await job.breathe();
            const result = await steps[index].stage.apply(artwork, pipeline, job, draftPixels);
            job.report((PROGRESS_SHARE * (index + 1)) / steps.length);
            return result;
        });

    const base = steps[start];
    const fullSize = await run(start, null, base.stage.name, base.inputs);
    const isDraft = draftPixels < Infinity;
    let artwork = isDraft
        ? await job.remember(`${base.stage.name} at ${draftPixels}`, base.inputs, () =>
              shrunk(fullSize, draftPixels, job),
          )
        : fullSize;

    for (let index = start + 1; index < steps.length; index++) {
        const { stage, inputs } = steps[index];
        artwork = isDraft
            ? await run(index, artwork, `${stage.name} draft`, [start, draftPixels, inputs])
            : await run(index, artwork, stage.name, inputs);
    }
    return { ...artwork, exact: !isDraft || start === steps.length - 1 };
}
