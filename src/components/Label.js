import { StyleSheet, Text } from 'react-native';
import { getMaxFontScale, toFontSize } from '../styles/fontScale';
import { FONTS, useTheme } from '../styles/theme.js';

const HEADING_LEVELS = { title: 1, heading: 2 };
const FONT_SIZES = { title: 22, heading: 17, strong: 15, body: 15, small: 13 };

/** All text. `color` is a color, or the name of one in the theme. */
export default function Label({ kind = 'body', color = 'text', centered, style, ...props }) {
    const theme = useTheme();
    const level = HEADING_LEVELS[kind];
    return (
        <Text
            {...(level && { role: 'heading', 'aria-level': level })}
            maxFontSizeMultiplier={getMaxFontScale(FONT_SIZES[kind])}
            {...props}
            style={[
                styles.label,
                styles[kind],
                { color: theme[color] ?? color },
                centered && styles.centered,
                style,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    // Without these, a browser lets a long word overflow its container.
    label: { minWidth: 0, maxWidth: '100%' },
    title: { fontFamily: FONTS.bold, fontSize: toFontSize(FONT_SIZES.title) },
    heading: { fontFamily: FONTS.bold, fontSize: toFontSize(FONT_SIZES.heading) },
    strong: { fontFamily: FONTS.bold, fontSize: toFontSize(FONT_SIZES.strong) },
    body: { fontFamily: FONTS.regular, fontSize: toFontSize(FONT_SIZES.body) },
    small: { fontFamily: FONTS.regular, fontSize: toFontSize(FONT_SIZES.small) },
    centered: { textAlign: 'center' },
});
