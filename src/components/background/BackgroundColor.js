import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEdit, usePipeline } from '../../state/QueueContext.js';
import { useChangeWorkbench, useFact, useWorkbench } from '../../state/WorkbenchContext.js';
import { BRAND, themedStyles } from '../../styles/theme.js';
import Button from '../Button.js';
import Hint from '../Hint.js';
import IconButton from '../IconButton.js';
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
    const styles = useStyles();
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
            >
                <IconButton
                    role="switch"
                    aria-checked={isPicking}
                    icon="eyedropper-variant"
                    label={t('background.eyedropper')}
                    color={isPicking ? BRAND.ink : 'text'}
                    onPress={() => changeWorkbench({ tool: isPicking ? null : 'eyedropper' })}
                    style={isPicking && styles.inHand}
                />
            </Setting>
            {isPicking && <Hint>{t('background.eyedropperHint')}</Hint>}
            {color === CLEAR && (
                <Notice text={t('background.alreadyCutOut')} style={styles.notice} />
            )}
            {chosen && (
                <Button
                    kind="link"
                    label={t('background.detect')}
                    onPress={() => edit({ 'bg.detectedColor': null })}
                    style={styles.detect}
                />
            )}
        </>
    );
}

const useStyles = themedStyles((theme) => ({
    inHand: { borderWidth: 2, borderColor: theme.text, backgroundColor: BRAND.mint },
    notice: { marginVertical: 6 },
    detect: { alignSelf: 'flex-end' },
}));
