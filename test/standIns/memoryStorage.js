/** AsyncStorage's calls over a Map. Set `failing` to 'getItem' or 'setItem' to have that reject. */
export default function createMemoryStorage(entries = {}) {
    const values = new Map(Object.entries(entries));
    const call =
        (name, work) =>
        async (...input) => {
            if (storage.failing === name) throw new Error(`${name} failed`);
            return work(...input);
        };
    const storage = {
        failing: null,
        getItem: call('getItem', (key) => values.get(key) ?? null),
        setItem: call('setItem', (key, value) => void values.set(key, value)),
        removeItem: call('removeItem', (key) => void values.delete(key)),
    };
    return storage;
}
