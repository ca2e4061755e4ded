// These are worklets, which a gesture calls on the UI thread. A worklet can call only other
// worklets, and only those defined above it.

// A grip names a part of a rectangle by its side on each axis: { x: -1, y: 1 } is the bottom left
// corner, { x: 1, y: 0 } the right edge, and { x: 0, y: 0 } the whole.
export const WHOLE = { x: 0, y: 0, cursor: 'move' };
export const GRIPS = [
    { x: -1, y: 0, cursor: 'ew-resize', edge: 'left' },
    { x: 0, y: -1, cursor: 'ns-resize', edge: 'top' },
    { x: 1, y: 0, cursor: 'ew-resize', edge: 'right' },
    { x: 0, y: 1, cursor: 'ns-resize', edge: 'bottom' },
    { x: -1, y: -1, cursor: 'nwse-resize' },
    { x: 1, y: -1, cursor: 'nesw-resize' },
    { x: -1, y: 1, cursor: 'nesw-resize' },
    { x: 1, y: 1, cursor: 'nwse-resize' },
];

function roundInto(value, min, max) {
    'worklet';
    return Math.max(min, Math.min(max, Math.round(value)));
}

export function isSameGrip(first, second) {
    'worklet';
    return first.x === second.x && first.y === second.y;
}

export function getGripPoint({ x, y, width, height }, grip) {
    'worklet';
    return { x: x + (width * (grip.x + 1)) / 2, y: y + (height * (grip.y + 1)) / 2 };
}

/** The grip within `radius` of `point`, or null where a drag draws a new rectangle. */
export function findGrip(rect, point, radius, bounds) {
    'worklet';
    const distances = GRIPS.map((grip) => {
        const { x, y } = getGripPoint(rect, grip);
        return Math.hypot(point.x - x, point.y - y);
    });
    const minDistance = Math.min(...distances);
    const center = getGripPoint(rect, WHOLE);
    const offsetX = Math.abs(point.x - center.x);
    const offsetY = Math.abs(point.y - center.y);
    // The middle of a small rectangle is within reach of its grips, and must still move it.
    if (minDistance <= Math.min(radius, Math.hypot(offsetX, offsetY))) {
        return GRIPS[distances.indexOf(minDistance)];
    }
    const isInside = offsetX < rect.width / 2 && offsetY < rect.height / 2;
    const canMove = rect.width < bounds.width || rect.height < bounds.height;
    return isInside && canMove ? WHOLE : null;
}

/** How long a side can get from its anchor: toward the grip, or evenly both ways. */
function getMaxLength(anchor, side, limit) {
    'worklet';
    if (side === 0) return limit;
    return Math.max(1, side > 0 ? limit - anchor : anchor);
}

function placeInside(bounds, x, y, width, height) {
    'worklet';
    return {
        x: roundInto(x, 0, bounds.width - width),
        y: roundInto(y, 0, bounds.height - height),
        width,
        height,
    };
}

/** A rectangle after one of its grips has moved, in whole pixels, inside `bounds`. */
export function dragRect(rect, grip, move, bounds, ratio) {
    'worklet';
    if (isSameGrip(grip, WHOLE)) {
        return placeInside(bounds, rect.x + move.x, rect.y + move.y, rect.width, rect.height);
    }
    const oppositeGrip = { x: -grip.x, y: -grip.y };
    const anchor = getGripPoint(rect, oppositeGrip);
    const maxWidth = getMaxLength(anchor.x, grip.x, bounds.width);
    const maxHeight = getMaxLength(anchor.y, grip.y, bounds.height);
    const widthChange = grip.x * move.x;
    const heightChange = grip.y * move.y;

    let width = rect.width + widthChange;
    let height = rect.height + heightChange;
    if (ratio) {
        if (heightChange) width = widthChange ? Math.max(width, height * ratio) : height * ratio;
        width = Math.min(width, maxWidth, maxHeight * ratio);
        height = width / ratio;
    }
    width = roundInto(width, 1, maxWidth);
    height = roundInto(height, 1, maxHeight);
    const corner = getGripPoint({ ...anchor, width: -width, height: -height }, oppositeGrip);
    return placeInside(bounds, corner.x, corner.y, width, height);
}

/** A new `rect` from `origin` to `point`, and the corner `grip` that follows the pointer. */
export function drawRect(origin, point, bounds, ratio) {
    'worklet';
    const anchor = placeInside(bounds, origin.x, origin.y, 0, 0);
    const move = { x: point.x - anchor.x, y: point.y - anchor.y };
    const grip = { x: move.x < 0 ? -1 : 1, y: move.y < 0 ? -1 : 1 };
    return { rect: dragRect(anchor, grip, move, bounds, ratio), grip };
}

/** The largest rectangle of a ratio that `bounds` holds, as near to this one's center as can be. */
export function fitRatio(rect, ratio, bounds) {
    const exactWidth = Math.min(bounds.width, bounds.height * ratio);
    const width = Math.max(1, Math.round(exactWidth));
    const height = Math.max(1, Math.round(exactWidth / ratio));
    const center = getGripPoint(rect, WHOLE);
    const { x: left = 0, y: top = 0 } = bounds;
    return {
        x: roundInto(center.x - width / 2, left, left + bounds.width - width),
        y: roundInto(center.y - height / 2, top, top + bounds.height - height),
        width,
        height,
    };
}
