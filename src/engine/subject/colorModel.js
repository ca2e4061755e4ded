import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { wordsOf } from '../bitmap.js';
import { forEachPixel } from './edgeBand.js';
import { addColor, createMoments, gaussianOf } from './moments.js';

const CLUSTERS = 8;
const NOISE = 4;
// A color that neither side has seen favors neither.
const HIGHEST_COST = 20;

/** A photo's distinct `colors` as words, at six bits a channel, and the `colorOf` each pixel. */
export async function paletteOf(photo, job) {
    const numbers = new Int32Array(2 ** 18);
    const colors = [];
    const colorOf = new Int32Array(photo.width * photo.height);
    await forEachPixel(wordsOf(photo), 1, job, (word, at) => {
        const bin = ((word >> 2) & 0x3f) | ((word >> 4) & 0xfc0) | ((word >> 6) & 0x3f000);
        numbers[bin] ||= colors.push(word & 0xfcfcfc);
        colorOf[at] = numbers[bin] - 1;
    });
    return { colors, colorOf };
}

/** The negative log of how likely a cluster is to give a color. */
function costIn(cluster, word) {
    const r = (word & 255) - cluster.r;
    const g = ((word >> 8) & 255) - cluster.g;
    const b = (word >> 16) - cluster.b;
    const squares = cluster.rr * r * r + cluster.gg * g * g + cluster.bb * b * b;
    return cluster.least + squares / 2 + r * (cluster.rg * g + cluster.rb * b) + cluster.gb * g * b;
}

function likeliestOf(clusters, word) {
    let best = 0;
    for (let index = 0, least = Infinity; index < clusters.length; index++) {
        const cost = costIn(clusters[index], word);
        if (cost >= least) continue;
        best = index;
        least = cost;
    }
    return best;
}

/** The clusters of the colors that each of the present ones is likeliest to give. */
async function refit(clusters, colors, weights, job) {
    const sums = times(clusters.length || 1, createMoments);
    await forEachPixel(colors, sums.length, job, (word, index) => {
        if (!weights[index]) return;
        const moments = sums[likeliestOf(clusters, word)];
        addColor(moments, word & 255, (word >> 8) & 255, word >> 16, weights[index]);
    });
    const total = sumBy(sums, 0);
    return sums
        .filter(([weight]) => weight > 0)
        .map((moments) => {
            const gaussian = gaussianOf(moments, NOISE);
            const share = moments[0] / total;
            return { ...gaussian, share, least: Math.log(Math.sqrt(gaussian.determinant) / share) };
        });
}

/** The clusters with the most spread-out one parted into a darker and a lighter half. */
function splitWidest(clusters) {
    const widest = maxBy(clusters, ({ share, determinant }) => share * Math.cbrt(determinant));
    const channel = maxBy(['r', 'g', 'b'], (name) => -widest[name + name]);
    const halves = [-1, 1].map((step) => ({ ...widest, [channel]: widest[channel] + step }));
    return [...clusters.filter((cluster) => cluster !== widest), ...halves];
}

/**
 * A mixture of Gaussians over a palette's colors. Gives `learn(weights)`, which fits it to how much
 * of each color there is, and resolves to the cost of each: the less likely, the higher.
 */
export function createColorModel(colors, job) {
    let clusters = [];
    return async function learn(weights) {
        clusters = await refit(clusters, colors, weights, job);
        for (let count = clusters.length; count > 0 && count < CLUSTERS; count++) {
            clusters = await refit(splitWidest(clusters), colors, weights, job);
            clusters = await refit(clusters, colors, weights, job);
        }
        const costs = new Float32Array(colors.length).fill(HIGHEST_COST);
        if (clusters.length === 0) return costs;
        await forEachPixel(colors, clusters.length, job, (word, index) => {
            costs[index] = Math.min(
                HIGHEST_COST,
                costIn(clusters[likeliestOf(clusters, word)], word),
            );
        });
        return costs;
    };
}
