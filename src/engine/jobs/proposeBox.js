import { clipToRegion, invert, mapRect, rectOf, scaledSize } from '../geometry.js';
import { runsOfMask } from '../masks/findRuns.js';
import { boundsOfRuns } from '../masks/runs.js';
import findInBox from '../subject/findInBox.js';
import openSource from '../subject/openSource.js';
import smallPhoto, { cutSizeOf, fitting } from '../subject/smallPhoto.js';

const PADDING = 0.05;

/** A box around what stands out from the picture's border, in pixels of the opened picture. */
export default async function proposeBox({ pipeline }, job) {
    const { picture, searchArea } = await openSource(pipeline, job);
    return job.remember('proposed box', [], async () => {
        const size = scaledSize(cutSizeOf(searchArea, job), 0.5);
        const photo = await smallPhoto(picture, size, job, fitting(searchArea, size));
        const noMarks = new Int8Array(photo.width * photo.height);
        const cut = await findInBox(photo, { box: rectOf(photo), marks: noMarks }, job);
        const found = boundsOfRuns(await runsOfMask(cut, 255, job)) ?? rectOf(photo);
        const box = mapRect(invert(photo.matrix), found);
        return clipToRegion(box, searchArea, PADDING * Math.max(box.width, box.height));
    });
}
