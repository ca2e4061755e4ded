import { wordsOf } from '../../bitmap.js';
import { shareOf, toneOf } from '../colors/tones.js';
import { forEachPixel, MARGIN, sidesOf } from './pixelLists.js';
import { ABOVE, OWN } from './stackLayers.js';
import tuckUnder from './tuckUnder.js';

const LEFT = 3;
const OUTWARD_X = [0, 1, 0, -1];
const OUTWARD_Y = [-1, 0, 1, 0];
const SLACK_A_DEPTH = 0.45;
// Where two colors cross corner to corner, the rarer one is likely a thin line and stays whole.
const THIN_LINE_BIAS = 0.15;

/**
 * Gives `contoursOf(roles)`: a layer's closed contours, clockwise around shapes and the other way
 * around holes. A point is `{ x, y, slack, isSoft }`; one with slack is hidden and may move so far.
 */
export default function createContourFinder(bitmap, labels, edges, palette, job) {
    const { width, data } = labels;
    const words = wordsOf(bitmap);
    const sides = sidesOf(labels);
    const depths = new Int8Array(data.length);
    const isWalked = new Uint8Array(data.length);
    let roles;

    const isIn = (at) => roles[data[at]] === OWN || depths[at] > 0;

    const coverage = (at, inner, outer) => shareOf(toneOf(words[at]), inner.tone, outer.tone);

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
        return contour;
    }

    /** The coverage of the pixels on both sides tells where between their centers the edge lies. */
    function pointOn(at, side) {
        const beyond = at + sides[side];
        const isHidden = roles[data[beyond]] === ABOVE;
        let reach = 0.5;
        if (!isHidden) {
            const near = coverage(at, palette[data[at]], palette[data[beyond]]);
            const far = coverage(beyond, palette[data[at]], palette[data[beyond]]);
            // A sharp edge shares its coverage between two pixels; a blurred one is a ramp.
            const sharpness = Math.min(1, 2 * (near - far));
            if (sharpness > 0) reach = Math.max(0, Math.min(1, 0.5 + (near + far - 1) / sharpness));
        }
        return {
            x: (at % width) + 0.5 + OUTWARD_X[side] * reach - MARGIN,
            y: Math.floor(at / width) + 0.5 + OUTWARD_Y[side] * reach - MARGIN,
            slack: isHidden ? Math.max(1, depths[at]) * SLACK_A_DEPTH : 0,
            isSoft: Math.abs(reach - 0.5) > 0.05,
        };
    }

    return async function contoursOf(layerRoles) {
        roles = layerRoles;
        depths.fill(0);
        isWalked.fill(0);
        const tucked = await tuckUnder(labels, edges, roles, depths, job);
        const contours = [];
        await forEachPixel(edges.concat(...tucked), job, (at) => {
            if (!isWalked[at] && isIn(at) && !isIn(at - 1)) contours.push(walk(at));
        });
        return contours;
    };
}
