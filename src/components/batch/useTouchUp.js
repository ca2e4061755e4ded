import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { isCutOutDoubt } from '../../state/batch/doubtOf.js';
import { useNotify } from '../../state/NoticeContext.js';
import { useQueueStore } from '../../state/QueueContext.js';
import { opening, useChangeWorkbench } from '../../state/WorkbenchContext.js';

/**
 * Returns `openTouchUp(id, doubt)`, which opens an item in the Editor, at the panel that can
 * resolve `doubt`. It does nothing while `isSaving()`.
 */
export default function useTouchUp(isSaving) {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const { dispatch } = useQueueStore();
    const changeWorkbench = useChangeWorkbench();
    const notify = useNotify();

    return useCallback(
        (id, doubt) => {
            if (isSaving()) return;
            dispatch({ type: 'select', id });
            navigate('TouchUp');
            if (!doubt) return;
            changeWorkbench(opening({ id: isCutOutDoubt(doubt) ? 'background' : 'resize' }));
            notify({
                title: t(`doubts.${doubt}`),
                text: t(`batch.advice.${doubt}`),
                topic: 'advice',
            });
        },
        [isSaving, dispatch, navigate, changeWorkbench, notify, t],
    );
}
