import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import { squaredDistance } from '../../cutout/colorWords.js';
import bestInks from './bestInks.js';
import { distanceToBlend, OPAQUE, toneDistance, toneOf } from './tones.js';

const MOST_CELLS = 3000;
const MOST_CANDIDATES = 160;
const MOST_RIDGES = 1000;

// Tones within `sameWithin` are one color, which needs at least `leastCount` pixels.
const EXACT = { sameWithin: 2, leastCount: 4 };
const NOISY = { sameWithin: 11, leastCount: 12 };
// How far a thin line's color must lie from every blend of the others.
const LINE_APART = { clean: 16, noisy: 28 };

const swatchOf = (word, count = 0) => ({ word, count, tone: toneOf(word) });

const nearestTo = (tone, swatches) => minBy(swatches, (one) => toneDistance(one.tone, tone));

const pairsOf = (list) => list.flatMap((a, at) => list.slice(at + 1).map((b) => [a, b]));

const distanceToBlends = (tone, pairs) =>
    Math.min(...pairs.map(([a, b]) => distanceToBlend(tone, a.tone, b.tone)));

/** The commonest colors, each with the noise around it. Rarer noise strays farther. */
async function gather(cells, grounds, job) {
    const swatches = [...grounds];
    for (const cell of sortBy(cells, ({ count }) => -count).slice(0, MOST_CELLS)) {
        const { sameWithin, leastCount } = cell.isExact ? EXACT : NOISY;
        const swatch = { ...swatchOf(cell.word, cell.count), leastCount };
        const nearest = nearestTo(swatch.tone, swatches);
        const rarity = Math.max(1, 0.7 * Math.log10(nearest.count / cell.count));
        if (toneDistance(nearest.tone, swatch.tone) <= sameWithin * rarity) {
            nearest.count += cell.count;
        } else if (swatches.length < MOST_CANDIDATES) {
            swatches.push(swatch);
        }
        await job.breathe();
    }
    return swatches.slice(grounds.length).filter(({ count, leastCount }) => count >= leastCount);
}

/** The color of thin lines that no blend of the known colors explains, if there are any. */
async function lineColor({ ridges, isClean }, known, job) {
    const lineApart = LINE_APART[isClean ? 'clean' : 'noisy'];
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
    if (strays.length < NOISY.leastCount) return null;
    // The strongest pixels hold the most of the line, but the very strongest may be noise.
    const { word } = sortBy(strays, 'strength')[Math.floor(strays.length * 0.9)];
    return swatchOf(word | OPAQUE, strays.length * stride);
}

/**
 * A palette of swatches `{ word, tone, count }`: first the grounds, which are not drawn, and then
 * at `most` so many inks, each of them a color that the picture really has.
 */
export default async function choosePalette(survey, groundWords, most, job) {
    const grounds = groundWords.map((word) => ({ ...swatchOf(word), isGround: true }));
    const inks = await gather(survey.cells, grounds, job);
    while (inks.length < most) {
        const line = await lineColor(survey, [...grounds, ...inks], job);
        if (!line || inks.some(({ word }) => word === line.word)) break;
        inks.push(line);
    }
    return [...grounds, ...(await bestInks(inks, grounds, most, job))];
}

/**
 * Of the surveyed pixels farther than `minDistance` from `background` in RGB, the fraction that
 * `palette` maps to a ground color and so leaves out.
 */
export async function measureDroppedShare({ survey, palette, background }, minDistance, job) {
    let totalCount = 0;
    let droppedCount = 0;
    for (const { word, count } of survey.cells) {
        if (squaredDistance(word, ...background) <= minDistance ** 2) continue;
        totalCount += count;
        if (nearestTo(toneOf(word), palette).isGround) droppedCount += count;
        await job.breathe();
    }
    return droppedCount / Math.max(1, totalCount);
}

/** The palette of a shape that only its alpha describes. */
export const SHAPE_PALETTE = [{ ...swatchOf(0), isGround: true }, swatchOf(OPAQUE)];
