import omit from 'lodash/omit.js';
import { useEffect } from 'react';
import { isCanceled } from '../engine/KisscutError.js';
import { useCurrentItem, usePipeline } from './QueueContext.js';
import useItemJobs from './useItemJobs.js';
import { newestFrame, useChangeWorkbench, useWorkbench } from './WorkbenchContext.js';

/** What a job last found out about the open item: `{ result, error, isFresh }`. */
export default function useFinding(name) {
    const id = useCurrentItem((item) => item.id);
    const finding = useWorkbench(({ findings }) => findings[name]);
    const isFresh = usePipeline((pipeline) => pipeline === finding?.pipeline);
    return finding && finding.id === id ? { ...finding, isFresh } : {};
}

/** Keeps a job's finding fresh. It runs only while the preview rests, and gives way to it. */
export function useKeepFinding(name) {
    const runJob = useItemJobs();
    const changeWorkbench = useChangeWorkbench();
    const id = useCurrentItem((item) => item.id);
    const previewRests = useWorkbench(
        (state) => state.progress === null && Boolean(newestFrame(state)),
    );
    const { isFresh } = useFinding(name);
    const pipeline = usePipeline((whole) => (previewRests && !isFresh ? whole : null));

    useEffect(() => {
        if (!pipeline) return;
        const controller = new AbortController();
        const { signal } = controller;
        function keep(outcome) {
            if (signal.aborted || isCanceled(outcome.error)) return;
            changeWorkbench(({ findings }) => ({
                findings: { ...findings, [name]: { id, pipeline, ...outcome } },
            }));
        }
        runJob(name, id, { pipeline }, { signal }).then(
            (result) => keep({ result }),
            (error) => keep({ error }),
        );
        return () => controller.abort();
    }, [runJob, changeWorkbench, name, id, pipeline]);

    // Nobody keeps it fresh from here on, and by the next look the picture may be another.
    useEffect(
        () => () => changeWorkbench(({ findings }) => ({ findings: omit(findings, name) })),
        [changeWorkbench, name],
    );
}
