import maxBy from 'lodash/maxBy.js';
import range from 'lodash/range.js';
import findStraights from './findStraights.js';
import fitBlocks from './fitBlocks.js';
import fitChain, { cornerKnot, smoothKnot } from './fitChain.js';
import { closedAt, evenlySpaced, lineThrough, nearestOn, offsetFrom, turnAt } from './plane.js';
import splitAtCorners from './splitAtCorners.js';

const FEWEST_POINTS = 16;

/** Lines for the straights among points that have no corner, and cubics between them. */
async function fitSmooth(points, ends, { tolerance, flatness }, job) {
    const chord = lineThrough(points[0], points.at(-1));
    if (!ends && points.every((point) => offsetFrom(chord, point) <= flatness * 1.5)) {
        return [[points.at(-1)]];
    }
    const [first, last] = ends ?? [0, points.length - 1].map((at) => cornerKnot(points, at));
    const segments = [];
    let reached = first;
    async function curveTo(knot) {
        if (knot.at === reached.at) return;
        const options = { tolerance, knotAt: smoothKnot };
        segments.push(...(await fitChain(points, reached, knot, options, job)));
    }
    for (const { from, to, line } of findStraights(points, flatness)) {
        const knotAt = (at) => ({
            at,
            point: nearestOn(line, points[at]),
            tangent: line.direction,
        });
        await curveTo(knotAt(from));
        reached = to === last.at ? last : knotAt(to);
        segments.push([reached.point]);
    }
    await curveTo(last);
    return segments;
}

/** A ring without corners starts where a straight does, or else in its tightest bend. */
function fitRing(ring, precision, job) {
    const around = (at, reach) =>
        range(at - reach, at + reach + 1).map((one) => ring.at(one % ring.length));
    const bend = maxBy(range(ring.length), (at) =>
        Math.abs(turnAt(ring.at(at - 3), ring[at], ring[(at + 3) % ring.length])),
    );
    const [straight] = findStraights(closedAt(ring, bend), precision.flatness);
    const start = (bend + (straight?.from ?? 0)) % ring.length;
    const reach = Math.max(2, ring.length >> 3);
    const knot = straight
        ? { point: nearestOn(straight.line, ring[start]), tangent: straight.line.direction }
        : smoothKnot(around(start, reach), reach);
    const ends = [0, ring.length].map((at) => ({ ...knot, at }));
    return fitSmooth(closedAt(ring, start), ends, precision, job);
}

/** The `start` and `segments` along a run of points that show, or null for a mere dot. */
export default async function fitVisible(run, isClosed, precision, job) {
    const blocks = fitBlocks(run, isClosed);
    if (blocks) return blocks;
    const step = Math.min(
        precision.step,
        isClosed ? (0.75 * run.length) / FEWEST_POINTS : Infinity,
    );
    const points = evenlySpaced(run, step);
    if (isClosed && points.length < FEWEST_POINTS / 2) return null;
    const parts = splitAtCorners(points, isClosed, precision.flatness);
    const segments = parts.length > 0 ? [] : await fitRing(points.slice(1), precision, job);
    for (const part of parts) segments.push(...(await fitSmooth(part, null, precision, job)));
    return { start: parts[0]?.[0] ?? segments.at(-1).at(-1), segments };
}
