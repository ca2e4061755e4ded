import { StyleSheet, View } from 'react-native';
import useFormFactor from '../../styles/useFormFactor.js';
import PresetCard from './PresetCard.js';

const GAP = 12;

/** One column of cards on a phone, and two with larger previews elsewhere. */
export default function PresetCards({ presets }) {
    const isWide = ['tablet', 'desktop'].includes(useFormFactor());
    return (
        <View style={styles.grid}>
            {presets.map((preset) => (
                <View key={preset.id} style={[styles.cell, isWide && styles.halfWidth]}>
                    <PresetCard preset={preset} previewSide={isWide ? 128 : 96} />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
    cell: { width: '100%', padding: GAP / 2 },
    halfWidth: { width: '50%' },
});
