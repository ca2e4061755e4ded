import { writeBits, writeSymbol } from './bitWriter.js';
import buildHuffmanCode from './buildHuffmanCode.js';

const DYNAMIC_HUFFMAN = 2;
const CODE_LENGTH_ORDER = [16, 17, 18, 0, 8, 7, 9, 6, 10, 5, 11, 4, 12, 3, 13, 2, 14, 1, 15];
const MAX_HEADER_CODE_LENGTH = 7;
const ZERO_RUN = { symbol: 18, extraBitCount: 7, minLength: 11, maxLength: 138 };

function encodeCodeLengths(lengths) {
    const entries = [];
    for (let index = 0; index < lengths.length;) {
        let zeroCount = 0;
        while (lengths[index + zeroCount] === 0 && zeroCount < ZERO_RUN.maxLength) zeroCount++;
        const isRun = zeroCount >= ZERO_RUN.minLength;
        entries.push({ symbol: isRun ? ZERO_RUN.symbol : lengths[index], zeroCount });
        index += isRun ? zeroCount : 1;
    }
    return entries;
}

/** The header of a block with dynamic Huffman codes (RFC 1951, 3.2.7). */
export default function writeBlockHeader(writer, { literalCode, distanceCode }, isFinal) {
    const entries = encodeCodeLengths([...literalCode.lengths, ...distanceCode.lengths]);
    const counts = new Int32Array(CODE_LENGTH_ORDER.length);
    for (const { symbol } of entries) counts[symbol]++;
    const headerCode = buildHuffmanCode(counts, MAX_HEADER_CODE_LENGTH);

    writeBits(writer, isFinal ? 1 : 0, 1);
    writeBits(writer, DYNAMIC_HUFFMAN, 2);
    writeBits(writer, literalCode.lengths.length - 257, 5);
    writeBits(writer, distanceCode.lengths.length - 1, 5);
    writeBits(writer, CODE_LENGTH_ORDER.length - 4, 4);
    for (const symbol of CODE_LENGTH_ORDER) writeBits(writer, headerCode.lengths[symbol], 3);
    for (const { symbol, zeroCount } of entries) {
        writeSymbol(writer, headerCode, symbol);
        if (symbol !== ZERO_RUN.symbol) continue;
        writeBits(writer, zeroCount - ZERO_RUN.minLength, ZERO_RUN.extraBitCount);
    }
}
