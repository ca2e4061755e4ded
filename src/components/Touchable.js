import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../styles/theme.js';

/** The base of every control: large enough for a thumb, and it shows hover and press. */
export default function Touchable({ role = 'button', style, disabled, onPress, ...props }) {
    // In a browser, only buttons answer the space bar by themselves.
    function pressOnSpace(event) {
        if (event.key !== ' ' || role === 'button' || disabled) return;
        event.preventDefault();
        onPress();
    }
    return (
        <Pressable
            role={role}
            disabled={disabled}
            onPress={onPress && (() => onPress())}
            onKeyDown={pressOnSpace}
            {...props}
            style={({ hovered, pressed }) => [
                styles.target,
                style,
                hovered && styles.hovered,
                pressed && styles.pressed,
                disabled && styles.disabled,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, userSelect: 'none' },
    hovered: { boxShadow: 'inset 0 0 0 200px rgba(96, 80, 104, 0.1)' },
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.4 },
});
