import PQueue from 'p-queue';
import { createBitmap, isBitmap } from './bitmap.js';
import createBitmapPool from './createBitmapPool.js';
import createPacer from './createPacer.js';
import createStageCache from './createStageCache.js';
import * as JOBS from './jobs/index.js';

/**
 * The ImageEngine: `run(name, request, { signal, onProgress })` does one of the jobs in jobs/.
 * Between `open(id)` and `close(id)`, an item's stage results are kept for its next job.
 */
export default function createImageEngine({ raster, readBytes, pause, limits }) {
    const queue = new PQueue({ concurrency: 1 });
    const sharedCache = createStageCache(limits.cacheBytes);
    const pool = createBitmapPool();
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

    function releaseUncached(keptPictures = []) {
        const keptHandles = new Set(
            [...keptPictures, ...sharedCache.pictures()].map((one) => one?.handle),
        );
        for (const picture of heldByRaster) {
            if (keptHandles.has(picture.handle)) continue;
            heldByRaster.delete(picture);
            raster.release(picture);
        }
        pool.releaseAll(keptPictures);
    }

    function sweep() {
        sharedCache.prune(openIds);
        releaseUncached();
    }

    function createJob(request, { signal, onProgress }, isPooled) {
        // Pooled bitmaps are overwritten later, so they must never reach the shared cache.
        let cache = isPooled ? createStageCache() : sharedCache;
        const allocate = isPooled ? pool.createBitmap : createBitmap;
        const recall = (step, inputs) => cache.find(request.id, step, JSON.stringify(inputs));
        const pixelsOf = async (picture) =>
            isBitmap(picture) ? picture : raster.read(picture, allocate);
        return {
            ...createPacer(pause, signal),
            request,
            signal,
            limits,
            readBytes,
            raster: trackedRaster,
            report: (fraction) => onProgress?.(fraction),
            createBitmap: allocate,
            recall,

            async remember(step, inputs, compute) {
                const known = recall(step, inputs);
                if (known !== undefined) return known;
                const value = await compute();
                cache.add(request.id, step, JSON.stringify(inputs), value);
                return value;
            },

            /** Declares that the job holds no pictures but these, so the others may be freed. */
            retainOnly(...pictures) {
                if (!isPooled) return;
                cache = createStageCache();
                releaseUncached(pictures);
            },

            /** A picture's bytes, for reading only. */
            pixelsOf,

            /** A picture's bytes, which the caller may change. */
            async copyOf(picture) {
                const { width, height, data } = await pixelsOf(picture);
                if (!isBitmap(picture)) return { width, height, data };
                const copy = allocate(width, height);
                copy.data.set(data);
                return copy;
            },
        };
    }

    async function runJob(name, request, options) {
        // Nothing of such a job, which is what a batch consists of, outlives it but the file.
        const isPooled = name === 'exportPicture' && !openIds.has(request.id);
        if (isPooled) pool.cancelDrop();
        try {
            const job = createJob(request, options, isPooled);
            await job.breathe();
            return await JOBS[name](request, job);
        } finally {
            sweep();
            if (isPooled) pool.scheduleDrop();
        }
    }

    return {
        run: (name, request, options = {}) =>
            queue.add(() => runJob(name, request, options), { priority: request.canWait ? 0 : 1 }),
        open(id) {
            openIds.add(id);
        },
        close(id) {
            openIds.delete(id);
            return queue.add(sweep, { priority: 1 });
        },
        dismiss: raster.dismiss,
    };
}
