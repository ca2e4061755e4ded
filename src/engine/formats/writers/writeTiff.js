import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { joinBytes } from '../containers/binary.js';
import { bigEndian, littleEndian, textBytes } from './fields.js';

export const [BYTE, ASCII, SHORT, LONG, RATIONAL, UNDEFINED] = [1, 2, 3, 4, 5, 7];

const ENTRY_LENGTH = 12;

export const shorts = (tag, ...numbers) => ({ tag, type: SHORT, numbers });
export const longs = (tag, ...numbers) => ({ tag, type: LONG, numbers });
export const ratio = (tag, ...numbers) => ({ tag, type: RATIONAL, count: 1, numbers });
export const ascii = (tag, text) => ({ tag, type: ASCII, data: textBytes(`${text}\0`) });

/** Gives each part of a file the next even place, stepping over the field that must stay put. */
function createLayout(fixed) {
    const placed = fixed ? [[fixed.data, fixed.staysAt]] : [];
    const fixedEnd = fixed ? fixed.staysAt + fixed.data.length : 0;
    let end = 0;
    return {
        place(part) {
            if (end < fixedEnd && end + (end % 2) + part.length > fixed.staysAt) end = fixedEnd;
            const at = end + (end % 2);
            placed.push([part, at]);
            end = at + part.length;
            return at;
        },
        join() {
            const bytes = new Uint8Array(Math.max(end, fixedEnd));
            placed.forEach(([part, at]) => bytes.set(part, at));
            return bytes;
        },
    };
}

/**
 * A TIFF file or an EXIF block with one main directory. A field is `{ tag, type, count }` with its
 * value as `numbers` or as `data`, which `staysAt` an offset if it must; or it is `{ tag }` with the
 * `fields` of a directory or the `strips` that it points to. Of two with one tag, the first counts.
 */
export default function writeTiff({ fields, isLittleEndian = false }) {
    const number = isLittleEndian ? littleEndian : bigEndian;
    const fixed = fields.flatMap((field) => field.fields ?? []).find(({ staysAt }) => staysAt);
    const { place, join } = createLayout(fixed);

    function entryOf(field) {
        if (field.fields) return entryOf(longs(field.tag, placeDirectory(field.fields)));
        if (field.strips) return entryOf(longs(field.tag, ...field.strips.map(place)));
        const { tag, type, numbers } = field;
        const data = field.data ?? joinBytes(numbers.map((n) => number(type === SHORT ? 2 : 4, n)));
        const count = field.count ?? (numbers ?? data).length;
        const value = data.length > 4 ? number(4, field.staysAt ?? place(data)) : data;
        return joinBytes([number(2, tag), number(2, type), number(4, count), value]);
    }

    function placeDirectory(unsorted) {
        const sorted = sortBy(uniqBy(unsorted, 'tag'), 'tag');
        const table = new Uint8Array(2 + sorted.length * ENTRY_LENGTH + 4);
        const at = place(table);
        table.set(number(2, sorted.length));
        sorted.forEach((field, index) => table.set(entryOf(field), 2 + index * ENTRY_LENGTH));
        return at;
    }

    const header = joinBytes([
        textBytes(isLittleEndian ? 'II' : 'MM'),
        number(2, 42),
        number(4, 0),
    ]);
    place(header);
    header.set(number(4, placeDirectory(fields)), 4);
    return join();
}
