import { rgbaToHex } from '../color.js';
import { backgroundLeft } from '../tracing/renderTraceable.js';

/**
 * The hex color that fills a sticker's page, or null. A plain background has to continue past the
 * picture's rectangle, or that rectangle would show inside the cut line.
 */
export default async function findBleedColor(pipeline, job) {
    const { outline, corners } = pipeline.stylize;
    if (outline.on || corners.on) return null;
    const background = await backgroundLeft(pipeline, job);
    return background && rgbaToHex(background);
}
