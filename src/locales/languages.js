/** The supported languages by BCP 47 tag. English is in the main bundle, as the fallback. */
export const LANGUAGES = {
    en: { nativeName: 'English' },
    de: { nativeName: 'Deutsch', loadStrings: () => import('./de.json') },
    es: { nativeName: 'Español', loadStrings: () => import('./es.json') },
    fr: { nativeName: 'Français', loadStrings: () => import('./fr.json') },
    it: { nativeName: 'Italiano', loadStrings: () => import('./it.json') },
    'pt-BR': { nativeName: 'Português (Brasil)', loadStrings: () => import('./pt-BR.json') },
    ru: { nativeName: 'Русский', loadStrings: () => import('./ru.json') },
    ja: { nativeName: '日本語', loadStrings: () => import('./ja.json') },
    ko: { nativeName: '한국어', loadStrings: () => import('./ko.json') },
    'zh-Hans': { nativeName: '简体中文', loadStrings: () => import('./zh-Hans.json') },
};

export const LANGUAGE_TAGS = Object.keys(LANGUAGES);
export const FALLBACK_LANGUAGE = 'en';

const findSupportedTag = ({ languageCode }) =>
    LANGUAGE_TAGS.find((tag) => tag.split('-')[0] === languageCode);

/** Returns `preference` if it is a supported tag, else the first match in `systemLocales`. */
export function resolveLanguage(preference, systemLocales) {
    if (LANGUAGE_TAGS.includes(preference)) return preference;
    return systemLocales.map(findSupportedTag).find(Boolean) ?? FALLBACK_LANGUAGE;
}
