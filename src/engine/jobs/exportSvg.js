import { MM_AN_INCH } from '../cutLine/stickerLayout.js';
import { findPaths } from '../tracing/findPaths.js';
import writeSvg, { filledPath } from '../tracing/writeSvg.js';
import exportSticker from './exportSticker.js';

/** An item as an SVG file: traced, or as a picture with its cut line. */
export default async function exportSvg({ pipeline, output = pipeline.output }, job) {
    if (pipeline.vectorize.cutLine.on)
        return exportSticker({ pipeline, output, format: 'svg' }, job);
    const { artwork, paths } = await findPaths(pipeline, job);
    const { width, height, facts } = artwork;
    const dpi = output.dpi ?? facts.file.dpi;
    const bytes = writeSvg({ width, height }, dpi && MM_AN_INCH / dpi, paths.map(filledPath));
    return { bytes, format: 'svg', width, height, facts };
}
