import KisscutError from '../../KisscutError.js';
import { bytesAt, hasText, viewOf } from './binary.js';

const BIG_TIFF = 43;

const simple = (size, getter) => ({ size, read: (view, at, little) => view[getter](at, little) });
const ratio = (getter) => ({
    size: 8,
    read: (view, at, little) => view[getter](at, little) / view[getter](at + 4, little),
});
const BYTE = simple(1, 'getUint8');
const SHORT = simple(2, 'getUint16');
const LONG = simple(4, 'getUint32');
const LONG8 = {
    size: 8,
    read: (view, at, little) =>
        view.getUint32(at + (little ? 4 : 0), little) * 2 ** 32 +
        view.getUint32(at + (little ? 0 : 4), little),
};
const TYPES = {
    1: BYTE,
    2: BYTE,
    3: SHORT,
    4: LONG,
    5: ratio('getUint32'),
    6: simple(1, 'getInt8'),
    7: BYTE,
    8: simple(2, 'getInt16'),
    9: simple(4, 'getInt32'),
    10: ratio('getInt32'),
    11: simple(4, 'getFloat32'),
    12: simple(8, 'getFloat64'),
    13: LONG,
    16: LONG8,
    18: LONG8,
};

function layoutOf(bytes) {
    const littleEndian = hasText(bytes, 'II');
    const read = ({ size, read }, at) => read(viewOf(bytesAt(bytes, at, size)), 0, littleEndian);
    const isBig = read(SHORT, 2) === BIG_TIFF;
    return { littleEndian, read, offset: isBig ? LONG8 : LONG, entryCount: isBig ? LONG8 : SHORT };
}

/**
 * The directory at an offset of a TIFF file or an EXIF block. `entries` maps each tag to
 * `{ tag, type, count, start, end }`, the span being that of its value in `bytes`.
 */
export function tiffDirectoryAt(bytes, start) {
    const { littleEndian, read, offset, entryCount } = layoutOf(bytes);
    const entrySize = 4 + 2 * offset.size;
    const first = start + entryCount.size;
    const end = first + bytesAt(bytes, first, read(entryCount, start) * entrySize).length;

    const entries = new Map();
    for (let at = first; at < end; at += entrySize) {
        const [tag, type, count] = [read(SHORT, at), read(SHORT, at + 2), read(offset, at + 4)];
        if (!TYPES[type]) continue;
        const length = count * TYPES[type].size;
        const field = at + 4 + offset.size;
        const valueAt = length > offset.size ? read(offset, field) : field;
        entries.set(tag, { tag, type, count, start: valueAt, end: valueAt + length });
    }

    function data(tag) {
        const entry = entries.get(tag);
        return entry && bytesAt(bytes, entry.start, entry.end - entry.start);
    }

    function numbers(tag, most = Infinity) {
        if (!entries.has(tag)) return [];
        const { type, count } = entries.get(tag);
        const view = viewOf(data(tag));
        return Array.from({ length: Math.min(count, most) }, (_, index) =>
            TYPES[type].read(view, index * TYPES[type].size, littleEndian),
        );
    }

    const next = end + offset.size <= bytes.length ? read(offset, end) : 0;
    const number = (tag) => numbers(tag, 1)[0];
    return { start, end, next, littleEndian, entries, data, numbers, number };
}

/** The chain of directories: a TIFF's pages, or an EXIF block's picture and then its thumbnail. */
export default function* tiffDirectories(bytes) {
    const { read, offset } = layoutOf(bytes);
    const seen = new Set([0]);
    let room = bytes.length;
    for (let start = read(offset, offset.size); !seen.has(start);) {
        seen.add(start);
        const directory = tiffDirectoryAt(bytes, start);
        // Directories that overlap could make a small file take minutes.
        room -= directory.end - start;
        if (room < 0) throw new KisscutError('open.damaged');
        yield directory;
        start = directory.next;
    }
}
