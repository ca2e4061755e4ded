import { bytesAt, hasText, littleEndianAt } from '../containers/binary.js';
import { METERS_AN_INCH } from './pngHeader.js';

const INFO_START = 14;
const [OLDEST_INFO_SIZE, NEWEST_INFO_SIZE] = [12, 124];
const UNCOMPRESSED = [0, 3, 6];

export default function bmpHeader(bytes) {
    const info = bytesAt(bytes, INFO_START, littleEndianAt(bytes, INFO_START, 4));
    // Each version of the header adds fields to the one before.
    const field = (at, length = 4) => (at < info.length ? littleEndianAt(info, at, length) : 0);

    // A negative height means that the rows run from the top.
    const [width, height, bits] =
        info.length === OLDEST_INFO_SIZE
            ? [field(4, 2), field(6, 2), field(10, 2)]
            : [field(4), Math.abs(field(8) | 0), field(14, 2)];
    const rowsLength = Math.ceil((width * bits) / 32) * 4 * (height - 1) + (width * bits) / 8;
    const dataLength = UNCOMPRESSED.includes(field(16)) ? rowsLength : field(20);
    bytesAt(bytes, littleEndianAt(bytes, 10, 4), dataLength);

    const hasProfile = info.length === NEWEST_INFO_SIZE && hasText(info, 'DEBM', 56);
    return {
        width,
        height,
        hasAlpha: bits !== 24,
        dpi: field(24) * METERS_AN_INCH,
        profile: hasProfile ? bytesAt(bytes, INFO_START + field(112), field(116)) : undefined,
    };
}
