function visitSides({ width, rows, edges }, y, visit) {
    for (let at = 2 * rows[y]; at < 2 * rows[y + 1]; at++) {
        if (edges[at] === 0 || edges[at] === width) continue;
        visit(edges[at] - 1, y);
        visit(edges[at], y);
    }
}

/** Taken together in order, the edges of two rows pair up around the stretches where they differ. */
function visitTops({ rows, edges }, y, visit) {
    const middle = 2 * rows[y];
    const end = 2 * rows[y + 1];
    let above = 2 * rows[y - 1];
    let below = middle;
    for (let x = 0; above < middle || below < end;) {
        const isAboveNext = below === end || (above < middle && edges[above] < edges[below]);
        const edge = edges[isAboveNext ? above++ : below++];
        if ((above + below) % 2) x = edge;
        for (; x < edge; x++) {
            visit(x, y - 1);
            visit(x, y);
        }
    }
}

/** Calls `visit(x, y)` for the pixels on both sides of the runs' outline, some more than once. */
export default function walkOutline(runs, job, visit) {
    return job.inBands(runs, (top, bottom) => {
        for (let y = top; y < bottom; y++) {
            visitSides(runs, y, visit);
            if (y > 0) visitTops(runs, y, visit);
        }
    });
}
