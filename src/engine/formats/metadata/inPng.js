import { unzlibSync } from 'fflate';
import { joinBytes, textAt } from '../containers/binary.js';
import pngChunks from '../containers/pngChunks.js';
import { METERS_AN_INCH } from '../headers/pngHeader.js';
import { bigEndian, textBytes } from '../writers/fields.js';
import pngChunk from '../writers/pngChunk.js';
import readText from './readText.js';

const TEXT_TYPES = ['tEXt', 'zTXt', 'iTXt'];
const XMP_KEYWORD = 'XML:com.adobe.xmp';
// ImageMagick's copies, as text, of the old profile, orientation and thumbnail.
const OF_THE_OLD_PIXELS = /^(Raw profile type (?!iptc)|icc:|exif:(Orientation|thumbnail))/;
// Deflate packs up to a thousandfold, so this bounds what a text can unpack to.
const MOST_PACKED_BYTES = 32768;

const keywordOf = ({ data }) => textAt(data, 0, 80).split('\0')[0];

function contentOf({ type, data }) {
    const after = (from) => data.indexOf(0, from) + 1;
    const start = after(0);
    if (type === 'tEXt') return data.subarray(start);
    const content = data.subarray(type === 'zTXt' ? start + 1 : after(after(start + 2)));
    const isPacked = type === 'zTXt' || data[start] === 1;
    return isPacked ? unzlibSync(content.subarray(0, MOST_PACKED_BYTES)) : content;
}

export function pngTextCredits(texts) {
    const textOf = (keyword) => {
        const found = texts.find((text) => keywordOf(text) === keyword);
        return found && readText(contentOf(found));
    };
    return {
        author: textOf('Author'),
        copyright: textOf('Copyright'),
        capturedAt: textOf('Creation Time'),
    };
}

export default {
    read(bytes) {
        const texts = [...pngChunks(bytes)].filter(({ type }) => TEXT_TYPES.includes(type));
        const xmp = texts.find((text) => keywordOf(text) === XMP_KEYWORD);
        return {
            xmp: xmp && contentOf(xmp),
            texts: texts.filter((text) => text !== xmp && !OF_THE_OLD_PIXELS.test(keywordOf(text))),
        };
    },

    write(bytes, { dpi, exif, xmp, texts = [] }) {
        const [header, ...ofThePixels] = [...pngChunks(bytes)].filter(
            ({ type }) => !['pHYs', 'eXIf', ...TEXT_TYPES].includes(type),
        );
        const density = bigEndian(4, Math.round(dpi / METERS_AN_INCH));
        const parts = [
            bytes.subarray(0, header.end),
            dpi && pngChunk('pHYs', joinBytes([density, density, [1]])),
            exif && pngChunk('eXIf', exif),
            xmp && pngChunk('iTXt', joinBytes([textBytes(`${XMP_KEYWORD}\0\0\0\0\0`), xmp])),
            ...texts.map(({ type, data }) => pngChunk(type, data)),
            ...ofThePixels.map(({ start, end }) => bytes.subarray(start, end)),
        ];
        return joinBytes(parts.filter(Boolean));
    },
};
