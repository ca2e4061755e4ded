import { pixelsTouched, rectOf, scaledSize, scaleToFit, scaleWithin } from '../geometry.js';
import { resample } from '../render/artwork.js';
import paint from '../render/paint.js';
import { VIEWS } from '../render/views.js';

/**
 * Shows a view of an item, or a `region` of it, in a `box` of screen pixels. With `draftPixels`
 * it is quick and close; without, it comes from the full-size pass. The caller dismisses the `uri`.
 */
export default async function preview(request, job) {
    const { pipeline, box, view = 'result', draftPixels = Infinity } = request;
    const scene = await VIEWS[view](pipeline, job, { draftPixels });
    const region = pixelsTouched(request.region ?? rectOf(scene), scene);
    const fit = scaleToFit(region, box);

    const scale = Math.min(fit, scaleWithin(region, draftPixels));
    let picture = await paint(scene, job, { scale, region });
    // Enlarged here with hard edges, since image views would blur the pixels.
    const times = Math.floor(Math.min(fit, Math.sqrt(draftPixels / region.width / region.height)));
    if (times >= 2) {
        picture = await resample(picture, scaledSize(picture, times), job, { smooth: false });
    }

    await job.breathe();
    const { width, height, placement, facts, exact } = scene;
    const uri = await job.raster.present(picture);
    return { uri, view, region, width, height, placement, facts, exact };
}
