import clamp from 'lodash/clamp.js';
import times from 'lodash/times.js';
import blurMask from '../masks/blurMask.js';
import grabCut, { CERTAIN } from './grabCut.js';
import { forEachPixel } from './edgeBand.js';
import removeSmallRegions from './removeSmallRegions.js';
import resizeMask from './resizeMask.js';
import { NOISE_LEVEL } from './roughMask.js';
import smallPhoto, { cutSizeOf } from './smallPhoto.js';

// Levels of a Segmenter's mask, counted from either end: haze, and still sure.
const HAZE = 16;
const SURE = 25;
// How far from the outline the Segmenter's own softness is kept: a share of the mean side.
const SOFT_REACH = 0.03;
// Losing part of the subject is worse than keeping some background.
const BENEFIT_OF_DOUBT = 1;

const ramp = (level, from, to) => clamp((level - from) / (to - from), 0, 1);

// By the mask's level.
const LEANINGS = times(256, (level) => {
    if (level < NOISE_LEVEL) return -CERTAIN;
    return level > 128 ? CERTAIN : Math.log(level / (255 - level)) + BENEFIT_OF_DOUBT;
});
const MARKS = times(256, (level) => (level > 255 - SURE) - (level < SURE));
const SHARES = times(256, (level) => ramp(level, HAZE, 255 - HAZE));

// What the cut has to say, by how much subject lies around a pixel: 128 is nothing.
const SAY_INSIDE = times(256, (around) => 128 + 127 * ramp(around, 150, 230));
const SAY_OUTSIDE = times(256, (around) => 90 * ramp(around, 0, 100));

async function lookUp(table, { data }, Type, job) {
    const result = new Type(data.length);
    await forEachPixel(data, 1, job, (level, at) => (result[at] = table[level]));
    return result;
}

async function cutWhereUnsure(photo, mask, job) {
    const small = await smallPhoto(photo, cutSizeOf(photo, job), job);
    const guess = await resizeMask(mask, small, job);
    const leanings = await lookUp(LEANINGS, guess, Float32Array, job);
    const evidence = { guess, leanings, colorWeight: 0.5, smoothness: 16, rounds: 2 };
    const cut = await grabCut(small, evidence, job);
    const marks = await lookUp(MARKS, guess, Int8Array, job);
    return removeSmallRegions(cut, marks, { island: 1, hole: 1 }, job);
}

/**
 * Decides the uncertain areas of `roughMask`, which has the photo's size, by their colors. The
 * result is partial only along the outline.
 */
export default async function settleMask(photo, roughMask, job) {
    const cut = await cutWhereUnsure(photo, roughMask, job);
    const say = await blurMask(cut, SOFT_REACH * Math.sqrt(cut.data.length), job);
    await forEachPixel(say.data, 1, job, (around, at) => {
        say.data[at] = (cut.data[at] ? SAY_INSIDE : SAY_OUTSIDE)[around];
    });

    const mask = await resizeMask(say, photo, job);
    await forEachPixel(mask.data, 1, job, (said, at) => {
        if (said % 255 === 0) return;
        const share = SHARES[roughMask.data[at]];
        mask.data[at] = (255 * share * said) / (share * said + (1 - share) * (255 - said));
    });
    return mask;
}
