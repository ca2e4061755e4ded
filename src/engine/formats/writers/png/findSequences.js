import {
    createMatchIndex,
    improveMatch,
    indexPixels,
    measureMatch,
    resetMatchIndex,
} from './matchIndex.js';
import { MAX_MATCH_BYTES, MIN_MATCH_BYTES } from './symbols.js';

// A run this long is taken without a search for a longer match.
const LONG_RUN = 16;

/**
 * A sequence is four numbers: the start and end index of its literal pixels, then the length and
 * the distance, in bytes, of the match after them. Every row starts a sequence.
 */
export const SEQUENCE_FIELDS = 4;
const NO_LITERALS = -1;

export const createSequenceFinder = (pixelCount) => ({
    sequences: new Int32Array(SEQUENCE_FIELDS * pixelCount),
    length: 0,
    matchIndex: createMatchIndex(pixelCount),
});

function appendSequence(finder, literalStart, literalEnd, matchBytes, distance) {
    const { sequences, length } = finder;
    sequences[length] = literalStart;
    sequences[length + 1] = literalEnd;
    sequences[length + 2] = matchBytes;
    sequences[length + 3] = distance;
    finder.length += SEQUENCE_FIELDS;
}

/** Like `appendSequence`, for a match of any length. */
function appendMatch(finder, literalStart, literalEnd, matchBytes, distance) {
    while (matchBytes > MAX_MATCH_BYTES) {
        const partBytes = Math.min(MAX_MATCH_BYTES, matchBytes - MIN_MATCH_BYTES);
        appendSequence(finder, literalStart, literalEnd, partBytes, distance);
        literalStart = literalEnd = NO_LITERALS;
        matchBytes -= partBytes;
    }
    appendSequence(finder, literalStart, literalEnd, matchBytes, distance);
}

/** How many pixels from `start` repeat the one before it. */
function measureRun(pixels, start, end) {
    const pixel = pixels[start - 1];
    let index = start;
    while (index < end && pixels[index] === pixel) index++;
    return index - start;
}

function findRuns(finder, { pixels, channelCount }, rowStart, rowEnd) {
    let literalStart = rowStart;
    for (let index = rowStart + 1; index + 2 < rowEnd; index += 3) {
        const pixel = pixels[index - 1];
        if ((pixels[index] ^ pixel) | (pixels[index + 1] ^ pixel) | (pixels[index + 2] ^ pixel)) {
            continue;
        }
        const length = measureRun(pixels, index, rowEnd);
        appendMatch(finder, literalStart, index, length * channelCount, channelCount);
        literalStart = index += length;
    }
    return literalStart;
}

/** Whether the match at `start` extends backward over the whole of the match before it. */
function coversLatestMatch(finder, { pixels, width, channelCount }, start, { source, length }) {
    const latestBytes = finder.sequences[finder.length - 2];
    const overlap = Math.ceil(latestBytes / channelCount);
    return (
        latestBytes + length * channelCount <= MAX_MATCH_BYTES &&
        source % width >= overlap &&
        measureMatch(pixels, source - overlap, start - overlap, overlap) === overlap
    );
}

function findMatches(finder, band, rowStart, rowEnd) {
    const { sequences, matchIndex } = finder;
    const { pixels, width, channelCount } = band;
    const match = { source: 0, length: 0 };
    let literalStart = rowStart;
    for (let index = rowStart; index < rowEnd;) {
        match.source = index - 1;
        match.length = index > rowStart ? measureRun(pixels, index, rowEnd) : 0;
        if (match.length < LONG_RUN) improveMatch(match, matchIndex, band, index, rowEnd);
        if (match.length === 0) {
            indexPixels(matchIndex, pixels, index, index + 1);
            index++;
            continue;
        }

        const filterByteCount = ((rowEnd - 1 - match.source) / width) | 0;
        const distance = (index - match.source) * channelCount + filterByteCount;
        const followsMatch = literalStart === index && index > rowStart;
        if (followsMatch && coversLatestMatch(finder, band, index, match)) {
            sequences[finder.length - 2] += match.length * channelCount;
            sequences[finder.length - 1] = distance;
        } else {
            appendMatch(finder, literalStart, index, match.length * channelCount, distance);
        }
        literalStart = index + match.length;
        const isRun = match.source === index - 1;
        indexPixels(matchIndex, pixels, isRun ? literalStart - 1 : index, literalStart);
        index = literalStart;
    }
    return literalStart;
}

/** Splits a band into sequences. The result is valid until the `finder` is used again. */
export default function findSequences(finder, band) {
    const { width, rowCount, searchDepth } = band;
    const findInRow = searchDepth > 0 ? findMatches : findRuns;
    finder.length = 0;
    resetMatchIndex(finder.matchIndex, band);
    for (let rowEnd = width; rowEnd <= width * rowCount; rowEnd += width) {
        const literalStart = findInRow(finder, band, rowEnd - width, rowEnd);
        if (literalStart < rowEnd) appendSequence(finder, literalStart, rowEnd, 0, 0);
    }
    return finder.sequences.subarray(0, finder.length);
}
