import { isSizeUnknown } from '../formats/cropUnsizedSvg.js';
import { checkPictureSize } from '../formats/openingLimits.js';
import openPicture from '../formats/openPicture.js';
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
 * Only an SVG that states no size is decoded.
 */
export default async function inspect({ source }, job) {
    const header = await headerOf(source, job);
    if (isSizeUnknown(header)) return (await openPicture(source, job)).file;
    const facts = factsOf(header);
    checkPictureSize(facts, job.limits);
    return facts;
}
