import range from 'lodash/range.js';
import { scaledSize, translation } from '../geometry.js';
import { resample } from '../render/artwork.js';

// A wider blur leaves no detail that a smaller picture could not hold.
const WIDEST_SIGMA = 2.5;

/** The scale at which a picture is worth blurring. */
export const scaleForBlur = (sigma) => Math.min(1, WIDEST_SIGMA / sigma);

/** `[direction, shift]` of each copy along a side, every other one mirrored. */
function copiesAlong(side, padding) {
    const count = Math.ceil(padding / side);
    return range(-count, count + 1).map((index) =>
        index % 2 ? [-1, padding + (index + 1) * side] : [1, padding + index * side],
    );
}

/** Without its mirror images around it, a blurred picture would fade out at its edges. */
function mirrorAround(picture, padding, job) {
    const { width, height } = picture;
    const layers = copiesAlong(height, padding).flatMap(([down, y]) =>
        copiesAlong(width, padding).map(([across, x]) => ({
            type: 'picture',
            picture,
            matrix: [across, 0, 0, down, x, y],
        })),
    );
    return job.raster.draw({ width: width + 2 * padding, height: height + 2 * padding, layers });
}

/** A Gaussian blur of a picture. The wider it is, the smaller the result, and the less it costs. */
export default async function blurPicture(picture, sigma, job) {
    if (sigma === 0) return picture;
    const scale = scaleForBlur(sigma);
    const size = scaledSize(picture, scale);
    const small = size.width < picture.width ? await resample(picture, size, job) : picture;
    const blur = sigma * scale;
    const padding = Math.ceil(3 * blur);
    const padded = await mirrorAround(small, padding, job);
    const matrix = translation(-padding, -padding);
    const { width, height, opaque } = small;
    const layers = [{ type: 'picture', picture: padded, matrix, blur }];
    return job.raster.draw({ width, height, opaque, layers });
}
