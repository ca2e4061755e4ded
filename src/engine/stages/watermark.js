import range from 'lodash/range.js';
import { chain, rotation, scaledSize, scaleToFit, scaling, translation } from '../geometry.js';
import openExtraPicture from '../layout/openExtraPicture.js';
import { placeInCell } from '../layout/sizes.js';
import { hasWatermark } from '../pipeline.js';
import { mapLayer, pictureLayer } from '../render/scene.js';
import openTypeface from '../text/openTypeface.js';

const LARGEST_INSET_SHARE = 0.45;
const TILE_DEGREES = -30;
const MOST_TILES_ACROSS = 60;

/** The mark at a size of its own: `{ width, height, layer }`, with text cut tight to its ink. */
async function markOf(settings, job, draftPixels) {
    const { kind, imageUri, color } = settings;
    if (kind === 'image') {
        const opened = await openExtraPicture('watermark', imageUri, job, draftPixels);
        const { picture, width, height } = opened;
        return { width, height, layer: pictureLayer(picture, { width, height }) };
    }
    const text = settings.text.trim().replace(/\s/g, ' ');
    const { measure, layerOf } = await openTypeface(settings, job);
    const { x, y, width, height } = measure(text).ink;
    return { width, height, layer: { ...layerOf(text, color), matrix: translation(-x, -y) } };
}

function tilesOver(scene, size, margin) {
    const diagonal = Math.hypot(scene.width, scene.height);
    const gap = margin + Math.max(size.width / 3, diagonal / MOST_TILES_ACROSS);
    const [across, down] = [size.width + gap, size.height + gap];
    const around = (step) => range(-Math.ceil(diagonal / step / 2), diagonal / step / 2 + 1);
    return around(down).flatMap((row) =>
        around(across).map((column) =>
            chain(
                translation(-size.width / 2, -size.height / 2),
                translation((column + (row % 2) / 2) * across, row * down),
                rotation(TILE_DEGREES),
                translation(scene.width / 2, scene.height / 2),
            ),
        ),
    );
}

export default async function watermark(scene, { text }, job, draftPixels) {
    if (!hasWatermark(text.watermark)) return scene;
    const { sizePct, margin, position, opacity, tiled } = text.watermark;
    const mark = await markOf(text.watermark, job, draftPixels);
    if (mark.width <= 0 || mark.height <= 0) return scene;

    const largestInset = Math.floor(Math.min(scene.width, scene.height) * LARGEST_INSET_SHARE);
    const inset = tiled ? 0 : Math.min(margin, largestInset);
    const room = { width: scene.width - 2 * inset, height: scene.height - 2 * inset };
    const wanted = (scene.width * sizePct) / 100 / mark.width;
    const size = scaledSize(mark, Math.min(wanted, scaleToFit(mark, room)));
    const layer = mapLayer(
        { ...mark.layer, opacity: opacity / 100 },
        scaling(size.width / mark.width, size.height / mark.height),
    );

    const { x, y } = placeInCell(size, room, position);
    const places = tiled ? tilesOver(scene, size, margin) : [translation(inset + x, inset + y)];
    return { ...scene, layers: [...scene.layers, ...places.map((at) => mapLayer(layer, at))] };
}
