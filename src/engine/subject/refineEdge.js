import { wordsOf } from '../bitmap.js';
import { findEdgeBand, forEachPixel } from './edgeBand.js';
import edgeColors from './edgeColors.js';
import { compressMask } from './maskCompression.js';
import solveMatte from './solveMatte.js';

// How far the edge may move, as a share of the photo's mean side.
const REACH = 0.004;
// Sides whose colors are this far apart can half be told apart.
const HALF_DISTINCT = 50;
// How far from a mix of the two sides a color may lie: a share of their squared distance.
const MIX_TOLERANCE = 0.05;
// A color that covers this share of the photo as background is not taken for fur.
const BACKGROUND_SHARE = 0.0001;
const PULLS = { least: 0.02, inside: 0.5, outside: 1, color: 0.3 };
// How much of the rough mask's pull gives way where the colors are clear.
const GIVE = 0.6;

const binOf = (word) => ((word >> 3) & 0x1f) | ((word >> 6) & 0x3e0) | ((word >> 9) & 0x7c00);

/** Gives `rarityAt(pixel, weight)`: 1 for a color that the background lacks, 0 for a common one. */
async function learnRarity(photo, mask, band, job) {
    const words = wordsOf(photo);
    const counts = new Int32Array(2 ** 15);
    await forEachPixel(words, 1, job, (word, at) => {
        if (!mask.data[at] && !band.holds[at]) counts[binOf(word)]++;
    });
    const few = words.length * BACKGROUND_SHARE;
    return (at, weight) => few / (few + weight * counts[binOf(words[at])]);
}

/**
 * A pixel as a mix of the two sides: the subject's `share`, how `distinct` the sides are, and how
 * well the mix `fits`, each from 0 to 1.
 */
function readMix(at, { data }, { subject, behind }) {
    let along = 0;
    let contrast = 1;
    let away = 0;
    for (let byte = 4 * at; byte < 4 * at + 3; byte++) {
        const gap = subject[byte] - behind[byte];
        const step = data[byte] - behind[byte];
        along += gap * step;
        contrast += gap * gap;
        away += step * step;
    }
    const share = Math.min(1, Math.max(0, along / contrast));
    const miss = away - 2 * share * along + share * share * contrast;
    return {
        share,
        distinct: contrast ** 2 / (contrast ** 2 + HALF_DISTINCT ** 4),
        fits: Math.exp(-miss / (MIX_TOLERANCE * contrast)),
    };
}

/** What the rough mask and the colors together say of each pixel of the band. */
async function weighEvidence(photo, mask, band, job) {
    const sides = await edgeColors(photo, mask, band, job);
    const rarityAt = await learnRarity(photo, mask, band, job);
    const targets = new Float32Array(band.pixels.length);
    const pulls = targets.slice();
    const steepness = targets.slice();
    await forEachPixel(band.pixels, 8, job, (at, row) => {
        const { share, distinct, fits } = readMix(at, photo, sides);
        const lean = mask.data[at] / 127.5 - 1;
        const hold = (lean > 0 ? PULLS.inside : PULLS.outside) * lean ** 8;
        const toMask = PULLS.least + hold * (1 - GIVE * distinct * fits);
        const toColor = PULLS.color * distinct * fits;
        const rarity = lean > 0 ? 1 : rarityAt(at, lean * lean);
        pulls[row] = toMask + toColor;
        targets[row] =
            (rarity * (toMask * mask.data[at] + toColor * steeper(255 * share, 1.2))) / pulls[row];
        // An edge stays soft only where the colors can show that it is.
        steepness[row] = 2.1 - distinct;
    });
    return { targets, pulls, steepness };
}

const steeper = (alpha, times) => 127.5 + (alpha - 127.5) * times;

/** Makes the edge of a rough mask follow the photo, in place, and gives it as a subject mask. */
export default async function refineEdge(photo, mask, job) {
    const band = await findEdgeBand(mask, Math.ceil(REACH * Math.sqrt(mask.data.length)), job);
    const evidence = await weighEvidence(photo, mask, band, job);
    const alpha = await solveMatte(photo, mask, band, evidence, job);
    const clamped = new Uint8ClampedArray(mask.data.buffer);
    await forEachPixel(band.pixels, 1, job, (at, row) => {
        clamped[at] = steeper(alpha[at], evidence.steepness[row]);
    });
    return compressMask({ ...mask, matrix: photo.matrix });
}
