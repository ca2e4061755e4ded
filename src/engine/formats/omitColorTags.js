import jpegSegments, { START_OF_SCAN } from './containers/jpegSegments.js';
import pngChunks from './containers/pngChunks.js';

const JPEG_PROFILE_MARKER = 0xe2;
const PNG_COLOR_CHUNKS = ['iCCP', 'cICP', 'sRGB', 'gAMA', 'cHRM'];

const COLOR_BLOCK_FINDERS = {
    jpeg(bytes) {
        const segments = [];
        for (const segment of jpegSegments(bytes)) {
            if (segment.marker === START_OF_SCAN) break;
            if (segment.marker === JPEG_PROFILE_MARKER) segments.push(segment);
        }
        return segments;
    },
    png: (bytes) =>
        [...pngChunks(bytes, { upTo: 'IDAT' })].filter(({ type }) =>
            PNG_COLOR_CHUNKS.includes(type),
        ),
};

/** The parts of a JPEG or PNG file without its color space blocks, or null for another `format`. */
export default function omitColorTags(bytes, format) {
    const blocks = COLOR_BLOCK_FINDERS[format]?.(bytes);
    if (!blocks) return null;
    const partStarts = [0, ...blocks.map(({ end }) => end)];
    return partStarts.map((start, index) => bytes.subarray(start, blocks[index]?.start));
}
