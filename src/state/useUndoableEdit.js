import { useCallback } from 'react';
import { useNotify } from './NoticeContext.js';
import { useQueueStore } from './QueueContext.js';
import { itemById } from './queueReducer.js';
import useUndoOffer from './useUndoOffer.js';

/**
 * Returns `applyEdit(action, text, id)`, which dispatches a queue `action` and shows `text` with
 * Undo. The undo step is the one that `action` adds to item `id`, by default the open item.
 */
export default function useUndoableEdit() {
    const { dispatch, getState } = useQueueStore();
    const notify = useNotify();
    const offerUndo = useUndoOffer();

    return useCallback(
        (action, text, id = getState().currentId) => {
            const getLastStep = () => itemById(getState(), id)?.past.at(-1);
            const previousStep = getLastStep();
            dispatch(action);
            const step = getLastStep();
            const notice = { text, topic: 'applied' };
            if (step === previousStep) return notify(notice);
            offerUndo(notice, {
                undo: () => dispatch({ type: 'undo', id }),
                canUndo: () => getLastStep() === step,
            });
        },
        [dispatch, getState, notify, offerUndo],
    );
}
