import crc32 from 'crc-32';
import { viewOf } from '../../../engine/formats/containers/binary.js';
import pngChunks from '../../../engine/formats/containers/pngChunks.js';
import KisscutError from '../../../engine/KisscutError.js';

const SLICE_BYTES = 2 ** 16;

/** Skia reports a partial decode as a success, and leaves the remaining rows transparent. */
export default async function verifyPngChecksums(png, pacer) {
    for (const { type, data, end } of pngChunks(png)) {
        if (type !== 'IDAT') continue;
        let checksum = crc32.str(type);
        for (let offset = 0; offset < data.length; offset += SLICE_BYTES) {
            checksum = crc32.buf(data.subarray(offset, offset + SLICE_BYTES), checksum);
            await pacer.breathe();
        }
        if (checksum !== viewOf(png).getInt32(end - 4)) throw new KisscutError('open.damaged');
    }
}
