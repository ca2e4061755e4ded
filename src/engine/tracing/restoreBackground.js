import { wordsOf } from '../bitmap.js';
import { hexToRgba } from '../color.js';
import { squaredDistance, wordOf } from '../cutout/colorWords.js';
import { distanceFor } from '../masks/findRuns.js';
import { cropped } from '../render/artwork.js';
import renderArtwork from '../render/renderArtwork.js';

const isPlainAutoCutOut = ({ bg, stylize, frame }) =>
    bg.mode === 'auto' &&
    bg.protectMask.length === 0 &&
    !(bg.edgeShift || bg.edgeSoften || stylize.outline.on || stylize.corners.on || frame.on);

/**
 * Puts the source pixels of an Auto cut-out back on their `background` color, because they locate
 * edges more precisely than Auto's estimate of alpha does. Returns
 * `{ artwork, background, hasEnclosedAreas }`, or null if another edit has changed the shape.
 */
export default async function restoreBackground(cutOut, pipeline, job) {
    if (!isPlainAutoCutOut(pipeline) || !cutOut.facts.backgroundColor) return null;
    const background = hexToRgba(cutOut.facts.backgroundColor).slice(0, 3);
    const [red, green, blue] = background;
    const backgroundWord = wordOf(red, green, blue);
    const maxSquaredDistance = distanceFor(pipeline.bg.tolerance) ** 2;

    const source = await renderArtwork(pipeline, job, { upTo: 'transform' });
    const trimRect = {
        x: Math.round(source.placement[4] - cutOut.placement[4]),
        y: Math.round(source.placement[5] - cutOut.placement[5]),
        width: cutOut.width,
        height: cutOut.height,
    };
    const picture = await job.copyOf((await cropped(source, trimRect, job)).picture);
    const words = wordsOf(picture);
    const cutOutWords = wordsOf(await job.pixelsOf(cutOut.picture));

    let hasEnclosedAreas = false;
    await job.inBands(picture, (top, bottom) => {
        for (let index = top * picture.width; index < bottom * picture.width; index++) {
            const alpha = cutOutWords[index] >>> 24;
            if (alpha === 0) words[index] = backgroundWord;
            if (alpha === 255 && pipeline.bg.keepEnclosed && !hasEnclosedAreas) {
                hasEnclosedAreas =
                    squaredDistance(words[index], red, green, blue) <= maxSquaredDistance;
            }
        }
    });
    return { artwork: { ...cutOut, picture }, background, hasEnclosedAreas };
}
