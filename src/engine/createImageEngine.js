import PQueue from 'p-queue';
import { isBitmap } from './bitmap.js';
import createPacer from './createPacer.js';
import createStageCache from './createStageCache.js';
import * as JOBS from './jobs/index.js';

/**
 * The ImageEngine: `run(name, request, { signal, onProgress })` does one of the jobs in jobs/.
 * Between `open(id)` and `close(id)`, an item's stage results are kept for its next job.
 */
export default function createImageEngine({ raster, readBytes, pause, limits }) {
    const turns = new PQueue({ concurrency: 1 });
    const cache = createStageCache(limits.cacheBytes);
    const openIds = new Set();
    const heldByRaster = new Set();

    // Stages never release a picture: whatever the cache does not hold goes when the job ends.
    const tracked =
        (make) =>
        async (...input) => {
            const picture = await make(...input);
            if (!isBitmap(picture)) heldByRaster.add(picture);
            return picture;
        };
    const trackedRaster = { ...raster, decode: tracked(raster.decode), draw: tracked(raster.draw) };

    function sweep() {
        cache.prune(openIds);
        const kept = new Set([...cache.pictures()].map((picture) => picture?.handle));
        for (const picture of heldByRaster) {
            if (kept.has(picture.handle)) continue;
            heldByRaster.delete(picture);
            raster.release(picture);
        }
    }

    function createJob(request, { signal, onProgress }) {
        const recall = (step, inputs) => cache.find(request.id, step, JSON.stringify(inputs));
        return {
            ...createPacer(pause, signal),
            request,
            signal,
            limits,
            readBytes,
            raster: trackedRaster,
            report: (fraction) => onProgress?.(fraction),
            recall,

            async remember(step, inputs, compute) {
                const known = recall(step, inputs);
                if (known !== undefined) return known;
                const value = await compute();
                cache.add(request.id, step, JSON.stringify(inputs), value);
                return value;
            },

            /** A picture's bytes, for reading only. */
            pixelsOf: async (picture) => (isBitmap(picture) ? picture : raster.read(picture)),

            /** A picture's bytes, which the caller may change. */
            async copyOf(picture) {
                const { width, height } = picture;
                const data = picture.data?.slice() ?? (await raster.read(picture)).data;
                return { width, height, data };
            },
        };
    }

    return {
        run(name, request, options = {}) {
            const work = async () => {
                try {
                    const job = createJob(request, options);
                    await job.breathe();
                    return await JOBS[name](request, job);
                } finally {
                    sweep();
                }
            };
            return turns.add(work, { priority: request.canWait ? 0 : 1 });
        },
        open(id) {
            openIds.add(id);
        },
        close(id) {
            openIds.delete(id);
            return turns.add(sweep, { priority: 1 });
        },
        dismiss: raster.dismiss,
    };
}
