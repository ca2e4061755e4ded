import difference from 'lodash/difference.js';
import { useEffect, useRef, useState } from 'react';
import createPreviewer from './createPreviewer.js';
import { usePipeline } from './QueueContext.js';
import { useServices } from './ServicesContext.js';
import useItemJobs from './useItemJobs.js';
import useVisiblePipeline from './useVisiblePipeline.js';
import { NO_PREVIEW, useWorkbenchStore } from './WorkbenchContext.js';

/** Feeds the workbench with frames of the open item, and gives a function that asks anew. */
export default function useLivePreview(id, view, { width, height }) {
    const { engine, limits } = useServices();
    const runJob = useItemJobs();
    const { dispatch: changeWorkbench, getState, subscribe } = useWorkbenchStore();
    const pipeline = useVisiblePipeline(usePipeline((whole) => whole));
    const previewer = useRef(null);
    const [attempts, setAttempts] = useState(0);

    useEffect(() => {
        let isOpen = true;
        let held = [];
        const unsubscribe = subscribe(() => {
            difference(held, getState().frames).forEach(({ uri }) => engine.dismiss(uri));
            held = getState().frames;
        });
        engine.open(id);
        previewer.current = createPreviewer({
            render: (request, options) => runJob('preview', id, request, options),
            draftPixels: limits.draftPixels,
            onProgress: (progress) => isOpen && changeWorkbench({ progress }),
            onError: (previewError) => changeWorkbench({ previewError, progress: null }),
            onFrame(frame) {
                if (!isOpen) return engine.dismiss(frame.uri);
                changeWorkbench(({ frames, progress }) => ({
                    frames: [...frames, frame],
                    progress: frame.isFinal ? null : progress,
                    previewError: null,
                }));
            },
        });
        return () => {
            isOpen = false;
            previewer.current.stop();
            engine.close(id);
            changeWorkbench(NO_PREVIEW);
            unsubscribe();
        };
    }, [engine, limits, runJob, changeWorkbench, getState, subscribe, id]);

    useEffect(() => {
        previewer.current.show({ pipeline, view, box: { width, height } });
    }, [runJob, id, pipeline, view, width, height, attempts]);

    return () => setAttempts(attempts + 1);
}
