import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BRAND, layout, TOUCH_TARGET } from '../../styles/theme.js';
import { formatWithUnit } from '../../utilities/measures.js';
import Adjustable from '../Adjustable.js';

const SWIPES_PER_RANGE = 50;
const RANGE_FRACTION_BY_KEY = { Home: -1, End: 1, PageUp: -0.1, PageDown: 0.1 };

/**
 * A handle at `grip` of its parent view. The surface under it takes the pointer. With a `label` it
 * is also a slider from 0 to `max` for keys and screen readers, which call `onMove(pixels)`.
 */
export default function RectGrip(props) {
    const { grip, isActive, label, value, max, onFocus, onMove } = props;
    const { t, i18n } = useTranslation();
    const position = { left: `${50 + 50 * grip.x}%`, top: `${50 + 50 * grip.y}%` };
    const style = [layout.center, styles.grip, position];
    const knob = <View style={[styles.knob, isActive && styles.active]} />;
    if (!label) return <View style={style}>{knob}</View>;

    function moveByKey(event) {
        if (!(event.key in RANGE_FRACTION_BY_KEY)) return;
        event.preventDefault();
        onMove(RANGE_FRACTION_BY_KEY[event.key] * max);
    }

    return (
        <Adjustable
            label={label}
            value={Math.round(value)}
            valueText={formatWithUnit(Math.round(value), 'px', i18n)}
            min={0}
            max={max}
            aria-orientation={grip.x === 0 ? 'vertical' : 'horizontal'}
            customActions={[
                { label: t('editor.increaseByPixel'), onPress: () => onMove(1) },
                { label: t('editor.decreaseByPixel'), onPress: () => onMove(-1) },
            ]}
            onAdjust={(direction) => onMove(direction * Math.ceil(max / SWIPES_PER_RANGE))}
            onKeyDown={moveByKey}
            onFocus={onFocus}
            style={style}
        >
            {knob}
        </Adjustable>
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
