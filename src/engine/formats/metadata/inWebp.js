import { joinBytes } from '../containers/binary.js';
import riffChunks from '../containers/riffChunks.js';
import { littleEndian, textBytes } from '../writers/fields.js';

const [HAS_XMP, HAS_EXIF, HAS_ALPHA] = [0x04, 0x08, 0x10];
// A WebP is sRGB by default. The encoder's profile only makes readers round its colors again.
const REPLACED_CHUNKS = ['VP8X', 'ICCP', 'EXIF', 'XMP '];

const chunkOf = ({ type, data }) =>
    joinBytes([textBytes(type), littleEndian(4, data.length), data, data.length % 2 ? [0] : []]);

export default {
    read: (bytes) => ({ xmp: [...riffChunks(bytes)].find(({ type }) => type === 'XMP ')?.data }),

    write(bytes, { exif, xmp, width, height }) {
        const chunks = [
            ...[...riffChunks(bytes)].filter(({ type }) => !REPLACED_CHUNKS.includes(type)),
            { type: 'EXIF', data: exif },
            { type: 'XMP ', data: xmp },
        ].filter(({ data }) => data);

        // A lossless picture says in its own fifth byte whether it has alpha.
        const flagOf = ({ type, data }) =>
            ({
                ALPH: HAS_ALPHA,
                VP8L: data[4] & HAS_ALPHA,
                EXIF: HAS_EXIF,
                'XMP ': HAS_XMP,
            })[type];
        const flags = chunks.reduce((all, chunk) => all | flagOf(chunk), 0);
        const data = joinBytes([
            littleEndian(4, flags),
            littleEndian(3, width - 1),
            littleEndian(3, height - 1),
        ]);
        const content = [{ type: 'VP8X', data }, ...chunks].map(chunkOf);
        return chunkOf({ type: 'RIFF', data: joinBytes([textBytes('WEBP'), ...content]) });
    },
};
