import './pluralRules';
import { createInstance } from 'i18next';
import resourcesToBackend from 'i18next-resources-to-backend';
import { initReactI18next } from 'react-i18next';
import english from './en.json';
import { FALLBACK_LANGUAGE, LANGUAGES } from './languages.js';
import setDocumentLanguage from './setDocumentLanguage';

const i18n = createInstance();

i18n.on('languageChanged', () => setDocumentLanguage(i18n.resolvedLanguage));

i18n.use(initReactI18next)
    .use(resourcesToBackend((tag) => LANGUAGES[tag].loadStrings()))
    .init({
        lng: FALLBACK_LANGUAGE,
        fallbackLng: FALLBACK_LANGUAGE,
        load: 'currentOnly',
        resources: { [FALLBACK_LANGUAGE]: { translation: english } },
        partialBundledLanguages: true,
        // React renders strings as text nodes, so HTML escaping is not needed.
        interpolation: { escapeValue: false },
        react: { useSuspense: false },
    });

export default i18n;
