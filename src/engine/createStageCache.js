import sumBy from 'lodash/sumBy.js';

// Two, so that the result and a tool's view of it, or an edit and its undo, are both at hand.
const VERSIONS_KEPT = 2;

const pictureOf = ({ value }) => value?.picture ?? value;

const bytesOf = (picture) =>
    picture?.handle ? picture.width * picture.height * 4 : (picture?.data?.byteLength ?? 0);

/**
 * Results by item, step and inputs; the least recently used go first. A value's weight is its
 * own pixels, or those of its `picture`.
 */
export default function createStageCache(budgetBytes) {
    let entries = [];
    let round = 0;

    const pictures = () => new Set(entries.map(pictureOf));

    function find(itemId, step, key) {
        const entry = entries.find((e) => e.itemId === itemId && e.step === step && e.key === key);
        if (entry) entry.round = round;
        return entry?.value;
    }

    function add(itemId, step, key, value) {
        entries.push({ itemId, step, key, value, round });
    }

    /** Ends a job. What the job itself used stays, even over budget: the next will need it too. */
    function prune(openIds) {
        const versions = new Map();
        entries = entries
            .sort((a, b) => b.round - a.round)
            .filter(({ itemId, step }) => {
                const slot = `${itemId} ${step}`;
                versions.set(slot, (versions.get(slot) ?? 0) + 1);
                return openIds.has(itemId) && versions.get(slot) <= VERSIONS_KEPT;
            });
        while (entries.at(-1)?.round < round && sumBy([...pictures()], bytesOf) > budgetBytes) {
            entries.pop();
        }
        round++;
    }

    /** Makes the next job count as part of the previous one, whose results then stay. */
    function resumePreviousRound() {
        round--;
    }

    return { find, add, prune, pictures, resumePreviousRound };
}
