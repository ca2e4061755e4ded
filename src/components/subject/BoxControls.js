import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEdit, usePipeline } from '../../state/QueueContext.js';
import { FOCUS_PREVIEW, useChangeWorkbench, useWorkbench } from '../../state/WorkbenchContext.js';
import { layout } from '../../styles/theme.js';
import Button from '../Button.js';
import Hint from '../Hint.js';

export default function BoxControls() {
    const { t } = useTranslation();
    const isAdjusting = useWorkbench(({ tool }) => tool === 'box');
    const isProposed = usePipeline(({ bg }) => bg.box === null);
    const { edit } = useEdit();
    const changeWorkbench = useChangeWorkbench();
    return (
        <>
            <View style={layout.wrap}>
                <Button
                    kind={isAdjusting ? 'primary' : 'plain'}
                    icon={isAdjusting ? 'check' : 'selection-drag'}
                    label={t(isAdjusting ? 'common.done' : 'subject.adjustBox')}
                    onPress={() =>
                        changeWorkbench(
                            isAdjusting ? { tool: null } : { tool: 'box', ...FOCUS_PREVIEW },
                        )
                    }
                    style={layout.grow}
                />
                <Button
                    kind="link"
                    label={t('subject.resetBox')}
                    disabled={isProposed}
                    onPress={() => edit({ 'bg.box': null })}
                />
            </View>
            <Hint>{t('subject.boxHint')}</Hint>
        </>
    );
}
