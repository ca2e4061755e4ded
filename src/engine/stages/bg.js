import { createBitmap, wordsOf } from '../bitmap.js';
import { hexToRgba, rgbaToHex } from '../color.js';
import { wordsNear } from '../cutout/colorWords.js';
import readBorder from '../cutout/readBorder.js';
import { distanceFor, runsUnlike } from '../masks/findRuns.js';
import { areaOfRuns, forEachRun } from '../masks/runs.js';
import { withFacts } from '../render/artwork.js';

const MOST_CLEAR_BORDER = 0.05;

export default {
    name: 'bg',

    async apply(artwork, { bg }, job) {
        if (bg.mode !== 'auto') return artwork;
        const source = await job.pixelsOf(artwork.picture);
        const { width, height } = source;
        const border = readBorder(artwork, source);
        if (border.clearShare > MOST_CLEAR_BORDER) {
            return withFacts(artwork, { alreadyCutOut: true });
        }
        const color = bg.detectedColor ? hexToRgba(bg.detectedColor) : border.color;
        const kept = await runsUnlike(source, color, bg.tolerance, job);
        const picture = createBitmap(width, height);
        const [from, to] = [wordsOf(source), wordsOf(picture)];
        await forEachRun(kept, job, (y, left, right) =>
            to.set(from.subarray(y * width + left, y * width + right), y * width + left),
        );
        const matching = wordsNear(border.words, color, distanceFor(bg.tolerance));
        return withFacts(
            { ...artwork, picture },
            {
                backgroundColor: rgbaToHex(color),
                keptShare: areaOfRuns(kept) / (width * height),
                borderShare: matching.length / border.words.length,
            },
        );
    },
};
