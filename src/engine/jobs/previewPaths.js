import { rgbaToHex } from '../color.js';
import { CUT_COLOR } from '../cutLine/stickerLayout.js';
import { rectOf } from '../geometry.js';
import { findCutLine, findPaths } from '../tracing/findPaths.js';
import { countNodes, measureOutlines, pathData } from '../tracing/outlines.js';
import { backgroundLeft } from '../tracing/renderTraceable.js';
import exportSvg from './exportSvg.js';

async function previewTrace(pipeline, job) {
    const { artwork, paths } = await findPaths(pipeline, job);
    const { bytes } = await exportSvg({ pipeline }, job);
    return { artwork, page: rectOf(artwork), paths, fileBytes: bytes.length };
}

async function previewCutLine(pipeline, job) {
    const { artwork, layout, outlines } = await findCutLine(pipeline, pipeline.output, job);
    const { page, mmPerPixel } = layout;
    return {
        artwork,
        page,
        paths: [{ color: CUT_COLOR, d: pathData(outlines), nodes: countNodes(outlines) }],
        sticker: {
            pieceCount: outlines.length,
            cutSize: measureOutlines(outlines),
            mmPerPixel,
            widthMm: artwork.width * mmPerPixel,
        },
    };
}

/**
 * The `paths` that Vectorize would export, in pixels of a `page`, with a trace's `fileBytes` or a
 * cut line's `sticker`. `background` is a plain background color that is still in the picture,
 * and `isUncut` is true for an opaque picture without one.
 */
export default async function previewPaths({ pipeline }, job) {
    const preview = pipeline.vectorize.cutLine.on ? previewCutLine : previewTrace;
    const { artwork, ...shown } = await preview(pipeline, job);
    const background = await backgroundLeft(pipeline, job);
    return {
        ...shown,
        background: background && rgbaToHex(background),
        isUncut: Boolean(artwork.picture.opaque) && !background,
    };
}
