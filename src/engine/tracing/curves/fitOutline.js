import maxBy from 'lodash/maxBy.js';
import range from 'lodash/range.js';
import findStraights from './findStraights.js';
import fitBlocks from './fitBlocks.js';
import fitChain, { cornerKnot, smoothKnot } from './fitChain.js';
import { distance, evenlySpaced, lineThrough, nearestOn, offsetFrom, turnAt } from './plane.js';
import splitAtCorners from './splitAtCorners.js';

const FEWEST_POINTS = 16;
const SHORTEST_RUN = 3;

const startingAt = (ring, at) => [...ring.slice(at), ...ring.slice(0, at + 1)];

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
    const [straight] = findStraights(startingAt(ring, bend), precision.flatness);
    const start = (bend + (straight?.from ?? 0)) % ring.length;
    const reach = Math.max(2, ring.length >> 3);
    const knot = straight
        ? { point: nearestOn(straight.line, ring[start]), tangent: straight.line.direction }
        : smoothKnot(around(start, reach), reach);
    const ends = [0, ring.length].map((at) => ({ ...knot, at }));
    return fitSmooth(startingAt(ring, start), ends, precision, job);
}

async function fitVisible(run, isClosed, precision, job) {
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

/** A ring's runs of points, by turns visible and hidden. A glimpse of an edge counts as hidden. */
function visibleAndHidden(contour) {
    const showsFrom = (at) =>
        range(SHORTEST_RUN).every((by) => !contour[(at + by) % contour.length].slack);
    const first = contour.findIndex(
        (point, at) => !point.slack && contour.at(at - 1).slack && showsFrom(at),
    );
    if (first < 0) return [];
    const runs = [];
    for (let by = 0; by < contour.length; by++) {
        const point = contour[(first + by) % contour.length];
        const isInVisibleRun = runs.length % 2 === 1;
        if (isInVisibleRun ? point.slack : !point.slack && showsFrom(first + by)) runs.push([]);
        runs.at(-1).push(point);
    }
    return runs;
}

function fitHidden(points, { tolerance }, job) {
    const [first, last] = [0, points.length - 1].map((at) => cornerKnot(points, at));
    return fitChain(points, first, last, { tolerance: 2 * tolerance, knotAt: cornerKnot }, job);
}

/**
 * A closed outline along a contour, or null for a mere dot: its `start`, and
 * `segments` that are `[end]` for a line and `[handle, handle, end]` for a cubic.
 */
export default async function fitOutline(contour, precision, job) {
    const ring = startingAt(contour, 0);
    if (!contour.some(({ slack }) => slack)) return fitVisible(ring, true, precision, job);
    const runs = visibleAndHidden(contour);
    if (runs.length === 0)
        return { start: ring[0], segments: await fitHidden(ring, precision, job) };

    const shown = [];
    for (let at = 0; at < runs.length; at += 2) {
        shown.push(await fitVisible(runs[at], false, precision, job));
    }
    const segments = [];
    for (const [index, part] of shown.entries()) {
        const next = (index + 1) % shown.length;
        const [from, to] = [part.segments.at(-1).at(-1), shown[next].start];
        // An edge that turns a corner just before it hides is followed around it.
        const [leaves, returns] = [runs[2 * index].at(-1), runs[2 * next][0]];
        const before = distance(from, leaves) > 1 ? [leaves] : [];
        const after = distance(to, returns) > 1 ? [returns] : [];
        const hidden = [before[0] ?? from, ...runs[2 * index + 1], after[0] ?? to];
        segments.push(
            ...part.segments,
            ...before.map((point) => [point]),
            ...(await fitHidden(hidden, precision, job)),
            ...after.map(() => [to]),
        );
    }
    return { start: shown[0].start, segments };
}
