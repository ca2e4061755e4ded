import intersectionBy from 'lodash/intersectionBy.js';
import throttle from 'lodash/throttle.js';
import { startTransition, useCallback, useEffect, useRef, useState } from 'react';
import { useReportError } from '../NoticeContext.js';
import { useQueueStore } from '../QueueContext.js';
import { useReviewer } from '../ReviewsContext.js';
import { useServices } from '../ServicesContext.js';
import useItemJobs from '../useItemJobs.js';
import { getBatchItems } from './batchEntries.js';
import { planNames } from './namePattern.js';
import startBatch from './startBatch.js';

// With a few jobs waiting in the engine, no core idles while a file is being written.
const SPARE_JOBS = 2;
const PROGRESS_INTERVAL_MS = 250;

/** Where the user finds the files, as `{ kind, name }`. After a share sheet that is unknown. */
function getLocation(destination, { folderName, handsOverAtClose }) {
    if (destination === 'share') return null;
    if (folderName !== undefined) return { kind: 'folder', name: folderName };
    return { kind: handsOverAtClose ? 'zip' : destination };
}

/**
 * Saving many items. `progress` is `{ done, total, startedAt, isCanceling }` while `save` runs,
 * `answerFlatten(isConfirmed)` is set while that question is open, and `summary` after the run.
 * `failures` maps ids to the items as they were exported, each with its `error`.
 */
export default function useBatchSave() {
    const { appWindow, destinations, limits } = useServices();
    const { dispatch, getState } = useQueueStore();
    const reviewer = useReviewer();
    const runJob = useItemJobs();
    const report = useReportError();
    const [state, setState] = useState({ failures: new Map() });
    const updateState = (changes) => setState((before) => ({ ...before, ...changes }));
    const updateProgress = (changes) =>
        setState((before) => ({ ...before, progress: { ...before.progress, ...changes } }));
    const runningBatch = useRef(null);
    const isRunning = useCallback(() => runningBatch.current !== null, []);

    // Leaving the screen cancels the batch.
    useEffect(() => () => runningBatch.current?.cancel(), []);

    function resetFailedItem({ id, source, status }) {
        if (status !== 'failed' || !source) return;
        reviewer.removeReview(id);
        dispatch({ type: 'update', id, fields: { status: 'pending', error: null, file: null } });
    }

    async function runBatch(items, { namePattern, ...output }, sink, location) {
        const itemsById = new Map(items.map((item) => [item.id, item]));
        let startedAt = Date.now();
        let formatNotWritten = null;

        async function render(id, signal) {
            const item = itemsById.get(id);
            const { pipeline } = item;
            const result = await runJob('exportPicture', id, { pipeline, output }, { signal });
            if (result.format !== output.format) formatNotWritten = output.format;
            reviewer.addExportResult(item, result);
            return result;
        }

        // Undo in a toast can change a pipeline after the batch has started.
        function markSaved(ids) {
            const pipelines = new Map(ids.map((id) => [id, itemsById.get(id).pipeline]));
            const unchanged = getState().items.filter(
                ({ id, pipeline }) => pipelines.get(id) === pipeline,
            );
            dispatch({ type: 'savedAll', ids: unchanged.map(({ id }) => id) });
        }

        async function mayFlatten(signal) {
            const askedAt = Date.now();
            const isConfirmed = await new Promise((answerFlatten) => {
                signal.addEventListener('abort', () => answerFlatten(false));
                updateState({ answerFlatten });
            });
            startedAt += Date.now() - askedAt;
            updateState({ answerFlatten: null });
            return isConfirmed;
        }

        const onProgress = throttle(
            (done) => updateProgress({ done, total: items.length, startedAt }),
            PROGRESS_INTERVAL_MS,
        );

        items.forEach(resetFailedItem);
        const allowClosing = appWindow.askBeforeClosing();
        runningBatch.current = startBatch({
            ids: [...itemsById.keys()],
            nameOf: planNames(namePattern, getBatchItems(getState())),
            atOnce: limits.jobsAtOnce + SPARE_JOBS,
            onSaved: markSaved,
            render,
            sink,
            mayFlatten,
            onProgress,
        });
        onProgress(0);
        const { saved, failures, error } = await runningBatch.current.finished;
        runningBatch.current = null;
        onProgress.cancel();
        allowClosing();

        const failed = [...failures].map(([id, cause]) => [
            id,
            { ...itemsById.get(id), error: cause },
        ]);
        const hasOutcome = saved > 0 || failed.length > 0 || error;
        const summary = hasOutcome ? { saved, error, formatNotWritten, location } : null;
        // Every tile changes at once, which is too much for one task.
        startTransition(() => updateState({ progress: null, failures: new Map(failed), summary }));
    }

    return {
        ...state,
        isRunning,
        closeSummary: () => updateState({ summary: null }),

        cancel() {
            if (!isRunning()) return;
            runningBatch.current.cancel();
            updateProgress({ isCanceling: true });
        },

        async save(items, output, destination) {
            updateState({ summary: null });
            const many = items.length > 1;
            const sink = await destinations.open(destination, { many }).catch(report);
            if (!sink || isRunning()) return;
            // At once, so that no review starts ahead of the first exports.
            reviewer.setScope('none');
            // The screen renders at intervals, so `items` may be older than the queue.
            const latestItems = intersectionBy(getState().items, items, 'id');
            await runBatch(latestItems, output, sink, getLocation(destination, sink));
        },
    };
}
