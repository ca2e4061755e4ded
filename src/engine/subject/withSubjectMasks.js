import pull from 'lodash/pull.js';
import uniqueId from 'lodash/uniqueId.js';
import PQueue from 'p-queue';
import KisscutError from '../KisscutError.js';
import { withChanges } from '../pipeline.js';
import createMaskCache, { getMaskKey } from './createMaskCache.js';

const getPriority = ({ canWait }) => (canWait ? 0 : 1);

function rejectOnAbort(promise, signal) {
    return new Promise((resolve, reject) => {
        const onAbort = () => reject(new KisscutError('canceled'));
        if (signal?.aborted) onAbort();
        signal?.addEventListener('abort', onAbort);
        promise.then(resolve, reject).then(() => signal?.removeEventListener('abort', onAbort));
    });
}

/**
 * Wraps `engine.run` so that a job that needs the mask of Subject or Box receives it as
 * `subjectMask`. Concurrent jobs share one search, and its mask is cached. A request with
 * `isInterim` never waits: it renders with the item's previous mask, or uncut.
 * `onProgress(itemId, fraction)` follows each search, and receives null when it ends.
 */
export default function withSubjectMasks(engine, segmenter, onProgress) {
    const segmenterQueue = new PQueue({ concurrency: 1 });
    const cache = createMaskCache();
    // A search's `phase` is 'box', or for Subject 'queued', 'segmenting' and then 'refining'.
    const searches = [];

    async function runSegmenter(request, search) {
        const { signal } = search.controller;
        if (signal.aborted) throw new KisscutError('canceled');
        search.phase = 'segmenting';
        const { size } = await segmenter.prepare();
        search.report(0.2);
        const input = await engine.run('sampleSubject', { ...request, size }, { signal });
        search.report(0.4);
        return segmenter.segment(input);
    }

    async function findSubjectMask({ canWait, ...request }, search) {
        const roughMask = await segmenterQueue.add(() => runSegmenter(request, search), {
            id: search.id,
            priority: getPriority({ canWait }),
        });
        search.phase = 'refining';
        search.report(0.8);
        const { signal } = search.controller;
        return engine.run('refineSubject', { ...request, roughMask }, { signal });
    }

    function startSearch({ id: itemId, source, pipeline, pixels, canWait }) {
        const request = { id: itemId, source, pipeline, pixels, canWait };
        const isBox = pipeline.bg.mode === 'box';
        const controller = new AbortController();
        const { signal } = controller;
        const search = {
            id: uniqueId('mask'),
            itemId,
            key: getMaskKey(pipeline),
            phase: isBox ? 'box' : 'queued',
            waiterCount: 0,
            controller,
            report: (fraction) => signal.aborted || onProgress?.(itemId, fraction),
        };
        searches.push(search);
        search.report(0);

        const work = isBox
            ? engine.run('cutBox', request, { signal, onProgress: search.report })
            : findSubjectMask(request, search);
        search.mask = rejectOnAbort(work, signal)
            .then((mask) => cache.add(itemId, pipeline, { ...mask, id: search.id }))
            .finally(() => endSearch(search));
        return search;
    }

    function endSearch(search) {
        search.controller.abort();
        pull(searches, search);
        const isLast = !searches.some(({ itemId }) => itemId === search.itemId);
        if (isLast) onProgress?.(search.itemId, null);
    }

    function cancelSearch(search) {
        if (search.phase === 'segmenting') segmenter.cancel();
        endSearch(search);
    }

    async function waitForMask(request, signal) {
        const maskKey = getMaskKey(request.pipeline);
        const search =
            searches.find(({ itemId, key }) => itemId === request.id && key === maskKey) ??
            startSearch(request);
        if (search.phase === 'queued' && !request.canWait) {
            segmenterQueue.setPriority(search.id, getPriority(request));
        }
        search.waiterCount++;
        try {
            return await rejectOnAbort(search.mask, signal);
        } finally {
            search.waiterCount--;
            // A started model run is finished even without waiters: the next job needs its mask.
            const isDisposable = search.phase === 'box' || search.phase === 'queued';
            if (search.waiterCount === 0 && isDisposable) endSearch(search);
        }
    }

    return {
        async run(name, request, options = {}) {
            const { id, pipeline, isInterim } = request;
            const runWith = (fields) => engine.run(name, { ...request, ...fields }, options);
            try {
                return await runWith({ subjectMask: pipeline && cache.find(id, pipeline) });
            } catch (error) {
                if (error.code !== 'subject.unavailable') throw error;
            }
            const subjectMask = isInterim
                ? cache.findLatest(id, pipeline)
                : (cache.find(id, pipeline) ?? (await waitForMask(request, options.signal)));
            if (subjectMask) return runWith({ subjectMask });
            return runWith({ pipeline: withChanges(pipeline, { 'bg.mode': 'off' }) });
        },

        cancel: (id) => searches.filter(({ itemId }) => itemId === id).forEach(cancelSearch),
    };
}
