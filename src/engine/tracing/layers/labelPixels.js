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

const lowestBit = (bits) => 31 - Math.clz32(bits & -bits);

/** The greater part of the blend that explains a tone best. Sets of labels are bits. */
function labelByBlend(tone, seen, sure, doubtCost, palette) {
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
                doubtCost * (((sure >> a) & 1) + ((sure >> b) & 1)) -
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
    const tones = palette.map(({ word }) => solidToneOf(word));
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
    await forEachPixel(doubtful, job, (at) => {
        let sure = 0;
        let seen = 1 << nearest[at];
        for (let way = 0; way < 8; way++) {
            let next = at + ring[way];
            seen |= 1 << nearest[next];
            for (let step = 1; step < WIDEST_BLUR && isDoubtful[next]; step++) next += ring[way];
            if (!isDoubtful[next]) sure |= 1 << nearest[next];
        }
        seen |= sure;
        const butOne = seen & (seen - 1);
        if (butOne & (butOne - 1)) {
            data[at] = labelByBlend(toneOf(words[at]), seen, sure, doubtCost, palette);
        }
    });
    return { width, height, data };
}
