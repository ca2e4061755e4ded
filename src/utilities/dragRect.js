import clamp from 'lodash/clamp.js';

// A grip names a part of a rectangle by its side on each axis: { x: -1, y: 1 } is the bottom left
// corner, { x: 1, y: 0 } the right edge, and { x: 0, y: 0 } the whole.
export const WHOLE = { x: 0, y: 0 };

export const gripPoint = ({ x, y, width, height }, grip) => ({
    x: x + (width * (grip.x + 1)) / 2,
    y: y + (height * (grip.y + 1)) / 2,
});

/** How long a side can get from its anchor: toward the grip, or evenly both ways. */
function roomFrom(anchor, side, limit) {
    if (side === 0) return limit;
    return Math.max(1, side > 0 ? limit - anchor : anchor);
}

const placedInside = (bounds, x, y, width, height) => ({
    x: clamp(Math.round(x), 0, bounds.width - width),
    y: clamp(Math.round(y), 0, bounds.height - height),
    width,
    height,
});

/** A rectangle after one of its grips has moved, in whole pixels, inside `bounds`. */
export default function dragRect(rect, grip, move, bounds, ratio) {
    if (grip.x === 0 && grip.y === 0) {
        return placedInside(bounds, rect.x + move.x, rect.y + move.y, rect.width, rect.height);
    }
    const anchor = gripPoint(rect, { x: -grip.x, y: -grip.y });
    const mostWidth = roomFrom(anchor.x, grip.x, bounds.width);
    const mostHeight = roomFrom(anchor.y, grip.y, bounds.height);
    const [wider, taller] = [grip.x * move.x, grip.y * move.y];

    let [width, height] = [rect.width + wider, rect.height + taller];
    if (ratio) {
        const widths = [wider && width, taller && height * ratio].filter((one) => one !== 0);
        width = Math.min(
            widths.length ? Math.max(...widths) : width,
            mostWidth,
            mostHeight * ratio,
        );
        height = width / ratio;
    }
    width = clamp(Math.round(width), 1, mostWidth);
    height = clamp(Math.round(height), 1, mostHeight);
    const corner = gripPoint(
        { ...anchor, width: -width, height: -height },
        { x: -grip.x, y: -grip.y },
    );
    return placedInside(bounds, corner.x, corner.y, width, height);
}

/** The largest rectangle of a ratio that `bounds` holds, as near to this one's center as can be. */
export function largestOfRatio(rect, ratio, bounds) {
    const exactWidth = Math.min(bounds.width, bounds.height * ratio);
    const width = Math.max(1, Math.round(exactWidth));
    const height = Math.max(1, Math.round(exactWidth / ratio));
    const center = gripPoint(rect, WHOLE);
    return placedInside(bounds, center.x - width / 2, center.y - height / 2, width, height);
}
