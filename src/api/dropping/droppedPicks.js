import chunk from 'lodash/chunk.js';
import compact from 'lodash/compact.js';
import partition from 'lodash/partition.js';
import { formatOfName } from '../../engine/formats/fileNames.js';
import recognizeFormat, { SIGNATURE_BYTES } from '../../engine/formats/recognizeFormat.js';
import inNaturalOrder from '../../utilities/inNaturalOrder.js';
import { pickOfFile } from '../files.web.js';
import readBytes from '../readBytes';

const PRESET_NAME = /\.json$/i;
const BATCH_SIZE = 100;

// A candidate is `{ name, load() }`. Listing names is fast, while `load` accesses the disk. It
// resolves to a pick, or to null for a file that is skipped.
const createSkippedCandidate = ({ name }) => ({ name, load: async () => null });

const hasImageExtension = (name) => ![undefined, 'pdf'].includes(formatOfName(name));

// Only Chromium has handles, and it refuses one for a name that it considers unsafe.
const tryGetHandle = (request) => request?.catch(() => undefined);

/** Lists entries, not handles: a directory handle silently omits the names that it refuses. */
async function listEntries(directoryEntry) {
    const reader = directoryEntry.createReader();
    const readBatch = () => new Promise((resolve, reject) => reader.readEntries(resolve, reject));
    const entries = [];
    for (let batch = await readBatch(); batch.length > 0; batch = await readBatch()) {
        entries.push(...batch);
    }
    return entries;
}

/** A file with an image extension is queued whatever its content, so that its error is shown. */
async function loadIfImage(entry, parentHandle) {
    const handle = await tryGetHandle(parentHandle?.getFileHandle(entry.name));
    const file = handle
        ? await handle.getFile()
        : await new Promise((resolve, reject) => entry.file(resolve, reject));
    const isImage =
        hasImageExtension(file.name) || recognizeFormat(await readBytes(file, SIGNATURE_BYTES));
    return isImage ? { ...pickOfFile(file), handle, isOnDisk: true } : null;
}

async function listDirectoryCandidates(directoryEntry, directoryHandle) {
    const listCandidates = async (entry) => {
        const { name } = entry;
        if (name.startsWith('.')) return createSkippedCandidate(entry);
        if (entry.isFile) return { name, load: () => loadIfImage(entry, directoryHandle) };
        const handle = await tryGetHandle(directoryHandle?.getDirectoryHandle(name));
        return listDirectoryCandidates(entry, handle).catch(() => createSkippedCandidate(entry));
    };
    const entries = await listEntries(directoryEntry);
    return (await Promise.all(entries.map(listCandidates))).flat();
}

async function listItemCandidates(item, index) {
    // A DataTransferItem is readable only until the drop handler returns.
    const file = item.getAsFile();
    // webkitGetAsEntry blocks on the disk, so a large drop is judged by its extensions.
    const mayBeDirectory = index < BATCH_SIZE || !hasImageExtension(file.name);
    const entry = mayBeDirectory ? item.webkitGetAsEntry() : null;
    const handlePromise = tryGetHandle(item.getAsFileSystemHandle?.());
    if (entry?.isDirectory) return listDirectoryCandidates(entry, await handlePromise);
    return {
        name: file.name,
        load: async () => ({ ...pickOfFile(file), handle: await handlePromise }),
    };
}

/** Loads in batches, since thousands of pending requests would delay reading the first image. */
async function loadCandidates(candidates) {
    const picks = [];
    for (const batch of chunk(candidates, BATCH_SIZE)) {
        const loaded = await Promise.all(batch.map(({ load }) => load().catch(() => null)));
        picks.push(...compact(loaded));
    }
    return { picks, skipped: candidates.length - picks.length };
}

/**
 * The files of a drop, with the images in its directories, as `{ picks, skipped }`. So that the
 * first image need not wait for thousands, `rest` promises the same for those that sort later.
 */
export default async function droppedPicks({ items }) {
    const fileItems = [...items].filter(({ kind }) => kind === 'file');
    const candidates = inNaturalOrder(
        (await Promise.all(fileItems.map(listItemCandidates))).flat(),
    );
    const [presets, others] = partition(candidates, ({ name }) => PRESET_NAME.test(name));
    const firstBatch = await loadCandidates([...presets, ...others.slice(0, BATCH_SIZE)]);
    return { ...firstBatch, rest: loadCandidates(others.slice(BATCH_SIZE)) };
}
