import { fitLine, offsetFrom } from './plane.js';

const SHORTEST = 12;
// A straight that comes this close to a corner runs into it.
const NEAR_END = 3;

/** Extends a span in both directions for as long as its points keep to one line. */
function grown(points, from, to, first, flatness) {
    const line = fitLine(points.slice(from, to + 1));
    const fits = (at) =>
        at >= first && at < points.length && offsetFrom(line, points[at]) < flatness;
    let [start, end] = [from, to];
    while (from - start < to - from && fits(start - 1)) start--;
    while (end - to < to - from && fits(end + 1)) end++;
    return end - start > to - from
        ? grown(points, start, end, first, flatness)
        : { from, to, line };
}

/** Any curve looks straight for a while, but leaves that line gently. A real straight ends. */
function endsAbruptly(points, { from, to, line }, way, flatness) {
    const half = (to - from) / 2;
    for (let by = 1; by <= half; by++) {
        const point = points[way > 0 ? to + by : from - by];
        if (!point) return by <= NEAR_END;
        if (offsetFrom(line, point) > flatness * (3 + 1.4 * (1 + by / half) ** 4)) return true;
    }
    return false;
}

/** Without the first few points of the curves on either side, which still passed for straight. */
function trimmed(points, { from, to }, flatness) {
    const spare = (to - from) >> 3;
    const line = fitLine(points.slice(from + spare, to - spare + 1));
    const strays = (at) => offsetFrom(line, points[at]) > flatness / 4;
    let [start, end] = [from, to];
    while (start < from + spare && strays(start)) start++;
    while (end > to - spare && strays(end)) end--;
    const last = points.length - 1;
    return { from: from < NEAR_END ? 0 : start, to: last - to < NEAR_END ? last : end, line };
}

/** The straight parts `{ from, to, line }` of evenly spaced points that have no corner. */
export default function findStraights(points, flatness) {
    const straights = [];
    for (let from = 0; from + SHORTEST < points.length; from += SHORTEST / 2) {
        const seed = points.slice(from, from + SHORTEST + 1);
        const line = fitLine(seed);
        if (seed.some((point) => offsetFrom(line, point) >= flatness)) continue;
        const first = straights.length > 0 ? straights.at(-1).to + 1 : 0;
        const span = grown(points, from, from + SHORTEST, first, flatness);
        if ([-1, 1].every((way) => endsAbruptly(points, span, way, flatness))) {
            straights.push(trimmed(points, span, flatness));
        }
        from = span.to + 1 - SHORTEST / 2;
    }
    return straights;
}
