import base64 from 'base64-js';
import round from 'lodash/round.js';
import { pathData } from '../tracing/outlines.js';
import writeSvg, { svgElement } from '../tracing/writeSvg.js';
import { CUT_COLOR, CUT_WIDTH_MM } from './stickerLayout.js';

export default async function writeStickerSvg(picture, outlines, layout, job) {
    const { page, mmPerPixel, spotName } = layout;
    const png = await job.raster.encode(picture, { format: 'png' });
    return writeSvg(page, mmPerPixel, [
        svgElement('image', {
            width: picture.width,
            height: picture.height,
            // The software of many cutters knows only this older form of `href`.
            'xmlns:xlink': 'http://www.w3.org/1999/xlink',
            'xlink:href': `data:image/png;base64,${base64.fromByteArray(png)}`,
        }),
        svgElement('path', {
            id: spotName,
            fill: 'none',
            stroke: CUT_COLOR,
            'stroke-width': round(CUT_WIDTH_MM / mmPerPixel, 3),
            d: pathData(outlines),
        }),
    ]);
}
