import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import i18n from '../locales/i18n.js';
import applyColorScheme from '../styles/applyColorScheme';
import { ThemeContext, THEMES } from '../styles/theme.js';
import { useNotify } from './NoticeContext.js';
import { useServices } from './ServicesContext.js';
import settingsRecord, { DEFAULT_SETTINGS } from './settingsRecord.js';
import storedRecord from './storedRecord.js';
import useLanguage from './useLanguage.js';

const SettingsContext = createContext(null);

/** Gives `{ settings, changeSettings }`. */
export const useSettings = () => useContext(SettingsContext);

export function SettingsProvider({ children }) {
    const { storage } = useServices();
    const notify = useNotify();
    const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const [settings, setSettings] = useState(null);
    const [hasReadFailed, setReadFailed] = useState(false);
    const isLanguageLoaded = useLanguage(settings?.language);
    const record = useMemo(() => storedRecord(storage, settingsRecord), [storage]);

    useEffect(() => {
        record.load().then(setSettings, () => {
            setSettings(DEFAULT_SETTINGS);
            setReadFailed(true);
        });
    }, [record]);

    useEffect(() => {
        if (hasReadFailed && isLanguageLoaded) {
            notify({ text: i18n.t('settings.readFailed'), tone: 'warning' });
        }
    }, [hasReadFailed, isLanguageLoaded, notify]);

    const themeChoice = settings?.theme ?? 'system';
    useEffect(() => applyColorScheme(themeChoice), [themeChoice]);

    const value = useMemo(() => {
        function changeSettings(changes) {
            const change = (current) => ({ ...current, ...changes });
            setSettings(change);
            record
                .update(change)
                .catch(() => notify({ text: i18n.t('settings.writeFailed'), tone: 'warning' }));
        }
        return { settings, changeSettings };
    }, [settings, record, notify]);

    if (!isLanguageLoaded) return null;
    const theme = THEMES[settings.theme === 'system' ? systemTheme : settings.theme];
    return (
        <SettingsContext value={value}>
            <ThemeContext value={theme}>{children}</ThemeContext>
        </SettingsContext>
    );
}
