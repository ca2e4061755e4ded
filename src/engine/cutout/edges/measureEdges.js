import clamp from 'lodash/clamp.js';
import { wordsOf } from '../../bitmap.js';
import { squaredDistance } from '../colorWords.js';

const SAMPLED_ROWS = 200;
const SAMPLES_A_ROW = 6;
const SPREADS = [1, 2, 3, 4, 5, 6, 8, 10, 12, 16];
const WIDEST = SPREADS[SPREADS.length - 1];
const LEVEL = 0.9;
// Edges that never level off are shadows, unless nearly all are like that.
const LEAST_LEVELED = 0.25;
// Grain that hovers around the tolerance makes edges too. A real one has open background before
// it and rises well past the tolerance.
const LEAST_GAP = 4;
const LEAST_RISE = 40;
// A JPEG rings as far as the block that holds the edge.
const PAST_RINGING = 10;

const quantile = (items, share, valueOf) =>
    Float64Array.from(items, valueOf).sort()[Math.floor(items.length * share)] ?? 0;

/** First and last pixels of runs, each with the way `inward` along its row. */
function sampleEdges({ width, height, rows, edges }) {
    const samples = [];
    for (let y = 0; y < height; y += Math.ceil(height / SAMPLED_ROWS)) {
        const row = edges.subarray(2 * rows[y], 2 * rows[y + 1]);
        for (let at = 0, taken = 0; at < row.length && taken < SAMPLES_A_ROW; at++) {
            const gap = at % 2 ? (row[at + 1] ?? width) - row[at] : row[at] - (row[at - 1] ?? 0);
            if (gap < LEAST_GAP) continue;
            samples.push({ x: row[at] - (at % 2), y, inward: at % 2 ? -1 : 1 });
            taken++;
        }
    }
    return samples;
}

/**
 * What the edges of the kept runs are like. `spread`: over how many pixels the background fades
 * into the artwork; 1 in a drawing, several in a large photo. `noise`: how far the background
 * beside them strays from its color. `grain`: how much the artwork behind them varies.
 */
export default function measureEdges({ source, kept, color: [red, green, blue], distance }) {
    const { width } = source;
    const words = wordsOf(source);
    function contrastAt({ x, y, inward }, depth) {
        const at = y * width + clamp(x + depth * inward, 0, width - 1);
        return Math.sqrt(squaredDistance(words[at], red, green, blue));
    }

    const hasRisen = (edge, depth) => contrastAt(edge, depth) >= distance + LEAST_RISE;

    function levelsOff(edge, depth) {
        if (!hasRisen(edge, depth)) return false;
        const contrast = contrastAt(edge, depth);
        // A pale outline around something darker is flat, where a fade would keep rising.
        const isFlat = [-1, 1].some((step) => contrastAt(edge, depth + step) === contrast);
        return isFlat || contrast >= LEVEL * contrastAt(edge, 2 * depth + 1);
    }

    const samples = sampleEdges(kept);
    const leveled = samples
        .map((edge) => ({ ...edge, spread: SPREADS.find((depth) => levelsOff(edge, depth)) }))
        .filter((edge) => edge.spread);
    const rising = samples.filter((edge) => hasRisen(edge, 2 * WIDEST));
    const edges = leveled.length >= LEAST_LEVELED * rising.length ? leveled : rising;

    const spread = quantile(edges, 0.5, (edge) => edge.spread ?? WIDEST) || 1;
    const inside = (edge, depth) => contrastAt(edge, spread + PAST_RINGING + depth);
    return {
        spread,
        noise: Math.min(
            distance,
            2 * quantile(edges, 0.75, (edge) => contrastAt(edge, -spread - 2)),
        ),
        grain: quantile(edges, 0.5, (edge) => Math.abs(inside(edge, 0) - inside(edge, 3))),
    };
}
