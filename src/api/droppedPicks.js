import compact from 'lodash/compact.js';
import recognizeFormat, { SIGNATURE_BYTES } from '../engine/formats/recognizeFormat.js';
import { pickOfFile } from './files.web.js';
import readBytes from './readBytes';

const PICTURE_NAME = /\.(png|jpe?g|tiff?|hei[cf]|hif|webp|gif|bmp|avif|svg)$/i;

/** A file that is named like a picture joins the queue even if it is none, and says why there. */
async function isPicture(file) {
    if (PICTURE_NAME.test(file.name)) return true;
    return recognizeFormat(await readBytes(file, SIGNATURE_BYTES)) !== undefined;
}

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

const pickOf = (file, handle) => ({
    ...pickOfFile(file),
    handle: handle?.isReadOnly ? null : handle,
});

/** For each file at or under a handle, its pick, or null where it is skipped. */
async function picksUnder(handle) {
    if (handle.kind === 'file') {
        const file = await handle.getFile();
        return [(await isPicture(file)) ? pickOf(file, handle) : null];
    }
    const found = [];
    for await (const inner of handle.values()) {
        found.push(inner.name.startsWith('.') ? null : picksUnder(inner).catch(() => null));
    }
    return (await Promise.all(found)).flat();
}

async function picksOfItem(item) {
    // An item answers only while its drop event is being handled.
    const file = item.getAsFile();
    const entry = item.getAsFileSystemHandle ? null : item.webkitGetAsEntry();
    const handle = entry
        ? readOnlyHandleOf(entry)
        : await item.getAsFileSystemHandle?.().catch(() => null);
    return handle?.kind === 'directory' ? picksUnder(handle) : pickOf(file, handle);
}

/** The files of a drop, with the pictures in its folders, and how many others were `skipped`. */
export default async function droppedPicks({ items }) {
    const files = [...items].filter(({ kind }) => kind === 'file');
    const found = (await Promise.all(files.map(picksOfItem))).flat();
    const picks = compact(found);
    return { picks, skipped: found.length - picks.length };
}
