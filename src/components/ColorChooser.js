import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { normalizeHex } from '../engine/color.js';
import { layout, RADIUS, TOUCH_TARGET } from '../styles/theme.js';
import RadioGroup from './RadioGroup.js';
import Swatch from './Swatch.js';

const SWATCHES = Object.entries({
    white: '#FFFFFF',
    gray: '#808080',
    black: '#000000',
    raspberry: '#E41366',
    orange: '#FF8A2B',
    yellow: '#FFD21F',
    green: '#2E9160',
    mint: '#94FEEC',
    blue: '#4D85D9',
    purple: '#8F6BE8',
}).map(([name, hex]) => ({ value: normalizeHex(hex), name, hex }));

export default function ColorChooser({ label, value, onChange, onCommit }) {
    const { t } = useTranslation();
    // On phones `value` lags behind the finger, and the picker would animate back to it.
    const [valueBeforeDrag, setValueBeforeDrag] = useState(null);

    function dragColor({ hex }) {
        setValueBeforeDrag((previous) => previous ?? value);
        onChange(normalizeHex(hex));
    }

    function commitColor(color) {
        setValueBeforeDrag(null);
        onChange(normalizeHex(color));
        onCommit?.();
    }

    return (
        <View style={layout.stack}>
            <RadioGroup
                label={label}
                options={SWATCHES}
                value={value}
                onChange={commitColor}
                style={styles.swatches}
                renderOption={(swatch, radioProps, isChecked) => (
                    <Swatch
                        {...radioProps}
                        chosen={isChecked}
                        color={swatch.value}
                        label={t('fields.pickColor', {
                            label: t(`colors.${swatch.name}`),
                            hex: swatch.hex,
                        })}
                    />
                )}
            />
            {/* On phones the picker speaks only English, so screen readers get the hex field. */}
            <View accessibilityElementsHidden importantForAccessibility="no-hide-descendants">
                <ColorPicker
                    value={valueBeforeDrag ?? value}
                    thumbSize={28}
                    sliderThickness={TOUCH_TARGET}
                    boundedThumb
                    enableColorAnnouncements={false}
                    onChangeJS={dragColor}
                    onCompleteJS={({ hex }) => commitColor(hex)}
                    style={styles.picker}
                >
                    <Panel1 accessibilityLabel={t('fields.shade')} style={styles.shades} />
                    <HueSlider accessibilityLabel={t('fields.hue')} style={styles.hues} />
                </ColorPicker>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    swatches: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignSelf: 'center',
        justifyContent: 'center',
        columnGap: 10,
        maxWidth: 6 * TOUCH_TARGET,
    },
    picker: { gap: 8, paddingBottom: 8 },
    shades: { height: 120, borderRadius: RADIUS.card },
    hues: { borderRadius: RADIUS.card },
});
