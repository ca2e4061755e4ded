import { bigEndian } from '../fields.js';
import { createBitWriter, padToByte, takeBytes, writeBits } from './bitWriter.js';
import findSequences, { createSequenceFinder } from './findSequences.js';
import planBlock from './planBlock.js';
import updateAdler32 from './updateAdler32.js';
import writeBlockHeader from './writeBlockHeader.js';
import writeSequences from './writeSequences.js';

const ZLIB_HEADER = [0x78, 0x01];
// Four channels and a filter byte in codes of 15 bits.
const MAX_BYTES_PER_PIXEL = 10;
const MAX_HEADER_BYTES = 512;

/**
 * Compresses bands of up to `maxPixelCount` pixels into one zlib stream. It compares whole pixels
 * where zlib compares bytes, which takes less than half the time on cut-outs and stickers.
 *
 * A band is `{ pixels, width, rowCount, channelCount, filter, searchDepth }`. Each row is the byte
 * `filter`, then the low `channelCount` bytes of its words in `pixels`. `searchDepth` is the number
 * of candidates tried for each match; with 0, only runs of one pixel are matched.
 */
export default function createPixelDeflater(maxPixelCount) {
    const finder = createSequenceFinder(maxPixelCount);
    const writer = createBitWriter(MAX_BYTES_PER_PIXEL * maxPixelCount + MAX_HEADER_BYTES);
    const checksum = { low: 1, high: 0 };
    const writeBytes = (bytes) => bytes.forEach((byte) => writeBits(writer, byte, 8));
    writeBytes(ZLIB_HEADER);

    return {
        measureBits: (band) => planBlock(band, findSequences(finder, band)).bitCount,

        /** Returns the stream's next bytes, which the next call overwrites. */
        compress(band, isFinal) {
            updateAdler32(checksum, band);
            const sequences = findSequences(finder, band);
            const plan = planBlock(band, sequences);
            writeBlockHeader(writer, plan, isFinal);
            writeSequences(writer, band, sequences, plan);
            if (isFinal) {
                padToByte(writer);
                writeBytes([...bigEndian(2, checksum.high), ...bigEndian(2, checksum.low)]);
            }
            return takeBytes(writer);
        },
    };
}
