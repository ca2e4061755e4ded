import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import partition from 'lodash/partition.js';
import pull from 'lodash/pull.js';
import remove from 'lodash/remove.js';

// Below 4, so that a one-byte mask leaves a bitmap's buffer to the next bitmap.
const MAX_OVERSIZE_RATIO = 3;

/**
 * Reuses ArrayBuffers. The first write to each page of a new buffer is a page fault, which makes
 * filling it several times slower than clearing and filling a used one.
 */
export default function createBufferPool() {
    const usedBuffers = [];
    let freeBuffers = [];

    function takeFreeBuffer(byteLength) {
        const [larger, smaller] = partition(freeBuffers, (free) => free.byteLength >= byteLength);
        const closest = minBy(larger, 'byteLength');
        const fits = closest?.byteLength <= MAX_OVERSIZE_RATIO * byteLength;
        // A new buffer replaces one that is too small, so the pool does not grow.
        pull(freeBuffers, fits ? closest : maxBy(smaller, 'byteLength'));
        return fits ? closest : null;
    }

    return {
        /** A buffer of at least `byteLength`, whose first bytes are 0 unless it `isOverwritten`. */
        allocate(byteLength, { isOverwritten } = {}) {
            const reused = takeFreeBuffer(byteLength);
            if (reused && !isOverwritten) new Uint8Array(reused, 0, byteLength).fill(0);
            const buffer = reused ?? new ArrayBuffer(byteLength);
            usedBuffers.push(buffer);
            return buffer;
        },

        /** Frees every buffer but `keptBuffers`. The others must not be used afterwards. */
        releaseAll(keptBuffers = []) {
            freeBuffers.push(...remove(usedBuffers, (buffer) => !keptBuffers.includes(buffer)));
        },

        dropFreeBuffers() {
            freeBuffers = [];
        },
    };
}
