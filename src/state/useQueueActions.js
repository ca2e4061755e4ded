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

    return useMemo(
        () => ({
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
                const { items, currentId } = getState();
                dispatch({ type: 'clear' });
                function restoreItems() {
                    dispatch({ type: 'add', items, at: 0 });
                    dispatch({ type: 'select', id: currentId });
                }
                notify({
                    text: t('queue.closedAll', { count: items.length }),
                    topic: 'removed',
                    action: { label: t('common.undo'), onPress: restoreItems },
                });
            },

            /** Returns to Start once nothing is left to save. */
            finishIfDone() {
                if (getState().items.some(awaitsSave)) return;
                dispatch({ type: 'clear' });
                notify({ text: t('queue.allDone'), tone: 'success' });
            },
        }),
        [dispatch, getState, notify, t],
    );
}
