import doubtOf from './doubtOf.js';

const MOST_PICTURES = 240;

/**
 * Renders every item small to find the doubtful ones, starting with those whose tiles are shown.
 * `onChange` gets a Map from ids to reviews: `{ pipeline, size, doubt, uri }` or
 * `{ pipeline, error }`. However long the queue, only so many reviews keep their picture.
 */
export default function createReviewer({ render, dismiss, atOnce, onChange }) {
    const reviews = new Map();
    const withPicture = new Set();
    const shown = new Map();
    const running = new Map();
    let items = [];

    const isFresh = ({ id, pipeline }) => reviews.get(id)?.pipeline === pipeline;
    const lacksPicture = ({ id }) => !withPicture.has(id) && !reviews.get(id)?.error;
    const canStart = ({ id, source, status }) => source && status !== 'failed' && !running.has(id);

    function dropPicture(id) {
        if (!withPicture.delete(id)) return;
        const { uri, ...rest } = reviews.get(id);
        reviews.set(id, rest);
        dismiss(uri);
    }

    function record({ id, pipeline }, { uri, width, height, facts, error }) {
        dropPicture(id);
        const found = error ? { error } : { uri, size: { width, height }, doubt: doubtOf(facts) };
        reviews.set(id, { pipeline, ...found });
        if (uri) withPicture.add(id);
        if (withPicture.size > MOST_PICTURES) {
            dropPicture([id, ...withPicture].find((other) => !shown.get(other)));
        }
        onChange(reviews);
    }

    async function review(item) {
        const controller = new AbortController();
        running.set(item.id, controller);
        const frame = await render(item, controller.signal).catch((error) => ({ error }));
        running.delete(item.id);
        if (!controller.signal.aborted) record(item, frame);
        else if (frame.uri) dismiss(frame.uri);
        advance();
    }

    function advance() {
        while (running.size < atOnce) {
            const open = items.filter(canStart);
            const item =
                open.find((one) => shown.get(one.id) && (!isFresh(one) || lacksPicture(one))) ??
                open.find((one) => !isFresh(one));
            if (!item) return;
            review(item);
        }
    }

    function pause() {
        items = [];
        running.forEach((controller) => controller.abort());
    }

    return {
        /** Works through these items, until `pause()`. */
        follow(queueItems) {
            items = queueItems;
            advance();
        },
        pause,

        /** Counts a tile of an item as shown, until the function that it gives is called. */
        show(id) {
            const count = (change) => shown.set(id, (shown.get(id) ?? 0) + change);
            count(1);
            advance();
            return () => void count(-1);
        },

        /** Takes a saved file's facts as the review of an item that has had none. */
        learn: (item, result) => isFresh(item) || record(item, result),

        forget(id) {
            dropPicture(id);
            reviews.delete(id);
        },

        stop() {
            pause();
            withPicture.forEach(dropPicture);
        },
    };
}
