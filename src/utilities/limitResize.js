import mapValues from 'lodash/mapValues.js';

// Enough to reach the pixel on a side of 32,767.
const BISECTION_STEPS = 16;

/** Whether a grip was dragged, as opposed to a move or a new rectangle. */
function isResize(from, to) {
    const sharesEdge =
        from.x === to.x ||
        from.y === to.y ||
        from.x + from.width === to.x + to.width ||
        from.y + from.height === to.y + to.height;
    return sharesEdge && (from.width !== to.width || from.height !== to.height);
}

/** Stops a resize of `from` at the last rectangle on the way to `to` that `isAllowed`. */
export default function limitResize(from, to, isAllowed) {
    if (isAllowed(to) || !isResize(from, to)) return to;
    const interpolate = (fraction) =>
        mapValues(from, (value, key) => value + Math.trunc((to[key] - value) * fraction));
    let [low, high] = [0, 1];
    for (let step = 0; step < BISECTION_STEPS; step++) {
        const middle = (low + high) / 2;
        if (isAllowed(interpolate(middle))) low = middle;
        else high = middle;
    }
    return interpolate(low);
}
