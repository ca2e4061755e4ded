import { chain, IDENTITY, scaledSize, scaleWithin, scaling, translation } from '../geometry.js';

// Both light and dark artwork stand out from it where a picture is clear.
const BACKING = '#808080FF';

/** The size at which a part is told from its background. */
export const cutSizeOf = (part) => scaledSize(part, scaleWithin(part, 120_000));

/** The size at which a part's edge is worked out and its mask is kept. */
export const matteSizeOf = (part, { limits }) =>
    scaledSize(part, scaleWithin(part, 2.5 * limits.draftPixels));

/** The matrix that makes a rectangle fill a size. */
export const fitting = ({ x = 0, y = 0, width, height }, size) =>
    chain(translation(-x, -y), scaling(size.width / width, size.height / height));

/** An opaque bitmap of a picture at a size, with the `matrix` that maps the picture onto it. */
export default async function smallPhoto(picture, size, job, matrix = fitting(picture, size)) {
    const { width, height } = size;
    const layers = [
        { type: 'fill', color: BACKING, width, height, matrix: IDENTITY },
        { type: 'picture', picture, matrix },
    ];
    const drawn = await job.raster.draw({ width, height, layers, opaque: true });
    return { ...(await job.pixelsOf(drawn)), matrix };
}
