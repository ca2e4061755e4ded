import findBleedColor from '../cutLine/findBleedColor.js';
import writeStickerPdf from '../cutLine/writeStickerPdf.js';
import writeStickerSvg from '../cutLine/writeStickerSvg.js';
import { findCutLine } from '../tracing/findPaths.js';

const WRITERS = { svg: writeStickerSvg, pdf: writeStickerPdf };

/** An item's picture with its cut line at true size, in the `format` 'svg' or 'pdf'. */
export default async function exportSticker({ pipeline, output = pipeline.output, format }, job) {
    const { artwork, layout, outlines } = await findCutLine(pipeline, output, job);
    const { picture, width, height, facts } = artwork;
    const bleedColor = await findBleedColor(pipeline, job);
    const bytes = await WRITERS[format]({ picture, outlines, layout, bleedColor }, job);
    return { bytes, format, width, height, facts };
}
