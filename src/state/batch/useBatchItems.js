import { useMemo } from 'react';
import { useQueue, useQueueStore } from '../QueueContext.js';

// A sheet that was split is saved as its tiles.
export const batchItemsOf = (items) => items.filter(({ status }) => status !== 'split');

/** While saving, they are read anew as the progress is shown, and not for every file. */
export default function useBatchItems(isSaving) {
    const { getState } = useQueueStore();
    const items = useQueue((queue) => (isSaving ? null : queue.items)) ?? getState().items;
    return useMemo(() => batchItemsOf(items), [items]);
}
