import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import KisscutError from '../../KisscutError.js';
import { fieldReader, hasText, joinBytes, viewOf } from '../containers/binary.js';
import jpegSegments, { END_OF_IMAGE, START_OF_SCAN } from '../containers/jpegSegments.js';
import tiffDirectories from '../containers/tiffDirectories.js';
import exifFacts, { EXIF_PREFIX } from './exifFacts.js';
import hasAppendedMedia from './hasAppendedMedia.js';

const [APP0, APP1, APP2] = [0xe0, 0xe1, 0xe2];
const COMMON_FRAMES = [0xc0, 0xc1, 0xc2];
// Lossless, hierarchical and arithmetic coding.
const RARE_FRAMES = [0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf];

const JFIF_UNITS_AN_INCH = { 1: 1, 2: 2.54 };
const SCREEN_DPIS = [72, 96];
const XMP_PREFIX = 'http://ns.adobe.com/xap/1.0/\0';
const MAPS_IN_XMP = /hdrgm:|GDepth:|GImage:|GCamera:MicroVideo|Container:Directory/;

const MULTI_PICTURE = { list: 0xb002, entrySize: 16, preview: 1, frame: 2 };

function headerSegments(bytes, isStartOnly) {
    const segments = [];
    for (const segment of jpegSegments(bytes)) {
        if (segment.marker === START_OF_SCAN && isStartOnly) break;
        segments.push(segment);
    }
    return segments;
}

function frameFacts(segments) {
    const frame = segments.find(({ marker }) => COMMON_FRAMES.includes(marker));
    const isRare = frame
        ? frame.data[0] !== 8
        : segments.some(({ marker }) => RARE_FRAMES.includes(marker));
    if (isRare) throw new KisscutError('open.compression', { format: 'JPEG' });
    if (!frame) throw new KisscutError('open.damaged');
    const { number } = fieldReader(frame.data, 1);
    return { height: number(2), width: number(2), isCmyk: number(1) === 4 };
}

/** The images that a Multi-Picture index lists after the primary one, as `{ kind, length }`. */
function readSecondaryImages(index) {
    if (!index) return [];
    try {
        const [{ data, littleEndian }] = tiffDirectories(index);
        const list = viewOf(data(MULTI_PICTURE.list));
        const { entrySize } = MULTI_PICTURE;
        return range(entrySize, list.byteLength, entrySize).map((offset) => ({
            kind: (list.getUint32(offset, littleEndian) >> 16) & 0xff,
            length: list.getUint32(offset + 4, littleEndian),
        }));
    } catch {
        return [];
    }
}

/** Programs often update the density in only one of JFIF and EXIF, and leave a default in the other. */
function chooseDpi(jfifDpi, exifDpi) {
    const stated = [jfifDpi, exifDpi].filter((dpi) => dpi > 1);
    return stated.find((dpi) => !SCREEN_DPIS.includes(dpi)) ?? stated[0];
}

export default function jpegHeader(bytes, { isStartOnly }) {
    const segments = headerSegments(bytes, isStartOnly);
    const blocks = (wanted, prefix) =>
        segments
            .filter(({ marker, data }) => marker === wanted && hasText(data, prefix))
            .map(({ data }) => data.subarray(prefix.length));

    const exif = exifFacts(blocks(APP1, EXIF_PREFIX)[0]);
    const [jfif = []] = blocks(APP0, 'JFIF\0');
    const [xmp] = blocks(APP1, XMP_PREFIX);
    const profileParts = sortBy(blocks(APP2, 'ICC_PROFILE\0'), 0).map((part) => part.subarray(2));
    const secondaryImages = readSecondaryImages(blocks(APP2, 'MPF\0')[0]);
    const lastSegment = segments.at(-1);
    const primaryLength = lastSegment?.marker === END_OF_IMAGE ? lastSegment.end : bytes.length;
    const { preview, frame } = MULTI_PICTURE;
    return {
        ...frameFacts(segments),
        ...exif,
        dpi: chooseDpi((jfif[3] * 256 + jfif[4]) * JFIF_UNITS_AN_INCH[jfif[2]], exif.dpi),
        profile: profileParts.length > 0 ? joinBytes(profileParts) : undefined,
        pictureCount: 1 + secondaryImages.filter(({ kind }) => kind === frame).length,
        hasExtraMaps:
            secondaryImages.some(({ kind }) => kind !== frame && kind !== preview) ||
            hasAppendedMedia(bytes, primaryLength + sumBy(secondaryImages, 'length')) ||
            (Boolean(xmp) && MAPS_IN_XMP.test(new TextDecoder().decode(xmp))),
    };
}
