import { useEffect, useLayoutEffect } from 'react';
import installTooltips from '../utilities/tooltips.web.js';
import './browser.css';
import { FONTS, useTheme } from './theme.js';

/** Applies the theme to what the browser draws: focus rings, tooltips and scroll bars. */
export default function useBrowserStyles() {
    const theme = useTheme();
    useEffect(installTooltips, []);
    useLayoutEffect(() => {
        const { style } = document.documentElement;
        style.colorScheme = theme.isDark ? 'dark' : 'light';
        style.setProperty('--text', theme.text);
        style.setProperty('--card', theme.card);
        style.setProperty('--font', FONTS.regular);
    }, [theme]);
}
