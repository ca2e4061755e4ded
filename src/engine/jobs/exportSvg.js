import sumBy from 'lodash/sumBy.js';
import KisscutError from '../KisscutError.js';
import { countNodes, pathData } from '../tracing/outlines.js';
import { knownMmPerPixel } from '../tracing/printSize.js';
import renderTraceable, { backgroundLeft } from '../tracing/renderTraceable.js';
import traceArtwork from '../tracing/traceArtwork.js';
import writeSvg, { filledPath } from '../tracing/writeSvg.js';

/** An item traced into an SVG file, with its `paths` `{ color, d }` and their count of `nodes`. */
export default async function exportSvg({ pipeline, output = pipeline.output }, job) {
    const artwork = await renderTraceable(pipeline, job);
    const background = await backgroundLeft(pipeline, job);
    const layers = await traceArtwork(artwork, background, pipeline.vectorize, job);
    if (layers.length === 0) throw new KisscutError('nothingToTrace');

    const { width, height, facts } = artwork;
    const paths = layers.map(({ color, outlines }) => ({ color, d: pathData(outlines) }));
    const bytes = writeSvg(
        { width, height },
        knownMmPerPixel(output, facts.file),
        paths.map(filledPath),
    );
    const nodes = sumBy(layers, ({ outlines }) => countNodes(outlines));
    return { bytes, format: 'svg', width, height, facts, paths, nodes };
}
