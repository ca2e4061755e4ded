import { useEffect, useState } from 'react';
import { isCanceled } from '../engine/KisscutError.js';
import { useServices } from './ServicesContext.js';
import useItemJobs from './useItemJobs.js';

/**
 * The latest answer to a memoized preview request: `{ request, frame, error }`. A request is sent
 * once it has stood for `delayMs`, and null asks for nothing.
 */
export default function useFrame(id, request, delayMs = 0) {
    const { engine } = useServices();
    const runJob = useItemJobs();
    const [answer, setAnswer] = useState({});
    // A frame that arrives just before the unmount never renders, and must be dismissed too.
    const [unrenderedUris] = useState(() => new Set());

    const isAnswered = answer.id === id && answer.request === request;

    useEffect(() => {
        if (!request || isAnswered) return;
        const controller = new AbortController();
        const { signal } = controller;
        const timer = setTimeout(async () => {
            try {
                const frame = await runJob('preview', id, request, { signal });
                if (signal.aborted) return engine.dismiss(frame.uri);
                unrenderedUris.add(frame.uri);
                setAnswer({ id, request, frame });
            } catch (error) {
                if (!isCanceled(error)) setAnswer({ id, request, error });
            }
        }, delayMs);
        return () => {
            clearTimeout(timer);
            controller.abort();
        };
    }, [engine, runJob, id, request, isAnswered, delayMs, unrenderedUris]);

    const uri = answer.frame?.uri;
    useEffect(() => {
        if (!uri) return;
        unrenderedUris.delete(uri);
        return () => engine.dismiss(uri);
    }, [engine, unrenderedUris, uri]);

    useEffect(
        () => () => unrenderedUris.forEach((unused) => engine.dismiss(unused)),
        [engine, unrenderedUris],
    );

    return answer.id === id ? answer : {};
}
