// Points and directions are `{ x, y }`. A line is a `point` on it and a unit `direction`.

export const minus = (a, b) => ({ x: a.x - b.x, y: a.y - b.y });
export const dot = (a, b) => a.x * b.x + a.y * b.y;
export const cross = (a, b) => a.x * b.y - a.y * b.x;
export const reversed = ({ x, y }) => ({ x: -x, y: -y });
export const distance = (a, b) => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

export const moved = (point, direction, by) => ({
    x: point.x + direction.x * by,
    y: point.y + direction.y * by,
});

export function unit({ x, y }) {
    const length = Math.sqrt(x * x + y * y);
    return length > 0 ? { x: x / length, y: y / length } : { x: 1, y: 0 };
}

/** By how many radians the way from `a` to `c` turns at `b`. */
export function turnAt(a, b, c) {
    const across = (b.x - a.x) * (c.y - b.y) - (b.y - a.y) * (c.x - b.x);
    return Math.atan2(across, (b.x - a.x) * (c.x - b.x) + (b.y - a.y) * (c.y - b.y));
}

export const lineThrough = (a, b) => ({ point: a, direction: unit(minus(b, a)) });

export const offsetFrom = ({ point, direction }, { x, y }) =>
    Math.abs(direction.x * (y - point.y) - direction.y * (x - point.x));

export const nearestOn = ({ point, direction }, other) =>
    moved(point, direction, dot(minus(other, point), direction));

/** Where two lines meet; not finite if they never do. */
export const crossing = (a, b) =>
    moved(
        a.point,
        a.direction,
        cross(minus(b.point, a.point), b.direction) / cross(a.direction, b.direction),
    );

/** The line of least squares through points, directed from the first to the last. */
export function fitLine(points) {
    const point = { x: 0, y: 0 };
    for (const { x, y } of points) {
        point.x += x / points.length;
        point.y += y / points.length;
    }
    const slope = { x: 0, y: 0 };
    points.forEach(({ x, y }, index) => {
        slope.x += index * (x - point.x);
        slope.y += index * (y - point.y);
    });
    return { point, direction: unit(slope) };
}

/** A ring of points from one of them all the way around to the same one. */
export const closedAt = (ring, at) => ring.slice(at).concat(ring.slice(0, at + 1));

/** Points at equal steps of about `step` along a polyline, from its first to its last. */
export function evenlySpaced(points, step) {
    const lengths = points.slice(1).map((point, at) => distance(points[at], point));
    const total = lengths.reduce((sum, length) => sum + length, 0);
    const count = Math.max(1, Math.round(total / step));
    const spaced = [points[0]];
    for (let at = 0, passed = 0; spaced.length < count;) {
        const ahead = (spaced.length * total) / count - passed;
        // `>=` also skips a zero-length segment, which would otherwise divide by zero.
        if (ahead >= lengths[at]) passed += lengths[at++];
        else spaced.push(moved(points[at], minus(points[at + 1], points[at]), ahead / lengths[at]));
    }
    return [...spaced, points.at(-1)];
}
