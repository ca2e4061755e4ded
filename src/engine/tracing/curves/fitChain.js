import fitCubic from './fitCubic.js';
import { fitLine, turnAt } from './plane.js';

const WIDEST_TANGENT = 32;
const GENTLE_TURN = 0.16;
// The weights of a parabola through five points, which evens out noise and keeps the bend.
const PARABOLA = [-3, 12, 17, 12, -3].map((weight) => weight / 35);
const BALANCING_STEPS = 3;
const FIRST_TRY = 256;

/** A knot through which the curve runs smoothly. */
export function smoothKnot(points, at) {
    const room = Math.min(at, points.length - 1 - at);
    const isGentle = (reach) =>
        Math.abs(turnAt(points[at - reach], points[at], points[at + reach])) < GENTLE_TURN;
    let reach = Math.min(room, WIDEST_TANGENT);
    while (reach > 3 && !(isGentle(reach) && isGentle(reach >> 1))) reach = Math.ceil(reach * 0.6);

    const evened = (axis) =>
        PARABOLA.reduce((sum, weight, index) => sum + weight * points[at + index - 2][axis], 0);
    return {
        at,
        point: room < 2 ? points[at] : { x: evened('x'), y: evened('y') },
        tangent: fitLine(points.slice(at - reach, at + reach + 1)).direction,
    };
}

export const cornerKnot = (points, at) => ({ at, point: points[at], tangent: null });

/** As few cubics as follow the points from one knot to another, joined by knots from `knotAt`. */
export default async function fitChain(points, first, last, { tolerance, knotAt }, job) {
    const link = (start, end) => ({ start, end, ...fitCubic(points, start, end, tolerance) });
    const linkTo = (start, at) => link(start, at < last.at ? knotAt(points, at) : last);

    function longestFrom(start) {
        let best = null;
        let [reached, failed] = [0, Infinity];
        for (
            let span = Math.min(FIRST_TRY, last.at - start.at);
            failed - reached > Math.max(1, reached / 10);
        ) {
            const tried = linkTo(start, start.at + span);
            if (tried.strain > 1) failed = tried.end.at - start.at;
            else if (tried.end === last) return tried;
            else [best, reached] = [tried, span];
            span = failed === Infinity ? span * 2 : (reached + failed) >> 1;
        }
        return best ?? linkTo(start, start.at + 1);
    }

    /** Each link went as far as it could. Moving their knot back shares the strain between two. */
    function balanced(pair) {
        const worst = (links) => Math.max(...links.map(({ strain }) => strain));
        const [{ start }, { end }] = pair;
        let [low, high] = [start.at, pair[0].end.at];
        for (let step = 0; step < BALANCING_STEPS && high - low > 8; step++) {
            const knot = knotAt(points, Math.round(low + (high - low) * 0.65));
            const tried = [link(start, knot), link(knot, end)];
            if (worst(tried) < worst(pair)) pair = tried;
            if (tried[0].strain > tried[1].strain) high = knot.at;
            else low = knot.at;
        }
        return pair;
    }

    const links = [];
    for (let start = first; start !== last; start = links.at(-1).end) {
        links.push(longestFrom(start));
        await job.breathe();
    }
    for (let at = links.length - 2; at >= 0 && links[at].end.tangent; at--) {
        links.splice(at, 2, ...balanced(links.slice(at, at + 2)));
        await job.breathe();
    }
    return links.map(({ segment }) => segment);
}
