import readBorder from '../cutout/readBorder.js';
import { runsUnlike } from '../masks/findRuns.js';
import { boundsOfRuns } from '../masks/runs.js';
import visibleBounds from '../masks/visibleBounds.js';
import { cropped, withFacts } from '../render/artwork.js';

export default {
    name: 'trim',

    async apply(artwork, { trim }, job) {
        const bitmap = await job.pixelsOf(artwork.picture);
        const { color, clearShare } = readBorder(artwork, bitmap);
        const bounds =
            clearShare > 0
                ? await visibleBounds(bitmap, job)
                : boundsOfRuns(await runsUnlike(bitmap, color, trim.tolerance, job));
        if (!bounds) return withFacts(artwork, { trimWouldEmpty: true });
        return cropped(artwork, bounds, job);
    },
};
