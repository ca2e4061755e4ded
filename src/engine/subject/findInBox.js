import { wrapPixels } from '../bitmap.js';
import barriersFrom from './barriersFrom.js';
import { createColorModel, paletteOf } from './colorModel.js';
import grabCut, { CERTAIN } from './grabCut.js';
import { forEachPixel } from './edgeBand.js';
import removeSmallRegions from './removeSmallRegions.js';

// How much each sign counts, in log odds of being subject.
const WEIGHTS = { enclosed: 1.5, central: 1, unusual: 1.5, stroked: 12 };
// Barriers below this are noise.
const LEAST_BARRIER = 8;
// A stroke carries across barriers up to this, or over this share of the mean side of plain color.
const STROKE_BARRIER = 100;
const STROKE_REACH = 0.25;

const within = (value, least, most) => Math.min(most, Math.max(least, value));

/** Gives how much more a pixel is walled off from the background than most: from -1 to 0.5. */
async function learnEnclosure(photo, isBackground, job) {
    const barriers = await barriersFrom(isBackground, photo, 0, job);
    let sum = 0;
    let count = 1;
    await forEachPixel(barriers, 2, job, (barrier, at) => {
        if (isBackground[at]) return;
        sum += Math.log(barrier + LEAST_BARRIER);
        count++;
    });
    return (at) => within(Math.log(barriers[at] + LEAST_BARRIER) - sum / count + 0.2, -1, 0.5);
}

/** Gives how unlike the background a pixel's color is: from about -1 to 1. */
async function learnUnusualness(photo, isBackground, job) {
    const { colors, colorOf } = await paletteOf(photo, job);
    const counts = new Float32Array(colors.length);
    await forEachPixel(colorOf, 1, job, (color, at) => (counts[color] += isBackground[at]));
    const costs = await createColorModel(colors, job)(counts);
    const usual =
        counts.reduce((sum, count, color) => sum + count * costs[color], 0) /
        counts.reduce((sum, count) => sum + count, 1);
    return (at) => Math.min(1, (costs[colorOf[at]] - usual) / 3 - 1);
}

/** Gives how freely the strokes of one sign flow to a pixel: from 0 to 1. */
async function learnFlow(photo, marks, sign, job) {
    const isMarked = marks.map((mark) => mark * sign > 0);
    if (!isMarked.includes(1)) return () => 0;
    const stepCost = STROKE_BARRIER / (STROKE_REACH * Math.sqrt(marks.length));
    const barriers = await barriersFrom(isMarked, photo, stepCost, job);
    return (at) => Math.max(0, 1 - barriers[at] / STROKE_BARRIER);
}

/** 1 for each pixel of a size that lies outside the rectangle. */
function outsideOf(rect, { width, height }) {
    const isOutside = new Uint8Array(width * height).fill(1);
    for (let y = rect.y; y < rect.y + rect.height; y++) {
        isOutside.fill(0, y * width + rect.x, y * width + rect.x + rect.width);
    }
    return isOutside;
}

/** Where a box leaves nearly nothing outside, its own rim shows what the background is like. */
function backgroundAround(box, photo) {
    const { x, y, width, height } = box;
    const gaps = [x, y, photo.width - x - width, photo.height - y - height];
    const inner = { x: x + 1, y: y + 1, width: width - 2, height: height - 2 };
    return outsideOf(gaps.filter(Boolean).length < 2 ? inner : box, photo);
}

/**
 * The subject in a box of a small photo, as a mask of 0 and 255. `marks` has a number for each
 * pixel: above 0 where a stroke protects it, below where one removes it. `keepEnclosed` fills
 * every hole that holds no stroke.
 */
export default async function findInBox(photo, { box, marks, keepEnclosed }, job) {
    const { width, height } = photo;
    const isOutside = outsideOf(box, photo);
    const isBackground = backgroundAround(box, photo).map((is, at) => is && marks[at] <= 0);
    const enclosed = await learnEnclosure(photo, isBackground, job);
    const unusual = await learnUnusualness(photo, isBackground, job);
    const protects = await learnFlow(photo, marks, 1, job);
    const removes = await learnFlow(photo, marks, -1, job);

    function leaningAt(at) {
        if (isOutside[at]) return -CERTAIN;
        if (marks[at]) return Math.sign(marks[at]) * CERTAIN;
        const across = (2 * ((at % width) + 0.5 - box.x)) / box.width - 1;
        const down = (2 * (Math.floor(at / width) + 0.5 - box.y)) / box.height - 1;
        return (
            WEIGHTS.enclosed * enclosed(at) +
            WEIGHTS.central * (0.7 - across * across - down * down) +
            WEIGHTS.stroked * (protects(at) - removes(at))
        );
    }

    const guess = wrapPixels(new Uint8Array(marks.length), width, height);
    const leanings = new Float32Array(marks.length);
    await forEachPixel(marks, 8, job, (mark, at) => {
        leanings[at] = leaningAt(at);
        guess.data[at] = 127.5 * (1 + Math.tanh(leanings[at] + WEIGHTS.unusual * unusual(at)));
    });
    const evidence = { guess, leanings, colorWeight: 1, smoothness: 25, rounds: 4 };
    const cut = await grabCut(photo, evidence, job);
    return removeSmallRegions(
        cut,
        marks,
        { island: 0.03, hole: keepEnclosed ? Infinity : 0.003 },
        job,
    );
}
