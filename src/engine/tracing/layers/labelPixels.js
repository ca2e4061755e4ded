import { wordsOf } from '../../bitmap.js';
import {
    agreement,
    distanceToBlend,
    shareOf,
    solidToneOf,
    stepBetween,
    toneDistance,
    toneOf,
} from '../colors/tones.js';
import { edgePixels, forEachPixel, ringOf, sidesOf } from './pixelLists.js';

// A pixel whose opposite neighbors differ by this much lies on a blurred edge.
const STEEP = 32;
const WIDEST_BLUR = 6;
// Of two blends that explain a pixel, the one of the more distant colors is likelier.
const CONTRAST_BONUS = 0.03;
const NEARNESS_BONUS = 4;

const SAMPLED_ROW = 23;

const solidTonesOf = (palette) => palette.map(({ word }) => solidToneOf(word));

/** The first of the `tones` is clear, which has no color to differ in. */
function nearestLabel(word, tones) {
    const tone = solidToneOf(word);
    let nearest = 0;
    for (let label = 1, least = tone.alpha * tone.alpha; label < tones.length; label++) {
        const squared = agreement(tone, tones[label], tones[label]);
        if (squared >= least) continue;
        least = squared;
        nearest = label;
    }
    return nearest;
}

function labelByNearest(words, at, end, tones, labels) {
    while (at < end) {
        const start = at++;
        const word = words[start];
        while (at < end && words[at] === word) at++;
        const label = nearestLabel(word, tones);
        if (at - start === 1) labels[start] = label;
        else if (label > 0) labels.fill(label, start, at);
    }
}

/** About how often the color changes along all rows, judging by a few of them. */
export async function estimateEdges(bitmap, palette, job) {
    const { width, height } = bitmap;
    const tones = solidTonesOf(palette);
    let changes = 0;
    for (let y = 0; y < height; y += SAMPLED_ROW) {
        const row = new Uint8Array(width);
        labelByNearest(wordsOf(bitmap).subarray(y * width), 0, width, tones, row);
        for (let x = 1; x < width; x++) if (row[x] !== row[x - 1]) changes++;
        await job.breathe();
    }
    return changes * SAMPLED_ROW;
}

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

/**
 * A mask of each pixel's index in the palette. The gray between black and white is not the
 * palette's gray: a pixel on an edge takes one of the colors that meet there.
 */
export default async function labelPixels(bitmap, palette, doubtCost, job) {
    const { width, height } = bitmap;
    const words = wordsOf(bitmap);
    const tones = solidTonesOf(palette);
    const nearest = new Uint8Array(words.length);
    await job.inBands(bitmap, (top, bottom) =>
        labelByNearest(words, top * width, bottom * width, tones, nearest),
    );
    const labels = { width, height, data: nearest };
    if (palette.length <= 2) return labels;

    const [sides, ring] = [sidesOf(labels), ringOf(labels)];
    const doubtful = await edgePixels(labels, job);
    const isDoubtful = new Uint8Array(words.length);
    const isSteep = (at) =>
        stepBetween(words[at - 1], words[at + 1]) > STEEP ||
        stepBetween(words[at - width], words[at + width]) > STEEP;
    await forEachPixel(doubtful, job, (at) => (isDoubtful[at] = 1));
    await forEachPixel(doubtful, job, (at) => {
        for (let side = 0; side < 4; side++) {
            const next = at + sides[side];
            if (isDoubtful[next] || !isSteep(next)) continue;
            isDoubtful[next] = 1;
            doubtful.push(next);
        }
    });

    const data = nearest.slice();
    const trust = new Float32Array(palette.length);
    const stepsToSure = new Int32Array(8);
    await forEachPixel(doubtful, job, (at) => {
        let seen = 1 << nearest[at];
        for (let way = 0; way < 8; way++) {
            let steps = 1;
            while (steps < WIDEST_BLUR && isDoubtful[at + steps * ring[way]]) steps++;
            stepsToSure[way] = steps;
            seen |= (1 << nearest[at + ring[way]]) | (1 << nearest[at + steps * ring[way]]);
        }
        const butOne = seen & (seen - 1);
        const butTwo = butOne & (butOne - 1);
        if (butTwo === 0) return;

        trust.fill(0);
        for (let way = 0; way < 8; way++) {
            const sure = at + stepsToSure[way] * ring[way];
            if (isDoubtful[sure]) continue;
            const label = nearest[sure];
            trust[label] = (trust[label] || doubtCost) + NEARNESS_BONUS / stepsToSure[way];
        }
        data[at] = labelByBlend(toneOf(words[at]), seen, trust, palette);
    });
    return { width, height, data };
}
