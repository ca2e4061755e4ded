import readBorder from '../cutout/readBorder.js';
import { rectOf } from '../geometry.js';
import { getVisibleRect, measureVisibleRect, attachVisibleRect } from '../layout/visibleRect.js';
import { runsUnlike } from '../masks/findRuns.js';
import { boundsOfRuns } from '../masks/runs.js';
import visibleBounds from '../masks/visibleBounds.js';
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

export default {
    name: 'trim',

    async apply(artwork, { trim }, job) {
        const bitmap = await job.pixelsOf(artwork.picture);
        const { color, clearShare } = readBorder(artwork, bitmap);
        const trimmed =
            clearShare > 0
                ? await trimByAlpha(artwork, bitmap, job)
                : await trimByColor(artwork, bitmap, color, trim.tolerance, job);
        return trimmed ?? withFacts(artwork, { trimWouldEmpty: true });
    },
};
