import { LAYOUT_STAGES } from '../stages/layoutStages.js';
import getMaxOutputScale from './getMaxOutputScale.js';
import renderArtwork from './renderArtwork.js';
import { sceneOf } from './scene.js';

/** The whole pipeline as a scene. Preview, thumbnail, save and batch all paint this. */
export default async function renderScene(pipeline, job, { draftPixels = Infinity } = {}) {
    // Backdrop blur reads the results of earlier stages again.
    const discardsEarlierResults = !pipeline.backdrop.blur.on;
    // A cached picture must stay whole, for whatever the next edit does with it.
    const getMaxScale = (size) => (job.isCached ? 1 : getMaxOutputScale(size, pipeline));
    let scene = sceneOf(
        await renderArtwork(pipeline, job, { draftPixels, discardsEarlierResults, getMaxScale }),
    );
    for (const layOut of LAYOUT_STAGES) scene = await layOut(scene, pipeline, job, draftPixels);
    const quick = draftPixels < Infinity;
    return { ...scene, layers: scene.layers.map((layer) => ({ ...layer, quick })) };
}
