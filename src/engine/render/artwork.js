import { cropBitmap, isBitmap } from '../bitmap.js';
import {
    chain,
    IDENTITY,
    invert,
    mapRect,
    scaledSize,
    scaleWithin,
    scaling,
    translation,
} from '../geometry.js';

/**
 * Artwork is what the pixel stages hand each other.
 * - `width`, `height`: its full size.
 * - `picture`: its pixels, at `scale` times that size. The scale is below 1 in a draft, and where a
 *   batch decodes a picture at a reduced size.
 * - `placement`: the matrix from pixels of the opened picture to the full size.
 * - `facts`: what the stages found out, for the panels and the batch's flags.
 */
export function artworkOf(picture, facts = {}) {
    const { width, height } = picture;
    return { picture, width, height, scale: 1, placement: IDENTITY, facts };
}

export const withFacts = (artwork, facts) => ({
    ...artwork,
    facts: { ...artwork.facts, ...facts },
});

/** The artwork with another picture, whose corner lies at `x, y` of the present one. */
export function reframed(artwork, picture, { x, y }) {
    const toPicture = scaling(
        artwork.picture.width / artwork.width,
        artwork.picture.height / artwork.height,
    );
    const size = scaledSize(mapRect(invert(toPicture), picture), 1);
    const placement = chain(
        artwork.placement,
        toPicture,
        translation(-x, -y),
        scaling(size.width / picture.width, size.height / picture.height),
    );
    return { ...artwork, ...size, picture, placement };
}

/** The artwork cut to a rectangle of its picture, bit for bit. */
export async function cropped(artwork, rect, job) {
    const { picture } = artwork;
    const { x, y, width, height } = rect;
    if (x === 0 && y === 0 && width === picture.width && height === picture.height) return artwork;
    const layers = [{ type: 'picture', picture, matrix: translation(-x, -y) }];
    const part = isBitmap(picture)
        ? await cropBitmap(picture, rect, job)
        : await job.raster.draw({ width, height, layers, opaque: picture.opaque });
    return reframed(artwork, part, rect);
}

export function resample(picture, { width, height }, job, { smooth = true } = {}) {
    const matrix = scaling(width / picture.width, height / picture.height);
    const layers = [{ type: 'picture', picture, matrix, smooth }];
    return job.raster.draw({ width, height, layers, opaque: picture.opaque });
}

/** The same artwork on a picture of at most this many pixels. */
export async function shrunk(artwork, pixels, job) {
    const scale = scaleWithin(artwork, pixels);
    if (scale >= artwork.scale) return artwork;
    const picture = await resample(artwork.picture, scaledSize(artwork, scale), job);
    return { ...artwork, picture, scale };
}
