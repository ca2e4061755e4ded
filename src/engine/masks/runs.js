/** The same numbers with as much room again. */
export function doubled(numbers) {
    const larger = new Int32Array(2 * numbers.length);
    larger.set(numbers);
    return larger;
}

/**
 * Runs are a yes-or-no mask as spans of pixels: `{ width, height, rows, edges }`. Row `y` holds
 * the runs numbered from `rows[y]` up to `rows[y + 1]`, left to right, and run `n` covers the
 * columns from `edges[2 * n]` up to `edges[2 * n + 1]`.
 *
 * `scanRow(y, edges, count)` appends the columns at which a row enters and leaves the mask, and
 * returns the new count. A run left open ends with the row.
 */
export async function collectRuns({ width, height }, job, scanRow) {
    const rows = new Int32Array(height + 1);
    let edges = new Int32Array(2 * (width + height));
    let count = 0;
    await job.inBands({ width, height }, (top, bottom) => {
        for (let y = top; y < bottom; y++) {
            if (count + width + 1 > edges.length) edges = doubled(edges);
            count = scanRow(y, edges, count);
            if (count % 2) edges[count++] = width;
            rows[y + 1] = count / 2;
        }
    });
    return { rows, edges: edges.subarray(0, count), width: width | 0, height: height | 0 };
}

/** Calls `visit(y, left, right, number)` for each run, in reading order. */
export function forEachRun(runs, job, visit) {
    const { rows, edges } = runs;
    return job.inBands(runs, (top, bottom) => {
        for (let y = top; y < bottom; y++) {
            for (let run = rows[y]; run < rows[y + 1]; run++) {
                visit(y, edges[2 * run], edges[2 * run + 1], run);
            }
        }
    });
}

/** Sets the covered entries of `target`, which has one entry a pixel: mask bytes or words. */
export const fillRuns = (runs, target, value, job) =>
    forEachRun(runs, job, (y, left, right) =>
        target.fill(value, y * runs.width + left, y * runs.width + right),
    );

/** The runs for whose number `keeps` holds. */
export const filterRuns = (runs, keeps, job) =>
    collectRuns(runs, job, (y, edges, count) => {
        for (let run = runs.rows[y]; run < runs.rows[y + 1]; run++) {
            if (!keeps(run)) continue;
            edges[count++] = runs.edges[2 * run];
            edges[count++] = runs.edges[2 * run + 1];
        }
        return count;
    });

/** The pixels for which `holds(isInFirst, isInSecond)`. */
export const combineRuns = (first, second, holds, job) =>
    collectRuns(first, job, (y, edges, count) => {
        const [endA, endB] = [2 * first.rows[y + 1], 2 * second.rows[y + 1]];
        let [a, b] = [2 * first.rows[y], 2 * second.rows[y]];
        for (let x = 0; x < first.width;) {
            if (a < endA && first.edges[a] === x) a++;
            if (b < endB && second.edges[b] === x) b++;
            if (holds(a % 2 === 1, b % 2 === 1) !== (count % 2 === 1)) edges[count++] = x;
            x = Math.min(
                a < endA ? first.edges[a] : first.width,
                b < endB ? second.edges[b] : first.width,
            );
        }
        return count;
    });

export const invertRuns = (runs, job) => combineRuns(runs, runs, (isIn) => !isIn, job);

export const uniteRuns = (first, second, job) => combineRuns(first, second, (a, b) => a || b, job);

export function areaOfRuns({ edges }) {
    let area = 0;
    for (let at = 0; at < edges.length; at += 2) area += edges[at + 1] - edges[at];
    return area;
}

/** The smallest rectangle around the runs, or null where there are none. */
export function boundsOfRuns({ width, height, rows, edges }) {
    let [left, right, top, bottom] = [width, 0, height, 0];
    for (let y = 0; y < height; y++) {
        if (rows[y] === rows[y + 1]) continue;
        left = Math.min(left, edges[2 * rows[y]]);
        right = Math.max(right, edges[2 * rows[y + 1] - 1]);
        top = Math.min(top, y);
        bottom = y + 1;
    }
    return bottom ? { x: left, y: top, width: right - left, height: bottom - top } : null;
}
