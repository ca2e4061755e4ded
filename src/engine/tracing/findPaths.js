import { isShapedByStyle } from '../cutLine/findBleedColor.js';
import stickerLayout from '../cutLine/stickerLayout.js';
import traceCutLine from '../cutLine/traceCutLine.js';
import KisscutError from '../KisscutError.js';
import { countNodes, pathData } from './outlines.js';
import renderTraceable, { backgroundLeft } from './renderTraceable.js';
import traceArtwork from './traceArtwork.js';

/** What `trace(background)` finds, kept so that an export after a preview is instant. */
async function traced(pipeline, inputs, job, trace) {
    const { output, ...look } = pipeline;
    const found = await job.remember(
        'paths',
        [look, inputs, job.request.subjectMask?.id],
        async () => trace(await backgroundLeft(pipeline, job)),
    );
    if (found.length === 0) throw new KisscutError('nothingToTrace');
    return found;
}

/** An item's `artwork`, and its `paths` `{ color, d, nodes }` from the bottom up. */
export async function findPaths(pipeline, job) {
    const artwork = await renderTraceable(pipeline, job);
    const paths = await traced(pipeline, null, job, async (background) => {
        const layers = await traceArtwork(artwork, background, pipeline, job);
        return layers.map(({ color, outlines }) => ({
            color,
            d: pathData(outlines),
            nodes: countNodes(outlines),
        }));
    });
    return { artwork, paths };
}

/** An item's `artwork`, the `outlines` to cut around it, and its `layout` in print. */
export async function findCutLine(pipeline, output, job) {
    const artwork = await renderTraceable(pipeline, job);
    const layout = stickerLayout(artwork, pipeline.vectorize.cutLine, output);
    const outlines = await traced(pipeline, layout, job, (background) =>
        traceCutLine(artwork, isShapedByStyle(pipeline) ? null : background, layout, pipeline, job),
    );
    return { artwork, layout, outlines };
}
