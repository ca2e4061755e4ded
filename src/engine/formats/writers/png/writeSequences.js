import { writeBits, writeSymbol } from './bitWriter.js';
import { SEQUENCE_FIELDS } from './findSequences.js';
import {
    countDistanceExtraBits,
    countLengthExtraBits,
    END_OF_BLOCK,
    getDistanceSymbol,
    getLengthSymbol,
    MIN_MATCH_BYTES,
} from './symbols.js';

const writeLowBits = (writer, value, bitCount) =>
    writeBits(writer, value & ((1 << bitCount) - 1), bitCount);

/**
 * Writes pixels until one's codes exceed a single write, and returns the index of that one. Most of
 * a photo's encoding time is spent here, so this is `writeBits` with the state in local variables.
 */
function writeShortLiterals(writer, { entries }, { pixels, channelCount }, start, end) {
    const { view } = writer;
    const alphaMask = channelCount === 4 ? -1 : 0;
    let offset = writer.offset | 0;
    let bits = writer.pendingBits | 0;
    let count = writer.pendingCount | 0;
    let index = start;
    for (; index < end; index++) {
        const pixel = pixels[index];
        const red = entries[pixel & 255];
        const green = entries[(pixel >> 8) & 255];
        const blue = entries[(pixel >> 16) & 255];
        const alpha = entries[pixel >>> 24] & alphaMask;
        // The low byte of an entry is its length, so that of the sum is the total length.
        const total = (count + red + green + blue + alpha) & 255;
        if (total > 31) break;
        // A shift uses only the low five bits of its count, which in an entry are the length.
        const firstPair = (red >> 8) | ((green >> 8) << red);
        const secondPair = (blue >> 8) | ((alpha >> 8) << blue);
        bits |= (firstPair | (secondPair << (red + green))) << count;
        view.setInt32(offset, bits, true);
        offset = (offset + (total >> 3)) | 0;
        bits >>= total & ~7;
        count = total & 7;
    }
    writer.offset = offset;
    writer.pendingBits = bits;
    writer.pendingCount = count;
    return index;
}

function writeLiterals(writer, literalCode, band, start, end) {
    for (let index = start; index < end; index++) {
        index = writeShortLiterals(writer, literalCode, band, index, end);
        for (let channel = 0; index < end && channel < band.channelCount; channel++) {
            writeSymbol(writer, literalCode, (band.pixels[index] >> (8 * channel)) & 255);
        }
    }
}

/** The data of one block: a band's `sequences` in the codes from `planBlock`. */
export default function writeSequences(writer, band, sequences, { literalCode, distanceCode }) {
    let nextRowStart = 0;
    for (let index = 0; index < sequences.length; index += SEQUENCE_FIELDS) {
        if (sequences[index] === nextRowStart) {
            writeSymbol(writer, literalCode, band.filter);
            nextRowStart += band.width;
        }
        writeLiterals(writer, literalCode, band, sequences[index], sequences[index + 1]);
        const matchBytes = sequences[index + 2];
        const distance = sequences[index + 3];
        if (matchBytes === 0) continue;
        writeSymbol(writer, literalCode, getLengthSymbol(matchBytes));
        writeLowBits(writer, matchBytes - MIN_MATCH_BYTES, countLengthExtraBits(matchBytes));
        writeSymbol(writer, distanceCode, getDistanceSymbol(distance));
        writeLowBits(writer, distance - 1, countDistanceExtraBits(distance));
    }
    writeSymbol(writer, literalCode, END_OF_BLOCK);
}
