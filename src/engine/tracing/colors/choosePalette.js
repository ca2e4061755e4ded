import minBy from 'lodash/minBy.js';
import pull from 'lodash/pull.js';
import sortBy from 'lodash/sortBy.js';
import { distanceToBlend, toneDistance, toneOf } from './tones.js';

const MOST_CELLS = 1500;
const MOST_CANDIDATES = 64;
const MOST_RIDGES = 1000;
const OPAQUE = 0xff000000;

// Tones within `sameWithin` are one color. A color needs `leastCount` flat pixels, and a thin
// line's color must lie `lineApart` from every blend of the others.
const CLEAN = { sameWithin: 2, leastCount: 4, lineApart: 16 };
const NOISY = { sameWithin: 9, leastCount: 12, lineApart: 36 };

const swatchOf = (word, count = 0) => ({ word, count, tone: toneOf(word) });

const nearestTo = (tone, swatches) => minBy(swatches, (one) => toneDistance(one.tone, tone));

const pairsOf = (list) => list.flatMap((a, at) => list.slice(at + 1).map((b) => [a, b]));

const distanceToBlends = (tone, pairs) =>
    Math.min(...pairs.map(([a, b]) => distanceToBlend(tone, a.tone, b.tone)));

/** The commonest colors, each with the noise around it. Rarer noise strays farther. */
async function gather(cells, grounds, { sameWithin, leastCount }, job) {
    const swatches = [...grounds];
    for (const { word, count } of sortBy(cells, (cell) => -cell.count).slice(0, MOST_CELLS)) {
        const swatch = swatchOf(word, count);
        const nearest = nearestTo(swatch.tone, swatches);
        const rarity = Math.log10(Math.max(1, nearest.count / count));
        if (toneDistance(nearest.tone, swatch.tone) <= sameWithin * Math.max(1, rarity * 0.7)) {
            nearest.count += count;
        } else if (swatches.length < MOST_CANDIDATES) {
            swatches.push(swatch);
        }
        await job.breathe();
    }
    return swatches.slice(grounds.length).filter(({ count }) => count >= leastCount);
}

/** Drops the color that is missed least until `most` are left. The others stay exactly as they are. */
async function thinOut(inks, grounds, most, job) {
    while (inks.length > most) {
        const options = inks.map((ink) => {
            const others = [...grounds, ...inks].filter((other) => other !== ink);
            const heir = nearestTo(ink.tone, others);
            // Area counts less than in full, so that a small detail outweighs a large shade.
            return { ink, heir, loss: ink.count ** 0.7 * toneDistance(ink.tone, heir.tone) ** 2 };
        });
        const { ink, heir } = minBy(options, 'loss');
        heir.count += ink.count;
        pull(inks, ink);
        await job.breathe();
    }
}

/** The color of thin lines that no blend of the known colors explains, if there are any. */
async function lineColor(ridges, known, { leastCount, lineApart }, job) {
    const pairs = pairsOf(known);
    const strays = [];
    const stride = Math.ceil(ridges.length / MOST_RIDGES);
    for (let at = 0; at < ridges.length; at += stride) {
        const tone = toneOf(ridges[at]);
        if (ridges[at] >>> 24 >= 128 && distanceToBlends(tone, pairs) > lineApart) {
            const strength = toneDistance(tone, nearestTo(tone, known).tone);
            strays.push({ word: ridges[at], strength });
        }
        await job.breathe();
    }
    if (strays.length < leastCount) return null;
    // The strongest pixels hold the most of the line, but the very strongest may be noise.
    const { word } = sortBy(strays, 'strength')[Math.floor(strays.length * 0.9)];
    return swatchOf(word | OPAQUE, strays.length * stride);
}

/**
 * A palette of swatches `{ word, tone, count }`: first the grounds, which are not drawn, and then
 * at `most` so many inks, each of them a color that the picture really has.
 */
export default async function choosePalette(survey, groundWords, most, job) {
    const rules = survey.isClean ? CLEAN : NOISY;
    const grounds = groundWords.map((word) => ({ ...swatchOf(word), isGround: true }));
    const inks = await gather(survey.cells, grounds, rules, job);
    while (inks.length < most) {
        const line = await lineColor(survey.ridges, [...grounds, ...inks], rules, job);
        if (!line || inks.some(({ word }) => word === line.word)) break;
        inks.push(line);
    }
    await thinOut(inks, grounds, most, job);
    return [...grounds, ...inks];
}

/** The palette of a shape that only its alpha describes. */
export const SHAPE_PALETTE = [{ ...swatchOf(0), isGround: true }, swatchOf(OPAQUE | 0)];
