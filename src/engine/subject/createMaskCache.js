import findLast from 'lodash/findLast.js';
import pull from 'lodash/pull.js';
import sumBy from 'lodash/sumBy.js';

// Masks are compressed to some tens of kilobytes, so this holds those of a large batch.
const MAX_BYTES = 64 * 2 ** 20;

/** Serializes every setting of `pipeline` that the item's mask depends on. */
export const getMaskKey = ({ bg }) =>
    bg.mode === 'box' ? JSON.stringify([bg.box, bg.protectMask, bg.keepEnclosed]) : bg.mode;

/** Creates a least-recently-used cache of subject masks, by item and pipeline. */
export default function createMaskCache() {
    const entries = [];

    function findMask(fields) {
        const entry = findLast(entries, fields);
        if (entry) pull(entries, entry).push(entry);
        return entry?.mask;
    }

    return {
        find: (itemId, pipeline) => findMask({ itemId, key: getMaskKey(pipeline) }),

        /** Returns the item's last used mask of the same mode, whatever its box and strokes. */
        findLatest: (itemId, { bg }) => findMask({ itemId, mode: bg.mode }),

        add(itemId, pipeline, mask) {
            entries.push({ itemId, key: getMaskKey(pipeline), mode: pipeline.bg.mode, mask });
            while (sumBy(entries, 'mask.compressed.length') > MAX_BYTES) entries.shift();
            return mask;
        },
    };
}
