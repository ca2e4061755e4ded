import Slider from '@react-native-community/slider';
import clamp from 'lodash/clamp.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, useTheme } from '../styles/theme.js';
import { snapToStep } from '../utilities/parseNumber.js';
import NumberField from './NumberField.js';

const STEPS_BY_KEY = {
    ArrowLeft: -1,
    ArrowDown: -1,
    ArrowRight: 1,
    ArrowUp: 1,
    PageDown: -10,
    PageUp: 10,
    Home: -Infinity,
    End: Infinity,
};

/**
 * A slider with its number field. `onChange` follows the finger and `onCommit` ends the gesture.
 * `name` is for screen readers where `label` alone is ambiguous, and must contain it.
 */
export default function SliderField(props) {
    const { label, name = label, value, min, max, step = 1, onChange, onCommit } = props;
    const { t } = useTranslation();
    const theme = useTheme();

    const stepsTo = (number) => Math.round((number - min) / step);

    function change(wanted) {
        const snapped = snapToStep(clamp(wanted, min, max), step);
        if (snapped !== value) onChange(snapped);
    }

    function moveByKey(event) {
        if (!(event.key in STEPS_BY_KEY)) return;
        event.preventDefault();
        change(value + STEPS_BY_KEY[event.key] * step * (event.shiftKey ? 10 : 1));
    }

    return (
        <NumberField {...props} name={t('fields.valueOf', { label: name })}>
            <Slider
                accessibilityLabel={name}
                aria-valuemin={min}
                aria-valuemax={max}
                aria-valuenow={value}
                tabIndex={0}
                // Counted in steps from the start, as the slider takes a value of 0 for none at all.
                value={stepsTo(value)}
                maximumValue={stepsTo(max)}
                step={1}
                tapToSeek
                onValueChange={(steps) => change(min + steps * step)}
                onSlidingComplete={() => onCommit?.()}
                onKeyDown={moveByKey}
                onKeyUp={({ key }) => key in STEPS_BY_KEY && onCommit?.()}
                minimumTrackTintColor={theme.accent}
                maximumTrackTintColor={theme.line}
                thumbTintColor={theme.accent}
                style={styles.slider}
            />
        </NumberField>
    );
}

const styles = StyleSheet.create({
    slider: { flexGrow: 1, width: 96, height: TOUCH_TARGET, cursor: 'pointer' },
});
