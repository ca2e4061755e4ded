import remove from 'lodash/remove.js';
import sumBy from 'lodash/sumBy.js';
import uniqueId from 'lodash/uniqueId.js';
import PQueue from 'p-queue';
import KisscutError from '../KisscutError.js';
import { boxFrame } from './boxFrame.js';

const KEPT_BYTES = 48 * 2 ** 20;

/** All that an item's mask depends on. */
const keyOf = ({ bg, transform }) =>
    bg.mode === 'box' ? JSON.stringify([bg.box, bg.protectMask, boxFrame(transform)]) : bg.mode;

function unlessAborted(promise, signal) {
    return new Promise((resolve, reject) => {
        const giveUp = () => reject(new KisscutError('canceled'));
        if (signal?.aborted) giveUp();
        signal?.addEventListener('abort', giveUp);
        promise.then(resolve, reject).then(() => signal?.removeEventListener('abort', giveUp));
    });
}

/**
 * An engine's `run` that finds the mask of Subject or Box when a job turns out to need it, once
 * for an item, and hands it in as `subjectMask`. A request that `isInterim` never waits for one.
 * `onSearch(itemId, progress)` follows each search, and gets null at its end.
 */
export default function withSubjectMasks(engine, segmenter, onSearch) {
    const segmenterTurns = new PQueue({ concurrency: 1 });
    const searches = [];
    // The most recently used mask is last.
    const found = [];

    function keep(entry) {
        remove(found, { id: entry.id, key: entry.key });
        found.push(entry);
        while (sumBy(found, 'mask.data.length') > KEPT_BYTES) found.shift();
        return entry.mask;
    }

    function recall({ id, pipeline, isInterim }) {
        const own = found.filter((entry) => entry.id === id && entry.mode === pipeline?.bg.mode);
        if (own.length === 0) return undefined;
        const key = keyOf(pipeline);
        const entry = own.find((one) => one.key === key);
        if (entry) return keep(entry);
        return isInterim ? own.at(-1).mask : undefined;
    }

    async function askSegmenter(request, search) {
        const { signal } = search.controller;
        if (signal.aborted) throw new KisscutError('canceled');
        // From here on the work is worth finishing: the next job will ask for the same mask.
        search.isSegmenting = true;
        const { size } = await segmenter.prepare();
        search.report(0.2);
        const { photo, input } = await engine.run(
            'sampleSubject',
            { ...request, size },
            { signal },
        );
        search.report(0.4);
        const roughMask = await segmenter.segment(input);
        search.report(0.8);
        return engine.run('refineSubject', { ...request, photo, roughMask }, { signal });
    }

    function startSearch({ id, source, pipeline, pixels, canWait }) {
        const request = { id, source, pipeline, pixels };
        const controller = new AbortController();
        const { signal } = controller;
        const name = { id, key: keyOf(pipeline), mode: pipeline.bg.mode };
        const report = (progress) => signal.aborted || onSearch?.(id, progress);
        const search = { ...name, controller, report, waiting: 0 };

        report(0);
        const work =
            name.mode === 'box'
                ? engine.run('cutBox', { ...request, canWait }, { signal, onProgress: report })
                : segmenterTurns.add(() => askSegmenter(request, search), {
                      priority: canWait ? 0 : 1,
                  });
        search.mask = unlessAborted(work, signal)
            .then((mask) => keep({ ...name, mask: { ...mask, id: uniqueId('mask') } }))
            .finally(() => end(search));
        searches.push(search);
        return search;
    }

    function end(search) {
        search.controller.abort();
        remove(searches, (other) => other === search);
        if (!searches.some(({ id }) => id === search.id)) onSearch?.(search.id, null);
    }

    async function find(request, signal) {
        const key = keyOf(request.pipeline);
        const search =
            searches.find((one) => one.id === request.id && one.key === key) ??
            startSearch(request);
        search.waiting++;
        try {
            return await unlessAborted(search.mask, signal);
        } finally {
            if (--search.waiting === 0 && !search.isSegmenting) end(search);
        }
    }

    function cancel(search) {
        if (search.isSegmenting) segmenter.cancel();
        end(search);
    }

    return {
        async run(name, request, options = {}) {
            const runWith = (subjectMask) => engine.run(name, { ...request, subjectMask }, options);
            try {
                return await runWith(recall(request));
            } catch (error) {
                if (error.code !== 'subject.unavailable' || request.isInterim) throw error;
                return runWith(recall(request) ?? (await find(request, options.signal)));
            }
        },

        cancel: (itemId) => searches.filter(({ id }) => id === itemId).forEach(cancel),

        /** Drops what the Segmenter has found, for when its model changes. */
        forget: () => remove(found, { mode: 'subject' }),
    };
}
