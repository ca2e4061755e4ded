import { isBitmap } from '../bitmap.js';
import { chain, invert, mapRect, scaledSize, scaling, translation } from '../geometry.js';
import { cropped } from '../render/artwork.js';
import orientBitmap from '../transform/orientBitmap.js';
import { seenCrop, seenFrame } from '../transform/transformGeometry.js';

async function moveBytes(artwork, transform, part, job) {
    const { picture } = await cropped(artwork, part, job);
    const { rot90, flipH, flipV } = transform;
    return rot90 || flipH || flipV ? orientBitmap(picture, transform, job) : picture;
}

function redraw(artwork, transform, placement, crop, job) {
    const { picture } = artwork;
    const size = scaledSize(crop, artwork.scale);
    const matrix = chain(
        scaling(artwork.width / picture.width, artwork.height / picture.height),
        placement,
        scaling(size.width / crop.width, size.height / crop.height),
    );
    const opaque = picture.opaque && !(transform.angle && transform.keepWhole);
    return job.raster.draw({ ...size, opaque, layers: [{ type: 'picture', picture, matrix }] });
}

export default {
    name: 'transform',

    async apply(artwork, { transform }, job) {
        const crop = seenCrop(artwork, transform);
        const size = { width: crop.width, height: crop.height };
        const placement = chain(
            seenFrame(artwork, transform).matrix,
            translation(-crop.x, -crop.y),
        );
        // The raster service would round the colors of half-clear pixels.
        const staysOnBytes = isBitmap(artwork.picture) && artwork.scale === 1 && !transform.angle;
        const picture = staysOnBytes
            ? await moveBytes(artwork, transform, mapRect(invert(placement), size), job)
            : await redraw(artwork, transform, placement, crop, job);
        return { ...artwork, ...size, picture, placement };
    },
};
