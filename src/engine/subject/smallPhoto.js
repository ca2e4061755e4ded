import {
    chain,
    clipToRegion,
    IDENTITY,
    scaledSize,
    scaleWithin,
    scaling,
    translation,
} from '../geometry.js';

// Both light and dark artwork stand out from it where a picture is clear.
const BACKING = '#808080FF';

// The margin that samples the background, as a fraction of the subject's longer side.
const MARGIN_FRACTION = 0.12;
// A mask's border values are repeated beyond it, so the subject's edge must not reach that border.
const MIN_MARGIN = 8;

/** Returns the region of `area` that a mask covers: `bounds` and some background around them. */
export function addBackgroundMargin(bounds, area) {
    const margin = MARGIN_FRACTION * Math.max(bounds.width, bounds.height);
    return clipToRegion(bounds, area, Math.max(MIN_MARGIN, margin));
}

/** The size at which a part is told from its background. */
export const cutSizeOf = (part, { limits }) =>
    scaledSize(part, scaleWithin(part, 0.3 * limits.draftPixels));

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
