import debounce from 'lodash/debounce.js';
import PQueue from 'p-queue';
import { isBitmap, wrapPixels } from './bitmap.js';
import createAllocator from './createAllocator.js';
import createBufferPool from './createBufferPool.js';
import createPacer from './createPacer.js';
import createStageCache from './createStageCache.js';
import * as JOBS from './jobs/index.js';

// Cache entries that the items of a batch share, such as the decoded watermark, have this id.
const BATCH_ID = 'shared by the batch';
const BATCH_IDLE_TIMEOUT_MS = 500;

/**
 * The ImageEngine: `run(name, request, { signal, onProgress })` does one of the jobs in jobs/.
 * Between `open(id)` and `close(id)`, an item's stage results are kept for its next job.
 */
export default function createImageEngine({ raster, readBytes, pause, limits }) {
    const queue = new PQueue({ concurrency: 1 });
    const sharedCache = createStageCache(limits.cacheBytes);
    const pool = createBufferPool();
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
        pool.releaseAll(keptPictures.map(({ data }) => data?.buffer));
    }

    function sweep() {
        sharedCache.prune(openIds);
        releaseUncached();
    }

    const endBatch = debounce(() => {
        pool.dropFreeBuffers();
        close(BATCH_ID);
    }, BATCH_IDLE_TIMEOUT_MS);

    function close(id) {
        openIds.delete(id);
        return queue.add(sweep, { priority: 1 });
    }

    function createJob(request, options, isPooled) {
        const { signal, onProgress } = options;
        // Pooled bitmaps are overwritten later, so they must never reach the shared cache.
        let cache = isPooled ? createStageCache() : sharedCache;
        const allocator = isPooled ? createAllocator(pool.allocate) : createAllocator();
        const recall = (step, inputs) => cache.find(request.id, step, JSON.stringify(inputs));
        const pixelsOf = async (picture) =>
            isBitmap(picture) ? picture : raster.read(picture, allocator.createBitmap);
        return {
            ...createPacer(pause, signal),
            ...allocator,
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

            /** Whether later jobs may reuse this one's results. */
            isCached: !isPooled,

            /** A job for work that is the same for every item of a batch, and is done once. */
            getSharedJob: () =>
                createJob(isPooled ? { ...request, id: BATCH_ID } : request, options, false),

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
                return wrapPixels(
                    isBitmap(picture) ? allocator.copyArray(data) : data,
                    width,
                    height,
                );
            },
        };
    }

    async function runJob(name, request, options) {
        const isPooled = JOBS[name].canUsePool && !openIds.has(request.id);
        if (isPooled) {
            endBatch.cancel();
            openIds.add(BATCH_ID);
        }
        if (JOBS[name].keepsPreviousResults) sharedCache.resumePreviousRound();
        try {
            const job = createJob(request, options, isPooled);
            await job.breathe();
            return await JOBS[name](request, job);
        } finally {
            sweep();
            if (isPooled) endBatch();
        }
    }

    return {
        run: (name, request, options = {}) =>
            queue.add(() => runJob(name, request, options), { priority: request.canWait ? 0 : 1 }),
        open(id) {
            openIds.add(id);
        },
        close,
        dismiss: raster.dismiss,
    };
}
