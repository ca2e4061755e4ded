import ceil from 'lodash/ceil.js';
import clamp from 'lodash/clamp.js';
import floor from 'lodash/floor.js';
import mapValues from 'lodash/mapValues.js';
import round from 'lodash/round.js';
import { scaledSize } from '../engine/geometry.js';
import { heightFor, shapeOfRatio, sizeAfterCanvas, widthFor } from '../engine/layout/sizes.js';
import { DEFAULT_PIPELINE } from '../engine/pipeline.js';
import { MAX_SIDE } from '../engine/settings.js';

const longerSide = ({ width, height }) => Math.max(width, height);

export const sideChanges = (stage, { width, height }) => ({
    [`${stage}.w`]: width,
    [`${stage}.h`]: height,
});

/** Whether the 'resize' or 'canvas' `stage` has never been given a size. */
const hasDefaultSides = (stage, { w, h }) =>
    w === DEFAULT_PIPELINE[stage].w && h === DEFAULT_PIPELINE[stage].h;

/** A size as it is, or as large as it may be. */
export const startingSides = (size) => scaledSize(size, Math.min(1, MAX_SIDE / longerSide(size)));

/** The size of a shape whose 'width' or 'height' has this value. */
export const linkedSides = (side, value, shape) =>
    side === 'width'
        ? { width: value, height: heightFor(value, shape) }
        : { width: widthFor(value, shape), height: value };

/** What a field may hold for both sides to come out between 1 pixel and the limit. */
export function rangeOfSide(side, { shape, percentOf }) {
    if (!percentOf) {
        const share = shape ? shape[side] / longerSide(shape) : 1;
        return { min: 1, max: Math.max(1, Math.floor(MAX_SIDE * share)), step: 1 };
    }
    const percentAPixel = 100 / percentOf[side];
    return {
        min: Math.max(1, ceil(percentAPixel, 1)),
        max: Math.min(MAX_SIDE, floor(MAX_SIDE * percentAPixel, 1)),
        step: 0.1,
    };
}

/** The changes that switch Resize `on` or off. It starts from `size` unless sides were typed. */
export function getResizeChanges(resize, on, size) {
    const { width, height } = startingSides(size);
    const { w, h } = DEFAULT_PIPELINE.resize;
    if (on && hasDefaultSides('resize', resize))
        return { resize: { ...resize, on, w: width, h: height } };
    if (!on && resize.w === width && resize.h === height)
        return { resize: { ...resize, on, w, h } };
    return { 'resize.on': on };
}

function canvasSides(before, after, size) {
    const present = sizeAfterCanvas(size, before);
    if (after.mode === 'abs') {
        const sides =
            before.on || !hasDefaultSides('canvas', before)
                ? present
                : sizeAfterCanvas(size, { ...after, mode: 'rel', w: 100, h: 100 });
        const isReshaped = after.ratio && after.ratio !== before.ratio;
        return startingSides(
            isReshaped ? linkedSides('width', sides.width, shapeOfRatio(after.ratio)) : sides,
        );
    }
    if (before.mode === 'rel') return { width: before.w, height: before.h };
    return mapValues(present, (pixels, side) => {
        const { min, max } = rangeOfSide(side, { percentOf: size });
        return clamp(round((100 * pixels) / size[side], 1), min, max);
    });
}

/**
 * The changes for a new `on`, `mode` or `ratio` of a canvas around a size. An absolute canvas
 * starts from that size, and the other mode shows the same canvas in its own unit.
 */
export function canvasChanges(canvas, changed, size) {
    const after = { ...canvas, ...changed };
    return { canvas: after, ...sideChanges('canvas', canvasSides(canvas, after, size)) };
}
