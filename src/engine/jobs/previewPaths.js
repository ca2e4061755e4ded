import { rgbaToHex } from '../color.js';
import { CUT_COLOR } from '../cutLine/stickerLayout.js';
import { rectOf } from '../geometry.js';
import { findCutLine, findPaths } from '../tracing/findPaths.js';
import { countNodes, pathData } from '../tracing/outlines.js';
import { backgroundLeft } from '../tracing/renderTraceable.js';
import exportSvg from './exportSvg.js';

/**
 * The `paths` that Vectorize would export, in pixels of a `page`. A trace tells its `fileBytes`
 * and the background color that it `dropped`; a cut line, `{ pieces, mmPerPixel, widthMm }` as `sticker`.
 */
export default async function previewPaths({ pipeline }, job) {
    if (!pipeline.vectorize.cutLine.on) {
        const { artwork, paths } = await findPaths(pipeline, job);
        const { bytes } = await exportSvg({ pipeline }, job);
        const background = await backgroundLeft(pipeline, job);
        const dropped = background && rgbaToHex(background);
        return { page: rectOf(artwork), paths, fileBytes: bytes.length, dropped };
    }
    const { artwork, layout, outlines } = await findCutLine(pipeline, pipeline.output, job);
    const { page, mmPerPixel } = layout;
    return {
        page,
        paths: [{ color: CUT_COLOR, d: pathData(outlines), nodes: countNodes(outlines) }],
        sticker: { pieces: outlines.length, mmPerPixel, widthMm: artwork.width * mmPerPixel },
    };
}
