import pick from 'lodash/pick.js';
import { useCallback, useEffect, useRef, useState } from 'react';
import useItemJobs from '../useItemJobs.js';

const SETTLE_MS = 200;

/**
 * Makes an item's file while the user is still choosing, so that its bytes can be counted and saving
 * has nothing left to wait for. Gives `{ result, error, progress }`, the picture's `size` once it
 * is known, and `exported()`: the promise of that same result, which tries again after a failure.
 */
export default function useExportAhead({ id, pipeline }, { format, quality, maxKb, dpi }) {
    const runJob = useItemJobs();
    const [state, setState] = useState({ progress: 0 });
    const latest = useRef(null);

    useEffect(() => {
        const controller = new AbortController();
        const { signal } = controller;
        const show = (shown) =>
            signal.aborted || setState(({ size }) => ({ size, progress: 1, ...shown }));
        let running = null;

        function start() {
            const request = { pipeline, output: { format, quality, maxKb, dpi } };
            const onProgress = (progress) => show({ progress });
            onProgress(0);
            running = runJob('exportPicture', id, request, { signal, onProgress });
            running.then(
                (result) => show({ result, size: pick(result, 'width', 'height') }),
                (error) => {
                    running = null;
                    show({ error });
                },
            );
            return running;
        }

        // The first export starts at once, and one after a change when the changes have settled.
        if (!latest.current) start();
        latest.current = () => running ?? start();
        const timer = running ? null : setTimeout(latest.current, SETTLE_MS);
        show({ progress: 0 });
        return () => {
            clearTimeout(timer);
            controller.abort();
        };
    }, [runJob, id, pipeline, format, quality, maxKb, dpi]);

    return { ...state, exported: useCallback(() => latest.current(), []) };
}
