import chunk from 'lodash/chunk.js';
import { hasText, joinBytes } from '../containers/binary.js';
import jpegSegments, { START_OF_SCAN } from '../containers/jpegSegments.js';
import { EXIF_PREFIX } from '../headers/exifFacts.js';
import { bigEndian, textBytes } from '../writers/fields.js';

const JFIF = { marker: 0xe0, label: 'JFIF\0' };
const EXIF = { marker: 0xe1, label: EXIF_PREFIX };
const XMP = { marker: 0xe1, label: 'http://ns.adobe.com/xap/1.0/\0' };
const EXTENDED_XMP = { marker: 0xe1, label: 'http://ns.adobe.com/xmp/extension/\0' };
const RESOURCES = { marker: 0xed, label: 'Photoshop 3.0\0' };
const COMMENT = { marker: 0xfe, label: '' };

const MOST_SEGMENT_BYTES = 0xffff;
const MOST_RESOURCE_BYTES = 65000;

const isKind = (segment, { marker, label }) =>
    segment.marker === marker && hasText(segment.data, label);

function headOf(bytes) {
    const head = [];
    for (const segment of jpegSegments(bytes)) {
        if (segment.marker === START_OF_SCAN) break;
        head.push(segment);
    }
    return head;
}

function segmentOf({ marker, label }, data) {
    const length = 2 + label.length + data.length;
    if (length > MOST_SEGMENT_BYTES) throw new RangeError(`No JPEG segment holds ${length} bytes`);
    return joinBytes([[0xff, marker], bigEndian(2, length), textBytes(label), data]);
}

function jfifOf(dpi) {
    const density = bigEndian(2, Math.round(dpi ?? 1));
    const [version, unit, noThumbnail] = [[1, 2], [dpi ? 1 : 0], [0, 0]];
    return joinBytes([version, unit, density, density, noThumbnail]);
}

export default {
    read(bytes) {
        const head = headOf(bytes);
        const all = (kind) =>
            head
                .filter((segment) => isKind(segment, kind))
                .map(({ data }) => data.subarray(kind.label.length));
        return {
            xmp: all(XMP)[0],
            extendedXmp: all(EXTENDED_XMP),
            resources: joinBytes(all(RESOURCES)),
            comments: all(COMMENT),
        };
    },

    write(bytes, { dpi, exif, xmp, extendedXmp = [], resources, comments = [] }) {
        const head = headOf(bytes);
        const ofThePixels = head.filter(
            (segment) =>
                ![JFIF, EXIF, XMP, EXTENDED_XMP, RESOURCES, COMMENT].some((kind) =>
                    isKind(segment, kind),
                ),
        );
        const parts = [
            bytes.subarray(0, 2),
            segmentOf(JFIF, jfifOf(dpi)),
            exif && segmentOf(EXIF, exif),
            xmp && segmentOf(XMP, xmp),
            ...extendedXmp.map((part) => segmentOf(EXTENDED_XMP, part)),
            ...chunk(resources, MOST_RESOURCE_BYTES).map((part) => segmentOf(RESOURCES, part)),
            ...comments.map((comment) => segmentOf(COMMENT, comment)),
            ...ofThePixels.map(({ start, end }) => bytes.subarray(start, end)),
            bytes.subarray(head.at(-1).end),
        ];
        return joinBytes(parts.filter(Boolean));
    },
};
