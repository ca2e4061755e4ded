import { cross, minus, unit } from './plane.js';

// The steps of an edge without soft pixels lie up to half a pixel off the true line.
const STAIRS = 0.5;
const MOST_NOISE = 0.6;

/** How far the visible points of a contour jitter around any smooth line, in pixels. */
function noiseOf(points) {
    if (points.filter(({ isSoft }) => isSoft).length < points.length / 100) return STAIRS;
    const bulgeAt = (at) =>
        cross(unit(minus(points[at + 2], points[at - 2])), minus(points[at], points[at - 2]));
    const jitters = [];
    for (let at = 2; at < points.length - 4; at += 2) {
        jitters.push(Math.abs(bulgeAt(at + 2) - bulgeAt(at)));
    }
    const median = Float32Array.from(jitters).sort()[jitters.length >> 1] ?? 0;
    return Math.min(MOST_NOISE, 2.5 * median);
}

/**
 * How far curves may stray from a contour (`tolerance`), and how far its points from a line that
 * they count as (`flatness`). Neither is finer than the contour's own noise.
 */
export default function precisionFor(contour, tolerance) {
    const noise = noiseOf(contour.filter(({ slack }) => !slack));
    return {
        tolerance: Math.max(tolerance, 1.3 * noise),
        flatness: Math.max(tolerance / 3, noise),
    };
}
