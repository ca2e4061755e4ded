import chunk from 'lodash/chunk.js';
import { runJob } from './nodeEngine.js';
import { drawShapes } from './pictures.js';

export const AUTO = { 'bg.mode': 'auto' };

/** SVG shapes on 160 × 120 pixels of a color, which may be 'none'. */
export const shapesOn = (color, shapes) =>
    drawShapes(160, 120, `<rect width="160" height="120" fill="${color}"/>${shapes}`);

export const allPixels = ({ data }) => chunk(data, 4);

export async function factsWith(picture, changes, extra) {
    const box = { width: 50, height: 50 };
    return (await runJob('preview', picture, changes, { box, ...extra })).facts;
}
