import { SETTINGS } from '../settings.js';

export const MM_AN_INCH = 25.4;

/** Pure magenta as screens show it, the usual color of a cut line. */
export const CUT_COLOR = '#EC008C';
export const CUT_WIDTH_MM = 0.1;

const USUAL_DPI = 300;
const PAGE_MARGIN_MM = 1;

/** How artwork prints with a cut line: `mmPerPixel`, and the `offset` and `page` in its pixels. */
export default function stickerLayout({ width, height, facts }, cutLine, output) {
    const { widthMm, offsetMm } = cutLine;
    const dpi = output.dpi ?? facts.file.dpi ?? USUAL_DPI;
    const mmPerPixel = widthMm ? widthMm / width : MM_AN_INCH / dpi;
    const margin = Math.ceil((offsetMm + PAGE_MARGIN_MM) / mmPerPixel);
    const spotName = cutLine.spotName.replace(/[^ -~\u00a0-\ufffd]/g, '').trim();
    return {
        mmPerPixel,
        offset: offsetMm / mmPerPixel,
        page: { x: -margin, y: -margin, width: width + 2 * margin, height: height + 2 * margin },
        spotName: spotName || SETTINGS['vectorize.cutLine.spotName'].initial,
    };
}
