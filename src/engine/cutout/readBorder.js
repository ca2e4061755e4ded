import clamp from 'lodash/clamp.js';
import { wordsOf } from '../bitmap.js';
import { chain, invert, mapPoint, scaling } from '../geometry.js';
import commonestColor from './commonestColor.js';

// Straightening blurs the picture's rim into the clear corners over about this many pixels.
const RIM = 2;

/** The matrix from pixels of the opened picture to those of the artwork's picture. */
export const openedToPicture = ({ placement, picture, width, height }) =>
    chain(placement, scaling(picture.width / width, picture.height / height));

function walkPerimeter({ width, height }, visit) {
    for (let x = 0; x < width; x++) visit(x, 0);
    for (let y = 1; y < height - 1; y++) {
        visit(0, y);
        if (width > 1) visit(width - 1, y);
    }
    for (let x = 0; x < width && height > 1; x++) visit(x, height - 1);
}

/** Gives a function that moves a pixel in a corner made by straightening onto the picture. */
function createCornerSkip(artwork) {
    const { width, height } = artwork.facts.file;
    const toPicture = openedToPicture(artwork);
    const toOpened = invert(toPicture);
    const inset = Math.min(RIM / artwork.scale, width / 2, height / 2);
    return (x, y) => {
        const opened = mapPoint(toOpened, { x: x + 0.5, y: y + 0.5 });
        return mapPoint(toPicture, {
            x: clamp(opened.x, inset, width - inset),
            y: clamp(opened.y, inset, height - inset),
        });
    };
}

/**
 * What lies on the picture's own border, given the artwork's pixels as `bitmap`: the `clearShare`
 * of it, the `words` of the rest, and their most frequent `color` (null if there is no rest).
 */
export default function readBorder(artwork, bitmap) {
    const { width, height } = bitmap;
    const all = wordsOf(bitmap);
    const isTilted = artwork.placement[0] * artwork.placement[1] !== 0;
    const skipCorner = isTilted && createCornerSkip(artwork);

    const border = [];
    const addPixel = (x, y) => border.push(all[y * width + x]);
    function addTiltedPixel(column, row) {
        const { x, y } = skipCorner(column, row);
        if (x < 0 || y < 0 || x >= width || y >= height) return;
        addPixel(Math.floor(x), Math.floor(y));
    }
    walkPerimeter(bitmap, isTilted ? addTiltedPixel : addPixel);
    const words = border.filter((word) => word >>> 24 >= 128);
    if (words.length === 0) return { words, color: null, clearShare: 1 };
    return { words, color: commonestColor(words), clearShare: 1 - words.length / border.length };
}
