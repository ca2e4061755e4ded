import { TextInput } from 'react-native';
import { FONTS, RADIUS, themedStyles, TOUCH_TARGET, useTheme } from '../styles/theme.js';

export default function Input({ label, invalid, style, ...props }) {
    const styles = useStyles();
    const theme = useTheme();
    return (
        <TextInput
            aria-label={label}
            aria-invalid={invalid}
            placeholderTextColor={theme.quiet}
            {...props}
            style={[styles.input, invalid && styles.invalid, style]}
        />
    );
}

const useStyles = themedStyles((theme) => ({
    input: {
        minHeight: TOUCH_TARGET,
        paddingHorizontal: 8,
        paddingVertical: 10,
        borderWidth: 1,
        borderColor: theme.line,
        borderRadius: RADIUS.field,
        backgroundColor: theme.well,
        color: theme.text,
        fontFamily: FONTS.regular,
        fontSize: 15,
    },
    invalid: { borderColor: theme.accent },
}));
