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

const KANJI = /[\u3400-\u9FFF]/;

/** Without kana, only the interface `language` tells Japanese from Chinese. */
function listFallbacks(text, language) {
    const isJapanese = language === 'ja' && KANJI.test(text);
    return Object.keys(FALLBACKS).filter(
        (name) => FALLBACKS[name].test(text) || (isJapanese && name === 'noto-sans-jp'),
    );
}

/**
 * Loads a typeface with only the fallbacks that a text needs, as the Asian ones are large.
 * Gives `measure(line)` and `layerOf(line, color)`, both at the size `EM`.
 */
export default async function openTypeface({ font, text }, { raster, request }) {
    const fonts = uniq([font, ...listFallbacks(text, request.language)]);
    await Promise.all(fonts.map((name) => raster.loadFont(name)));
    return {
        measure: (line) => raster.measureText({ text: line, fonts, size: EM }),
        layerOf: (line, color) => ({ type: 'text', text: line, fonts, size: EM, color }),
    };
}
