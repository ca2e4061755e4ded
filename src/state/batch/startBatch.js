import once from 'lodash/once.js';
import times from 'lodash/times.js';
import { fileToWrite } from '../../engine/formats/fileNames.js';
import KisscutError, { isCanceled } from '../../engine/KisscutError.js';

/**
 * Renders the items with these `ids`, `atOnce` at a time, and writes each into the sink as it
 * comes. `onSaved(ids)` follows the hand-over of their files, and `mayFlatten(signal)` is asked once,
 * before the first file that lost its transparency is written.
 *
 * Gives `{ cancel, finished }`. The latter resolves to `{ saved, failures, error }`: a count, each
 * failed item's error by its id, and whatever went wrong with the destination as a whole.
 */
export default function startBatch(batch) {
    const { ids, render, nameOf, sink, atOnce, onSaved, onProgress } = batch;
    const controller = new AbortController();
    const { signal } = controller;
    const cancel = () => controller.abort();
    const outcome = { saved: 0, failures: new Map(), error: null };
    const heldBySink = [];
    let isWithdrawn = false;
    let next = 0;
    let done = 0;

    const mayFlatten = once(async () => {
        const isConfirmed = !signal.aborted && (await batch.mayFlatten(signal));
        isWithdrawn = !isConfirmed && !signal.aborted;
        if (isWithdrawn) cancel();
        return !signal.aborted;
    });

    function handedOver(savedIds) {
        outcome.saved += savedIds.length;
        onSaved(savedIds);
    }

    function giveUp(error) {
        if (!isCanceled(error)) outcome.error = error;
        cancel();
    }

    async function save(id) {
        const result = await render(id, signal);
        if (result.flattened && !(await mayFlatten())) return;
        try {
            await sink.write(fileToWrite(nameOf(id, result), result));
        } catch (error) {
            // A cause that the sink can name, such as a full disk, would meet every other file too.
            if (error instanceof KisscutError) return giveUp(error);
            throw error;
        }
        if (sink.handsOverAtClose) heldBySink.push(id);
        else handedOver([id]);
    }

    async function work() {
        while (next < ids.length && !signal.aborted) {
            const id = ids[next++];
            await save(id).catch((error) => isCanceled(error) || outcome.failures.set(id, error));
            if (!signal.aborted) onProgress(++done);
        }
    }

    async function deliver() {
        if (isWithdrawn && sink.handsOverAtClose) return sink.discard();
        await sink.close();
        handedOver(heldBySink);
    }

    const finished = Promise.all(times(atOnce, work))
        .then(deliver)
        .catch(giveUp)
        .then(() => outcome);
    return { cancel, finished };
}
