import uniqueId from 'lodash/uniqueId.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotify } from './NoticeContext.js';
import { useQueueStore } from './QueueContext.js';
import { awaitsSave, createItem, currentIndex, MOST_ITEMS } from './queueReducer.js';

/** The changes to the queue that the user is told about. */
export default function useQueueActions() {
    const { dispatch, getState } = useQueueStore();
    const notify = useNotify();
    const { t } = useTranslation();

    return useMemo(() => {
        /** Empties the queue, and shows `notice` with an action that restores it. */
        function clearQueue(notice, actionLabel) {
            const { items, currentId } = getState();
            function restoreItems() {
                dispatch({ type: 'add', items, at: 0 });
                dispatch({ type: 'select', id: currentId });
            }
            dispatch({ type: 'clear' });
            notify({
                ...notice,
                topic: 'removed',
                action: { label: actionLabel, onPress: restoreItems },
            });
        }

        return {
            /** Adds picks in their order; `placing` is `{ at, select }` as in the reducer. */
            addPicks(picks, placing) {
                const room = Math.max(0, MOST_ITEMS - getState().items.length);
                const items = picks
                    .slice(0, room)
                    .map((pick) => createItem(uniqueId('item'), pick));
                dispatch({ type: 'add', items, ...placing });
                const count = picks.length - items.length;
                if (count > 0) {
                    notify({
                        text: t('queue.full', { count, limit: MOST_ITEMS }),
                        tone: 'warning',
                    });
                }
            },

            removeCurrent() {
                const at = currentIndex(getState());
                const item = getState().items[at];
                dispatch({ type: 'remove', id: item.id });
                const onPress = () => dispatch({ type: 'add', items: [item], at, select: true });
                notify({
                    text: t('queue.removed', { name: item.name }),
                    topic: 'removed',
                    action: { label: t('common.undo'), onPress },
                });
            },

            removeAll() {
                const text = t('queue.closedAll', { count: getState().items.length });
                clearQueue({ text }, t('common.undo'));
            },

            /** Returns to Start once nothing is left to save. */
            finishIfDone() {
                if (getState().items.some(awaitsSave)) return;
                clearQueue({ text: t('queue.allDone'), tone: 'success' }, t('queue.reopen'));
            },
        };
    }, [dispatch, getState, notify, t]);
}
