import uniqueId from 'lodash/uniqueId.js';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { isCanceled } from '../engine/KisscutError.js';
import describeError from '../utilities/describeError.js';
import storeContext from './storeContext.js';

const MOST_SHOWN = 3;

function noticeReducer(notices, { add, dismiss }) {
    if (!add) return notices.filter(({ id }) => id !== dismiss);
    const others = notices.filter(({ topic }) => topic !== add.topic);
    return [...others, add].slice(-MOST_SHOWN);
}

export const [NoticeProvider, useNotices, useNoticeStore] = storeContext(noticeReducer, []);

/**
 * Gives `notify({ text, title, tone, action: { label, onPress }, topic })`.
 * A notice replaces an earlier one on its topic.
 */
export function useNotify() {
    const { dispatch } = useNoticeStore();
    return useCallback(
        (notice) => dispatch({ add: { id: uniqueId(), topic: notice.text, ...notice } }),
        [dispatch],
    );
}

/** Gives `report(error, title)`, which tells the user the cause, unless they canceled. */
export function useReportError() {
    const notify = useNotify();
    const { t } = useTranslation();
    return useCallback(
        (error, title) => {
            if (!isCanceled(error))
                notify({ title, text: describeError(error, t), tone: 'warning' });
        },
        [notify, t],
    );
}
