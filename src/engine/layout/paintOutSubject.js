import { wordsOf } from '../bitmap.js';
import { rgbaToHex } from '../color.js';
import { scaledSize, scaleWithin } from '../geometry.js';
import { alphaMask } from '../masks/byteMask.js';
import { runsOfMask } from '../masks/findRuns.js';
import growMask from '../masks/growMask.js';
import { areaOfRuns, fillRuns } from '../masks/runs.js';
import { resample } from '../render/artwork.js';
import { fillLayer, pictureLayer } from '../render/scene.js';

// Enough to tell the subject from the gaps in it, however wide the blur.
const LEAST_PIXELS = 60_000;
// The pixels next to the subject hold some of its color.
const RIM = 2;

/** An opaque layer over a picture's area that carries its colors on into its clear parts. */
async function spreadColors(picture, job) {
    const { width, height } = picture;
    if (width === 1 && height === 1) {
        const color = rgbaToHex((await job.pixelsOf(picture)).data.slice(0, 3));
        return fillLayer(picture, [color]);
    }
    const size = scaledSize(picture, 0.5);
    const half = await resample(picture, size, job);
    const layers = [await spreadColors(half, job), pictureLayer(half, size)];
    return pictureLayer(await job.raster.draw({ ...size, layers, opaque: true }), picture);
}

/**
 * A photo with the colors around its subject in the subject's place, so that blurring it shows no
 * halo. It is opaque, comes at this `scale` or larger, and is null where all is subject.
 */
export default async function paintOutSubject(photo, cutOut, scale, job) {
    const size = scaledSize(photo, Math.max(scale, scaleWithin(photo, LEAST_PIXELS)));
    const fitted = (picture) =>
        picture.width === size.width && picture.height === size.height
            ? picture
            : resample(picture, size, job);

    const shape = await alphaMask(await job.pixelsOf(await fitted(cutOut)), 0, job);
    const subject = await runsOfMask(await growMask(shape, RIM, job, 1), 1, job);
    if (areaOfRuns(subject) === size.width * size.height) return null;

    const holed = await job.copyOf(await fitted(photo));
    await fillRuns(subject, wordsOf(holed), 0, job);
    const layers = [await spreadColors(holed, job), pictureLayer(holed, size)];
    return job.raster.draw({ ...size, layers, opaque: true });
}
