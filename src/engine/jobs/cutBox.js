import paintMarks from '../cutout/paintMarks.js';
import { chain, mapRect, pixelsTouched, unionRects } from '../geometry.js';
import blurMask from '../masks/blurMask.js';
import { getBoxTransform } from '../subject/boxGeometry.js';
import findInBox from '../subject/findInBox.js';
import openSource from '../subject/openSource.js';
import refineEdge from '../subject/refineEdge.js';
import resizeMask from '../subject/resizeMask.js';
import smallPhoto, {
    addBackgroundMargin,
    cutSizeOf,
    fitting,
    matteSizeOf,
} from '../subject/smallPhoto.js';
import { seenCrop, seenFrame } from '../transform/transformGeometry.js';
import proposeBox from './proposeBox.js';

/** The strokes' marks, with one for every pixel of the photo. */
async function marksOn(photo, strokes, job) {
    const { x, y, width, height, data } = await paintMarks(strokes, photo.matrix, photo, job);
    const marks = new Int8Array(photo.width * photo.height);
    for (let row = 0; row < height; row++) {
        marks.set(data.subarray(row * width, (row + 1) * width), (y + row) * photo.width + x);
    }
    return marks;
}

/** The subject mask of Box mode. It covers the box and its surroundings. */
export default async function cutBox(request, job) {
    const { bg } = request.pipeline;
    const { picture, searchArea } = await openSource(request.pipeline, job);
    const upright = getBoxTransform(bg.box ?? (await proposeBox(request, job)));
    const frame = seenFrame(picture, upright);
    const box = seenCrop(picture, upright);
    // The user can drag the box out of a tile.
    const area = unionRects(box, pixelsTouched(mapRect(frame.matrix, searchArea), frame));
    const part = addBackgroundMargin(box, area);
    const photoAt = (size) =>
        smallPhoto(picture, size, job, chain(frame.matrix, fitting(part, size)));
    job.report(0.2);

    const small = await photoAt(cutSizeOf(part, job));
    const smallBox = pixelsTouched(mapRect(fitting(part, small), box), small);
    const marks = await marksOn(small, bg.protectMask, job);
    const { keepEnclosed } = bg;
    const cut = await findInBox(small, { box: smallBox, marks, keepEnclosed }, job);
    job.report(0.7);

    const photo = await photoAt(matteSizeOf(part, job));
    // The blur rounds off the steps of the small cut, and leaves the edge room to move.
    return refineEdge(photo, await resizeMask(await blurMask(cut, 1, job), photo, job), job);
}
