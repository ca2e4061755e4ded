import svgRoot, { decodeUnicode } from '../containers/svgRoot.js';

// Diagram editors keep their whole document in an attribute of the root.
const MOST_ROOT_BYTES = 2 ** 22;
const CSS_DPI = 96;
const SCREEN_UNITS = { '': 1, px: 1, em: 16, ex: 8 };
const UNITS_AN_INCH = { in: 1, cm: 2.54, mm: 25.4, pt: 72, pc: 6 };
// The viewport of an SVG that states no size. `cropUnsizedSvg` crops it to the content.
const DEFAULT_VIEWPORT = [4096, 4096];
const LINKED_IMAGE = /<(?:\w+:)?image\b[^<>]*[\s:]href\s*=\s*["'](?!\s*data:|["'#])/;

/** No `pixels` for a missing length or a percentage. */
function lengthOf(text = '') {
    const unit = /[a-z%]{0,3}$/.exec(text.toLowerCase())[0];
    const pixels = parseFloat(text) * (SCREEN_UNITS[unit] ?? CSS_DPI / UNITS_AN_INCH[unit]);
    return pixels > 0 ? { pixels, isPrinted: unit in UNITS_AN_INCH } : {};
}

/** The size that a browser gives the drawing; its viewBox fills in what is not stated. */
export default function svgHeader(bytes) {
    const attribute = svgRoot(bytes.subarray(0, MOST_ROOT_BYTES));
    const [across, down] = ['width', 'height'].map((name) => lengthOf(attribute(name)));
    const box = (attribute('viewBox') ?? '')
        .split(/[\s,]+/)
        .slice(2)
        .map(Number);
    const hasBox = box[0] > 0 && box[1] > 0;
    const [boxWidth, boxHeight] = hasBox ? box : DEFAULT_VIEWPORT;
    const scale = (hasBox && (across.pixels / boxWidth || down.pixels / boxHeight)) || 1;
    return {
        width: Math.max(1, Math.round(across.pixels ?? boxWidth * scale)),
        height: Math.max(1, Math.round(down.pixels ?? boxHeight * scale)),
        dpi: across.isPrinted || down.isPrinted ? CSS_DPI : undefined,
        hasAlpha: true,
        isWidthUnknown: !hasBox && !across.pixels,
        isHeightUnknown: !hasBox && !down.pixels,
        hasLinkedImages: LINKED_IMAGE.test(decodeUnicode(bytes)),
    };
}
