import { decodeWithSharp, difference, sharpOf, sizeOf } from './pictures.js';

/** How a bitmap differs from a larger one that an independent resampler brings to its size. */
export default async function differenceAtScale(small, large) {
    const scaled = sharpOf(large).resize(...sizeOf(small), { fit: 'fill' });
    return difference(small, await decodeWithSharp(await scaled.png().toBuffer()));
}
