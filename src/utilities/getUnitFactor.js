import { MM_AN_INCH } from '../engine/cutLine/stickerLayout.js';
import { KILOBYTE } from '../engine/formats/outputFormats.js';

// `size` is in the smallest unit of that `dimension`.
const UNITS = {
    px: { dimension: 'pixels', size: 1, pattern: /^(px|pix|píx|пикс)/ },
    percent: { dimension: 'ratio', size: 1, pattern: /^%$/ },
    degrees: { dimension: 'angle', size: 1, pattern: /^°$/ },
    mm: { dimension: 'length', size: 1, pattern: /^(mm|мм|毫米)$/ },
    cm: { dimension: 'length', size: 10, pattern: /^(cm|см|厘米)$/ },
    in: {
        dimension: 'length',
        size: MM_AN_INCH,
        pattern: /^("|in|inch(es)?|zoll|pol?|дюйм.*|英寸)$/,
    },
    kb: { dimension: 'bytes', size: 1, pattern: /^(kb|ko|кб)$/ },
    mb: { dimension: 'bytes', size: KILOBYTE, pattern: /^(mb|mo|мб)$/ },
};

const UNIT_SUFFIX = /([\p{L}%°"]+)[.\s]*$/u;

/**
 * The factor that converts the number in `typed` to `fieldUnit`, or NaN if its unit measures
 * something else. It is 1 where either unit is missing or unknown.
 */
export default function getUnitFactor(typed, fieldUnit) {
    const [, suffix = ''] = UNIT_SUFFIX.exec(typed.normalize('NFKC').toLowerCase()) ?? [];
    const source = Object.values(UNITS).find(({ pattern }) => pattern.test(suffix));
    const target = UNITS[fieldUnit];
    if (!source || !target) return 1;
    return source.dimension === target.dimension ? source.size / target.size : NaN;
}
