import { wrap } from 'comlink';
import once from 'lodash/once.js';
import { read } from '../canvasPictures.js';

const page = once(() => wrap(self));

/** Browsers draw SVG only on the page, so the worker asks the page's `drawSvg`. */
export default async function decodeSvg(bytes, { width, height }) {
    const handle = await page().drawSvg(bytes, { width, height });
    return read({ width, height, handle }).finally(() => handle.close());
}
