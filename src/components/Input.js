import { TextInput } from 'react-native';
import { getMaxFontScale, toFontSize, useFontScale } from '../styles/fontScale';
import { FONTS, RADIUS, themedStyles, TOUCH_TARGET, useTheme } from '../styles/theme.js';

const FONT_SIZE = 15;

/** With `width`, in points at the default text size, it is a right-aligned field for a short value. */
export default function Input({ label, invalid, width, style, ...props }) {
    const styles = useStyles();
    const theme = useTheme();
    const fontScale = useFontScale();
    const valueStyle = width && { width: width * fontScale, textAlign: 'right' };
    return (
        <TextInput
            aria-label={label}
            aria-invalid={invalid}
            placeholderTextColor={theme.quiet}
            maxFontSizeMultiplier={getMaxFontScale(FONT_SIZE)}
            {...props}
            style={[styles.input, valueStyle, invalid && styles.invalid, style]}
        />
    );
}

const useStyles = themedStyles((theme) => ({
    input: {
        maxWidth: '100%',
        minHeight: TOUCH_TARGET,
        paddingHorizontal: 8,
        paddingVertical: 10,
        borderWidth: 1,
        borderColor: theme.line,
        borderBottomColor: theme.edge,
        borderRadius: RADIUS.field,
        backgroundColor: theme.well,
        color: theme.text,
        fontFamily: FONTS.regular,
        fontSize: toFontSize(FONT_SIZE),
    },
    invalid: { borderColor: theme.accent, borderBottomColor: theme.accent },
}));
