import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useIsBatch from '../../state/batch/useIsBatch.js';
import useLooks from '../../state/presets/useLooks.js';
import { usePresets } from '../../state/PresetsContext.js';
import { useCurrentItem } from '../../state/QueueContext.js';
import { layout } from '../../styles/theme.js';
import Button from '../Button.js';
import Card from '../Card.js';
import PresetPreview from './PresetPreview.js';
import PresetWords from './PresetWords.js';

/** With no picture open, Apply keeps the preset for those that come next. `children` follow its name. */
export default function PresetCard({ preset, children }) {
    const { t } = useTranslation();
    const { goBack } = useNavigation();
    const { choose } = usePresets();
    const { apply, applyToAll } = useLooks();
    const item = useCurrentItem();
    const isBatch = useIsBatch();

    const andLeave = (act) => () => {
        act(preset);
        goBack();
    };

    return (
        <Card label={preset.name} style={[layout.row, styles.card]}>
            {item && <PresetPreview preset={preset} item={item} side={96} />}
            <View style={[layout.fill, layout.wrap]}>
                <View style={[layout.row, styles.words]}>
                    <PresetWords preset={preset} />
                    {children}
                </View>
                <View style={[layout.wrap, styles.buttons]}>
                    <Button label={t('presets.apply')} onPress={andLeave(item ? apply : choose)} />
                    {isBatch && (
                        <Button label={t('presets.applyToAll')} onPress={andLeave(applyToAll)} />
                    )}
                </View>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 12, paddingHorizontal: 10, paddingVertical: 10 },
    words: { flexGrow: 1, flexBasis: 170 },
    buttons: { flexShrink: 1 },
});
