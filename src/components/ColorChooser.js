import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { normalizeHex, shortHex } from '../engine/color.js';
import { layout, RADIUS } from '../styles/theme.js';
import Swatch from './Swatch.js';

const SWATCHES = 'fff 808080 000 E41366 FF8A2B FFD21F 2E9160 94FEEC 4D85D9 8F6BE8'
    .split(' ')
    .map(normalizeHex);

export default function ColorChooser({ label, value, onChange, onCommit }) {
    const { t } = useTranslation();
    // On phones `value` lags behind the finger, and the picker would animate back to it.
    const [valueBeforeDrag, setValueBeforeDrag] = useState(null);

    function dragColor({ hex }) {
        setValueBeforeDrag((previous) => previous ?? value);
        onChange(normalizeHex(hex));
    }

    function choose(color) {
        setValueBeforeDrag(null);
        onChange(normalizeHex(color));
        onCommit?.();
    }

    return (
        <View style={layout.stack}>
            <View role="radiogroup" aria-label={label} style={styles.swatches}>
                {SWATCHES.map((color) => (
                    <Swatch
                        key={color}
                        role="radio"
                        aria-checked={color === value}
                        chosen={color === value}
                        color={color}
                        label={shortHex(color)}
                        onPress={() => choose(color)}
                    />
                ))}
            </View>
            <ColorPicker
                value={valueBeforeDrag ?? value}
                thumbSize={28}
                sliderThickness={28}
                boundedThumb
                onChangeJS={dragColor}
                onCompleteJS={({ hex }) => choose(hex)}
                style={styles.picker}
            >
                <Panel1 accessibilityLabel={t('fields.shade')} style={styles.shades} />
                <HueSlider accessibilityLabel={t('fields.hue')} style={styles.hues} />
            </ColorPicker>
        </View>
    );
}

const styles = StyleSheet.create({
    swatches: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, justifyContent: 'center' },
    picker: { gap: 12, paddingBottom: 8 },
    shades: { height: 120, borderRadius: RADIUS.card },
    hues: { borderRadius: 14 },
});
