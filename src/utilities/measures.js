import memoize from 'lodash/memoize.js';
import { KILOBYTE } from '../engine/formats/outputFormats.js';

const CM_AN_INCH = 2.54;

const written = (number, maximumFractionDigits, language) =>
    number.toLocaleString(language, { maximumFractionDigits });

export const printedSize = ({ width, height }, dpi, language) => ({
    widthCm: written((width / dpi) * CM_AN_INCH, 1, language),
    heightCm: written((height / dpi) * CM_AN_INCH, 1, language),
    widthIn: written(width / dpi, 2, language),
    heightIn: written(height / dpi, 2, language),
});

/** A number of bytes as people say it: "142 KB", "3.4 MB". */
export function fileSize(byteCount, { t, language }) {
    const kilobytes = Math.ceil(byteCount / KILOBYTE);
    return kilobytes < KILOBYTE
        ? t('units.kb', { value: written(kilobytes, 0, language) })
        : t('units.mb', { value: written(kilobytes / KILOBYTE, 1, language) });
}

// Creating a format is slow, and sliders format on every move.
const getNumberFormat = memoize(
    (language) => new Intl.NumberFormat(language, { useGrouping: false }),
);

/** `number` in the interface language, with the string under `units` that `unit` names. */
export const formatWithUnit = (number, unit, i18n) =>
    i18n.t(`units.${unit ?? 'none'}`, {
        value: getNumberFormat(i18n.language).format(number),
    });
