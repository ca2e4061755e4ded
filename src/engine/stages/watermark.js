import mean from 'lodash/mean.js';
import range from 'lodash/range.js';
import { hexToRgba } from '../color.js';
import { chain, rotation, scaledSize, scaleToFit, scaling, translation } from '../geometry.js';
import openExtraPicture from '../layout/openExtraPicture.js';
import { placeInCell } from '../layout/sizes.js';
import { hasWatermark } from '../pipeline.js';
import { mapLayer, pictureLayer } from '../render/scene.js';
import openTypeface, { EM } from '../text/openTypeface.js';

const LARGEST_INSET_SHARE = 0.45;
const TILE_DEGREES = -30;
const MOST_TILES_ACROSS = 60;
const OUTLINE_WIDTH = 0.035 * EM;
const OUTLINE_COPIES = 8;

/** Black or white copies of a text `layer` on a circle. Stacked, they have its opacity. */
function createOutlineLayers(layer) {
    const isLight = mean(hexToRgba(layer.color).slice(0, 3)) > 128;
    const color = isLight ? '#000000FF' : '#FFFFFFFF';
    const opacity = 1 - (1 - layer.opacity) ** (1 / OUTLINE_COPIES);
    return range(OUTLINE_COPIES).map((index) => {
        const angle = (2 * Math.PI * index) / OUTLINE_COPIES;
        const offset = translation(
            OUTLINE_WIDTH * Math.cos(angle),
            OUTLINE_WIDTH * Math.sin(angle),
        );
        return mapLayer({ ...layer, color, opacity }, offset);
    });
}

/** The mark at a size of its own: `{ width, height, layers }`, with text cut tight to its ink. */
async function markOf(settings, job, draftPixels) {
    const { kind, imageUri, color, outlined } = settings;
    const opacity = settings.opacity / 100;
    if (kind === 'image') {
        const opened = await openExtraPicture('watermark', imageUri, job, draftPixels);
        const { picture, width, height } = opened;
        return {
            width,
            height,
            layers: [{ ...pictureLayer(picture, { width, height }), opacity }],
        };
    }
    const text = settings.text.trim().replace(/\s/g, ' ');
    const { measure, layerOf } = await openTypeface(settings, job);
    const { x, y, width, height } = measure(text).ink;
    const padding = outlined ? OUTLINE_WIDTH : 0;
    const layer = {
        ...layerOf(text, color),
        opacity,
        matrix: translation(padding - x, padding - y),
    };
    return {
        width: width + 2 * padding,
        height: height + 2 * padding,
        layers: outlined ? [...createOutlineLayers(layer), layer] : [layer],
    };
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
    const { sizePct, margin, position, tiled } = text.watermark;
    const mark = await markOf(text.watermark, job.getSharedJob(), draftPixels);
    if (mark.width <= 0 || mark.height <= 0) return scene;

    const largestInset = Math.floor(Math.min(scene.width, scene.height) * LARGEST_INSET_SHARE);
    const inset = tiled ? 0 : Math.min(margin, largestInset);
    const room = { width: scene.width - 2 * inset, height: scene.height - 2 * inset };
    const wanted = (scene.width * sizePct) / 100 / mark.width;
    const size = scaledSize(mark, Math.min(wanted, scaleToFit(mark, room)));
    const resize = scaling(size.width / mark.width, size.height / mark.height);

    const { x, y } = placeInCell(size, room, position);
    const places = tiled ? tilesOver(scene, size, margin) : [translation(inset + x, inset + y)];
    const layers = places.flatMap((matrix) =>
        mark.layers.map((layer) => mapLayer(layer, chain(resize, matrix))),
    );
    return { ...scene, layers: [...scene.layers, ...layers] };
}
