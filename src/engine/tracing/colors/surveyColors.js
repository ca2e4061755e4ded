import { wordsOf } from '../../bitmap.js';
import { agreement, OPAQUE, stepBetween, toneOf } from './tones.js';

// Neighbors that differ by more than this lie on an edge, and their colors are blends.
const EDGE_STEP = 12;
const RIDGE_HEIGHT = 24;
const ENOUGH_SAMPLES = 600_000;
const MOST_ROW_STEP = 4;
const FAINTEST_FILL = 16;
const NEARLY_OPAQUE = 244;

function vote(cells, word, count) {
    const key = word & 0xf8f8f8f8;
    let cell = cells.get(key);
    if (!cell) cells.set(key, (cell = { count: 0, word, lead: 0 }));
    cell.count += count;
    // A majority vote in one pass: the color of a flat area outlasts the noise around it.
    cell.lead += word === cell.word ? count : -count;
    if (cell.lead < 0) Object.assign(cell, { word, lead: -cell.lead });
}

const [own, before, after] = [0, 0, 0].map((word) => toneOf(word));

/** Whether a pixel differs in the same way from what lies on both sides of it. */
function isRidge(words, at, stride) {
    toneOf(words[at - stride], before);
    toneOf(words[at + 2 * stride] ?? 0, after);
    return agreement(toneOf(words[at], own), before, after) > RIDGE_HEIGHT ** 2;
}

function surveyRow(words, width, y, survey) {
    for (let at = y * width + 1, end = (y + 1) * width - 1; at < end; at++) {
        const word = words[at];
        const first = at;
        if (words[at - 1] === word) {
            while (
                at < end &&
                words[at + 1] === word &&
                words[at - width] === word &&
                words[at + width] === word
            ) {
                at++;
            }
        }
        const solid = word >>> 24 >= NEARLY_OPAQUE ? word | OPAQUE : word;
        if (at > first) {
            if (word >>> 24 >= FAINTEST_FILL) vote(survey.cells, solid, at - first);
            at--;
            continue;
        }

        const across = Math.max(stepBetween(word, words[at - 1]), stepBetween(word, words[at + 1]));
        const down = Math.max(
            stepBetween(word, words[at - width]),
            stepBetween(word, words[at + width]),
        );
        if (across > EDGE_STEP || down > EDGE_STEP) {
            survey.onEdges++;
            if (isRidge(words, at, across > down ? 1 : width)) survey.ridges.push(word);
        } else if (across + down > 0) {
            survey.uneven++;
            if (solid >> 24 === -1) vote(survey.unevenCells, solid, 1);
        }
    }
}

/**
 * Counts the colors of a bitmap's flat areas, as `cells` of `{ word, count, isExact }`.
 * `ridges` are pixels of lines too thin to be flat anywhere. A picture `isClean` without noise,
 * blur or gradients.
 */
export default async function surveyColors(bitmap, { isJpeg }, job) {
    const { width, height } = bitmap;
    const words = wordsOf(bitmap);
    const rowStep = Math.min(MOST_ROW_STEP, Math.ceil((width * height) / ENOUGH_SAMPLES));
    const survey = { cells: new Map(), unevenCells: new Map(), ridges: [], onEdges: 0, uneven: 0 };
    await job.inBands(bitmap, (top, bottom) => {
        for (let y = Math.max(1, top); y < Math.min(bottom, height - 1); y++) {
            if (y % rowStep === 0) surveyRow(words, width, y, survey);
        }
    });

    const { cells, unevenCells, ridges, onEdges, uneven } = survey;
    const isClean = !isJpeg && uneven <= onEdges / 2;
    return {
        cells: [
            ...Array.from(cells.values(), (cell) => ({ ...cell, isExact: isClean })),
            ...unevenCells.values(),
        ],
        ridges,
        isClean,
    };
}
