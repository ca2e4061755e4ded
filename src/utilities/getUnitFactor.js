import { MM_AN_INCH } from '../engine/cutLine/stickerLayout.js';
import { KILOBYTE } from '../engine/formats/outputFormats.js';

// `size` is in the smallest unit of that `dimension`.
const UNITS = {
    px: { dimension: 'pixels', size: 1, pattern: /^(px?$|p[ií]x|пикс|ピクセル|픽셀|像素)/ },
    percent: { dimension: 'ratio', size: 1, pattern: /^(%|percent|prozent|проц)/ },
    degrees: { dimension: 'angle', size: 1, pattern: /^([°o]$|deg|gra[du]|град|度|도)/ },
    mm: { dimension: 'length', size: 1, pattern: /^(mm|mill?[ií]m|мм|ミリ|毫米)/ },
    cm: { dimension: 'length', size: 10, pattern: /^(cm|[cz]ent[ií]m|см|センチ|厘米)/ },
    in: {
        dimension: 'length',
        size: MM_AN_INCH,
        pattern: /^("|in|zoll|pol?$|дюйм|インチ|인치|英寸)/,
    },
    kb: { dimension: 'bytes', size: 1, pattern: /^(k[bo]?|кб)$/ },
    mb: { dimension: 'bytes', size: KILOBYTE, pattern: /^(m[bo]|мб)$/ },
};

const UNIT_SUFFIX = /\d\s*([\p{L}%°"]+)[.\s]*$/u;

/**
 * The factor that converts the number in `typed` to `fieldUnit`, or NaN if its unit is unknown or
 * measures something else. It is 1 where either unit is missing.
 */
export default function getUnitFactor(typed, fieldUnit) {
    const suffix = UNIT_SUFFIX.exec(typed.normalize('NFKC').toLowerCase())?.[1];
    const target = UNITS[fieldUnit];
    if (!suffix || !target) return 1;
    const source = Object.values(UNITS).find(({ pattern }) => pattern.test(suffix));
    return source?.dimension === target.dimension ? source.size / target.size : NaN;
}
