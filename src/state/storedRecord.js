import attempt from 'lodash/attempt.js';
import isError from 'lodash/isError.js';
import PQueue from 'p-queue';

/**
 * A JSON record under one storage key. `read(record)` gives the app's value or throws, and
 * `write(value)` gives the fields to store. Text that could not be read travels on in the record's
 * `unreadable` list, so that no write destroys it.
 */
export default function storedRecord(storage, { key, version, empty, read, write }) {
    const turns = new PQueue({ concurrency: 1 });

    function parse(text) {
        const record = JSON.parse(text);
        if (record.version !== version) throw new Error(`${key} has version ${record.version}`);
        return { value: read(record), unreadable: record.unreadable };
    }

    return {
        /** Rejects where the storage fails or holds something else. */
        async load() {
            const text = await storage.getItem(key);
            return text === null ? empty : parse(text).value;
        },

        /** Changes what is stored now, which another window may have written since. */
        update: (change) =>
            turns.add(async () => {
                const text = await storage.getItem(key);
                const found = text === null ? { value: empty } : attempt(parse, text);
                const { value, unreadable } = isError(found)
                    ? { value: empty, unreadable: [text] }
                    : found;
                const changed = change(value);
                await storage.setItem(
                    key,
                    JSON.stringify({ version, ...write(changed), unreadable }),
                );
                return changed;
            }),
    };
}
