import { wrap } from 'comlink';
import once from 'lodash/once.js';
import { scaledSize } from '../../../engine/geometry.js';
import { read } from '../canvasPictures.js';

const page = once(() => wrap(self));

/** Browsers draw SVG only on the page, so the worker asks the page's `drawSvg`. */
export default async function decodeSvg(bytes, { width, height, minSvgSide }) {
    const statedSize = { width, height };
    const size = scaledSize(statedSize, Math.max(1, minSvgSide / Math.max(width, height)));
    const handle = await page().drawSvg(bytes, statedSize, size);
    return read({ ...size, handle }).finally(() => handle.close());
}
