import { cropBitmap } from '../bitmap.js';
import KisscutError from '../KisscutError.js';
import visibleBounds from '../masks/visibleBounds.js';

export const isSizeUnknown = (header) => header.isWidthUnknown || header.isHeightUnknown;

/** Content that reaches the end of the viewport may have been clipped, so it is refused. */
function checkExtent(extent, viewportSide) {
    if (extent === viewportSide) throw new KisscutError('open.noSize');
    return extent;
}

/** Crops a rendered SVG at the end of its content, on each axis that has no size in `header`. */
export default async function cropUnsizedSvg(bitmap, header, job) {
    const bounds = await visibleBounds(bitmap, job);
    if (!bounds) throw new KisscutError('open.noSize');
    let { width, height } = bitmap;
    if (header.isWidthUnknown) width = checkExtent(bounds.x + bounds.width, width);
    if (header.isHeightUnknown) height = checkExtent(bounds.y + bounds.height, height);
    return cropBitmap(bitmap, { x: 0, y: 0, width, height }, job);
}
