import { useImperativeHandle, useRef } from 'react';
import { Pressable } from 'react-native';
import { themedStyles, TOUCH_TARGET } from '../styles/theme.js';
import { recordPress } from '../utilities/focus';

/** The base of every control: large enough for a thumb, and it shows hover and press. */
export default function Touchable(props) {
    const { ref, role = 'button', tooltip, style, disabled, onPress, ...pressableProps } = props;
    const styles = useStyles();
    const controlRef = useRef(null);
    useImperativeHandle(ref, () => controlRef.current, []);

    function handlePress() {
        recordPress(controlRef);
        onPress?.();
    }

    // In a browser, only buttons respond to the space bar by themselves.
    function pressOnSpace(event) {
        if (event.key !== ' ' || role === 'button' || disabled) return;
        event.preventDefault();
        if (!event.repeat) handlePress();
    }

    return (
        <Pressable
            ref={controlRef}
            role={role}
            dataSet={tooltip ? { tooltip } : undefined}
            disabled={disabled}
            onPress={handlePress}
            onKeyDown={pressOnSpace}
            {...pressableProps}
            style={({ hovered, pressed }) => [
                styles.target,
                style,
                (hovered || pressed) && styles.highlighted,
                pressed && styles.pressed,
                disabled && styles.disabled,
            ]}
        />
    );
}

const useStyles = themedStyles((theme) => ({
    target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, userSelect: 'none' },
    highlighted: { boxShadow: `inset 0 0 0 200px ${theme.highlight}` },
    pressed: { opacity: 0.75 },
    disabled: { opacity: 0.4 },
}));
