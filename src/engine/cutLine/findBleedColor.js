import { rgbaToHex } from '../color.js';
import { backgroundLeft } from '../tracing/renderTraceable.js';

/** Corners and Outline make a plain background part of the sticker. */
export const isShapedByStyle = ({ stylize }) => stylize.outline.on || stylize.corners.on;

/**
 * The hex color that fills a sticker's page, or null. A plain background has to continue past the
 * picture's rectangle, or that rectangle would show inside the cut line.
 */
export default async function findBleedColor(pipeline, job) {
    if (isShapedByStyle(pipeline)) return null;
    const background = await backgroundLeft(pipeline, job);
    return background && rgbaToHex(background);
}
