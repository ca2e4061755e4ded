import { useEffect, useState } from 'react';
import KisscutError, { isCanceled } from '../../engine/KisscutError.js';

/**
 * One save at a time: `attempt(work)` runs `work({ signal, approved })` and keeps its `failure`.
 * `approved(exporting)` gives an export's result, unless the user cancels first or, where it lost
 * transparency, declines while `continueFlattened` is on offer.
 */
export default function useSaveAttempt() {
    const [controller, setController] = useState(null);
    const [question, setQuestion] = useState(null);
    const [failure, setFailure] = useState(null);

    useEffect(() => () => controller?.abort(), [controller]);

    async function attempt(work) {
        const started = new AbortController();
        const { signal } = started;
        const approved = (exporting) =>
            new Promise((resolve, reject) => {
                const cancel = () => reject(new KisscutError('canceled'));
                signal.addEventListener('abort', cancel);
                exporting.then((result) => {
                    if (signal.aborted) cancel();
                    else if (result.flattened) setQuestion({ accept: () => resolve(result) });
                    else resolve(result);
                }, reject);
            }).finally(() => setQuestion(null));

        setController(started);
        setFailure(null);
        try {
            await work({ signal, approved });
        } catch (error) {
            if (!isCanceled(error)) setFailure(error);
        } finally {
            setController(null);
        }
    }

    return {
        attempt,
        failure,
        isSaving: controller !== null,
        continueFlattened: question?.accept,
        cancel: () => controller?.abort(),
        forgetFailure: () => setFailure(null),
    };
}
