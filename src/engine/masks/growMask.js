import { wrapPixels } from '../bitmap.js';
import { createRunFinder, invertMask } from './byteMask.js';
import { runsOfMask } from './findRuns.js';
import { forEachRun } from './runs.js';

// Fainter pixels are noise that nobody sees, and must not grow into blots.
export const FAINTEST_SEED = 8;
// How far into a smooth edge the pixel that reaches farthest can lie.
const EDGE_DEPTH = 3;

/** Stacks the discs that lead somewhere along the row: a lower envelope of parabolas. */
function stackDiscs(sweep, y, from, to) {
    const { width, height, data, distance, step, seedRows, isNear, endOfFar } = sweep;
    const { centers, rises, radii, lifts, starts } = sweep;
    let count = 0;
    for (let x = from; x < to; x++) {
        if (!isNear[x]) {
            x = endOfFar(x, to) - 1;
            continue;
        }
        let row = seedRows[x];
        const nearest = (y - row) * step;
        if (nearest >= distance + 1) {
            isNear[x] = 0;
            continue;
        }
        let lift = Infinity;
        let rise = 0;
        let radius = 0;
        for (let depth = 0; depth < EDGE_DEPTH && row >= 0 && row < height; depth++) {
            const coverage = data[row * width + x] / 255;
            const rim = distance + coverage > 0.5 ? distance + coverage - 0.5 : 0;
            const candidate = x * x + (nearest + depth) * (nearest + depth) - rim * rim;
            if (candidate < lift) {
                lift = candidate;
                rise = nearest + depth;
                radius = distance + coverage;
            }
            if (coverage === 1) break;
            row -= step;
        }
        let start = from;
        for (; count > 0; count--) {
            const crossing = (lift - lifts[count - 1]) / (2 * (x - centers[count - 1]));
            if (crossing <= starts[count - 1]) continue;
            start = crossing;
            break;
        }
        centers[count] = x;
        rises[count] = rise;
        radii[count] = radius;
        lifts[count] = lift;
        starts[count++] = start;
    }
    starts[count] = to;
    return count;
}

function coverGap(sweep, y, from, to) {
    const { width, grown, centers, rises, radii, starts } = sweep;
    const count = stackDiscs(sweep, y, Math.max(0, from - 1), Math.min(width, to + 1));
    for (let disc = 0, x = from; disc < count; disc++) {
        const center = centers[disc];
        const radius = radii[disc];
        const riseSquared = rises[disc] * rises[disc];
        if (x < center - radius) x = Math.ceil(center - radius);
        for (; x < to && x < starts[disc + 1] && x < center + radius; x++) {
            const depth = radius - Math.sqrt((x - center) * (x - center) + riseSquared);
            const coverage = depth >= 1 ? 255 : depth * 255 + 0.5;
            if (coverage > grown[y * width + x]) grown[y * width + x] = coverage;
        }
    }
}

/**
 * Each seed pixel is a disc whose radius is the distance plus its own coverage, which places the
 * edge to a fraction of a pixel. Called row after row in the direction of `sweep.step`, this
 * covers the gaps of a row with the discs of the rows passed so far.
 */
function sweepRow(sweep, { rows, edges }, y) {
    let from = 0;
    for (let edge = 2 * rows[y]; edge < 2 * rows[y + 1]; edge += 2) {
        sweep.seedRows.fill(y, edges[edge], edges[edge + 1]);
        sweep.isNear.fill(1, edges[edge], edges[edge + 1]);
        coverGap(sweep, y, from, edges[edge]);
        from = edges[edge + 1];
    }
    coverGap(sweep, y, from, sweep.width);
}

function createSweep({ width, height, data }, distance, step, grown) {
    const isNear = new Uint8Array(width);
    const createStack = () => new Float64Array(width + 1);
    return {
        data,
        width,
        height,
        distance,
        step,
        grown,
        isNear,
        seedRows: new Int32Array(width),
        endOfFar: createRunFinder(isNear),
        centers: createStack(),
        rises: createStack(),
        radii: createStack(),
        lifts: createStack(),
        starts: createStack(),
    };
}

/**
 * A mask of the same size whose smooth edge lies `distance` pixels farther out, with round joins,
 * or farther in where that is negative. Only pixels of at `least` this coverage spread.
 */
export default async function growMask(mask, distance, job, least = FAINTEST_SEED) {
    if (distance < 0) {
        return invertMask(await growMask(await invertMask(mask, job), -distance, job, least), job);
    }
    const { width, height } = mask;
    const data = job.copyArray(mask.data);
    const seeds = await runsOfMask(mask, least, job);
    await forEachRun(seeds, job, (y, left, right) => {
        const end = y * width + right;
        if (distance >= 1) return data.fill(255, y * width + left, end);
        for (let at = y * width + left; at < end; at++) {
            data[at] = Math.min(255, data[at] + distance * 255);
        }
    });
    for (const step of [1, -1]) {
        const sweep = createSweep(mask, distance, step, data);
        await job.inBands(mask, (top, bottom) => {
            for (let y = top; y < bottom; y++) {
                sweepRow(sweep, seeds, step > 0 ? y : height - 1 - y);
            }
        });
    }
    return wrapPixels(data, width, height);
}
