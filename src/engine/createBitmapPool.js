import debounce from 'lodash/debounce.js';
import minBy from 'lodash/minBy.js';
import pull from 'lodash/pull.js';
import remove from 'lodash/remove.js';

const IDLE_TIMEOUT_MS = 500;

/**
 * Reuses pixel buffers. The first write to each page of a new buffer is a page fault, which makes
 * filling it several times slower than clearing and filling a used one.
 */
export default function createBitmapPool() {
    const usedBuffers = [];
    let freeBuffers = [];
    const dropFreeBuffers = debounce(() => (freeBuffers = []), IDLE_TIMEOUT_MS);

    function allocate(byteLength) {
        const largeEnough = freeBuffers.filter((buffer) => buffer.byteLength >= byteLength);
        const buffer = minBy(largeEnough, 'byteLength');
        if (buffer) {
            pull(freeBuffers, buffer);
            return new Uint8ClampedArray(buffer, 0, byteLength).fill(0);
        }
        // The new buffer replaces one that is too small, so the pool does not grow.
        freeBuffers.pop();
        return new Uint8ClampedArray(byteLength);
    }

    return {
        /** A transparent bitmap. Its `data` may cover only the start of its buffer. */
        createBitmap(width, height) {
            const data = allocate(width * height * 4);
            usedBuffers.push(data.buffer);
            return { width, height, data };
        },

        /** Frees every bitmap but `keptPictures`. The others must not be used afterwards. */
        releaseAll(keptPictures = []) {
            const keptBuffers = keptPictures.map(({ data }) => data?.buffer);
            freeBuffers.push(...remove(usedBuffers, (buffer) => !keptBuffers.includes(buffer)));
        },

        /** Drops the free buffers after IDLE_TIMEOUT_MS, unless `cancelDrop` is called first. */
        scheduleDrop: dropFreeBuffers,
        cancelDrop: dropFreeBuffers.cancel,
    };
}
