import { forEachPixel, nextRing } from './edgeBand.js';
import { addColor, createMoments, gaussianOf } from './moments.js';

// A pixel shares 3 × 3 windows with the 5 × 5 around it, of which it is itself number 12.
const AROUND = 25;
const ITSELF = 12;
const NOISE = 1;
// Successive over-relaxation: each sweep goes past the best value, which settles in far fewer.
const OVERSHOOT = 1.7;
const SWEEPS = 10;

const offsetsOf = (side, stride) =>
    Int32Array.from({ length: side * side }, (_, n) => {
        const half = side >> 1;
        return (Math.floor(n / side) - half) * stride + (n % side) - half;
    });

/** Levin's matting Laplacian: a row of weights for each pixel of the band. */
async function laplacianOf(photo, band, job) {
    const { width, height, data } = photo;
    const rowOf = new Int32Array(width * height).fill(-1);
    await forEachPixel(band.pixels, 1, job, (at, row) => (rowOf[at] = row));
    const weights = new Float32Array(AROUND * band.pixels.length);
    const inPhoto = offsetsOf(3, width);
    const inRow = offsetsOf(3, 5);
    const moments = createMoments();

    function addWindow(center) {
        if (center < width || center >= rowOf.length - width || (center + 1) % width < 2) return;
        moments.fill(0);
        for (let n = 0; n < 9; n++) {
            const at = 4 * (center + inPhoto[n]);
            addColor(moments, data[at], data[at + 1], data[at + 2], 1);
        }
        const { r, g, b, rr, rg, rb, gg, gb, bb } = gaussianOf(moments, NOISE);
        for (let n = 0; n < 9; n++) {
            const at = center + inPhoto[n];
            if (rowOf[at] < 0) continue;
            const red = (data[4 * at] - r) / 9;
            const green = (data[4 * at + 1] - g) / 9;
            const blue = (data[4 * at + 2] - b) / 9;
            const perRed = rr * red + rg * green + rb * blue;
            const perGreen = rg * red + gg * green + gb * blue;
            const perBlue = rb * red + gb * green + bb * blue;
            const base = 1 / 9 - perRed * r - perGreen * g - perBlue * b;
            const itself = AROUND * rowOf[at] + ITSELF;
            weights[itself] += 1;
            for (let m = 0; m < 9; m++) {
                const other = 4 * (center + inPhoto[m]);
                weights[itself + inRow[m] - inRow[n]] -=
                    base +
                    perRed * data[other] +
                    perGreen * data[other + 1] +
                    perBlue * data[other + 2];
            }
        }
    }

    const seen = band.holds.slice();
    const rim = await nextRing(band.pixels, photo, job, (at) => !seen[at] && (seen[at] = 1));
    for (const centers of [band.pixels, rim]) await forEachPixel(centers, 81, job, addWindow);
    return weights;
}

/**
 * Closed-form matting: alpha in the band follows the photo's colors within every small window, and
 * is drawn toward `targets`, weighted by `confidences`. Returns the band's alpha, from 0 to 255.
 */
export default async function solveMatte(photo, mask, band, { targets, confidences }, job) {
    const weights = await laplacianOf(photo, band, job);
    const offsets = offsetsOf(5, photo.width);
    // Room for the offsets that lead past the first and last rows, whose weights are zero.
    const padding = offsets.at(-1);
    const alpha = new Float32Array(mask.data.length + 2 * padding);
    alpha.set(mask.data, padding);

    function relax(pixel, row) {
        const at = pixel + padding;
        let error = confidences[row] * (alpha[at] - targets[row]);
        for (let n = 0; n < AROUND; n++)
            error += weights[AROUND * row + n] * alpha[at + offsets[n]];
        const next =
            alpha[at] - (OVERSHOOT * error) / (weights[AROUND * row + ITSELF] + confidences[row]);
        alpha[at] = next < 0 ? 0 : next > 255 ? 255 : next;
    }

    for (let sweep = 0; sweep < SWEEPS; sweep++)
        await forEachPixel(band.pixels, AROUND, job, relax);
    return alpha.subarray(padding, -padding);
}
