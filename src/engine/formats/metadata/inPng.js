import { joinBytes, textAt } from '../containers/binary.js';
import { inflateMetadata } from '../containers/inflatedParts.js';
import pngChunks from '../containers/pngChunks.js';
import { stripExifPrefix } from '../headers/exifFacts.js';
import { METERS_AN_INCH } from '../headers/pngHeader.js';
import { bigEndian, textBytes } from '../writers/fields.js';
import pngChunk from '../writers/pngChunk.js';
import readText from './readText.js';

const TEXT_TYPES = ['tEXt', 'zTXt', 'iTXt'];
const XMP_KEYWORD = 'XML:com.adobe.xmp';
// ImageMagick's copies, as text, of the old profile, orientation and thumbnail.
const OF_THE_OLD_PIXELS = /^(Raw profile type (?!iptc)|icc:|exif:(Orientation|thumbnail))/;

const keywordOf = ({ data }) => textAt(data, 0, 80).split('\0')[0];

function contentOf({ type, data }) {
    const after = (from) => data.indexOf(0, from) + 1;
    const start = after(0);
    if (type === 'tEXt') return data.subarray(start);
    const content = data.subarray(type === 'zTXt' ? start + 1 : after(after(start + 2)));
    const isPacked = type === 'zTXt' || data[start] === 1;
    return isPacked ? (inflateMetadata(content) ?? new Uint8Array(0)) : content;
}

/** GIMP and ImageMagick store EXIF and XMP as text: the name, the length, and lines of hex digits. */
function readRawProfile(texts, ...names) {
    const keywords = names.map((name) => `Raw profile type ${name}`);
    const chunk = texts.find((text) => keywords.includes(keywordOf(text)));
    if (!chunk) return undefined;
    const hex = readText(contentOf(chunk)).split('\n').slice(3).join('');
    return Uint8Array.from(hex.match(/../g) ?? [], (digits) => parseInt(digits, 16));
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
        const exif = readRawProfile(texts, 'exif', 'APP1');
        return {
            exif: exif && stripExifPrefix(exif),
            xmp: xmp ? contentOf(xmp) : readRawProfile(texts, 'xmp'),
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
