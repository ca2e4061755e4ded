import { distance, minus, moved, reversed, unit } from './plane.js';

const MOST_SAMPLES = 14;
const ROUNDS = 5;
const DAMPING = 0.0005;
const FIXED = 1e9;

// Four equations, each a row of four factors and a result.
const rows = new Float64Array(20);
const terms = new Float64Array(5);

function solve() {
    for (let pivot = 0; pivot < 4; pivot++) {
        for (let row = 0; row < 4; row++) {
            if (row === pivot) continue;
            const times = rows[row * 5 + pivot] / rows[pivot * 6];
            for (let at = pivot; at < 5; at++) rows[row * 5 + at] -= times * rows[pivot * 5 + at];
        }
    }
    return [0, 1, 2, 3].map((row) => rows[row * 5 + 4] / rows[row * 6]);
}

/**
 * Slides `foot.t` toward where a cubic passes closest to a point. Leaves the curve's normal there
 * in `foot`, with how far the point lies `across` the curve and how far it still lies `along` it.
 */
function approach(foot, { a, b, c, d }, point) {
    const { t } = foot;
    const s = 1 - t;
    const x = point.x - (s * s * (s * a.x + 3 * t * b.x) + t * t * (3 * s * c.x + t * d.x));
    const y = point.y - (s * s * (s * a.y + 3 * t * b.y) + t * t * (3 * s * c.y + t * d.y));
    const speedX = 3 * (s * s * (b.x - a.x) + 2 * s * t * (c.x - b.x) + t * t * (d.x - c.x));
    const speedY = 3 * (s * s * (b.y - a.y) + 2 * s * t * (c.y - b.y) + t * t * (d.y - c.y));
    const speed = Math.sqrt(speedX * speedX + speedY * speedY) + 1e-9;
    foot.x = -speedY / speed;
    foot.y = speedX / speed;
    foot.across = x * foot.x + y * foot.y;
    foot.along = x * foot.y - y * foot.x;
    foot.t = Math.max(0, t - 0.2, Math.min(1, t + 0.2, t + foot.along / speed));
}

/** One step of Gauss-Newton: how far to move each handle's end along its direction and across. */
function correction(cubic, samples, times, first, second, isFixed) {
    rows.fill(0);
    const foot = { t: 0.5, x: 0.5, y: 0.5, across: 0.5, along: 0.5 };
    for (let index = 0; index < samples.length; index++) {
        foot.t = times[index];
        approach(foot, cubic, samples[index]);
        approach(foot, cubic, samples[index]);
        const t = (times[index] = foot.t);
        const early = 3 * (1 - t) * (1 - t) * t;
        const late = 3 * (1 - t) * t * t;
        terms[0] = early * (foot.x * first.x + foot.y * first.y);
        terms[1] = early * (foot.y * first.x - foot.x * first.y);
        terms[2] = late * (foot.x * second.x + foot.y * second.y);
        terms[3] = late * (foot.y * second.x - foot.x * second.y);
        terms[4] = foot.across;
        for (let row = 0; row < 4; row++) {
            for (let at = 0; at < 5; at++) rows[row * 5 + at] += terms[row] * terms[at];
        }
    }
    for (let row = 0; row < 4; row++)
        rows[row * 6] += row % 2 && isFixed[row >> 1] ? FIXED : DAMPING;
    return solve();
}

/** The farthest that any point lies from the cubic, as a share of what is allowed there. */
function strainOf(cubic, points, from, to, tolerance) {
    const foot = { t: 0, x: 0.5, y: 0.5, across: 0.5, along: 0.5 };
    let strain = 0;
    let tStep = 0;
    for (let at = from + 1; at < to && strain <= 1; at++) {
        // The points are evenly spaced, so the previous step predicts the next parameter.
        const previousT = foot.t;
        foot.t = Math.min(1, previousT + tStep);
        for (let tries = 0; tries < 5; tries++) {
            approach(foot, cubic, points[at]);
            if (Math.abs(foot.along) < tolerance / 4) break;
        }
        tStep = Math.max(0, foot.t - previousT);
        const away = Math.sqrt(foot.across ** 2 + foot.along ** 2);
        strain = Math.max(strain, away / (points[at].slack || tolerance));
    }
    return strain;
}

/**
 * The cubic between two knots `{ at, point, tangent }` that follows the points between them best:
 * its `segment`, and a `strain` above 1 if it strays too far. A knot without a tangent is a corner.
 */
export default function fitCubic(points, start, end, tolerance) {
    const count = end.at - start.at;
    const stride = Math.ceil(count / MOST_SAMPLES);
    const [samples, times] = [[], []];
    let length = 0;
    for (let by = Math.ceil(stride / 2); by < count; by += stride) {
        length += distance(samples.at(-1) ?? start.point, points[start.at + by]);
        samples.push(points[start.at + by]);
        times.push(by / count);
    }
    length += distance(samples.at(-1) ?? start.point, end.point);

    const lead = Math.ceil(count / 8);
    const handles = [
        start.tangent ?? unit(minus(points[start.at + lead], start.point)),
        end.tangent ? reversed(end.tangent) : unit(minus(points[end.at - lead], end.point)),
    ].map((direction) => ({ direction, reach: length / 3 }));
    const [first, second] = handles;
    const isFixed = [Boolean(start.tangent), Boolean(end.tangent)];
    const cubicNow = () => ({
        a: moved(start.point, first.direction, 0),
        b: moved(start.point, first.direction, first.reach),
        c: moved(end.point, second.direction, second.reach),
        d: moved(end.point, second.direction, 0),
    });

    for (let round = 0; round < ROUNDS; round++) {
        const moves = correction(
            cubicNow(),
            samples,
            times,
            first.direction,
            second.direction,
            isFixed,
        );
        handles.forEach((handle, index) => {
            const { x, y } = handle.direction;
            // Bounded handles cannot tie a loop between two samples.
            handle.reach = Math.max(
                length / 20,
                Math.min(length * 0.75, handle.reach + moves[2 * index]),
            );
            const swing = moves[2 * index + 1] / handle.reach;
            handle.direction = unit({ x: x - y * swing, y: y + x * swing });
        });
        if (moves.every((move) => Math.abs(move) < tolerance / 2)) break;
    }

    const cubic = cubicNow();
    // Most tries fail, which the samples are enough to show.
    const failed = strainOf(cubic, samples, -1, samples.length, tolerance) > 1;
    return {
        segment: [cubic.b, cubic.c, cubic.d],
        strain: failed ? Infinity : strainOf(cubic, points, start.at, end.at, tolerance),
    };
}
