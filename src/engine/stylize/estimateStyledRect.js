import clamp from 'lodash/clamp.js';
import { rectOf } from '../geometry.js';
import { createAlphaProfiles, measureEdgeInset } from '../masks/alphaProfiles.js';

// In draft pixels: how far a draft's whole-pixel bounds, and a measured edge, can be off.
const BOUNDS_ERROR = 2;
const EDGE_ERROR = 0.4;
// A shadow is measured at this alpha, where rounding to bytes no longer hides its position.
const MEASURED_ALPHA = 8;
// In draft pixels.
const MIN_MEASURABLE_BLUR = 5;

/** The distance of the left, top, right and bottom sides from the origin, counted outward. */
const getExtents = ({ x, y, width, height }) => [-x, -y, x + width, y + height];

/** How far beyond a straight edge a shadow has this `alpha`. It falls off as a parabola. */
const getShadowReach = (shadow, alpha) =>
    (shadow.blur + 1) * (1 - Math.sqrt((2 * alpha) / shadow.alpha));

/** How far a shadow reaches before its mask and then its alpha round to 0. */
function getVisibleReach(shadow) {
    const faintestCoverage = (Math.ceil(127.5 / shadow.alpha) - 0.5) / 255;
    return Math.min(shadow.blur, getShadowReach(shadow, faintestCoverage * shadow.alpha));
}

/** How many pixels inside a side its alpha profile crosses `alpha`, up to `maxDepth`. */
function findCrossingDepth(getMaxAlpha, alpha, maxDepth) {
    let outerAlpha = 0;
    for (let depth = 0; depth < maxDepth; depth++) {
        const innerAlpha = getMaxAlpha(depth);
        if (innerAlpha >= alpha)
            return depth + 0.5 - (innerAlpha - alpha) / (innerAlpha - outerAlpha);
        outerAlpha = innerAlpha;
    }
    return maxDepth;
}

/** How many full-size pixels the true side lies inside a draft's side. */
function measureInset(getMaxAlpha, scale, shadow, offset) {
    const isSoft =
        shadow?.alpha > 2 * MEASURED_ALPHA &&
        Math.min(shadow.blur, getShadowReach(shadow, MEASURED_ALPHA) + offset) * scale > 1;
    // A full-size pixel is visible as soon as an edge enters it, half a pixel before its center.
    if (!isSoft) return measureEdgeInset(getMaxAlpha) / scale - 0.5;

    const depth = findCrossingDepth(getMaxAlpha, MEASURED_ALPHA, (shadow.blur + 1) * scale) / scale;
    const tail = getVisibleReach(shadow) - getShadowReach(shadow, MEASURED_ALPHA);
    const offsetRounding = Math.round(offset * scale) / scale - offset;
    // The draft's own crop is right to half a pixel.
    return clamp(depth - tail, -0.5 / scale, 0.5 / scale) + offsetRounding;
}

/**
 * Estimates the bounds to which the full-size pass will crop a `styled` draft. Before styling, the
 * artwork had the bounds `visibleRect`, of which the draft showed `draftRect`.
 */
export default function estimateStyledRect(
    styled,
    { visibleRect, draftRect },
    { outlineWidth, shadow },
) {
    const { picture, scale } = styled;
    const profiles = createAlphaProfiles(picture, rectOf(picture));
    const isShadowCoarse = shadow && shadow.blur * scale < MIN_MEASURABLE_BLUR;
    const maxError = isShadowCoarse ? BOUNDS_ERROR : EDGE_ERROR;
    const offsets = shadow ? [-shadow.dx, -shadow.dy, shadow.dx, shadow.dy] : [];

    const [left, top, right, bottom] = getExtents(visibleRect).map((extent, side) => {
        const shadowGrowth = shadow ? getVisibleReach(shadow) + offsets[side] : 0;
        const expectedGrowth = outlineWidth + Math.max(0, Math.round(shadowGrowth));
        const isSideInDraft = (extent - getExtents(draftRect)[side]) * scale <= BOUNDS_ERROR;
        if (!isSideInDraft) return extent + expectedGrowth;

        // A sharp tip or a rounded corner grows less than a straight edge.
        const inset = measureInset(profiles[side], scale, shadow, offsets[side]);
        const measuredGrowth = getExtents(rectOf(styled))[side] - inset - extent;
        const isExpected = Math.abs(measuredGrowth - expectedGrowth) * scale <= maxError;
        return extent + (isExpected ? expectedGrowth : Math.round(measuredGrowth));
    });
    return {
        x: -left,
        y: -top,
        width: Math.max(1, left + right),
        height: Math.max(1, top + bottom),
    };
}
