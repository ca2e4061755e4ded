import crc32 from 'crc-32';
import { joinBytes } from '../containers/binary.js';
import { bigEndian, textBytes } from './fields.js';

export default function pngChunk(type, data) {
    const checksum = crc32.buf(data, crc32.str(type));
    return joinBytes([bigEndian(4, data.length), textBytes(type), data, bigEndian(4, checksum)]);
}
