export const MM_PER_INCH = 25.4;

const USUAL_DPI = 300;
// Room on the page beyond the cut line.
const PAGE_MARGIN_MM = 1;

/** The printed size of one pixel, or null where neither the output nor the file has a density. */
export function knownMmPerPixel(output, file) {
    const dpi = output.dpi ?? file.dpi;
    return dpi ? MM_PER_INCH / dpi : null;
}

/** How artwork prints with a cut line: `mmPerPixel`, and the `offset` and `page` in its pixels. */
export function stickerLayout({ width, height, facts }, { vectorize, output }) {
    const { widthMm, offsetMm } = vectorize.cutLine;
    const mmPerPixel = widthMm
        ? widthMm / width
        : (knownMmPerPixel(output, facts.file) ?? MM_PER_INCH / USUAL_DPI);
    const margin = Math.ceil((offsetMm + PAGE_MARGIN_MM) / mmPerPixel);
    return {
        mmPerPixel,
        offset: offsetMm / mmPerPixel,
        page: { x: -margin, y: -margin, width: width + 2 * margin, height: height + 2 * margin },
    };
}
