import { findEdgeBand, forEachPixel } from './edgeBand.js';
import estimateAlpha, { scaleContrast } from './estimateAlpha.js';
import { compressMask } from './maskCompression.js';
import solveMatte from './solveMatte.js';

// How far the edge may move, as a fraction of the photo's mean side.
const BAND_RADIUS = 0.004;
// Alpha contrast: an edge stays soft only where the colors can show that it is.
const CONTRAST = { separable: 1.1, inseparable: 2.6 };

/** Fits the edge of `mask` to `photo`, in place, and returns it as a compressed subject mask. */
export default async function refineEdge(photo, mask, job) {
    const radius = Math.ceil(BAND_RADIUS * Math.sqrt(mask.data.length));
    const band = await findEdgeBand(mask, radius, job);
    const estimate = await estimateAlpha(photo, mask, band, job);
    const alphas = await solveMatte(photo, mask, band, estimate, job);
    const clamped = new Uint8ClampedArray(mask.data.buffer);
    await forEachPixel(band.pixels, 1, job, (index, bandIndex) => {
        const separability = estimate.separabilities[bandIndex];
        const contrast =
            separability * CONTRAST.separable + (1 - separability) * CONTRAST.inseparable;
        clamped[index] = scaleContrast(alphas[index], contrast);
    });
    return compressMask({ ...mask, matrix: photo.matrix });
}
