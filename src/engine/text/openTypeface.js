import uniq from 'lodash/uniq.js';

/** Text is measured and set at this one size and then scaled, so it wraps alike at every scale. */
export const EM = 250;

// In order of precedence. Kana marks a text as Japanese, whose kanji differ from Chinese forms.
const FALLBACKS = {
    rubik: /[\u0100-\u2DFF]/,
    'noto-sans-jp': /[\u3040-\u30FF\uFF66-\uFF9F]/,
    'noto-sans-kr': /[\u1100-\u11FF\u3130-\u318F\uAC00-\uD7AF]/,
    'noto-sans-sc': /[\u0370-\u03FF\u2190-\u303F\u3200-\u9FFF\uF900-\uFAFF\uFF00-\uFFEF]/,
};

/**
 * Loads a typeface with only the fallbacks that a text needs, as the Asian ones are large.
 * Gives `measure(line)` and `layerOf(line, color)`, both at the size `EM`.
 */
export default async function openTypeface({ font, text }, { raster }) {
    const needed = Object.keys(FALLBACKS).filter((name) => FALLBACKS[name].test(text));
    const fonts = uniq([font, ...needed]);
    await Promise.all(fonts.map((name) => raster.loadFont(name)));
    return {
        measure: (line) => raster.measureText({ text: line, fonts, size: EM }),
        layerOf: (line, color) => ({ type: 'text', text: line, fonts, size: EM, color }),
    };
}
