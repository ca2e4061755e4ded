import clamp from 'lodash/clamp.js';
import {
    centerOf,
    chain,
    containsRect,
    invert,
    mapPoint,
    mapRect,
    rectOf,
    rotation,
    scaledSize,
    scaleToFit,
    scaling,
    translation,
} from '../geometry.js';

// Rounding a crop's position moves it by less than this many pixels.
const ROUNDING_INSET = 1;

const turned = ({ width, height }, { rot90 }) =>
    rot90 % 2 ? { width: height, height: width } : { width, height };

const aroundCenters = (matrix, from, to) =>
    chain(
        translation(-from.width / 2, -from.height / 2),
        matrix,
        translation(to.width / 2, to.height / 2),
    );

/** Quarter turns clockwise, then flips: the size that results and the matrix that leads there. */
export function orientation(size, transform) {
    const turn = rotation(90 * transform.rot90).map(Math.round);
    const flip = scaling(transform.flipH ? -1 : 1, transform.flipV ? -1 : 1);
    const result = turned(size, transform);
    return { ...result, matrix: aroundCenters(chain(turn, flip), size, result) };
}

/** The largest size of `shape`'s ratio, up to `shape`, that fits upright in a tilted `area`. */
function inscribeSize(shape, area, angle) {
    const fit = Math.min(1, scaleToFit(mapRect(rotation(angle), shape), area));
    return {
        width: Math.max(1, Math.floor(shape.width * fit)),
        height: Math.max(1, Math.floor(shape.height * fit)),
    };
}

/**
 * The whole picture as it is seen: its size, the `matrix` from the opened picture, and the
 * `defaultCrop` that applies while the user has drawn none.
 */
export function seenFrame(size, transform) {
    const { angle, keepWhole } = transform;
    const upright = orientation(size, transform);
    if (angle === 0) return { ...upright, defaultCrop: rectOf(upright) };

    const bounds = mapRect(rotation(angle), upright);
    const whole = { width: Math.ceil(bounds.width), height: Math.ceil(bounds.height) };
    const kept = keepWhole ? whole : inscribeSize(upright, upright, angle);
    const x = Math.floor((whole.width - kept.width) / 2);
    const y = Math.floor((whole.height - kept.height) / 2);
    const tilt = aroundCenters(rotation(angle), upright, kept);
    const matrix = chain(upright.matrix, tilt, translation(x, y));
    return { ...whole, matrix, defaultCrop: { x, y, ...kept } };
}

const placeInFrame = (center, { width, height }, frame) => ({
    x: clamp(Math.round(center.x - width / 2), 0, frame.width - width),
    y: clamp(Math.round(center.y - height / 2), 0, frame.height - height),
    width,
    height,
});

/** Moves, and if necessary shrinks, a `rect` of `frame` so that it holds no clear corner. */
function fitInsidePicture(rect, frame, size, transform) {
    const toOpened = invert(frame.matrix);
    const opened = mapRect(toOpened, rect);
    if (containsRect(rectOf(size), opened)) return rect;

    const area = {
        width: size.width - 2 * ROUNDING_INSET,
        height: size.height - 2 * ROUNDING_INSET,
    };
    const fitted = inscribeSize(rect, turned(area, transform), transform.angle);
    const span = mapRect(toOpened, fitted);
    const [minX, minY] = [span.width / 2 + ROUNDING_INSET, span.height / 2 + ROUNDING_INSET];
    const center = mapPoint(frame.matrix, {
        x: clamp(centerOf(opened).x, minX, size.width - minX),
        y: clamp(centerOf(opened).y, minY, size.height - minY),
    });
    return placeInFrame(center, fitted, frame);
}

/** The stored crop in whole pixels of the seen frame. It stays upright around the same point. */
export function seenCrop(size, transform) {
    const { crop, angle, keepWhole } = transform;
    const frame = seenFrame(size, transform);
    if (!crop) return frame.defaultCrop;
    const cropSize = turned(crop, transform);
    const fitted = scaledSize(cropSize, Math.min(1, scaleToFit(cropSize, frame)));
    const rect = placeInFrame(mapPoint(frame.matrix, centerOf(crop)), fitted, frame);
    return angle === 0 || keepWhole ? rect : fitInsidePicture(rect, frame, size, transform);
}

/** The crop to store for a rectangle of the seen frame. */
export function storedCrop(size, transform, rect) {
    const center = mapPoint(invert(seenFrame(size, transform).matrix), centerOf(rect));
    const { width, height } = turned(rect, transform);
    return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** The changes that turn the picture as it is seen: 1 is right, -1 is left. */
export function turnChanges({ rot90, flipH, flipV }, direction) {
    // The turn is applied before the flips, and one mirror reverses it.
    const step = flipH === flipV ? direction : -direction;
    return { 'transform.rot90': (rot90 + step + 4) % 4 };
}

/** The changes that mirror the picture as it is seen; `flip` is 'flipH' or 'flipV'. */
export const flipChanges = (transform, flip) => ({
    [`transform.${flip}`]: !transform[flip],
    'transform.angle': 0 - transform.angle,
});
