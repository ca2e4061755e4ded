import { withChanges } from '../pipeline.js';
import traceableView from '../tracing/traceableView.js';
import renderArtwork from './renderArtwork.js';
import renderScene from './renderScene.js';
import { sceneOf } from './scene.js';

const REMOVED_OPACITY = 0.25;

const after = (upTo) => async (pipeline, job, options) =>
    sceneOf(await renderArtwork(pipeline, job, { ...options, upTo }));

/** What the editor can show of an item: the result, or the point in the pipeline a tool needs. */
export const VIEWS = {
    result: renderScene,
    original: after('open'),
    uncut: after('transform'),
    traceable: traceableView,

    uncropped: (pipeline, job, options) =>
        VIEWS.uncut(
            withChanges(pipeline, { 'transform.crop': null, 'transform.keepWhole': true }),
            job,
            options,
        ),

    /** The cut-out over a faint copy of what was removed; its size never changes under a brush. */
    async cutOverUncut(pipeline, job, options) {
        const [faint] = (await VIEWS.uncut(pipeline, job, options)).layers;
        const cut = await after('bg')(pipeline, job, options);
        return { ...cut, layers: [{ ...faint, opacity: REMOVED_OPACITY }, ...cut.layers] };
    },
};
