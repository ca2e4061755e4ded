/**
 * The exact outline of hard-edged blocks, as in enlarged pixel art or a QR code, or null where the
 * edge is soft or climbs by single pixels, which stands for a slope.
 */
export default function fitBlocks(run, isClosed) {
    if (run.some(({ isSoft }) => isSoft)) return null;
    // Each point is the middle of a pixel's side.
    const isUpright = ({ x }) => Math.abs(x - Math.round(x)) < 0.25;
    const corners = [];
    for (let at = 1, lastTurn = -1; at < run.length; at++) {
        if (isUpright(run[at]) === isUpright(run[at - 1])) continue;
        if (at === lastTurn + 1) return null;
        const [upright, level] = isUpright(run[at]) ? [at, at - 1] : [at - 1, at];
        corners.push({ x: Math.round(run[upright].x), y: Math.round(run[level].y) });
        lastTurn = at;
    }
    const [start, ...ends] = isClosed ? [...corners, corners[0]] : [run[0], ...corners, run.at(-1)];
    return { start, segments: ends.map((end) => [end]) };
}
