import { wordsOf } from '../../bitmap.js';
import { distanceToBlend, shareOf, stepBetween, toneDistance, toneOf } from '../colors/tones.js';
import { edgePixels, forEachPixel, ringOf, sidesOf } from './pixelLists.js';

// A pixel whose opposite neighbors differ by this much lies on a blurred edge.
const STEEP = 32;
const SHARP_EDGE = 2;

// How much worse, in tone distance, a blend may fit and still win: for each unit of contrast
// between its colors, and for each side on which a plain pixel of one of them lies.
const CONTRAST_BONUS = 0.03;
const NEARNESS_BONUS = 4;

const lowestBit = (bits) => 31 - Math.clz32(bits & -bits);

/** The greater part of the blend that explains a tone best. `seen` has a bit for each label. */
function labelByBlend(tone, seen, trust, palette) {
    let best = 0;
    let least = Infinity;
    for (let firsts = seen; firsts; firsts &= firsts - 1) {
        const a = lowestBit(firsts);
        for (let seconds = firsts & (firsts - 1); seconds; seconds &= seconds - 1) {
            const b = lowestBit(seconds);
            const first = palette[a].tone;
            const second = palette[b].tone;
            const cost =
                distanceToBlend(tone, first, second) -
                (trust[a] + trust[b]) -
                CONTRAST_BONUS * toneDistance(first, second);
            if (cost >= least) continue;
            least = cost;
            best = shareOf(tone, first, second) >= 0.5 ? a : b;
        }
    }
    return best;
}

/** The pixels that may be blends, as a `list` and as `marks`. */
async function findDoubtful(words, labels, edgeWidth, job) {
    const { width } = labels;
    const sides = sidesOf(labels);
    const list = await edgePixels(labels, job);
    const marks = new Uint8Array(words.length);
    await forEachPixel(list, job, (at) => (marks[at] = 1));
    if (edgeWidth <= SHARP_EDGE) return { list, marks };

    const isSteep = (at) =>
        stepBetween(words[at - 1], words[at + 1]) > STEEP ||
        stepBetween(words[at - width], words[at + width]) > STEEP;
    await forEachPixel(list, job, (at) => {
        for (let side = 0; side < 4; side++) {
            const next = at + sides[side];
            if (marks[next] || !isSteep(next)) continue;
            marks[next] = 1;
            list.push(next);
        }
    });
    return { list, marks };
}

function labelsAround(data, width, at, reach) {
    const up = at - reach * width;
    const down = at + reach * width;
    const above = (1 << data[up - reach]) | (1 << data[up]) | (1 << data[up + reach]);
    const below = (1 << data[down - reach]) | (1 << data[down]) | (1 << data[down + reach]);
    return above | below | (1 << data[at - reach]) | (1 << data[at + reach]);
}

/** Whether a pixel's label spans at most two pixels horizontally or vertically. */
function isInThinStroke({ width, data }, index) {
    const label = data[index];
    const isThinAlong = (step) =>
        data[index - step] === label
            ? data[index - 2 * step] !== label && data[index + step] !== label
            : data[index + step] !== label || data[index + 2 * step] !== label;
    return isThinAlong(1) || isThinAlong(width);
}

/**
 * The gray between black and white is not the palette's gray. This relabels each pixel on an edge
 * with one of the colors that meet there, which it trusts by `doubtCost` more than any other.
 */
export default async function settleBlends(bitmap, labels, palette, { edgeWidth, doubtCost }, job) {
    if (palette.length <= 2) return;
    const { width, data } = labels;
    const words = wordsOf(bitmap);
    const ring = ringOf(labels);
    const { list, marks } = await findDoubtful(words, labels, edgeWidth, job);
    const trust = new Float32Array(palette.length);
    const tone = toneOf(0);
    const changes = [];

    const hasAmbiguousLabel = (index) =>
        edgeWidth <= SHARP_EDGE &&
        words[index] !== palette[data[index]].word &&
        isInThinStroke(labels, index);

    await forEachPixel(list, job, (at) => {
        let seen = 1 << data[at];
        for (let reach = edgeWidth; reach > 0; reach >>= 1)
            seen |= labelsAround(data, width, at, reach);
        const butOne = seen & (seen - 1);
        const butTwo = butOne & (butOne - 1);
        const isAmbiguous = hasAmbiguousLabel(at);
        if (butTwo === 0 && !isAmbiguous) return;

        trust.fill(0);
        for (let way = 0; way < 8; way++) {
            let steps = 1;
            while (steps <= edgeWidth && marks[at + steps * ring[way]]) steps++;
            const plain = at + steps * ring[way];
            if (marks[plain]) continue;
            trust[data[plain]] = (trust[data[plain]] || doubtCost) + NEARNESS_BONUS / steps;
        }
        // No pixel of a thin stroke need be nearest to its true color, so try the whole palette.
        const candidates = isAmbiguous && trust[data[at]] === 0 ? (1 << palette.length) - 1 : seen;
        const label = labelByBlend(toneOf(words[at], tone), candidates, trust, palette);
        if (label !== data[at]) changes.push({ at, label });
    });
    for (const { at, label } of changes) data[at] = label;
}
