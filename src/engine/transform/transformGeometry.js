import clamp from 'lodash/clamp.js';
import {
    chain,
    invert,
    mapPoint,
    mapRect,
    rectOf,
    rotation,
    scaling,
    translation,
} from '../geometry.js';

const centerOf = ({ x = 0, y = 0, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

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

function straightenedSize(size, { angle, keepWhole }) {
    const bounds = mapRect(rotation(angle), size);
    if (keepWhole) return { width: Math.ceil(bounds.width), height: Math.ceil(bounds.height) };
    const fit = Math.min(size.width / bounds.width, size.height / bounds.height);
    return {
        width: Math.max(1, Math.floor(size.width * fit)),
        height: Math.max(1, Math.floor(size.height * fit)),
    };
}

/** The picture as it is seen before cropping: its size, and the matrix from the opened picture. */
export function seenFrame(size, transform) {
    const upright = orientation(size, transform);
    if (transform.angle === 0) return upright;
    const result = straightenedSize(upright, transform);
    const tilt = aroundCenters(rotation(transform.angle), upright, result);
    return { ...result, matrix: chain(upright.matrix, tilt) };
}

/** The stored crop in whole pixels of the seen frame. It stays upright around the same point. */
export function seenCrop(size, transform) {
    const frame = seenFrame(size, transform);
    if (!transform.crop) return rectOf(frame);
    const center = mapPoint(frame.matrix, centerOf(transform.crop));
    const wanted = turned(transform.crop, transform);
    const fit = Math.min(1, frame.width / wanted.width, frame.height / wanted.height);
    const width = Math.max(1, Math.round(wanted.width * fit));
    const height = Math.max(1, Math.round(wanted.height * fit));
    return {
        x: clamp(Math.round(center.x - width / 2), 0, frame.width - width),
        y: clamp(Math.round(center.y - height / 2), 0, frame.height - height),
        width,
        height,
    };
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
