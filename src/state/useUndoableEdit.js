import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotify } from './NoticeContext.js';
import { useQueueStore } from './QueueContext.js';
import { itemById } from './queueReducer.js';

/**
 * Returns `applyEdit(action, text, id)`, which dispatches a queue `action` and shows `text` with
 * Undo. The undo step is the one that `action` adds to item `id`, by default the open item.
 */
export default function useUndoableEdit() {
    const { t } = useTranslation();
    const { dispatch, getState } = useQueueStore();
    const notify = useNotify();

    return useCallback(
        (action, text, id = getState().currentId) => {
            const getLastStep = () => itemById(getState(), id)?.past.at(-1);
            const previousStep = getLastStep();
            dispatch(action);
            const step = getLastStep();
            const onPress = () => getLastStep() === step && dispatch({ type: 'undo', id });
            const undo = step !== previousStep && { label: t('common.undo'), onPress };
            notify({ text, topic: 'applied', action: undo });
        },
        [t, dispatch, getState, notify],
    );
}
