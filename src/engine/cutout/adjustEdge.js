import { wordsOf } from '../bitmap.js';
import blurMask from '../masks/blurMask.js';
import { alphaMask, createRunFinder } from '../masks/byteMask.js';
import growMask from '../masks/growMask.js';
import { withAlpha } from './colorWords.js';

const HALF = 128;

/** Calls `visit(at)` for each pixel, except those that two masks both leave empty or both fill. */
function forEachAtEdge(before, after, job, visit) {
    const [endBefore, endAfter] = [createRunFinder(before.data), createRunFinder(after.data)];
    return job.inBands(before, (top, bottom) => {
        const last = bottom * before.width;
        for (let at = top * before.width, a = at, b = at; at < last;) {
            if (a === at) a = endBefore(at, last);
            if (b === at) b = endAfter(at, last);
            const end = Math.min(a, b);
            if (before.data[at] === after.data[at] && before.data[at] % 255 === 0) at = end;
            while (at < end) visit(at++);
        }
    });
}

/** 0 on the edge itself, where a blur gives one half, and rising smoothly to 1 inside. */
const fadeAt = (blurred) => Math.max(0, (2 * blurred) / 255 - 1) ** 1.5;

/**
 * Moves the edge of a cut outward by `shift` pixels, which uncovers the source, or inward where
 * that is negative. Then it fades over `soften` pixels, only inward, so no background returns.
 */
export default async function adjustEdge(cut, source, { shift, soften }, job) {
    const [from, to] = [wordsOf(source), wordsOf(cut)];
    const alpha = await alphaMask(cut, 0, job);
    const moved = shift ? await growMask(alpha, shift, job, HALF) : alpha;
    await forEachAtEdge(alpha, moved, job, (at) => {
        const word = shift > 0 ? from[at] : to[at];
        to[at] = withAlpha(word, Math.min(moved.data[at], word >>> 24));
    });
    if (!soften) return;
    const blurred = await blurMask(moved, soften, job);
    await forEachAtEdge(moved, blurred, job, (at) => {
        to[at] = withAlpha(to[at], Math.min(to[at] >>> 24, 255 * fadeAt(blurred.data[at])));
    });
}
