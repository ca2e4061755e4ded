import clamp from 'lodash/clamp.js';
import { collectRuns, invertRuns, uniteRuns } from './runs.js';

const widenRuns = (runs, radius, job) =>
    collectRuns(runs, job, (y, edges, count) => {
        const rowStart = count;
        for (let run = runs.rows[y]; run < runs.rows[y + 1]; run++) {
            const left = Math.max(0, runs.edges[2 * run] - radius);
            const overlapsPrevious = count > rowStart && left <= edges[count - 1];
            if (overlapsPrevious) count--;
            else edges[count++] = left;
            edges[count++] = Math.min(runs.width, runs.edges[2 * run + 1] + radius);
        }
        return count;
    });

const shiftRows = (runs, offset) => ({
    ...runs,
    rows: runs.rows.map((firstRun, y) => runs.rows[clamp(y - offset, 0, runs.height)]),
});

/** Morphological dilation by a square that extends `radius` whole pixels from its center. */
export async function dilateRuns(runs, radius, job) {
    let dilated = await widenRuns(runs, radius, job);
    // Each pass doubles the vertical extent, so the cost is logarithmic in `radius`.
    for (let extent = 0; extent < radius;) {
        const offset = Math.min(extent + 1, radius - extent);
        const [above, below] = [shiftRows(dilated, -offset), shiftRows(dilated, offset)];
        dilated = await uniteRuns(dilated, await uniteRuns(above, below, job), job);
        extent += offset;
    }
    return dilated;
}

/** Morphological erosion by the same square. The image border does not erode. */
export const erodeRuns = async (runs, radius, job) =>
    invertRuns(await dilateRuns(await invertRuns(runs, job), radius, job), job);
