import buildHuffmanCode from './buildHuffmanCode.js';
import { SEQUENCE_FIELDS } from './findSequences.js';
import {
    countDistanceExtraBits,
    countLengthExtraBits,
    DISTANCE_SYMBOL_COUNT,
    END_OF_BLOCK,
    getDistanceSymbol,
    getLengthSymbol,
    LITERAL_SYMBOL_COUNT,
    MAX_CODE_LENGTH,
} from './symbols.js';

// Long stretches of literals, as in photos, are sampled. The stride is prime to JPEG's block size.
const MIN_SAMPLED_PIXELS = 128;
const SAMPLE_STRIDE = 7;

function countLiterals(counts, pixels, start, end, channelCount) {
    const stride = end - start >= MIN_SAMPLED_PIXELS ? SAMPLE_STRIDE : 1;
    for (let index = start; index < end; index += stride) {
        const pixel = pixels[index];
        counts[pixel & 255] += stride;
        counts[(pixel >> 8) & 255] += stride;
        counts[(pixel >> 16) & 255] += stride;
        if (channelCount === 4) counts[pixel >>> 24] += stride;
    }
}

function countSymbols({ pixels, channelCount }, sequences, literalCounts, distanceCounts) {
    let extraBitCount = 0;
    let isSampled = false;
    for (let index = 0; index < sequences.length; index += SEQUENCE_FIELDS) {
        countLiterals(literalCounts, pixels, sequences[index], sequences[index + 1], channelCount);
        isSampled ||= sequences[index + 1] - sequences[index] >= MIN_SAMPLED_PIXELS;
        const matchBytes = sequences[index + 2];
        const distance = sequences[index + 3];
        if (matchBytes === 0) continue;
        literalCounts[getLengthSymbol(matchBytes)]++;
        distanceCounts[getDistanceSymbol(distance)]++;
        extraBitCount += countLengthExtraBits(matchBytes) + countDistanceExtraBits(distance);
    }
    // A byte that the sample missed still needs a code.
    for (let byte = 0; isSampled && byte < END_OF_BLOCK; byte++) literalCounts[byte] ||= 1;
    return extraBitCount;
}

const countBits = (counts, { lengths }) =>
    counts.reduce((total, count, symbol) => total + count * lengths[symbol], 0);

/** The Huffman codes for a band's `sequences`, and their `bitCount` without the block header. */
export default function planBlock(band, sequences) {
    const literalCounts = new Int32Array(LITERAL_SYMBOL_COUNT);
    const distanceCounts = new Int32Array(DISTANCE_SYMBOL_COUNT);
    literalCounts[END_OF_BLOCK] = 1;
    literalCounts[band.filter] = band.rowCount;
    const extraBitCount = countSymbols(band, sequences, literalCounts, distanceCounts);

    const literalCode = buildHuffmanCode(literalCounts, MAX_CODE_LENGTH);
    const distanceCode = buildHuffmanCode(distanceCounts, MAX_CODE_LENGTH);
    const bitCount =
        extraBitCount +
        countBits(literalCounts, literalCode) +
        countBits(distanceCounts, distanceCode);
    return { literalCode, distanceCode, bitCount };
}
