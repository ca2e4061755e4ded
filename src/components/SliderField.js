import Slider from '@react-native-community/slider';
import clamp from 'lodash/clamp.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../styles/fontScale';
import { RADIUS, TOUCH_TARGET, useTheme } from '../styles/theme.js';
import { formatWithUnit } from '../utilities/measures.js';
import { snapToStep } from '../utilities/parseNumber.js';
import Adjustable from './Adjustable.js';
import NumberField, { NARROW_INPUT_WIDTH } from './NumberField.js';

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
const SWIPES_PER_RANGE = 20;
const MIN_TRACK_WIDTH = 88;
const GAP = 8;

/**
 * A slider with its number field. `onChange` follows the finger and `onCommit` ends the gesture.
 * `name` is for screen readers where `label` alone is ambiguous, and must contain it.
 * The track may end early, at `trackMax`, and has a line of its own if it `isWide`.
 */
export default function SliderField(props) {
    const { label, name = label, value, min, max, step = 1, unit, onChange, onCommit } = props;
    const { trackMax = max, isWide } = props;
    const { t, i18n } = useTranslation();
    const theme = useTheme();
    const inlineWidth = MIN_TRACK_WIDTH + GAP + NARROW_INPUT_WIDTH * useFontScale();

    const toStepIndex = (number) => Math.round((number - min) / step);
    const lastStepIndex = toStepIndex(clamp(trackMax, min + step, max));
    const thumbStepIndex = Math.min(toStepIndex(value), lastStepIndex);

    function changeValue(requested) {
        const snapped = snapToStep(clamp(requested, min, max), step);
        if (snapped !== value) onChange(snapped);
    }

    function moveByKey(event) {
        if (!(event.key in STEPS_BY_KEY) || event.altKey || event.ctrlKey || event.metaKey) return;
        event.preventDefault();
        changeValue(value + STEPS_BY_KEY[event.key] * step * (event.shiftKey ? 10 : 1));
    }

    function moveBySwipe(direction) {
        changeValue(value + direction * step * Math.ceil(lastStepIndex / SWIPES_PER_RANGE));
        onCommit?.();
    }

    const slider = (
        <Adjustable
            label={name}
            value={value}
            valueText={formatWithUnit(value, unit, i18n)}
            min={min}
            max={max}
            onAdjust={moveBySwipe}
            onKeyDown={moveByKey}
            onKeyUp={({ key }) => key in STEPS_BY_KEY && onCommit?.()}
            style={[styles.control, !isWide && styles.inline]}
        >
            <View aria-hidden>
                <Slider
                    // In steps from `min`, because Slider treats a value of 0 as unset.
                    value={thumbStepIndex}
                    maximumValue={lastStepIndex}
                    step={1}
                    tapToSeek
                    onValueChange={(stepIndex) => changeValue(min + stepIndex * step)}
                    onSlidingComplete={() => onCommit?.()}
                    minimumTrackTintColor={theme.accent}
                    maximumTrackTintColor={theme.track}
                    thumbTintColor={theme.accent}
                    style={styles.slider}
                />
            </View>
        </Adjustable>
    );

    return (
        <>
            <NumberField
                {...props}
                name={t('fields.valueOf', { label: name })}
                controlsWidth={isWide ? undefined : inlineWidth}
            >
                {!isWide && slider}
            </NumberField>
            {isWide && slider}
        </>
    );
}

const styles = StyleSheet.create({
    control: { borderRadius: RADIUS.field },
    inline: { flexGrow: 1, width: MIN_TRACK_WIDTH },
    slider: { height: TOUCH_TARGET, cursor: 'pointer' },
});
