import { StyleSheet, Text } from 'react-native';
import { FONTS, useTheme } from '../styles/theme.js';

const HEADING_LEVELS = { title: 1, heading: 2 };

/** All text. `color` is a color, or the name of one in the theme. */
export default function Label({ kind = 'body', color = 'text', centered, style, ...props }) {
    const theme = useTheme();
    const level = HEADING_LEVELS[kind];
    return (
        <Text
            {...(level && { role: 'heading', 'aria-level': level })}
            {...props}
            style={[
                styles[kind],
                { color: theme[color] ?? color },
                centered && styles.centered,
                style,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    title: { fontFamily: FONTS.bold, fontSize: 22 },
    heading: { fontFamily: FONTS.bold, fontSize: 17 },
    strong: { fontFamily: FONTS.bold, fontSize: 15 },
    body: { fontFamily: FONTS.regular, fontSize: 15 },
    small: { fontFamily: FONTS.regular, fontSize: 13 },
    centered: { textAlign: 'center' },
});
