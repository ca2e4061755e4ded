import throttle from 'lodash/throttle.js';
import { startTransition, useCallback, useEffect, useRef, useState } from 'react';
import { useReportError } from '../NoticeContext.js';
import { useQueueStore } from '../QueueContext.js';
import { useServices } from '../ServicesContext.js';
import useItemJobs from '../useItemJobs.js';
import { planNames } from './namePattern.js';
import startBatch from './startBatch.js';
import { batchItemsOf } from './useBatchItems.js';

// With a few jobs waiting in the engine, no core idles while a file is being written.
const SPARE_JOBS = 2;
const REFRESH_MS = 250;

/**
 * Saving many items. `progress` is `{ done, total, startedAt, cancel }` while `save` runs,
 * `answerFlatten(yes)` is there while that question is open, and `summary` when it is over.
 * `failures` maps ids to the items as they were tried, each with its `error`.
 */
export default function useBatchSave(reviewer) {
    const { destinations, limits } = useServices();
    const { dispatch, getState } = useQueueStore();
    const runJob = useItemJobs();
    const report = useReportError();
    const [state, setState] = useState({ failures: new Map() });
    const change = (changes) => setState((before) => ({ ...before, ...changes }));
    const running = useRef(null);
    const isRunning = useCallback(() => running.current !== null, []);

    // Leaving the screen is a Cancel.
    useEffect(() => () => running.current?.cancel(), []);

    function reopen({ id, source, status }) {
        if (status !== 'failed' || !source) return;
        reviewer.forget(id);
        dispatch({ type: 'update', id, fields: { status: 'pending', error: null, file: null } });
    }

    async function run(items, { namePattern, ...output }, sink) {
        const byId = new Map(items.map((item) => [item.id, item]));
        let startedAt = Date.now();
        let formatNotWritten = null;

        async function render(id, signal) {
            const result = await runJob('exportPicture', id, { output }, { signal });
            if (result.format !== output.format) formatNotWritten = output.format;
            reviewer.learn(byId.get(id), result);
            return result;
        }

        async function mayFlatten() {
            const askedAt = Date.now();
            const answer = await new Promise((answerFlatten) => change({ answerFlatten }));
            startedAt += Date.now() - askedAt;
            change({ answerFlatten: null });
            return answer;
        }

        const cancel = () => running.current?.cancel();
        const onProgress = throttle(
            (done) => change({ progress: { done, total: items.length, startedAt, cancel } }),
            REFRESH_MS,
        );

        items.forEach(reopen);
        running.current = startBatch({
            ids: [...byId.keys()],
            nameOf: planNames(namePattern, batchItemsOf(getState().items)),
            atOnce: limits.jobsAtOnce + SPARE_JOBS,
            onSaved: (ids) => dispatch({ type: 'savedAll', ids }),
            render,
            sink,
            mayFlatten,
            onProgress,
        });
        onProgress(0);
        const { saved, failures, error } = await running.current.finished;
        running.current = null;
        onProgress.cancel();

        const failed = [...failures].map(([id, cause]) => [id, { ...byId.get(id), error: cause }]);
        const hasNews = saved > 0 || failed.length > 0 || error;
        const summary = hasNews ? { saved, error, formatNotWritten } : null;
        // Every tile changes at once, which is too much for one task.
        startTransition(() => change({ progress: null, failures: new Map(failed), summary }));
    }

    return {
        ...state,
        isRunning,
        closeSummary: () => change({ summary: null }),

        async save(items, output, destination) {
            change({ summary: null });
            const many = items.length > 1;
            const sink = await destinations.open(destination, { many }).catch(report);
            if (!sink || running.current) return;
            reviewer.pause();
            await run(items, output, sink);
        },
    };
}
