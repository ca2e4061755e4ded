import compact from 'lodash/compact.js';
import partition from 'lodash/partition.js';
import recognizeFormat, { SIGNATURE_BYTES } from '../../engine/formats/recognizeFormat.js';
import inNaturalOrder from '../../utilities/inNaturalOrder.js';
import { pickOfFile } from '../files.web.js';
import readBytes from '../readBytes';
import handleOfItem from './handleOfItem.js';

const PICTURE_NAME = /\.(png|jpe?g|tiff?|hei[cf]|hif|webp|gif|bmp|avif|svg)$/i;
const PRESET_NAME = /\.json$/i;
const FIRST_TO_ARRIVE = 100;

// A find is `{ name, take() }`. Names come quickly, while taking one, which gives its pick or null
// where it is skipped, is a trip to the disk.
const skippedFind = ({ name }) => ({ name, take: async () => null });

const takeAll = async (finds) =>
    (await Promise.all(finds.map(({ take }) => take().catch(() => null)))).flat();

const pickOf = (file, handle) => ({
    ...pickOfFile(file),
    handle: handle?.isReadOnly ? null : handle,
});

/** A file that is named like a picture joins the queue even if it is none, and says why there. */
async function pickIfPicture(handle) {
    const file = await handle.getFile();
    const isPicture =
        PICTURE_NAME.test(file.name) || recognizeFormat(await readBytes(file, SIGNATURE_BYTES));
    return isPicture ? pickOf(file, handle) : null;
}

async function findsIn(folder) {
    const finds = [];
    for await (const handle of folder.values()) {
        const { name, kind } = handle;
        if (name.startsWith('.')) finds.push(skippedFind(handle));
        else if (kind === 'file') finds.push({ name, take: () => pickIfPicture(handle) });
        else finds.push(findsIn(handle).catch(() => skippedFind(handle)));
    }
    return (await Promise.all(finds)).flat();
}

async function findsOfItem(item) {
    const [file, promisedHandle] = [item.getAsFile(), handleOfItem(item)];
    const isFolder = async () => (await promisedHandle)?.kind === 'directory';
    const contents = async () => findsIn(await promisedHandle);
    if (!PICTURE_NAME.test(file.name) && (await isFolder())) return contents();

    const take = async () =>
        (await isFolder()) ? takeAll(await contents()) : pickOf(file, await promisedHandle);
    return { name: file.name, take };
}

async function arrivalOf(finds) {
    const taken = await takeAll(finds);
    const picks = compact(taken);
    return { picks, skipped: taken.length - picks.length };
}

/**
 * The files of a drop, with the pictures in its folders, as `{ picks, skipped }`. So that the first
 * picture need not wait for thousands, `rest` promises the same for those that come later by name.
 */
export default async function droppedPicks({ items }) {
    const files = [...items].filter(({ kind }) => kind === 'file');
    const finds = inNaturalOrder((await Promise.all(files.map(findsOfItem))).flat());
    const [presets, others] = partition(finds, ({ name }) => PRESET_NAME.test(name));
    const first = await arrivalOf([...presets, ...others.slice(0, FIRST_TO_ARRIVE)]);
    return { ...first, rest: arrivalOf(others.slice(FIRST_TO_ARRIVE)) };
}
