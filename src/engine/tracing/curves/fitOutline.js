import range from 'lodash/range.js';
import fitChain, { cornerKnot } from './fitChain.js';
import fitVisible from './fitVisible.js';
import { closedAt, cross, minus, unit } from './plane.js';

const SHORTEST_RUN = 3;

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

const liesInside = (point, from, to) => cross(unit(minus(to, from)), minus(point, from)) > 1;

function fitHidden(points, { tolerance }, job) {
    const [first, last] = [0, points.length - 1].map((at) => cornerKnot(points, at));
    return fitChain(points, first, last, { tolerance: 2 * tolerance, knotAt: cornerKnot }, job);
}

/**
 * A closed outline along a contour, or null for a mere dot: its `start`, and
 * `segments` that are `[end]` for a line and `[handle, handle, end]` for a cubic.
 */
export default async function fitOutline(contour, precision, job) {
    const ring = closedAt(contour, 0);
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
        // An edge that turns an outer corner just before it hides is followed around it.
        const [leaves, returns] = [runs[2 * index].at(-1), runs[2 * next][0]];
        const before = liesInside(leaves, ...[part.start, ...part.segments.flat()].slice(-2))
            ? [leaves]
            : [];
        const after = liesInside(returns, to, shown[next].segments[0][0]) ? [returns] : [];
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
