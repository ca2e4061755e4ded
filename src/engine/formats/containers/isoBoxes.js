import KisscutError from '../../KisscutError.js';
import { bytesAt, fieldReader } from './binary.js';

const RUNS_TO_THE_END = 0;
const HAS_LONG_SIZE = 1;

/** The boxes of a HEIC or AVIF file, or inside another box's data: `{ type, data, start, end }`. */
export default function* isoBoxes(bytes, from = 0) {
    for (let start = from; start + 8 <= bytes.length;) {
        const fields = fieldReader(bytes, start);
        const shortSize = fields.number(4);
        const type = fields.text(4);
        const headLength = shortSize === HAS_LONG_SIZE ? 16 : 8;
        let size = shortSize;
        if (shortSize === HAS_LONG_SIZE) size = fields.number(8);
        if (shortSize === RUNS_TO_THE_END) size = bytes.length - start;
        if (size < headLength) throw new KisscutError('open.damaged');

        const data = bytesAt(bytes, start, size).subarray(headLength);
        yield { type, data, start, end: start + size };
        start += size;
    }
}

/** The data of the first box of a type. Whatever follows that box is not looked at. */
export function findBox(bytes, wanted, from) {
    for (const { type, data } of isoBoxes(bytes, from)) if (type === wanted) return data;
}
