import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import i18n from '../locales/i18n.js';
import { resolveLanguage } from '../locales/languages.js';

/**
 * Applies `preference`: a language tag, 'system', or undefined while the settings load.
 * Returns true once the first language has loaded.
 */
export default function useLanguage(preference) {
    const systemLocales = useLocales();
    const [isLoaded, setLoaded] = useState(false);
    const languageTag = preference && resolveLanguage(preference, systemLocales);

    useEffect(() => {
        if (languageTag) i18n.changeLanguage(languageTag).then(() => setLoaded(true));
    }, [languageTag]);

    return isLoaded;
}
