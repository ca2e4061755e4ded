import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useCrop, { FIXED_RATIOS } from '../../state/useCrop.js';
import { FOCUS_PREVIEW, useChangeWorkbench, useWorkbench } from '../../state/WorkbenchContext.js';
import { layout } from '../../styles/theme.js';
import { hasKeyboard } from '../../utilities/pointerAndKeys';
import Button from '../Button.js';
import Card from '../Card.js';
import ChoiceRow from '../ChoiceRow.js';
import ExpandedContent from '../ExpandedContent.js';
import Hint from '../Hint.js';

export default function CropCard() {
    const { t } = useTranslation();
    const { rect, ratioName, isCropped, chooseRatio, remove } = useCrop();
    const isCropping = useWorkbench(({ tool }) => tool === 'crop');
    const changeWorkbench = useChangeWorkbench();
    const ratios = [
        ...['free', 'original'].map((value) => ({ value, label: t(`transform.${value}`) })),
        ...Object.keys(FIXED_RATIOS).map((value) => ({ value, label: value })),
    ];

    return (
        <Card title={t('transform.crop')}>
            <View style={[layout.wrap, styles.buttons]}>
                <Button
                    kind={isCropping ? 'primary' : 'plain'}
                    icon={isCropping ? 'check' : 'crop'}
                    label={t(isCropping ? 'common.done' : 'transform.adjustCrop')}
                    onPress={() =>
                        changeWorkbench(
                            isCropping
                                ? { tool: 'straighten' }
                                : { tool: 'crop', ...FOCUS_PREVIEW },
                        )
                    }
                    style={layout.grow}
                />
                {isCropped && (
                    <Button kind="link" label={t('transform.removeCrop')} onPress={remove} />
                )}
            </View>
            {isCropping && (
                <ExpandedContent>
                    <ChoiceRow
                        label={t('transform.ratio')}
                        options={ratios}
                        value={ratioName}
                        onChange={chooseRatio}
                        onActivate={() => changeWorkbench(FOCUS_PREVIEW)}
                    />
                </ExpandedContent>
            )}
            {isCropped && <Hint>{t('transform.cropArea', rect)}</Hint>}
            {isCropping && hasKeyboard && <Hint>{t('transform.cropHint')}</Hint>}
        </Card>
    );
}

const styles = StyleSheet.create({
    buttons: { paddingBottom: 6 },
});
