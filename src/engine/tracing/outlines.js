import max from 'lodash/max.js';
import min from 'lodash/min.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { mapPoint } from '../geometry.js';

export const mapOutlines = (outlines, matrix) =>
    outlines.map(({ start, segments }) => ({
        start: mapPoint(matrix, start),
        segments: segments.map((points) => points.map((point) => mapPoint(matrix, point))),
    }));

export function createRectOutline({ width, height }) {
    const start = { x: 0, y: 0 };
    const corners = [{ x: width, y: 0 }, { x: width, y: height }, { x: 0, y: height }, start];
    return { start, segments: corners.map((corner) => [corner]) };
}

export const countNodes = (outlines) => sumBy(outlines, ({ segments }) => segments.length);

const SAMPLES_PER_SEGMENT = 32;

/** De Casteljau's algorithm for one coordinate of a line or a cubic. */
function evaluateBezier(values, t) {
    if (values.length === 1) return values[0];
    return evaluateBezier(
        values.slice(1).map((value, index) => values[index] * (1 - t) + value * t),
        t,
    );
}

function measureExtent(outlines, axis) {
    const coordinates = outlines.flatMap(({ start, segments }) =>
        segments.flatMap((points, index) => {
            const from = index === 0 ? start : segments[index - 1].at(-1);
            const values = [from, ...points].map((point) => point[axis]);
            return times(SAMPLES_PER_SEGMENT, (step) =>
                evaluateBezier(values, step / SAMPLES_PER_SEGMENT),
            );
        }),
    );
    return max(coordinates) - min(coordinates);
}

/** The size of the bounding box of `outlines`. */
export const measureOutlines = (outlines) => ({
    width: measureExtent(outlines, 'x'),
    height: measureExtent(outlines, 'y'),
});

export const writePoints = (points) =>
    points.map(({ x, y }) => `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`).join(' ');

const writeSegment = (points) => (points.length === 1 ? 'L' : 'C') + writePoints(points);

/** Outlines as the `d` of an SVG path. */
export const pathData = (outlines) =>
    outlines
        .map(
            ({ start, segments }) =>
                `M${writePoints([start])}${segments.map(writeSegment).join('')}Z`,
        )
        .join('');
