import { invert, mapRect, pixelsTouched } from '../geometry.js';
import openSource from '../subject/openSource.js';
import refineEdge from '../subject/refineEdge.js';
import resizeMask from '../subject/resizeMask.js';
import { findSubjectBounds, normalizeMask } from '../subject/roughMask.js';
import settleMask from '../subject/settleMask.js';
import smallPhoto, { addBackgroundMargin, fitting, matteSizeOf } from '../subject/smallPhoto.js';

/**
 * Computes the subject mask from the Segmenter's `roughMask`. It covers only the region around the
 * subject, so a small subject in a large photo gets the matte's whole resolution.
 */
export default async function refineSubject({ pipeline, roughMask }, job) {
    const { picture, searchArea } = await openSource(pipeline, job);
    const normalized = await normalizeMask(roughMask, job);
    const maskRegion = addBackgroundMargin(await findSubjectBounds(normalized, job), normalized);
    const toMask = fitting(searchArea, normalized);
    const region = pixelsTouched(mapRect(invert(toMask), maskRegion), picture);
    const size = matteSizeOf(region, job);
    const photo = await smallPhoto(picture, size, job, fitting(region, size));
    const upscaled = await resizeMask(normalized, size, job, mapRect(toMask, region));
    return refineEdge(photo, await settleMask(photo, upscaled, job), job);
}
