import get from 'lodash/get.js';
import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import { SETTINGS } from './settings.js';

function withValue(branch, [key, ...rest], value) {
    return { ...branch, [key]: rest.length ? withValue(branch?.[key], rest, value) : value };
}

/**
 * A pipeline with `{ 'bg.mode': 'auto' }` applied. Untouched branches keep their identity, and so
 * does the whole when nothing differs.
 */
export function withChanges(pipeline, changes) {
    return Object.entries(changes)
        .filter(([path, value]) => !isEqual(get(pipeline, path), value))
        .reduce((changed, [path, value]) => withValue(changed, path.split('.'), value), pipeline);
}

export const STAGE_NAMES = [...new Set(Object.keys(SETTINGS).map((path) => path.split('.')[0]))];

export const pathsOf = (stages) =>
    Object.keys(SETTINGS).filter((path) => stages.includes(path.split('.')[0]));

/** The changes that put these stages back to their defaults. */
export const resetOf = (stages) =>
    Object.fromEntries(pathsOf(stages).map((path) => [path, SETTINGS[path].initial]));

export const DEFAULT_PIPELINE = withChanges({}, resetOf(STAGE_NAMES));

/** The crop that a tile was split with, or null for any other picture. */
export const getTileCrop = ({ split }) => split.tile?.['transform.crop'] ?? null;

/** A tile's background color. It is cropped tight, so its own border is artwork. */
export const getSheetColor = ({ bg, split }) => split.tile && bg.detectedColor;

/** Like `resetOf`, but a `tile` gets back the transform and background color it was split with. */
export function getResetChanges(stages, tile) {
    const tileValues = { ...tile, 'split.tile': tile };
    return mapValues(resetOf(stages), (initial, path) => tileValues[path] ?? initial);
}

export const hasBand = (band) => band.text.trim() !== '';

export const hasWatermark = ({ kind, text, imageUri }) =>
    kind === 'text' ? text.trim() !== '' : imageUri !== null;

const IN_USE = {
    transform: ({ rot90, flipH, flipV, angle, crop }) => rot90 || flipH || flipV || angle || crop,
    bg: ({ mode, protectMask }) => mode !== 'off' || protectMask.some((stroke) => stroke.remove),
    trim: ({ auto }) => auto,
    stylize: ({ outline, shadow, corners }) => outline.on || shadow.on || corners.on,
    backdrop: ({ margin, fill, blur }) =>
        Object.values(margin).some(Boolean) || fill !== 'none' || blur.on,
    text: ({ title, caption, watermark }) =>
        hasBand(title) || hasBand(caption) || hasWatermark(watermark),
    resize: ({ on }, pipeline) => on && !pipeline.frame.on,
    canvas: ({ on }, pipeline) => on && !pipeline.frame.on,
    frame: ({ on }) => on,
    split: ({ piece }) => piece,
};

/** Whether a stage has any effect. */
export function isInUse(pipeline, stage) {
    return stage in IN_USE
        ? Boolean(IN_USE[stage](pipeline[stage], pipeline))
        : !isEqual(pipeline[stage], DEFAULT_PIPELINE[stage]);
}
