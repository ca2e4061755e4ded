import { strFromU8, strToU8 } from 'fflate';
import inRange from 'lodash/inRange.js';
import range from 'lodash/range.js';
import tiffDirectories, { tiffDirectoryAt } from '../containers/tiffDirectories.js';
import { TAG } from '../tiff/tiffTags.js';
import { textBytes } from '../writers/fields.js';
import { ascii, longs, ratio, shorts, UNDEFINED } from '../writers/writeTiff.js';
import readText from './readText.js';

const TAGS = {
    ...TAG,
    yResolution: 283,
    artist: 315,
    copyright: 33432,
    gps: 34853,
    version: 36864,
    capturedAt: 36867,
    timeZone: 36881,
    makerNote: 37500,
    photoWidth: 40962,
    photoHeight: 40963,
};
const [UPRIGHT, NO_UNIT, INCH, SRGB] = [1, 1, 2, 1];
const LAST_PLAIN_TYPE = 12;
// After the header, and early enough in the 64 KB that a JPEG has for its EXIF.
const MAKER_NOTE_PLACES = [8, 16384];
const EMBEDDED_JPEG = /\xff\xd8\xff[\xc4\xdb\xe0][^]*?(\xff\xd9|$)/g;

// What describes the old pixels (their layout, colors and previews) or points into the old file.
const OF_THE_OLD_PIXELS = new Set([
    ...range(254, 267),
    ...[273, 277, 278, 279, 280, 281, 284, ...range(288, 294), 297, 301, ...range(317, 348)],
    ...range(512, 533),
    ...[34675, 37121, 37122, 37724, 40965, 42240],
]);

const pointedTo = (exif, main, tag) =>
    main.entries.has(tag) ? tiffDirectoryAt(exif, main.number(tag)) : undefined;

const directory = (tag, fields) => (fields.length > 0 ? [{ tag, fields }] : []);

export function exifCredits(exif) {
    const [main] = tiffDirectories(exif);
    const photo = pointedTo(exif, main, TAGS.exifDirectory);
    const text = (from, tag) => (from?.entries.has(tag) ? readText(from.data(tag)) : undefined);
    return {
        author: text(main, TAGS.artist),
        copyright: text(main, TAGS.copyright),
        capturedAt: [text(photo, TAGS.capturedAt), text(photo, TAGS.timeZone)].join(''),
    };
}

export const densityFields = (dpi, unit = INCH) => [
    ratio(TAGS.xResolution, Math.round(dpi * 100), 100),
    ratio(TAGS.yResolution, Math.round(dpi * 100), 100),
    shorts(TAGS.resolutionUnit, unit),
];

/** The density of a TIFF, which must state one, where none is known. */
export const SQUARE_PIXELS = densityFields(72, NO_UNIT);

/** EXIF for `writeTiff` that holds the credits and nothing else. */
export function exifOfCredits({ author, copyright, capturedAt, timeZone }) {
    const texts = (...pairs) => pairs.filter(([, text]) => text).map((pair) => ascii(...pair));
    const version = { tag: TAGS.version, type: UNDEFINED, data: textBytes('0232') };
    const capture = texts([TAGS.capturedAt, capturedAt], [TAGS.timeZone, timeZone]);
    return {
        fields: [
            ...texts([TAGS.artist, author], [TAGS.copyright, copyright]),
            ...directory(TAGS.exifDirectory, capturedAt ? [version, ...capture] : []),
        ],
    };
}

/** Some cameras' notes hold a preview, and many hold offsets that break if the note moves. */
function makerNoteOf(note, start) {
    const blank = (preview) => '\0'.repeat(preview.length);
    const data = strToU8(strFromU8(note, true).replace(EMBEDDED_JPEG, blank), true);
    return { data, staysAt: inRange(start, ...MAKER_NOTE_PLACES) ? start : undefined };
}

/** A file's own EXIF for `writeTiff`, made true of upright sRGB pixels and without its thumbnail. */
export function renewedExif(exif, { width, height }) {
    const [main] = tiffDirectories(exif);
    const fieldOf = ({ tag, type, count, start, end }) => ({
        tag,
        type,
        count,
        data: exif.subarray(start, end),
        ...(tag === TAGS.makerNote && makerNoteOf(exif.subarray(start, end), start)),
    });
    const isKept = ({ tag, type, end }) =>
        !OF_THE_OLD_PIXELS.has(tag) && type <= LAST_PLAIN_TYPE && end <= exif.length;
    const kept = (from) => [...(from?.entries.values() ?? [])].filter(isKept).map(fieldOf);

    return {
        isLittleEndian: main.littleEndian,
        fields: [
            shorts(TAGS.orientation, UPRIGHT),
            ...directory(TAGS.exifDirectory, [
                shorts(TAGS.colorSpace, SRGB),
                longs(TAGS.photoWidth, width),
                longs(TAGS.photoHeight, height),
                ...kept(pointedTo(exif, main, TAGS.exifDirectory)),
            ]),
            ...directory(TAGS.gps, kept(pointedTo(exif, main, TAGS.gps))),
            ...kept(main).filter(({ tag }) => tag !== TAGS.gps),
        ],
    };
}
