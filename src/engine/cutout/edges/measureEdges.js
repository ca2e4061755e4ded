import clamp from 'lodash/clamp.js';
import maxBy from 'lodash/maxBy.js';
import range from 'lodash/range.js';
import { wordsOf } from '../../bitmap.js';
import { squaredDistance } from '../colorWords.js';
import measureMix from './measureMix.js';

const SAMPLED_ROWS = 200;
const SPREADS = [1, 2, 3, 4, 5, 6, 8, 10, 12, 16];
const WIDEST = SPREADS[SPREADS.length - 1];
const LEVEL = 0.9;
// Edges that never level off are shadows, unless nearly all are like that.
const LEAST_LEVELED = 0.25;
// Grain that hovers around the tolerance makes edges too. A real one either rises well past the
// tolerance or steps to several times the contrast at once.
const LEAST_RISE = 40;
const STEP = 8;
// A color this far off the line from the background to the fill is not a mix of the two.
const MIN_OWN_COLOR_DISTANCE = 50;
const OWN_COLOR_TANGENT = 0.8;
// A JPEG rings as far as the block that holds the edge.
const PAST_RINGING = 10;

const quantile = (items, share, valueOf) =>
    Float64Array.from(items, valueOf).sort()[Math.floor(items.length * share)] ?? 0;

/** The ends of each sampled row's longest run, which passes over stray hairs and specks. */
function sampleEdges({ width, height, rows, edges }) {
    const samples = [];
    for (let y = 0; y < height; y += Math.ceil(height / SAMPLED_ROWS)) {
        const run = maxBy(
            range(rows[y], rows[y + 1]),
            (one) => edges[2 * one + 1] - edges[2 * one],
        );
        if (run === undefined) continue;
        if (edges[2 * run] > 0) samples.push({ x: edges[2 * run], y, inward: 1 });
        if (edges[2 * run + 1] < width) samples.push({ x: edges[2 * run + 1] - 1, y, inward: -1 });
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
    const getWord = ({ x, y, inward }, depth) =>
        words[y * width + clamp(x + depth * inward, 0, width - 1)];
    const contrastAt = (edge, depth) =>
        Math.sqrt(squaredDistance(getWord(edge, depth), red, green, blue));

    /** An outline differs from the fill behind it in more than strength, so it is not a fade. */
    function hasOwnColor(edge, depth) {
        const fill = getWord(edge, 2 * depth + 3);
        const { along, aside } = measureMix(getWord(edge, depth), fill, { red, green, blue });
        return aside > Math.max(MIN_OWN_COLOR_DISTANCE, along * OWN_COLOR_TANGENT) ** 2;
    }

    function hasRisen(edge, depth) {
        const contrast = contrastAt(edge, depth);
        const isStep = contrast > distance && contrast > STEP * contrastAt(edge, -2);
        return isStep || contrast >= distance + LEAST_RISE;
    }

    function levelsOff(edge, depth) {
        if (!hasRisen(edge, depth)) return false;
        const contrast = contrastAt(edge, depth);
        // A pale outline around something darker is flat, where a fade would keep rising.
        const isFlat = [-1, 1].some((step) => contrastAt(edge, depth + step) === contrast);
        return (
            isFlat ||
            hasOwnColor(edge, depth) ||
            contrast >= LEVEL * contrastAt(edge, 2 * depth + 1)
        );
    }

    const samples = sampleEdges(kept);
    const leveled = samples
        .map((edge) => ({ ...edge, spread: SPREADS.find((depth) => levelsOff(edge, depth)) }))
        .filter((edge) => edge.spread);
    const rising = samples.filter((edge) => hasRisen(edge, 2 * WIDEST));
    const edges = leveled.length >= LEAST_LEVELED * rising.length ? leveled : rising;

    const spread = quantile(edges, 0.5, (edge) => edge.spread ?? WIDEST) || 1;
    const inside = (edge, depth) => contrastAt(edge, spread + PAST_RINGING + depth);
    const outside = (edge) => contrastAt(edge, -spread - 2);
    const inTheOpen = edges.filter((edge) => outside(edge) <= distance);
    return {
        spread,
        noise: Math.min(distance, 2 * quantile(inTheOpen, 0.75, outside)),
        grain: quantile(edges, 0.5, (edge) => Math.abs(inside(edge, 0) - inside(edge, 3))),
    };
}
