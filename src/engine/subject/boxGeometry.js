import { centerOf, chain, mapPoint, mapRect, rotation, scaledSize } from '../geometry.js';
import { DEFAULT_PIPELINE } from '../pipeline.js';
import { seenFrame, storedCrop } from '../transform/transformGeometry.js';

// The subject's box is stored as a crop is, with the straighten `angle` at which it was drawn. It
// therefore holds the same pixels whatever the transform becomes.

/** The box to store for a `rect` of the seen frame. */
export function createBox(size, transform, rect) {
    const { angle, flipH, flipV } = transform;
    return { ...storedCrop(size, transform, rect), angle: flipH === flipV ? angle : 0 - angle };
}

/** The transform whose crop is `box`. */
export const getBoxTransform = ({ angle = 0, ...crop }) => ({
    ...DEFAULT_PIPELINE.transform,
    angle,
    crop,
    keepWhole: true,
});

/** The upright bounds of `box`, in whole pixels of the seen frame. */
export function getBoxBounds(size, transform, { angle = 0, ...rect }) {
    const { matrix } = seenFrame(size, transform);
    const { x, y } = mapPoint(matrix, centerOf(rect));
    const { width, height } = scaledSize(mapRect(chain(rotation(-angle), matrix), rect), 1);
    return { x: Math.round(x - width / 2), y: Math.round(y - height / 2), width, height };
}

const toEdges = ({ x, y, width, height }) => [x, y, x + width, y + height];

/** `bounds` with only those edges changed in which `moved` differs from its `visible` part. */
export function moveVisibleEdges(bounds, visible, moved) {
    const [left, top, right, bottom] = toEdges(moved).map((edge, index) =>
        edge === toEdges(visible)[index] ? toEdges(bounds)[index] : edge,
    );
    return { x: left, y: top, width: right - left, height: bottom - top };
}
