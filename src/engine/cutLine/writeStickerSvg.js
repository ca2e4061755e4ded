import base64 from 'base64-js';
import round from 'lodash/round.js';
import { shortHex } from '../color.js';
import { translation } from '../geometry.js';
import { mapOutlines, pathData } from '../tracing/outlines.js';
import writeSvg, { svgElement } from '../tracing/writeSvg.js';
import { CUT_COLOR, CUT_WIDTH_MM } from './stickerLayout.js';

export default async function writeStickerSvg({ picture, outlines, layout, bleedColor }, job) {
    const { page, mmPerPixel, spotName } = layout;
    const pageSize = { width: page.width, height: page.height };
    const png = await job.raster.encode(picture, { format: 'png' }, job);
    return writeSvg(pageSize, mmPerPixel, [
        ...(bleedColor ? [svgElement('rect', { ...pageSize, fill: shortHex(bleedColor) })] : []),
        svgElement('image', {
            x: -page.x,
            y: -page.y,
            width: picture.width,
            height: picture.height,
            // SVG 1.1 readers support only the namespaced `href`.
            'xmlns:xlink': 'http://www.w3.org/1999/xlink',
            'xlink:href': `data:image/png;base64,${base64.fromByteArray(png)}`,
        }),
        svgElement('path', {
            id: spotName,
            fill: 'none',
            stroke: CUT_COLOR,
            'stroke-width': round(CUT_WIDTH_MM / mmPerPixel, 3),
            d: pathData(mapOutlines(outlines, translation(-page.x, -page.y))),
        }),
    ]);
}
