/** Makes an entry of the older folder API, the only one in Firefox and Safari, read like a handle. */
const readOnlyHandleOf = (entry) => ({
    name: entry.name,
    kind: entry.isDirectory ? 'directory' : 'file',
    isReadOnly: true,
    getFile: () => new Promise((...answers) => entry.file(...answers)),
    async *values() {
        const reader = entry.createReader();
        const readSome = () => new Promise((...answers) => reader.readEntries(...answers));
        for (let some = await readSome(); some.length > 0; some = await readSome()) {
            yield* some.map(readOnlyHandleOf);
        }
    },
});

/**
 * The handle of a dropped file or folder, or null where it is not on a disk. An item answers only
 * while its drop event is being handled.
 */
export default async function handleOfItem(item) {
    if (item.getAsFileSystemHandle) return item.getAsFileSystemHandle().catch(() => null);
    const entry = item.webkitGetAsEntry();
    return entry && readOnlyHandleOf(entry);
}
