import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEdit, usePipeline } from '../../state/QueueContext.js';
import {
    FOCUS_PREVIEW,
    useChangeWorkbench,
    useFact,
    useWorkbench,
} from '../../state/WorkbenchContext.js';
import { layout } from '../../styles/theme.js';
import Button from '../Button.js';
import Hint from '../Hint.js';
import Notice from '../Notice.js';
import Setting from '../panels/Setting.js';

const CLEAR = '#00000000';

/** The last one that Auto reported, since the views of the uncut picture report none. */
function useFoundColor() {
    const reported = useFact('backgroundColor');
    const found = useFact('alreadyCutOut') ? CLEAR : reported;
    const [last, setLast] = useState(found);
    if (found && found !== last) setLast(found);
    return last;
}

/** The color that Auto removes, with the eyedropper that overrides it. */
export default function BackgroundColor() {
    const { t } = useTranslation();
    const chosen = usePipeline('bg.detectedColor');
    const found = useFoundColor();
    const isPicking = useWorkbench(({ tool }) => tool === 'eyedropper');
    const changeWorkbench = useChangeWorkbench();
    const { edit } = useEdit();
    const color = chosen ?? found;
    if (!color) return null;

    return (
        <>
            <Setting
                path="bg.detectedColor"
                label={t('background.color')}
                name={t('background.colorName')}
                value={color}
            />
            {color === CLEAR && <Notice text={t('background.alreadyCutOut')} />}
            <View style={layout.wrap}>
                <Button
                    role="switch"
                    aria-checked={isPicking}
                    kind={isPicking ? 'primary' : 'plain'}
                    icon="eyedropper-variant"
                    label={t('background.eyedropper')}
                    onPress={() =>
                        changeWorkbench(
                            isPicking ? { tool: null } : { tool: 'eyedropper', ...FOCUS_PREVIEW },
                        )
                    }
                    style={layout.grow}
                />
                {chosen && (
                    <Button
                        kind="link"
                        label={t('background.detect')}
                        onPress={() => edit({ 'bg.detectedColor': null })}
                    />
                )}
            </View>
            {isPicking && <Hint>{t('background.eyedropperHint')}</Hint>}
        </>
    );
}
