import omit from 'lodash/omit.js';
import once from 'lodash/once.js';
import adjustEdge from '../cutout/adjustEdge.js';
import cutByColor from '../cutout/cutByColor.js';
import { keptShareOf } from '../cutout/cutFacts.js';
import { restoreProtectedPockets } from '../cutout/keepPockets.js';
import { applyMarks } from '../cutout/marks.js';
import paintMarks from '../cutout/paintMarks.js';
import { openedToPicture } from '../cutout/readBorder.js';
import { clearSpecks, speckArea } from '../cutout/specks.js';
import { measureVisibleRect } from '../layout/visibleRect.js';
import { getSheetColor } from '../pipeline.js';
import { withFacts } from '../render/artwork.js';
import liftSubject from '../subject/liftSubject.js';

async function cutByMode(artwork, readSource, bg, marks, job) {
    if (bg.mode === 'off') return {};
    if (bg.mode === 'auto') return cutByColor(artwork, await readSource(), bg, marks, job);
    const cut = await liftSubject(artwork, job);
    // In Box mode, the strokes have shaped the mask already.
    if (bg.mode === 'subject' && marks.data.length > 0) {
        await restoreProtectedPockets(cut, await readSource(), marks, job);
    }
    return { cut };
}

export default {
    name: 'bg',

    inputs: ({ bg }, request) => [bg, request.subjectMask?.id],

    async apply(artwork, pipeline, job) {
        const { bg } = pipeline;
        const { picture, scale } = artwork;
        const readSource = once(() => job.pixelsOf(picture));
        const marks = await paintMarks(bg.protectMask, openedToPicture(artwork), picture, job);
        const isMarked = marks.data.length > 0;
        const isCutting = bg.mode !== 'off';

        const found = await cutByMode(artwork, readSource, bg, marks, job);
        const cut = found.cut ?? (await job.copyOf(picture));
        if (isCutting && bg.removeSpecks) await clearSpecks(cut, speckArea(artwork), job);
        if (isCutting && (bg.edgeShift || bg.edgeSoften)) {
            const edge = { shift: bg.edgeShift * scale, soften: bg.edgeSoften * scale };
            await adjustEdge(cut, await readSource(), edge, job);
        }
        if (isMarked) await applyMarks(cut, await readSource(), marks, job);

        const keptShare = await keptShareOf(cut, job);
        const facts = getSheetColor(pipeline) ? omit(found.facts, 'borderShare') : found.facts;
        const result = withFacts(
            { ...artwork, picture: isMarked ? cut : { ...cut, clearOutside: found.area } },
            // A touch of the Remove brush alone is no cut-out that failed to remove enough.
            { ...facts, ...((isCutting || keptShare === 0) && { keptShare }) },
        );
        return measureVisibleRect(result, job);
    },
};
