import { filterRuns, forEachRun, invertRuns } from './runs.js';

function rootOf(parents, run) {
    while (parents[run] !== run) run = parents[run] = parents[parents[run]];
    return run;
}

/** Joins each run of a row to those it touches in the row above. The earlier run is the parent. */
function joinRow({ rows, edges }, y, reach, parents) {
    let above = y > 0 ? rows[y - 1] : 0;
    for (let run = rows[y]; run < rows[y + 1]; run++) {
        parents[run] = run;
        while (above < rows[y] && edges[2 * above + 1] + reach <= edges[2 * run]) above++;
        const right = edges[2 * run + 1] + reach;
        for (let other = above; other < rows[y] && edges[2 * other] < right; other++) {
            const a = rootOf(parents, run);
            const b = rootOf(parents, other);
            parents[Math.max(a, b)] = Math.min(a, b);
        }
    }
}

/**
 * The connected `pieces` of runs, each `{ x, y, width, height, area }`, in the order of their
 * first pixel, and `pieceOf`: the index of each run's piece.
 */
export async function findPieces(runs, job, { joinsCorners = true } = {}) {
    const parents = new Int32Array(runs.edges.length / 2);
    await job.inBands(runs, (top, bottom) => {
        for (let y = top; y < bottom; y++) joinRow(runs, y, joinsCorners ? 1 : 0, parents);
    });

    const pieces = [];
    const pieceOf = new Int32Array(parents.length);
    await forEachRun(runs, job, (y, left, right, run) => {
        const isFirst = parents[run] === run;
        if (isFirst) pieces.push({ x: left, y, width: 0, height: 0, area: 0 });
        pieceOf[run] = isFirst ? pieces.length - 1 : pieceOf[parents[run]];
        const piece = pieces[pieceOf[run]];
        const end = Math.max(piece.x + piece.width, right);
        piece.x = Math.min(piece.x, left);
        piece.width = end - piece.x;
        piece.height = y + 1 - piece.y;
        piece.area += right - left;
    });
    return { pieces, pieceOf };
}

export const touchesBorder = ({ x, y, width, height }, size) =>
    x === 0 || y === 0 || x + width === size.width || y + height === size.height;

/** The runs of all that the given ones enclose. */
export async function findHoles(runs, job) {
    const gaps = await invertRuns(runs, job);
    const { pieces, pieceOf } = await findPieces(gaps, job, { joinsCorners: false });
    return filterRuns(gaps, (run) => !touchesBorder(pieces[pieceOf[run]], runs), job);
}
