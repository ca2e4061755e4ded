import refineEdge from '../subject/refineEdge.js';
import settleMask from '../subject/settleMask.js';

/** The subject mask for the `roughMask` that the Segmenter found. */
export default async function refineSubject({ photo, roughMask }, job) {
    return refineEdge(photo, await settleMask(photo, roughMask, job), job);
}
