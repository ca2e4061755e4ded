import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { asKisscutError } from '../engine/KisscutError.js';
import inNaturalOrder from '../utilities/inNaturalOrder.js';
import { useReportError } from './NoticeContext.js';
import { useQueue, useQueueStore } from './QueueContext.js';
import { currentItem } from './queueReducer.js';
import useQueueActions from './useQueueActions.js';

export const isDownloading = (item) => item?.status === 'downloading';

const nextToDownload = (queue) => [currentItem(queue), ...queue.items].find(isDownloading);

/**
 * Fetches the items that came without a source, one at a time and the open one first, and gives
 * the item under way. Its `download({ signal, onProgress })` gives the picks that it stood for:
 * usually one, but a picker that hands over all or nothing has one item stand for them all.
 */
export default function useDownloads() {
    const { dispatch, getState } = useQueueStore();
    const { addPicks } = useQueueActions();
    const report = useReportError();
    const { t } = useTranslation();
    const item = useQueue(nextToDownload);

    const fetchItem = useEffectEvent(async (signal) => {
        const { id, name, download, pipeline } = item;
        const update = (fields) => dispatch({ type: 'update', id, fields });
        try {
            const onProgress = (progress) => update({ progress });
            const [first, ...others] = inNaturalOrder(await download({ signal, onProgress }));
            if (signal.aborted) return;
            if (first) update({ ...first, status: 'pending', progress: 1 });
            else dispatch({ type: 'remove', id });
            addPicks(others.map((pick) => ({ ...pick, pipeline })));
        } catch (error) {
            if (signal.aborted) return;
            dispatch({ type: 'failed', id, error: asKisscutError(error) });
            // An item that stays open shows its failure in place of its picture.
            if (getState().currentId !== id) report(error, t('queue.couldNotOpen', { name }));
        }
    });

    const id = item?.id;
    useEffect(() => {
        if (!id) return;
        const controller = new AbortController();
        fetchItem(controller.signal);
        return () => controller.abort();
    }, [id]);

    return item;
}
