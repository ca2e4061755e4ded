import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEdit, usePipeline } from '../../state/QueueContext.js';
import { FOCUS_PREVIEW, useChangeWorkbench, useWorkbench } from '../../state/WorkbenchContext.js';
import { layout } from '../../styles/theme.js';
import useFormFactor from '../../styles/useFormFactor.js';
import { hasKeyboard } from '../../utilities/pointerAndKeys';
import Button from '../Button.js';
import Card from '../Card.js';
import ChoiceRow from '../ChoiceRow.js';
import Hint from '../Hint.js';
import SliderField from '../SliderField.js';
import useBrush, { BRUSH_SIZE_RANGE } from './useBrush.js';

const KINDS = ['protect', 'erase', 'remove'];

export default function BrushCard() {
    const { t } = useTranslation();
    const [{ kind, size }, changeBrush] = useBrush();
    const isPainting = useWorkbench(({ tool }) => tool === 'brush');
    const hasMarks = usePipeline(({ bg }) => bg.protectMask.length > 0);
    const changeWorkbench = useChangeWorkbench();
    const { edit } = useEdit();
    const usesKeys = useFormFactor() === 'desktop' && hasKeyboard;

    function takeUp(changes) {
        changeBrush(changes);
        changeWorkbench({ tool: 'brush' });
    }

    return (
        <Card title={t('background.brush')}>
            <ChoiceRow
                label={t('background.brush')}
                options={KINDS.map((value) => ({ value, label: t(`background.brushes.${value}`) }))}
                value={isPainting ? kind : null}
                onChange={(chosen) => takeUp({ kind: chosen })}
                onActivate={() => changeWorkbench(FOCUS_PREVIEW)}
            />
            <SliderField
                label={t('background.size')}
                name={t('background.sizeName')}
                unit="px"
                {...BRUSH_SIZE_RANGE}
                value={size}
                onChange={(chosen) => takeUp({ size: chosen })}
            />
            {(isPainting || hasMarks) && (
                <View style={[layout.wrap, styles.buttons]}>
                    {isPainting && (
                        <Button
                            kind="primary"
                            icon="check"
                            label={t('common.done')}
                            onPress={() => changeWorkbench({ tool: null })}
                            style={layout.grow}
                        />
                    )}
                    <Button
                        kind="link"
                        label={t('background.clearMarks')}
                        disabled={!hasMarks}
                        onPress={() => edit({ 'bg.protectMask': [] })}
                    />
                </View>
            )}
            {isPainting && <Hint>{t(`background.hints.${kind}`)}</Hint>}
            {isPainting && (
                <Hint>{t(usesKeys ? 'background.keysHint' : 'background.touchHint')}</Hint>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    buttons: { justifyContent: 'flex-end', paddingBottom: 6 },
});
