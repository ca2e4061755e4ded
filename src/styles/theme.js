import memoize from 'lodash/memoize.js';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export const BRAND = { raspberry: '#E41366', mint: '#94FEEC', ink: '#342E37', white: '#FFFFFF' };

export const THEMES = {
    light: {
        isDark: false,
        page: '#F5F5F5',
        card: '#FFFFFF',
        well: '#F3F2F4',
        line: '#E0DEE2',
        track: '#CFCCD2',
        edge: '#8A858E',
        highlight: 'rgba(52, 46, 55, 0.07)',
        text: BRAND.ink,
        quiet: '#66606B',
        accent: '#C90F59',
        warning: '#8A4B00',
        warningWell: '#FFF3DF',
        mat: '#EBEBEB',
        field: BRAND.mint,
    },
    dark: {
        isDark: true,
        page: '#1C191E',
        card: '#2A252D',
        well: '#3A343E',
        line: '#48424D',
        track: '#575160',
        edge: '#8F8995',
        highlight: 'rgba(150, 135, 160, 0.14)',
        text: '#F6F3F7',
        quiet: '#BDB6C2',
        accent: '#FF7AAC',
        warning: '#FFC978',
        warningWell: '#43331A',
        mat: '#1B1B1B',
        field: '#12403A',
    },
};

export { FONTS } from './fontFamilies.js';
export const RADIUS = { field: 6, card: 10, picture: 20 };
export const TOUCH_TARGET = 44;
export const SCRIM = 'rgba(0, 0, 0, 0.55)';
export const LIFT = '0 2px 8px rgba(0, 0, 0, 0.22)';

export const layout = StyleSheet.create({
    fill: { flex: 1, minWidth: 0 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: 8 },
    stack: { gap: 8 },
    center: { alignItems: 'center', justifyContent: 'center' },
    grow: { flexGrow: 1 },
    // For text in a row: it shrinks by default in a browser, but not on a phone.
    shrink: { flexShrink: 1 },
    veil: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});

export const ThemeContext = createContext(THEMES.light);

export const useTheme = () => useContext(ThemeContext);

/** A hook for a style sheet that follows the theme. */
export function themedStyles(describe) {
    const sheetFor = memoize((theme) => StyleSheet.create(describe(theme)));
    return function useStyles() {
        return sheetFor(useTheme());
    };
}
