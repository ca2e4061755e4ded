import renderArtwork from './renderArtwork.js';
import { sceneOf } from './scene.js';

/** The whole pipeline as a scene. Preview, thumbnail, save and batch all paint this. */
export default async function renderScene(pipeline, job, { draftPixels } = {}) {
    return sceneOf(await renderArtwork(pipeline, job, { draftPixels }));
}
