import { useIsFocused } from '@react-navigation/native';
import throttle from 'lodash/throttle.js';
import { startTransition, useEffect, useReducer } from 'react';
import { useQueueStore } from '../QueueContext.js';
import { useReviewer } from '../ReviewsContext.js';
import { createBatchEntries, getBatchItems } from './batchEntries.js';

const RENDER_INTERVAL_MS = 250;

/**
 * The batch screen's entries (see batchEntries.js). While the screen is focused and not `isPaused`,
 * every item is reviewed.
 */
export default function useBatchEntries(failures, isPaused) {
    const queue = useQueueStore();
    const reviewer = useReviewer();
    const isFocused = useIsFocused();
    const [, rerender] = useReducer((count) => count + 1, 0);

    // Both stores change once per file, which is too often to rebuild thousands of entries.
    useEffect(() => {
        if (!isFocused) return;
        const scheduleRender = throttle(() => startTransition(rerender), RENDER_INTERVAL_MS);
        const subscriptions = [queue, reviewer].map((store) => store.subscribe(scheduleRender));
        return () => {
            subscriptions.forEach((unsubscribe) => unsubscribe());
            scheduleRender.cancel();
            reviewer.setScope('visible');
        };
    }, [queue, reviewer, isFocused]);

    useEffect(() => {
        if (isFocused) reviewer.setScope(isPaused ? 'none' : 'all');
    }, [reviewer, isFocused, isPaused]);

    return createBatchEntries(getBatchItems(queue.getState()), reviewer.getReviews(), failures);
}
