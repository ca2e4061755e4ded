import { wordsOf } from '../../bitmap.js';
import { createMask } from '../../masks/byteMask.js';
import { agreement, solidToneOf, toneOf } from '../colors/tones.js';

const SAMPLED_ROW = 23;

const solidTonesOf = (palette) => palette.map(({ word }) => solidToneOf(word));

/** The first of the `tones` is clear, which has no color to differ in. */
function nearestLabel(tone, tones) {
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
    const tone = toneOf(0);
    while (at < end) {
        const start = at++;
        const word = words[start];
        while (at < end && words[at] === word) at++;
        const label = nearestLabel(solidToneOf(word, tone), tones);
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

/** A mask of each pixel's label: the index of the nearest swatch in the palette. */
export default async function labelPixels(bitmap, palette, job) {
    const { width, height } = bitmap;
    const [words, tones] = [wordsOf(bitmap), solidTonesOf(palette)];
    const labels = createMask(width, height);
    await job.inBands(bitmap, (top, bottom) =>
        labelByNearest(words, top * width, bottom * width, tones, labels.data),
    );
    return labels;
}
