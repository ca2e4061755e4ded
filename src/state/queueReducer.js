import { DEFAULT_PIPELINE, withChanges } from '../engine/pipeline.js';
import { edited, NO_HISTORY, stepped } from './history.js';

export const MOST_ITEMS = 5000;

export const EMPTY_QUEUE = { items: [], currentId: null };

/** An item for a pick: `{ name, source, sourceKind }` and whatever else its picker knows. */
export const createItem = (id, pick) => ({
    id,
    status: 'pending',
    progress: 0,
    error: null,
    file: null,
    pipeline: DEFAULT_PIPELINE,
    ...NO_HISTORY,
    ...pick,
});

export const itemById = ({ items }, id) => items.find((item) => item.id === id);
export const currentItem = (queue) => itemById(queue, queue.currentId);
export const currentIndex = ({ items, currentId }) => items.findIndex(({ id }) => id === currentId);
export const savedCount = ({ items }) => items.filter(({ status }) => status === 'saved').length;
export const awaitsSave = ({ status }) => !['saved', 'failed', 'split'].includes(status);
export const canBeSaved = ({ status }) => ['ready', 'saved', 'split'].includes(status);

/** The first item from an index on, and then from the top, that is still to be saved. */
const nextToSave = (items, index) => items.slice(index).find(awaitsSave) ?? items.find(awaitsSave);

const mapItems = (queue, change) => ({ ...queue, items: queue.items.map(change) });

const mapItem = (queue, id, change) =>
    mapItems(queue, (item) => (item.id === id ? change(item) : item));

const isMirrored = ({ transform }) => transform.flipH !== transform.flipV;

/** A preset's flip carries no angle, so the item's own straightening is mirrored with it. */
function applyChanges({ pipeline }, changes) {
    const changed = withChanges(pipeline, changes);
    if (isMirrored(changed) === isMirrored(pipeline)) return changed;
    return withChanges(pipeline, { 'transform.angle': 0 - pipeline.transform.angle, ...changes });
}

function movedOnFrom(queue, id) {
    if (id !== queue.currentId) return queue;
    return { ...queue, currentId: nextToSave(queue.items, currentIndex(queue))?.id ?? id };
}

function travel(queue, toward, id = queue.currentId) {
    const step = itemById(queue, id)?.[toward].at(-1);
    if (!step) return queue;
    const goesAlong = (item) => step.group && item[toward].at(-1)?.group === step.group;
    return mapItems(queue, (item) =>
        item.id === id || goesAlong(item) ? stepped(item, toward) : item,
    );
}

const update = (queue, { id, fields }) => mapItem(queue, id, (item) => ({ ...item, ...fields }));

function savedAll(queue, { ids }) {
    const saved = new Set(ids);
    const marked = mapItems(queue, (item) =>
        saved.has(item.id) ? { ...item, status: 'saved' } : item,
    );
    return saved.has(queue.currentId) ? movedOnFrom(marked, queue.currentId) : marked;
}

const ACTIONS = {
    /** New items take over only where `select` asks for it or no work is under way. */
    add(queue, { items, at = queue.items.length, select }) {
        if (items.length === 0) return queue;
        const current = currentItem(queue);
        const stays = !select && current && awaitsSave(current);
        return {
            items: [...queue.items.slice(0, at), ...items, ...queue.items.slice(at)],
            currentId: stays ? current.id : (items.find(awaitsSave) ?? items[0]).id,
        };
    },

    remove(queue, { id }) {
        const items = queue.items.filter((item) => item.id !== id);
        if (id !== queue.currentId) return { ...queue, items };
        const index = currentIndex(queue);
        const next = nextToSave(items, index) ?? items[index] ?? items.at(-1);
        return { items, currentId: next?.id ?? null };
    },

    clear: () => EMPTY_QUEUE,
    select: (queue, { id }) => (itemById(queue, id) ? { ...queue, currentId: id } : queue),
    update,

    failed: (queue, { id, error }) =>
        movedOnFrom(update(queue, { id, fields: { status: 'failed', error } }), id),

    saved: (queue, { id }) => savedAll(queue, { ids: [id] }),
    savedAll,

    edit: (queue, { id = queue.currentId, changes, gesture }) =>
        mapItem(queue, id, (item) => edited(item, applyChanges(item, changes), { gesture })),

    editAll: (queue, { changes, group }) =>
        mapItems(queue, (item) => {
            // A sheet that has been split stays out of the batch.
            if (item.status === 'split' && item.id !== queue.currentId) return item;
            const pipeline = applyChanges(item, changes);
            // The open item takes the step even if it is unchanged: Undo is pressed there.
            return edited(item, item.id === queue.currentId ? { ...pipeline } : pipeline, {
                group,
            });
        }),

    editItems(queue, { ids, changes, group }) {
        const editedIds = new Set(ids);
        return mapItems(queue, (item) =>
            editedIds.has(item.id) ? edited(item, applyChanges(item, changes), { group }) : item,
        );
    },

    endGesture: (queue) =>
        mapItems(queue, (item) => (item.gesture ? { ...item, gesture: null } : item)),
    undo: (queue, { id }) => travel(queue, 'past', id),
    redo: (queue, { id }) => travel(queue, 'future', id),
};

export default function queueReducer(queue, action) {
    return ACTIONS[action.type](queue, action);
}
