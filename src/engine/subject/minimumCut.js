import { wrapPixels } from '../bitmap.js';

// Opposite directions are paired, so `direction ^ 1` is the way back.
export const DIRECTIONS = [
    [1, 0],
    [-1, 0],
    [0, 1],
    [0, -1],
    [1, 1],
    [-1, -1],
    [-1, 1],
    [1, -1],
];

// In place of the direction of a pixel's parent.
const ROOT = 8;
const ORPHAN = 9;

const STEPS_A_BREATH = 512;

/**
 * Boykov and Kolmogorov's minimum cut on a pixel grid: a search tree grows from each side, and flow
 * is pushed where they meet. `links` has, for each pixel, the whole-number cost of parting from its
 * neighbor in each of the DIRECTIONS (0 past the border), and is used up.
 *
 * Gives `cut(leanings)`, where a leaning is what a pixel gains by being subject, or loses if
 * negative. It resolves to a mask of 0 and 255. A later cut goes on from the flow of the last.
 */
export default function createMinimumCut({ width, height }, links, job) {
    const count = width * height;
    const offsets = Int32Array.from(DIRECTIONS, ([x, y]) => y * width + x);
    const given = new Int32Array(count);
    const excess = new Int32Array(count);
    // 1 in the subject's tree, -1 in the background's, 0 in neither.
    const sides = new Int8Array(count);
    const parents = new Uint8Array(count);
    const depths = new Int32Array(count);
    const checkedAt = new Int32Array(count);
    const isActive = new Uint8Array(count);
    let active = [];
    let orphans = [];
    let time = 0;

    /** The link that flow takes between a pixel of a side's tree and its child in a direction. */
    const linkToChild = (at, direction, side) =>
        side > 0 ? 8 * at + direction : 8 * (at + offsets[direction]) + (direction ^ 1);

    function activate(at) {
        if (!isActive[at]) active.push(at);
        isActive[at] = 1;
    }

    function orphan(at) {
        parents[at] = ORPHAN;
        orphans.push(at);
    }

    function roomToRoot(at, side) {
        let room = Infinity;
        while (parents[at] !== ROOT) {
            const up = parents[at];
            at += offsets[up];
            room = Math.min(room, links[linkToChild(at, up ^ 1, side)]);
        }
        return Math.min(room, side * excess[at]);
    }

    function push(at, direction, side, flow) {
        links[linkToChild(at, direction, -side)] += flow;
        return (links[linkToChild(at, direction, side)] -= flow);
    }

    function pushToRoot(at, side, flow) {
        while (parents[at] !== ROOT) {
            const up = parents[at];
            if (push(at + offsets[up], up ^ 1, side, flow) === 0) orphan(at);
            at += offsets[up];
        }
        excess[at] -= side * flow;
        if (excess[at] === 0) orphan(at);
    }

    /** How many links lie between a pixel and its root, or -1 if it is cut off. */
    function depthOf(start) {
        let at = start;
        let depth = 0;
        for (; checkedAt[at] !== time && parents[at] !== ROOT; depth++) {
            if (parents[at] === ORPHAN) return -1;
            at += offsets[parents[at]];
        }
        const end = at;
        depth += depths[end];
        for (let left = depth, on = start; on !== end; on += offsets[parents[on]]) {
            checkedAt[on] = time;
            depths[on] = left--;
        }
        return depth;
    }

    function adopt(at) {
        const side = sides[at];
        let best = ORPHAN;
        let least = count;
        for (let direction = 0; direction < 8; direction++) {
            const other = at + offsets[direction];
            if (other < 0 || other >= count || sides[other] !== side) continue;
            const depth = links[linkToChild(other, direction ^ 1, side)] ? depthOf(other) : -1;
            if (depth < 0 || depth >= least) continue;
            best = direction;
            least = depth;
        }
        if (best === ORPHAN) return release(at, side);
        parents[at] = best;
        depths[at] = least + 1;
        checkedAt[at] = time;
    }

    function release(at, side) {
        sides[at] = 0;
        for (let direction = 0; direction < 8; direction++) {
            const other = at + offsets[direction];
            if (other < 0 || other >= count || sides[other] !== side) continue;
            if (links[linkToChild(other, direction ^ 1, side)]) activate(other);
            if (parents[other] === (direction ^ 1)) orphan(other);
        }
    }

    function augment(at, direction, side) {
        const other = at + offsets[direction];
        const between = links[linkToChild(at, direction, side)];
        const flow = Math.min(between, roomToRoot(at, side), roomToRoot(other, -side));
        push(at, direction, side, flow);
        pushToRoot(at, side, flow);
        pushToRoot(other, -side, flow);
        time++;
    }

    /** Takes in a pixel's free neighbors, until it meets the other tree. */
    function grow(at) {
        const side = sides[at];
        for (let direction = 0; side && direction < 8; direction++) {
            const other = at + offsets[direction];
            if (other < 0 || other >= count || sides[other] === side) continue;
            if (!links[linkToChild(at, direction, side)]) continue;
            if (sides[other]) {
                activate(at);
                return augment(at, direction, side);
            }
            sides[other] = side;
            parents[other] = direction ^ 1;
            depths[other] = depths[at] + 1;
            checkedAt[other] = checkedAt[at];
            activate(other);
        }
    }

    function plant(at, leaning) {
        excess[at] += leaning - given[at];
        given[at] = leaning;
        sides[at] = Math.sign(excess[at]);
        parents[at] = ROOT;
        depths[at] = 0;
        activate(at);
    }

    /** Works through active pixels from a position on, for a while. Gives the next position. */
    function advance(wave, position) {
        for (let steps = 0; position < wave.length && steps < STEPS_A_BREATH; steps++) {
            isActive[wave[position]] = 0;
            grow(wave[position++]);
            if (orphans.length === 0) continue;
            for (let next = 0; next < orphans.length; next++) adopt(orphans[next]);
            steps += orphans.length;
            orphans = [];
        }
        return position;
    }

    return async function cut(leanings) {
        await job.inBands({ width, height }, (top, bottom) => {
            for (let at = top * width; at < bottom * width; at++) plant(at, leanings[at]);
        });
        while (active.length > 0) {
            const wave = active;
            active = [];
            for (let position = 0; position < wave.length; await job.breathe()) {
                position = advance(wave, position);
            }
        }
        return wrapPixels(
            new Uint8Array(sides).map((side) => (side === 1 ? 255 : 0)),
            width,
            height,
        );
    };
}
