import { rgbaToHex } from '../color.js';
import { pixelsTouched } from '../geometry.js';
import { cropped } from '../render/artwork.js';
import renderArtwork from '../render/renderArtwork.js';

/** The color at a `point` of the uncut picture, or null where that is clear or outside it. */
export default async function colorAt({ pipeline, point }, job) {
    const artwork = await renderArtwork(pipeline, job, { upTo: 'transform' });
    const [x, y] = [Math.floor(point.x), Math.floor(point.y)];
    const pixel = pixelsTouched({ x, y, width: 1, height: 1 }, artwork);
    if (pixel.width * pixel.height === 0) return null;
    const { data } = await job.pixelsOf((await cropped(artwork, pixel, job)).picture);
    return data[3] ? rgbaToHex(data.subarray(0, 3)) : null;
}
