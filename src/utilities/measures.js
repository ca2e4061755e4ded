import memoize from 'lodash/memoize.js';
import { KILOBYTE } from '../engine/formats/outputFormats.js';

const CM_AN_INCH = 2.54;

// Creating a format is slow, and sliders format on every move.
const getNumberFormat = memoize(
    (language, options) => new Intl.NumberFormat(language, options),
    (language, options) => JSON.stringify([language, options]),
);

const formatRounded = (number, maximumFractionDigits, language) =>
    getNumberFormat(language, { maximumFractionDigits }).format(number);

export const printedSize = ({ width, height }, dpi, language) => ({
    widthCm: formatRounded((width / dpi) * CM_AN_INCH, 1, language),
    heightCm: formatRounded((height / dpi) * CM_AN_INCH, 1, language),
    widthIn: formatRounded(width / dpi, 2, language),
    heightIn: formatRounded(height / dpi, 2, language),
});

/** A number of bytes as people say it: "142 KB", "3.4 MB". */
export function fileSize(byteCount, { t, language }) {
    const kilobytes = Math.ceil(byteCount / KILOBYTE);
    return kilobytes < KILOBYTE
        ? t('units.kb', { value: formatRounded(kilobytes, 0, language) })
        : t('units.mb', { value: formatRounded(kilobytes / KILOBYTE, 1, language) });
}

/** `number` in the interface language, with the string under `units` that `unit` names. */
export const formatWithUnit = (number, unit, i18n) =>
    i18n.t(`units.${unit ?? 'none'}`, {
        value: getNumberFormat(i18n.language, { useGrouping: false }).format(number),
    });
