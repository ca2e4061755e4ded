import noop from 'lodash/noop.js';
import { useEffect, useEffectEvent } from 'react';
import { useQueueStore } from './QueueContext.js';
import { currentItem } from './queueReducer.js';
import { useServices } from './ServicesContext.js';
import useItemJobs from './useItemJobs.js';

/** Starts decoding the first item of a new queue, so that this overlaps with mounting the Editor. */
export default function useDraftPrefetch() {
    const { engine, limits } = useServices();
    const { getState, subscribe } = useQueueStore();
    const runJob = useEffectEvent(useItemJobs());

    useEffect(() => {
        // Without workers, decoding would only delay the Editor.
        if (limits.jobsAtOnce === 1) return;
        let previousId;
        let cancelPrefetch = noop;

        function prefetchDraft({ id, source, pipeline }) {
            const controller = new AbortController();
            const options = { signal: controller.signal };
            const request = { id, source, pipeline, draftPixels: limits.draftPixels };
            engine.open(id);
            // The panels wait for the file's facts, so those go first. The preview shows any error.
            runJob('inspect', id, {}, options).catch(noop);
            engine.run('prepareDraft', request, options).catch(noop);
            return () => {
                controller.abort();
                engine.close(id);
            };
        }

        return subscribe(() => {
            const item = currentItem(getState());
            if (item?.id === previousId) return;
            cancelPrefetch();
            cancelPrefetch = !previousId && item.source ? prefetchDraft(item) : noop;
            previousId = item?.id;
        });
    }, [engine, limits, getState, subscribe]);
}
