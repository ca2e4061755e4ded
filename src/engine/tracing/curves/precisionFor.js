import meanBy from 'lodash/meanBy.js';
import { cross, minus, unit } from './plane.js';

// The steps of an edge without soft pixels lie up to half a pixel off the true line.
const STAIRS = 0.5;
const MOST_JITTER = 0.6;
const SHARP_ENOUGH = 1.15;
// The bends of a small letter look like jitter, so only this share of its thickness may be.
const JITTER_A_THICKNESS = 0.06;
// No amount of smoothing may flatten a thin shape.
const TOLERANCE_A_THICKNESS = 0.08;
const HARMLESS = 0.3;
const FINEST_STEP = 0.75;

function thicknessOf(contour) {
    const twiceArea = contour.reduce((sum, point, at) => sum + cross(contour.at(at - 1), point), 0);
    return Math.abs(twiceArea) / contour.length;
}

/** How far points stray from any smooth line, in pixels. */
function jitterOf(points) {
    const bulgeAt = (at) =>
        cross(unit(minus(points[at + 2], points[at - 2])), minus(points[at], points[at - 2]));
    const changes = [];
    for (let at = 2; at < points.length - 4; at += 2) {
        changes.push(Math.abs(bulgeAt(at + 2) - bulgeAt(at)));
    }
    return 3 * (Float32Array.from(changes).sort()[changes.length >> 1] ?? 0);
}

function noiseOf(contour, thickness, leastJitter) {
    const shown = contour.filter(({ slack }) => !slack);
    if (shown.filter(({ isSoft }) => isSoft).length <= shown.length / 100) return STAIRS;
    // An enlarged picture's edges are blurred, and ripple with the pixels that it once had.
    const blur = Math.max(0, 1 / meanBy(shown, ({ sharpness }) => sharpness) - SHARP_ENOUGH);
    if (leastJitter === 0 && !blur) return 0;
    const jitter = Math.max(leastJitter, blur / 2, jitterOf(shown));
    return Math.min(jitter, MOST_JITTER, JITTER_A_THICKNESS * thickness);
}

/**
 * How far curves may stray from a contour (`tolerance`), how far its points from a line that they
 * count as (`flatness`), and at what `step` it is looked at. None is finer than its own noise.
 */
export default function precisionFor(contour, asked, leastJitter) {
    const thickness = thicknessOf(contour);
    const wanted = Math.min(asked, Math.max(HARMLESS, TOLERANCE_A_THICKNESS * thickness));
    const noise = noiseOf(contour, thickness, leastJitter);
    const tolerance = Math.max(wanted, 1.3 * noise);
    return {
        tolerance,
        flatness: Math.max(wanted / 3, noise),
        step: Math.max(FINEST_STEP, 1.6 * tolerance),
    };
}
