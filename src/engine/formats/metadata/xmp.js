import unescape from 'lodash/unescape.js';
import { textBytes } from '../writers/fields.js';
import readText from './readText.js';

// The old picture's previews, orientation, size and colors.
const OF_THE_OLD_PIXELS = [
    'x[am]p:Thumbnails',
    'tiff:(?:Orientation|ImageWidth|ImageLength|[XY]Resolution|ResolutionUnit)',
    'exif:(?:Pixel[XY]Dimension|ColorSpace)',
    'photoshop:(?:ICCProfile|ColorMode)',
].join('|');

// A property is written as an attribute or as an element.
const propertyPattern = (names) =>
    new RegExp(
        `\\s(?:${names})=(?:"([^"]*)"|'([^']*)')|<(${names})(?:\\s[^<>]*?)?(?:/>|>([^]*?)(?:</\\3>|$))`,
        'g',
    );

const withCharacters = (text) =>
    text.replace(/&#(x[\da-f]{1,5}|\d{1,6});|&apos;/gi, (entity, code = '39') =>
        String.fromCodePoint(Number(`0${code}`)),
    );

function valuesOf(xml, name) {
    const [, quoted, singleQuoted, , content] = propertyPattern(name).exec(xml) ?? [];
    return (quoted ?? singleQuoted ?? content ?? '')
        .split(/<[^<>]*>/)
        .map((text) => unescape(withCharacters(text.trim())))
        .filter(Boolean);
}

export function xmpCredits(xmp) {
    const xml = readText(xmp);
    return {
        author: valuesOf(xml, 'dc:creator').join('; '),
        copyright: valuesOf(xml, 'dc:rights')[0],
        capturedAt: valuesOf(xml, 'exif:DateTimeOriginal|photoshop:DateCreated')[0],
    };
}

export const renewedXmp = (xmp) =>
    textBytes(readText(xmp).replace(propertyPattern(OF_THE_OLD_PIXELS), ''));
