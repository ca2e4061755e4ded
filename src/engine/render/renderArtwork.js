import findLastIndex from 'lodash/findLastIndex.js';
import { isInUse } from '../pipeline.js';
import { PIXEL_STAGES } from '../stages/index.js';
import { shrunk } from './artwork.js';
import openArtwork from './openArtwork.js';

// The rest of a job's progress is left for what it does with the artwork.
const PROGRESS_SHARE = 0.7;

const OPEN_STEP = { stage: { name: 'open' }, inputs: [] };

/** The stages in use, each with everything that its result depends on. */
function listSteps(pipeline, upTo, job) {
    const end = upTo ? PIXEL_STAGES.findIndex(({ name }) => name === upTo) + 1 : Infinity;
    const steps = [OPEN_STEP];
    for (const stage of PIXEL_STAGES.slice(0, end)) {
        if (!isInUse(pipeline, stage.name)) continue;
        const own = stage.inputs?.(pipeline, job.request) ?? pipeline[stage.name];
        steps.push({ stage, inputs: [...steps.at(-1).inputs, stage.name, own] });
    }
    return steps;
}

async function openForDraft(draftPixels, job) {
    const artwork = await openArtwork(job, { minPixels: draftPixels });
    if (artwork.scale < 1) return artwork;
    // The decoder could not reduce it, so the full-size pass can reuse it.
    return job.remember(OPEN_STEP.stage.name, OPEN_STEP.inputs, () => artwork);
}

/**
 * Runs the pixel stages, all or `upTo` a named one ('open' for none), from the last full-size
 * result that is still good. Given `draftPixels`, that result is shrunk first, so the time does
 * not depend on the picture's size. `exact` tells whether size and facts are the full-size ones.
 * A caller that holds no picture may pass `discardsEarlierResults` to save memory.
 * `getMaxScale` is passed to `openPicture`.
 */
export default async function renderArtwork(pipeline, job, options = {}) {
    const { upTo, draftPixels = Infinity, discardsEarlierResults, getMaxScale } = options;
    const steps = listSteps(pipeline, upTo, job);
    const cached = steps.map(({ stage, inputs }) => job.recall(stage.name, inputs));
    const start = Math.max(0, findLastIndex(cached));

    const run = (index, artwork, step, inputs) =>
        job.remember(step, inputs, async () => {
            await job.breathe();
            const result = await steps[index].stage.apply(artwork, pipeline, job, draftPixels);
            job.report((PROGRESS_SHARE * (index + 1)) / steps.length);
            return result;
        });

    const createDraftBase = async () =>
        shrunk(cached[start] ?? (await openForDraft(draftPixels, job)), draftPixels, job);

    const base = steps[start];
    const isDraft = draftPixels < Infinity;
    let artwork = isDraft
        ? await job.remember(`${base.stage.name} at ${draftPixels}`, base.inputs, createDraftBase)
        : await job.remember(base.stage.name, base.inputs, () => openArtwork(job, { getMaxScale }));

    for (let index = start + 1; index < steps.length; index++) {
        const { stage, inputs } = steps[index];
        artwork = isDraft
            ? await run(index, artwork, `${stage.name} draft`, [start, draftPixels, inputs])
            : await run(index, artwork, stage.name, inputs);
        if (discardsEarlierResults) job.retainOnly(artwork.picture);
    }
    return { ...artwork, exact: !isDraft || start === steps.length - 1 };
}
