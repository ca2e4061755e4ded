import uniqueId from 'lodash/uniqueId.js';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useNoticeStore, useNotify } from './NoticeContext.js';
import { useQueueStore } from './QueueContext.js';

/**
 * Returns `offerUndo(notice, { undo, canUndo })`, which shows `notice` with Undo. It is dismissed
 * by the first change to the queue after which `canUndo()` is false.
 */
export default function useUndoOffer() {
    const { t } = useTranslation();
    const { subscribe } = useQueueStore();
    const noticeStore = useNoticeStore();
    const notify = useNotify();

    return useCallback(
        (notice, { undo, canUndo }) => {
            const id = uniqueId('undo');
            notify({ ...notice, id, action: { label: t('common.undo'), onPress: undo } });
            const unsubscribe = subscribe(() => {
                if (canUndo()) return;
                unsubscribe();
                noticeStore.dispatch({ dismiss: id });
            });
        },
        [t, subscribe, noticeStore, notify],
    );
}
