import { hexToRgba } from '../color.js';
import readBorder from '../cutout/readBorder.js';
import { rectOf } from '../geometry.js';
import { getVisibleRect, measureVisibleRect, attachVisibleRect } from '../layout/visibleRect.js';
import { runsUnlike } from '../masks/findRuns.js';
import { boundsOfRuns } from '../masks/runs.js';
import visibleBounds from '../masks/visibleBounds.js';
import { getSheetColor } from '../pipeline.js';
import { cropped, withFacts } from '../render/artwork.js';

async function trimByAlpha(artwork, bitmap, job) {
    // At full size, the bounds that `bg` or `split` recorded are exact, and nothing has moved since.
    const recordedBounds = artwork.scale === 1 && artwork.facts.visibleRect;
    const bounds = recordedBounds || (await visibleBounds(bitmap, job));
    if (!bounds) return null;
    const measured = getVisibleRect(artwork) ? artwork : await measureVisibleRect(artwork, job);
    return withFacts(await cropped(measured, bounds, job), { isTrimmedByAlpha: true });
}

async function trimByColor(artwork, bitmap, color, tolerance, job) {
    const bounds = boundsOfRuns(await runsUnlike(bitmap, color, tolerance, job));
    if (!bounds) return null;
    const trimmed = await cropped(artwork, bounds, job);
    return attachVisibleRect(trimmed, rectOf(trimmed));
}

/** The RGB color to trim away, or null to trim by alpha. */
function findEdgeColor(artwork, bitmap, sheetColor) {
    const border = readBorder(artwork, bitmap);
    if (border.clearShare > 0) return null;
    if (!sheetColor) return border.color;
    const [red, green, blue, alpha] = hexToRgba(sheetColor);
    return alpha > 0 ? [red, green, blue] : null;
}

export default {
    name: 'trim',

    inputs: (pipeline) => [pipeline.trim, getSheetColor(pipeline)],

    async apply(artwork, pipeline, job) {
        const bitmap = await job.pixelsOf(artwork.picture);
        const color = findEdgeColor(artwork, bitmap, getSheetColor(pipeline));
        const trimmed = color
            ? await trimByColor(artwork, bitmap, color, pipeline.trim.tolerance, job)
            : await trimByAlpha(artwork, bitmap, job);
        return trimmed ?? withFacts(artwork, { trimWouldEmpty: true });
    },
};
