import mapValues from 'lodash/mapValues.js';
import { PICTURE_FORMATS, SETTINGS } from '../engine/settings.js';
import { LANGUAGE_TAGS } from '../locales/languages.js';

export const LANGUAGE_CHOICES = ['system', ...LANGUAGE_TAGS];
export const THEME_CHOICES = ['system', 'light', 'dark'];

export const DEFAULT_SETTINGS = {
    language: 'system',
    theme: 'system',
    defaultFormat: 'png',
    defaultQuality: 90,
    singleKeyShortcuts: true,
};

const { min, max } = SETTINGS['output.quality'];

const IS_VALID = {
    language: (value) => LANGUAGE_CHOICES.includes(value),
    theme: (value) => THEME_CHOICES.includes(value),
    defaultFormat: (value) => PICTURE_FORMATS.includes(value),
    defaultQuality: (value) => Number.isInteger(value) && value >= min && value <= max,
    singleKeyShortcuts: (value) => typeof value === 'boolean',
};

export default {
    key: 'kisscut.settings',
    version: 1,
    empty: DEFAULT_SETTINGS,
    read: ({ settings }) =>
        mapValues(DEFAULT_SETTINGS, (fallback, name) =>
            IS_VALID[name](settings[name]) ? settings[name] : fallback,
        ),
    write: (settings) => ({ settings }),
};
