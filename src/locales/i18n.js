import './pluralRules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import english from './en.json';

const i18n = createInstance();

i18n.use(initReactI18next).init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: english } },
    // React shows strings as text, so there is nothing to escape.
    interpolation: { escapeValue: false },
});

export default i18n;
