import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import KisscutError, { isOpenFailure } from '../engine/KisscutError.js';
import { useReportError } from './NoticeContext.js';
import { useQueueStore } from './QueueContext.js';
import { itemById } from './queueReducer.js';
import useSubjectMasks from './useSubjectMasks.js';

/**
 * Gives `runJob(name, itemId, request, { signal, onProgress })`: an engine job on a queue item
 * with its present pipeline. The file is inspected first, and marked failed if it cannot be opened.
 */
export default function useItemJobs() {
    const engine = useSubjectMasks();
    const { dispatch, getState } = useQueueStore();
    const report = useReportError();
    const { t, i18n } = useTranslation();

    return useCallback(
        async (name, id, request = {}, options = {}) => {
            const item = itemById(getState(), id);
            if (!item) throw new KisscutError('canceled');
            if (item.status === 'failed') throw item.error;
            if (item.status === 'downloading') throw new KisscutError('stillDownloading');
            const { source, pipeline } = item;

            async function inspect() {
                const { canWait } = request;
                const file = await engine.run('inspect', { id, source, canWait }, options);
                if (itemById(getState(), id)?.status === 'pending') {
                    dispatch({ type: 'update', id, fields: { file, status: 'ready' } });
                }
                return file;
            }

            try {
                const { width, height } = item.file ?? (await inspect());
                const pixels = width * height;
                return await engine.run(
                    name,
                    { id, source, pipeline, pixels, language: i18n.language, ...request },
                    options,
                );
            } catch (error) {
                if (isOpenFailure(error) && itemById(getState(), id)?.error === null) {
                    // A failure elsewhere in the queue shows on its row, without interrupting.
                    const wasOpen = getState().currentId === id;
                    dispatch({ type: 'failed', id, error });
                    if (wasOpen && getState().currentId !== id) {
                        report(error, t('queue.couldNotOpen', { name: item.name }));
                    }
                }
                throw error;
            }
        },
        [engine, dispatch, getState, report, t, i18n],
    );
}
