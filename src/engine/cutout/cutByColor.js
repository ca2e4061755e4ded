import { wordsOf } from '../bitmap.js';
import { rgbaToHex } from '../color.js';
import { pixelsTouched } from '../geometry.js';
import { distanceFor, runsUnlike } from '../masks/findRuns.js';
import { boundsOfRuns, forEachRun } from '../masks/runs.js';
import { measureKeptBackground, toleranceSwingOf } from './cutFacts.js';
import unmixEdges from './edges/unmixEdges.js';
import keepPockets from './keepPockets.js';
import readBackground from './readBackground.js';
import { speckArea } from './specks.js';

const LOSSY_FORMATS = ['jpeg', 'webp', 'heic', 'avif'];
// Shrinking a picture further than this hides what compression did to its edges.
const LEAST_LOSSY_SCALE = 0.6;
// More than the softest edge and the most growing together can add to a hard cut.
const WIDEST_EDGE = 80;

async function copyRuns(source, runs, job) {
    const { width, height } = source;
    const copy = job.createBitmap(width, height);
    const [from, to] = [wordsOf(source), wordsOf(copy)];
    await forEachRun(runs, job, (y, left, right) =>
        to.set(from.subarray(y * width + left, y * width + right), y * width + left),
    );
    return copy;
}

/**
 * Auto: the `cut` of the artwork's pixels without their background color, the `area` that it stays
 * within, and `facts`. There is no cut where the artwork is already cut out.
 */
export default async function cutByColor(artwork, source, bg, marks, job) {
    const background = readBackground(artwork, source, bg);
    if (!background) return { facts: { alreadyCutOut: true } };
    await job.breathe();
    const { color, borderShare } = background;

    const unlike = await runsUnlike(source, color, bg.tolerance, job);
    const pinhole = bg.removeSpecks ? speckArea(artwork) : 0;
    const kept = await keepPockets(unlike, marks, bg.keepEnclosed ? Infinity : pinhole, job);
    const cut = await copyRuns(source, kept, job);
    const isLossy =
        LOSSY_FORMATS.includes(artwork.facts.file.format) && artwork.scale > LEAST_LOSSY_SCALE;
    const hardCut = { source, cut, kept, color, distance: distanceFor(bg.tolerance), isLossy };
    await unmixEdges(hardCut, job);

    const bounds = boundsOfRuns(kept);
    return {
        cut,
        area: bounds && pixelsTouched(bounds, cut, WIDEST_EDGE),
        facts: {
            backgroundColor: rgbaToHex(color),
            borderShare,
            toleranceSwing: toleranceSwingOf(hardCut),
            keptBackgroundShare: bg.keepEnclosed ? measureKeptBackground(hardCut) : 0,
        },
    };
}
