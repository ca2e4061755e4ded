import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useIsBatch from '../../state/batch/useIsBatch.js';
import useLooks from '../../state/presets/useLooks.js';
import { usePresets } from '../../state/PresetsContext.js';
import { useCurrentItem } from '../../state/QueueContext.js';
import { useFontScale } from '../../styles/fontScale';
import { layout } from '../../styles/theme.js';
import Button from '../Button.js';
import Card from '../Card.js';
import PresetIcon from './PresetIcon.js';
import PresetMenu from './PresetMenu.js';
import PresetPreview from './PresetPreview.js';
import PresetWords from './PresetWords.js';
import WatermarkDialog from './WatermarkDialog.js';

const MIN_TEXT_WIDTH = 150;

/** With no picture open, Apply selects `preset` for the pictures that are added next. */
export default function PresetCard({ preset, previewSide }) {
    const { t } = useTranslation();
    const { goBack } = useNavigation();
    const { choose } = usePresets();
    const { apply, applyToAll } = useLooks();
    const item = useCurrentItem();
    const isBatch = useIsBatch();
    const textColumn = [styles.textColumn, { flexBasis: MIN_TEXT_WIDTH * useFontScale() }];
    // Set while the watermark template waits for its text.
    const [pendingTarget, setPendingTarget] = useState(null);

    function applyAndLeave(target, appliedPreset) {
        if (target === 'all') applyToAll(appliedPreset);
        else if (item) apply(appliedPreset);
        else choose(appliedPreset);
        goBack();
    }

    function startApplying(target) {
        if (preset.template === 'watermark') setPendingTarget(target);
        else applyAndLeave(target, preset);
    }

    return (
        <Card label={preset.name} style={[layout.wrap, styles.card]}>
            {item ? (
                <PresetPreview preset={preset} item={item} side={previewSide} />
            ) : (
                <PresetIcon preset={preset} />
            )}
            <View style={[textColumn, item ? layout.stack : layout.wrap]}>
                <View style={[layout.row, !item && textColumn]}>
                    <PresetWords preset={preset} />
                    {!preset.template && <PresetMenu preset={preset} />}
                </View>
                <View style={[layout.wrap, layout.shrink]}>
                    <Button
                        label={t('presets.apply')}
                        onPress={() => startApplying('one')}
                        style={isBatch && layout.grow}
                    />
                    {isBatch && (
                        <Button
                            label={t('presets.applyToAll')}
                            onPress={() => startApplying('all')}
                            style={layout.grow}
                        />
                    )}
                </View>
            </View>
            {pendingTarget && (
                <WatermarkDialog
                    onCreated={(created) => applyAndLeave(pendingTarget, created)}
                    onClose={() => setPendingTarget(null)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        flexGrow: 1,
        alignContent: 'center',
        gap: 12,
        paddingHorizontal: 10,
        paddingVertical: 10,
    },
    textColumn: { flexGrow: 1, maxWidth: '100%' },
});
