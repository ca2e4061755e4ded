const NUMBER_AND_UNIT = /^([+-]?(?:\d[\d.,]*|[.,]\d+))(?:[\p{L}%°"]+\.?)?$/u;
const IN_THOUSANDS = /^[+-]?[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;

/**
 * A number as people type it (spaces, a unit, a decimal comma, full-width digits), or NaN.
 * Where thousandths make no sense, "2,000" and "2.000" can only mean two thousand.
 */
export default function parseNumber(typed, { allowsThousands = true } = {}) {
    const plain = typed
        .normalize('NFKC')
        .replace(/\s/g, '')
        .replace(/[−–]/, '-')
        .replace('。', '.');
    const digits = NUMBER_AND_UNIT.exec(plain)?.[1];
    if (!digits) return NaN;
    const isGrouped = allowsThousands && IN_THOUSANDS.test(digits);
    return Number(isGrouped ? digits.replace(/[.,]/g, '') : digits.replace(',', '.'));
}

export const snapToStep = (value, step) => Number((Math.round(value / step) * step).toFixed(6));
