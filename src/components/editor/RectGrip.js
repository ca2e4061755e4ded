import { StyleSheet, View } from 'react-native';
import { BRAND, layout, TOUCH_TARGET } from '../../styles/theme.js';

const ADJUSTING = [{ name: 'increment' }, { name: 'decrement' }];
const SCREEN_READER_STEP = 10;

/**
 * A handle at a point of the viewer. The surface under it takes the pointer; one with a `label` is
 * also a slider for keys and screen readers.
 */
export default function RectGrip({ point, isActive, label, value, max, onFocus, onAdjust }) {
    const asSlider = label && {
        accessible: true,
        role: 'slider',
        tabIndex: 0,
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': max,
        'aria-valuenow': Math.round(value),
        accessibilityActions: ADJUSTING,
        onAccessibilityAction: ({ nativeEvent }) =>
            onAdjust(SCREEN_READER_STEP * (nativeEvent.actionName === 'increment' ? 1 : -1)),
        onFocus,
    };
    return (
        <View {...asSlider} style={[layout.center, styles.grip, { left: point.x, top: point.y }]}>
            <View style={[styles.knob, isActive && styles.active]} />
        </View>
    );
}

const styles = StyleSheet.create({
    grip: {
        position: 'absolute',
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        margin: -TOUCH_TARGET / 2,
        borderRadius: TOUCH_TARGET / 2,
        pointerEvents: 'none',
    },
    knob: {
        width: 16,
        height: 16,
        borderRadius: 11,
        borderWidth: 3,
        borderColor: BRAND.raspberry,
        backgroundColor: BRAND.white,
    },
    active: { width: 22, height: 22, borderColor: BRAND.white, backgroundColor: BRAND.raspberry },
});
