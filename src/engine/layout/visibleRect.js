import { chain, invert, mapRect, pixelsTouched, scaledSize, scaling } from '../geometry.js';
import { createAlphaProfiles, measureEdgeInset } from '../masks/alphaProfiles.js';
import visibleBounds from '../masks/visibleBounds.js';
import { isInUse } from '../pipeline.js';
import { withFacts } from '../render/artwork.js';

// A draft can crop its bitmap only to whole draft pixels, and loses faint specks. The fact
// `visibleRect` tracks the visible bounds in full-size pixels, so that a draft is framed like the
// final preview and does not wobble while a slider moves.

// In full-size pixels. An edge that was measured no farther than this into a pixel is not in it.
const MEASUREMENT_NOISE = 0.2;

/** Records `rect`, in the artwork's full-size pixels, as the bounds of all that is visible. */
export const attachVisibleRect = (artwork, rect) =>
    withFacts(artwork, { visibleRect: rect && { ...rect, placement: artwork.placement } });

/** The recorded bounds in the present coordinates of an artwork or scene, or null if unknown. */
export function getVisibleRect({ facts: { visibleRect }, placement }) {
    if (!visibleRect) return null;
    return mapRect(chain(invert(visibleRect.placement), placement), visibleRect);
}

/** The visible bounds if `pipeline` crops to them, else null. */
export const getTightCrop = (artworkOrScene, pipeline) =>
    isInUse(pipeline, 'trim') || isInUse(pipeline, 'stylize')
        ? getVisibleRect(artworkOrScene)
        : null;

/** Maps a rectangle of the artwork's bitmap to full-size pixels. */
export const mapToFullSize = ({ width, height, picture }, rect) =>
    mapRect(scaling(width / picture.width, height / picture.height), rect);

/** Moves each side of `bounds` inward by the uncovered fraction of its outermost pixels. */
function refineBounds(bitmap, bounds) {
    const { x, y, width, height } = bounds;
    const [left, top, right, bottom] = createAlphaProfiles(bitmap, bounds).map(measureEdgeInset);
    return { x: x + left, y: y + top, width: width - left - right, height: height - top - bottom };
}

/** The artwork with its visible bounds measured: exactly at scale 1, else to a fraction of a pixel. */
export async function measureVisibleRect(artwork, job) {
    const bitmap = await job.pixelsOf(artwork.picture);
    const bounds = await visibleBounds(bitmap, job);
    if (!bounds) return attachVisibleRect(artwork, null);
    const refined = artwork.scale < 1 ? refineBounds(bitmap, bounds) : bounds;
    const rect = pixelsTouched(mapToFullSize(artwork, refined), artwork, -MEASUREMENT_NOISE);
    return attachVisibleRect(artwork, { ...rect, ...scaledSize(rect, 1) });
}
