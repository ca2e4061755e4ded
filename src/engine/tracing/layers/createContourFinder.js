import { wordsOf } from '../../bitmap.js';
import { shareOf, stepBetween, toneOf } from '../colors/tones.js';
import { forEachPixel, MARGIN, sidesOf } from './pixelLists.js';
import { ABOVE, OWN } from './stackLayers.js';
import tuckUnder from './tuckUnder.js';

const LEFT = 3;
const OUTWARD_X = [0, 1, 0, -1];
const OUTWARD_Y = [-1, 0, 1, 0];
const HARD = { reach: 0.5, sharpness: 1 };
const SLACK_A_DEPTH = 0.45;
// Where two colors cross corner to corner, the rarer one is likely a thin line and stays whole.
const THIN_LINE_BIAS = 0.15;
// In a gradient, adjacent pixels differ by a few levels, and by far less than their two labels do.
const MAX_GRADUAL_STEP = 10;
const MAX_GRADUAL_STEP_RATIO = 0.3;

/** Where a third color meets an edge, its pixels are no blend of two and would dent the line. */
function withoutJunctions(contour) {
    const differs = (at, between) => contour[at].slack === 0 && contour[at].between !== between;
    const sound = contour.filter(
        ({ isSoft, between }, at) =>
            !isSoft ||
            at === 0 ||
            differs(at - 1, between) === differs((at + 1) % contour.length, between),
    );
    return sound.length > contour.length * 0.75 ? sound : contour;
}

/**
 * Gives `contoursOf(roles)`: a layer's closed contours, clockwise around shapes and the other way
 * around holes. A point is `{ x, y, slack, sharpness, isSoft }`: one with slack is hidden and may
 * move so far, and a soft one lies off the grid of pixels.
 */
export default function createContourFinder(bitmap, labels, edgeTable, palette, job) {
    const { width, data } = labels;
    const words = wordsOf(bitmap);
    const sides = sidesOf(labels);
    const depths = new Int8Array(data.length);
    const isWalked = new Uint8Array(data.length);
    const tone = toneOf(0);
    let roles;

    const isIn = (at) => roles[data[at]] === OWN || depths[at] > 0;

    function coverage(at, inner, outer) {
        if (words[at] === inner.word) return 1;
        return words[at] === outer.word
            ? 0
            : shareOf(toneOf(words[at], tone), inner.tone, outer.tone);
    }

    function joinsAtCorner(inA, inB, outA, outB) {
        const inner = palette[data[Math.min(inA, inB)]];
        const outer = palette[data[Math.min(outA, outB)]];
        const pair = (a, b) => coverage(a, inner, outer) + coverage(b, inner, outer);
        const bias = outer.isGround || inner.count < outer.count ? THIN_LINE_BIAS : -THIN_LINE_BIAS;
        return (pair(inA, inB) + pair(outA, outB)) / 4 + bias > 0.5;
    }

    /** Follows the sides of pixels from the left side of one. */
    function walk(first) {
        const contour = [];
        let at = first;
        let side = LEFT;
        do {
            contour.push(pointOn(at, side));
            if (side === LEFT) isWalked[at] = 1;
            const ahead = at + sides[(side + 1) & 3];
            const across = ahead + sides[side];
            let turn = isIn(ahead) ? 0 : 1;
            if (isIn(across) && (!turn || joinsAtCorner(at, across, ahead, at + sides[side]))) {
                turn = -1;
            }
            if (turn < 1) at = turn ? across : ahead;
            side = (side + turn) & 3;
        } while (at !== first || side !== LEFT);
        return withoutJunctions(contour);
    }

    /** The `reach` of the edge from a pixel's center toward the next one's, a `step` away. */
    function edgeBeside(at, step) {
        if (words[at] === words[at - step] && words[at + step] === words[at + 2 * step])
            return HARD;
        const inner = palette[data[at]];
        const outer = palette[data[at + step]];
        const far = coverage(at + step, inner, outer);
        let near = coverage(at, inner, outer);
        const behind = near < 1 ? coverage(at - step, inner, outer) : 1;
        // Both edges of a thin line cut into this pixel, each the less the more it spills over.
        if (behind < near) near = 1 - ((1 - near) * (behind + 0.01)) / (behind + far + 0.02);
        // A sharp edge shares its coverage between two pixels; a blurred one is a ramp.
        const sharpness = Math.min(1, 2 * (near - far));
        if (sharpness <= 0) return HARD;
        return { reach: Math.max(0, Math.min(1, 0.5 + (near + far - 1) / sharpness)), sharpness };
    }

    function isGradualBetween(index, neighborIndex) {
        const step = stepBetween(words[index], words[neighborIndex]);
        if (step > MAX_GRADUAL_STEP) return false;
        const contrast = stepBetween(palette[data[index]].word, palette[data[neighborIndex]].word);
        return step < contrast * MAX_GRADUAL_STEP_RATIO;
    }

    function pointOn(at, side) {
        const isHidden = roles[data[at + sides[side]]] === ABOVE;
        const { reach, sharpness } = isHidden ? HARD : edgeBeside(at, sides[side]);
        return {
            x: (at % width) + 0.5 + OUTWARD_X[side] * reach - MARGIN,
            y: Math.floor(at / width) + 0.5 + OUTWARD_Y[side] * reach - MARGIN,
            slack: isHidden ? Math.max(1, depths[at]) * SLACK_A_DEPTH : 0,
            sharpness,
            isSoft: Math.abs(reach - 0.5) > 0.05,
            isGradual: isGradualBetween(at, at + sides[side]),
            between: (data[at] << 8) | data[at + sides[side]],
        };
    }

    return async function contoursOf(layerRoles) {
        roles = layerRoles;
        depths.fill(0);
        isWalked.fill(0);
        const pixelLists = await tuckUnder(labels, edgeTable, roles, depths, job);
        const contours = [];
        for (const pixels of pixelLists) {
            await forEachPixel(pixels, job, (index) => {
                if (!isIn(index - 1) && !isWalked[index]) contours.push(walk(index));
            });
        }
        return contours;
    };
}
