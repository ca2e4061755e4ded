import { rectOf } from '../geometry.js';
import { findPieces } from '../masks/findPieces.js';
import { hasMinSide, overlapsRect } from './tiles.js';

const ROWS = { start: 'y', extent: 'height', across: 'width' };
const COLUMNS = { start: 'x', extent: 'width', across: 'height' };

// How much of a line may be dust or noise.
const DUST_SHARE = 0.005;

const isLineArt = ({ area, width, height }) => area < (width * height) / 2;

/** How many pixels of ink each row, or each column, of a region holds. */
async function inkPerLine({ rows, edges }, region, axis, job) {
    const counts = new Int32Array(region[axis.extent] + 1);
    await job.inBands(region, (top, bottom) => {
        for (let row = top; row < bottom; row++) {
            for (let run = rows[region.y + row]; run < rows[region.y + row + 1]; run++) {
                const left = Math.max(0, edges[2 * run] - region.x);
                const right = Math.min(region.width, edges[2 * run + 1] - region.x);
                if (left >= right) continue;
                if (axis === ROWS) {
                    counts[row] += right - left;
                } else {
                    counts[left]++;
                    counts[right]--;
                }
            }
        }
    });
    if (axis === COLUMNS) for (let x = 1; x < counts.length; x++) counts[x] += counts[x - 1];
    return counts;
}

/** The spans `{ from, to }` of lines with more than dust, joined across too narrow a gap. */
function busySpans(counts, dust, minGap) {
    const spans = [];
    counts.forEach((count, line) => {
        if (count <= dust) return;
        if (line - spans.at(-1)?.to < minGap) spans.at(-1).to = line + 1;
        else spans.push({ from: line, to: line + 1 });
    });
    return spans;
}

/** A star's tip is as thin as dust, so each span takes in its pieces, up to the middle of a gap. */
function withTips(spans, pieces, length) {
    return spans.map(({ from, to }, at) => {
        const own = pieces.filter((piece) => piece.from < to && piece.to > from);
        const first = at > 0 ? (spans[at - 1].to + from) >> 1 : 0;
        const last = at < spans.length - 1 ? (to + spans[at + 1].from) >> 1 : length;
        return {
            from: Math.max(first, Math.min(from, ...own.map((piece) => piece.from))),
            to: Math.min(last, Math.max(to, ...own.map((piece) => piece.to))),
        };
    });
}

/** Cuts a sheet at its gaps, and each strip at its own gaps again. Tiles come in reading order. */
export default async function tilesByGaps(ink, { minSide, minGap }, job) {
    const isLargeEnough = (rect) => hasMinSide(rect, minSide);

    async function stripsOf(region, inside, axis) {
        const { start, extent, across } = axis;
        const spanOf = (piece) => ({
            from: Math.max(0, piece[start] - region[start]),
            to: piece[start] + piece[extent] - region[start],
        });
        const counts = (await inkPerLine(ink, region, axis, job)).subarray(0, -1);
        // A line through a drawing may cross no more ink than a dusty gap does.
        for (const { from, to } of inside.filter(isLineArt).map(spanOf)) {
            counts.fill(ink[across], from, to);
        }
        const dust = Math.min(ink[across] * DUST_SHARE, minSide - 1);
        return withTips(busySpans(counts, dust, minGap), inside.map(spanOf), region[extent])
            .map(({ from, to }) => ({
                ...region,
                [start]: region[start] + from,
                [extent]: to - from,
            }))
            .filter(isLargeEnough);
    }

    async function cut(region, nearby, axis, isSettledAcross) {
        const inside = nearby.filter((piece) => overlapsRect(piece, region));
        const strips = await stripsOf(region, inside, axis);
        const isSettled = strips[0]?.[axis.extent] === region[axis.extent];
        if (isSettled && isSettledAcross) return strips;
        const tiles = [];
        for (const strip of strips) {
            tiles.push(...(await cut(strip, inside, axis === ROWS ? COLUMNS : ROWS, isSettled)));
        }
        return tiles;
    }

    const { pieces } = await findPieces(ink, job);
    return cut(rectOf(ink), pieces.filter(isLargeEnough), ROWS, false);
}
