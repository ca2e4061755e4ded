import mapValues from 'lodash/mapValues.js';
import { chain, IDENTITY, invert, mapRect, scaling } from '../../../engine/geometry.js';
import { doublingFor } from '../areaAveraging.js';

// A recipe is a file's `bytes`, and the `matrix` that turns, flips, crops and shrinks its picture.

export const recipeOfFile = (bytes) => ({ bytes, matrix: IDENTITY });

const SLACK = 1e-6;

const partShown = (matrix, { width, height }) => mapRect(invert(matrix), { width, height });

/** The recipe of a drawing that does no more than that to a picture which has one. */
export function recipeOfDrawing({ layers, ...canvas }) {
    if (layers.length !== 1 || !layers[0].picture?.handle?.recipe) return undefined;
    const [{ picture, matrix, smooth = true, opacity = 1, blur, atop }] = layers;
    const [a, b, c, d] = matrix.map(Math.abs);
    const isSquareOn = (b + c === 0 || a + d === 0) && Math.max(a, b, c, d) <= 1;
    const { x, y, width, height } = partShown(matrix, canvas);
    const fillsCanvas =
        Math.min(x, y, picture.width - x - width, picture.height - y - height) > -SLACK;
    if (!isSquareOn || !fillsCanvas || !smooth || opacity < 1 || blur || atop) return undefined;

    const { recipe } = picture.handle;
    const whole = chain(recipe.matrix, matrix);
    const cutsBetweenPixels = Object.values(partShown(whole, canvas)).every(
        (value) => Math.abs(value - Math.round(value)) < SLACK,
    );
    return cutsBetweenPixels ? { ...recipe, matrix: whole } : undefined;
}

/** Android resizes in one bilinear pass, which is free of moiré only a little at a time or by half. */
function nextSide(side, wanted) {
    const isTooFar = (target) => doublingFor(scaling(target / side)).includes(2);
    if (isTooFar(2 * wanted)) return Math.ceil(side / 2);
    return isTooFar(wanted) && side !== 2 * wanted ? 2 * wanted : wanted;
}

/** Gives a manipulator context the steps of a recipe, for a result of a size. */
export function followRecipe(context, { matrix }, size) {
    const [a, b, c, d] = matrix;
    const isMirrored = a * d - b * c < 0;
    const degrees = Math.round((Math.atan2(-c, d) * 180) / Math.PI);
    const wanted = a === 0 ? { width: size.height, height: size.width } : size;
    const part = mapValues(partShown(matrix, size), (value) => Math.abs(Math.round(value)));

    let { width, height } = part;
    context.crop({ originX: part.x, originY: part.y, width, height });
    while (width > wanted.width || height > wanted.height) {
        width = nextSide(width, wanted.width);
        height = nextSide(height, wanted.height);
        context.resize({ width, height });
    }
    if (isMirrored) context.flip('horizontal');
    if (degrees) context.rotate(degrees);
}
