import findLast from 'lodash/findLast.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentItem, useEdit, usePipeline } from '../../state/QueueContext.js';
import useSubjectMasks, { useSubjectState } from '../../state/useSubjectMasks.js';
import { useWorkbench } from '../../state/WorkbenchContext.js';
import { layout, LIFT, RADIUS, themedStyles } from '../../styles/theme.js';
import Button from '../Button.js';
import Label from '../Label.js';
import ProgressBar from '../ProgressBar.js';

/** Returns the item's most recent Background mode that needs no mask. */
function getFallbackMode({ past }) {
    const modes = past.map(({ pipeline }) => pipeline.bg.mode);
    return findLast(modes, (mode) => mode === 'off' || mode === 'auto') ?? 'off';
}

const hasBoxEdits = ({ bg }) => bg.mode === 'box' && (bg.box !== null || bg.protectMask.length > 0);

/** Floats over the picture while the open item's mask is computed, whichever panel is open. */
export default function SubjectProgress() {
    const { t } = useTranslation();
    const styles = useStyles();
    const masks = useSubjectMasks();
    const { edit } = useEdit();
    const id = useCurrentItem((item) => item.id);
    const fallbackMode = useCurrentItem(getFallbackMode);
    const fraction = useSubjectState(({ progress }) => progress[id] ?? null);
    const isToolActive = useWorkbench(({ tool }) => tool === 'box' || tool === 'brush');
    const isBoxEdited = usePipeline(hasBoxEdits);
    // Every drag starts a new search, and the next drag could land on Cancel.
    if (fraction === null || (isToolActive && isBoxEdited)) return null;

    function cancelSearch() {
        masks.cancel(id);
        edit({ 'bg.mode': fallbackMode });
    }

    return (
        <View style={[layout.row, styles.card]}>
            <View style={styles.status}>
                <Label kind="small">{t('subject.finding')}</Label>
                <ProgressBar label={t('subject.finding')} fraction={fraction} style={styles.bar} />
            </View>
            <Button kind="link" label={t('common.cancel')} onPress={cancelSearch} />
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    card: {
        position: 'absolute',
        bottom: 8,
        alignSelf: 'center',
        maxWidth: '94%',
        paddingLeft: 14,
        paddingRight: 6,
        borderRadius: RADIUS.card,
        backgroundColor: theme.card,
        boxShadow: LIFT,
    },
    status: { flexShrink: 1, gap: 5, minWidth: 140, paddingVertical: 8 },
    bar: { height: 4 },
}));
