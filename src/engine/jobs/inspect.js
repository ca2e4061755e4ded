import { checkPictureSize } from '../formats/openingLimits.js';
import readHeader, { factsOf } from '../formats/readHeader.js';
import recognizeFormat from '../formats/recognizeFormat.js';

const START_BYTES = 2 ** 17;
// The others count their pictures, or keep their metadata, anywhere in the file.
const TOLD_AT_THE_START = ['jpeg', 'png', undefined];

async function headerOf(source, { readBytes }) {
    const start = await readBytes(source, START_BYTES);
    if (start.length !== START_BYTES) return readHeader(start);
    try {
        if (TOLD_AT_THE_START.includes(recognizeFormat(start))) {
            return readHeader(start, { isStartOnly: true });
        }
    } catch (error) {
        if (error.code !== 'open.cutShort') throw error;
    }
    return readHeader(await readBytes(source));
}

/**
 * What a file holds, from its header alone: `{ format, width, height }` as it is seen, `dpi` or
 * null, `pictureCount`, `bitDepth`, `isCmyk`, and `hasExtraMaps` for depth, gain maps or layers.
 */
export default async function inspect({ source }, job) {
    const facts = factsOf(await headerOf(source, job));
    checkPictureSize(facts, job.limits);
    return facts;
}
