import debounce from 'lodash/debounce.js';
import { createContext, useContext, useEffect, useMemo, useSyncExternalStore } from 'react';
import { PixelRatio } from 'react-native';
import createReviewer from './batch/createReviewer.js';
import { useQueueStore } from './QueueContext.js';
import { useServices } from './ServicesContext.js';
import useItemJobs from './useItemJobs.js';
import { useSubjectState } from './useSubjectMasks.js';

const THUMBNAIL_SIDE = 192;
const MAX_PIXEL_RATIO = 2;
// After an edit, the preview of the open item gets the engine first.
const EDIT_DEBOUNCE_MS = 250;

const ReviewsContext = createContext(null);

/** The store from batch/createReviewer.js. */
export const useReviewer = () => useContext(ReviewsContext);

/** The latest review of one item, which may be for an earlier pipeline. */
export function useReview(id) {
    const { subscribe, getReviews } = useReviewer();
    return useSyncExternalStore(subscribe, () => getReviews().get(id));
}

export function ReviewsProvider({ children }) {
    const { engine, limits } = useServices();
    const queue = useQueueStore();
    const runJob = useItemJobs();
    const subjectModel = useSubjectState(({ model }) => model);

    const reviewer = useMemo(() => {
        const side = Math.round(THUMBNAIL_SIDE * Math.min(PixelRatio.get(), MAX_PIXEL_RATIO));
        const { draftPixels, jobsAtOnce } = limits;
        const request = { box: { width: side, height: side }, draftPixels, canWait: true };
        return createReviewer({
            getItems: () => queue.getState().items,
            render: ({ id, pipeline }, signal) =>
                runJob('preview', id, { ...request, pipeline }, { signal }),
            dismiss: engine.dismiss,
            concurrency: jobsAtOnce,
        });
    }, [engine, limits, queue, runJob]);

    // Another `subjectModel` cuts differently, so it invalidates every review.
    useEffect(() => {
        const scheduleRefresh = debounce(reviewer.refresh, EDIT_DEBOUNCE_MS);
        const unsubscribe = queue.subscribe(scheduleRefresh);
        reviewer.refresh();
        return () => {
            unsubscribe();
            scheduleRefresh.cancel();
            reviewer.clear();
        };
    }, [reviewer, queue, subjectModel]);

    return <ReviewsContext value={reviewer}>{children}</ReviewsContext>;
}
