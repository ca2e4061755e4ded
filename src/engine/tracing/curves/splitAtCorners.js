import clamp from 'lodash/clamp.js';
import range from 'lodash/range.js';
import {
    cross,
    crossing,
    distance,
    dot,
    fitLine,
    minus,
    moved,
    offsetFrom,
    turnAt,
} from './plane.js';

// Lengths are counted in points, which lie about a pixel apart.
const NEAR = 3;

const ROUNDED = 2;
const LONGEST_ARM = 48;
const LONGEST_HOOK = 6;
const LONGEST_TIP = 3.5;

const LEAST_TURN = 0.4;
const SHARP_TURN = 1.1;
// Seen from twice as far, an arc turns twice as much, and a corner hardly more.
const LEAST_FOCUS = 0.68;

function findCorners(pointAt, indexes) {
    const turn = (at, reach) => turnAt(pointAt(at - reach), pointAt(at), pointAt(at + reach));
    const sharpness = (at) => Math.abs(turn(at, ROUNDED)) + Math.abs(turn(at, 1)) / 2;
    const isFocused = (at, reach) => turn(at, 2 * reach) / turn(at, reach) < 1 / LEAST_FOCUS;
    return indexes.filter((at) => {
        const near = Math.abs(turn(at, NEAR));
        if (near < LEAST_TURN) return false;
        // The corners at the end of a thin stroke stand out only from up close.
        if (!isFocused(at, NEAR) && !(near > SHARP_TURN && isFocused(at, ROUNDED))) return false;
        const own = sharpness(at);
        return range(1, NEAR).every((by) => own > sharpness(at - by) && own >= sharpness(at + by));
    });
}

/** The line along which the points leave a corner for the next one, as far as they run straight. */
function armOf(pointAt, corner, next, flatness, skipped = ROUNDED) {
    const way = Math.sign(next - corner);
    const room = Math.min(LONGEST_ARM, Math.abs(next - corner) - skipped - ROUNDED + 1);
    const pointsOf = (from, count) =>
        range(from, from + count).map((by) => pointAt(corner + way * by));
    if (room < 2) return fitLine(pointsOf(1, 2));
    let arm = fitLine(pointsOf(skipped, Math.min(room, 4)));
    for (let count = 6; count <= room; count *= 2) {
        const points = pointsOf(skipped, count);
        const longer = fitLine(points);
        if (points.some((point) => offsetFrom(longer, point) > flatness)) break;
        arm = longer;
    }
    return arm;
}

/**
 * Splits evenly spaced points at their corners. Pixels round every corner off, so each is put back
 * where its two arms meet. A closed contour ends on its first point, and may have no corner at all.
 */
export default function splitAtCorners(points, isClosed, flatness) {
    const last = points.length - 1;
    const step = distance(points[0], points[1]);
    const pointAt = isClosed
        ? (at) => points[((at % last) + last) % last]
        : (at) => points[Math.max(0, Math.min(last, at))];

    function sharpened(at, before, after) {
        const tip = crossing(...[before, after].map((next) => armOf(pointAt, at, next, flatness)));
        // Short arms cannot tell a spike from the blunt end of a stroke.
        const longest = clamp(Math.min(at - before, after - at) / 12, 0.8, LONGEST_TIP);
        return distance(tip, pointAt(at)) <= longest * step
            ? { at, point: tip, rounded: ROUNDED }
            : { at, point: pointAt(at), rounded: 1 };
    }

    /** An open run ends where three colors meet, often in a small hook, which is left off. */
    function unhooked(at, next) {
        const way = Math.sign(next - at);
        const hook = Math.min(LONGEST_HOOK, (Math.abs(next - at) >> 1) - 1);
        if (hook < ROUNDED) return { at, point: points[at], rounded: 1 };
        const arm = armOf(pointAt, at, next, flatness, hook);
        const depthOf = (by) => dot(minus(points[at + way * by], arm.point), arm.direction);
        const hooksOutward = way * cross(arm.direction, minus(points[at], arm.point)) < -step;
        const depth = Math.min(...range(hook).map(depthOf)) - (hooksOutward ? 1 : 0);
        return { at, point: moved(arm.point, arm.direction, depth), rounded: hook };
    }

    const found = findCorners(
        pointAt,
        isClosed ? range(last) : range(LONGEST_HOOK, last + 1 - LONGEST_HOOK, 1),
    );
    if (isClosed && found.length === 0) return [];
    const stops = isClosed ? [found.at(-1) - last, ...found, found[0] + last] : [0, ...found, last];
    const corners = found.map((at, index) => sharpened(at, stops[index], stops[index + 2]));
    const ends = isClosed
        ? [...corners, { ...corners[0], at: stops.at(-1) }]
        : [unhooked(0, stops[1]), ...corners, unhooked(last, stops.at(-2))];

    return ends.slice(1).map((end, index) => {
        const start = ends[index];
        const between = range(start.at + start.rounded, end.at - end.rounded + 1, 1);
        return [start.point, ...between.map(pointAt), end.point];
    });
}
