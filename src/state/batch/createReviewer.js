import doubtOf from './doubtOf.js';

const MAX_THUMBNAILS = 240;

/**
 * The store of reviews that the queue list and the batch grid share. A review is
 * `{ pipeline, size, doubt, uri }` or `{ pipeline, error }`, and is valid for that pipeline only.
 * Beyond MAX_THUMBNAILS, the least recently visible reviews lose their thumbnail `uri`.
 */
export default function createReviewer({ getItems, render, dismiss, concurrency }) {
    const reviews = new Map();
    // In eviction order.
    const thumbnailIds = new Set();
    const controllers = new Map();
    const listeners = new Set();
    let visibleIds = new Set();
    let scope = 'visible';

    const notifyListeners = () => listeners.forEach((listener) => listener());
    const isStale = ({ id, pipeline }) => reviews.get(id)?.pipeline !== pipeline;
    const lacksThumbnail = ({ id }) => !thumbnailIds.has(id) && !reviews.get(id)?.error;
    const isInScope = (id) => scope === 'all' || (scope === 'visible' && visibleIds.has(id));

    function canStart({ id, source, status, gesture }) {
        // In the Editor, an item with a `gesture` changes on every frame.
        if (gesture && scope === 'visible') return false;
        return isInScope(id) && Boolean(source) && status !== 'failed' && !controllers.has(id);
    }

    function evictThumbnail(id) {
        if (!thumbnailIds.delete(id)) return;
        const { uri, ...review } = reviews.get(id);
        reviews.set(id, review);
        dismiss(uri);
    }

    function removeReview(id) {
        controllers.get(id)?.abort();
        evictThumbnail(id);
        reviews.delete(id);
    }

    function storeReview({ id, pipeline }, { uri, width, height, facts, error }) {
        evictThumbnail(id);
        const result = error ? { error } : { uri, size: { width, height }, doubt: doubtOf(facts) };
        reviews.set(id, { pipeline, ...result });
        if (uri) thumbnailIds.add(id);
        if (thumbnailIds.size > MAX_THUMBNAILS) {
            evictThumbnail([id, ...thumbnailIds].find((other) => !visibleIds.has(other)));
        }
        notifyListeners();
    }

    async function reviewItem(item) {
        const controller = new AbortController();
        controllers.set(item.id, controller);
        const frame = await render(item, controller.signal).catch((error) => ({ error }));
        controllers.delete(item.id);
        if (!controller.signal.aborted) storeReview(item, frame);
        else if (frame.uri) dismiss(frame.uri);
        startJobs();
    }

    function findNextItem() {
        const candidates = getItems().filter(canStart);
        const isUrgent = (item) =>
            visibleIds.has(item.id) && (isStale(item) || lacksThumbnail(item));
        return candidates.find(isUrgent) ?? candidates.find(isStale);
    }

    function startJobs() {
        while (controllers.size < concurrency) {
            const item = findNextItem();
            if (!item) return;
            reviewItem(item);
        }
    }

    /** Brings reviews and running jobs in line with the queue and the scope. */
    function refresh() {
        const queuedIds = new Set(getItems().map(({ id }) => id));
        for (const id of [...reviews.keys(), ...controllers.keys()]) {
            if (!queuedIds.has(id)) removeReview(id);
            else if (!isInScope(id)) controllers.get(id)?.abort();
        }
        startJobs();
    }

    return {
        refresh,
        removeReview,
        getReviews: () => reviews,

        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },

        /** Which items are reviewed: the 'visible' ones, 'all' (visible first) or 'none'. */
        setScope(nextScope) {
            scope = nextScope;
            refresh();
        },

        setVisibleIds(ids) {
            visibleIds = new Set(ids);
            for (const id of ids) {
                if (thumbnailIds.delete(id)) thumbnailIds.add(id);
            }
            refresh();
        },

        /** Uses an export's result as the review of an item that has no valid one. */
        addExportResult(item, result) {
            if (isStale(item)) storeReview(item, result);
        },

        clear() {
            [...reviews.keys(), ...controllers.keys()].forEach(removeReview);
            notifyListeners();
        },
    };
}
