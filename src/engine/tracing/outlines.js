import sumBy from 'lodash/sumBy.js';
import { mapPoint } from '../geometry.js';

export const mapOutlines = (outlines, matrix) =>
    outlines.map(({ start, segments }) => ({
        start: mapPoint(matrix, start),
        segments: segments.map((points) => points.map((point) => mapPoint(matrix, point))),
    }));

export const countNodes = (outlines) => sumBy(outlines, ({ segments }) => segments.length);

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
