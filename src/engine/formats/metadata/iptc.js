import { fieldReader, hasText, joinBytes } from '../containers/binary.js';
import readText from './readText.js';

const IPTC_RESOURCE = 0x404;
// Resolution, two kinds of thumbnail, the profile, and copies of the EXIF and the XMP.
const OF_THE_OLD_PIXELS = [0x3ed, 0x409, 0x40c, 0x40f, 0x422, 0x423, 0x424];

const DATASET_MARK = 0x1c;
const DATASETS = { date: 0x237, time: 0x23c, author: 0x250, copyright: 0x274 };

/** Photoshop's resources, among which JPEG and TIFF files keep their IPTC record. */
function* resourcesIn(block) {
    for (let start = 0; hasText(block, '8BIM', start);) {
        const fields = fieldReader(block, start + 4);
        const id = fields.number(2);
        const name = fields.take(fields.number(1) | 1);
        const data = fields.take(fields.number(4));
        const end = start + 11 + name.length + data.length + (data.length % 2);
        yield { id, data, whole: block.subarray(start, end) };
        start = end;
    }
}

export const iptcIn = (resources) =>
    [...resourcesIn(resources)].find(({ id }) => id === IPTC_RESOURCE)?.data;

export const renewedResources = (resources) =>
    joinBytes(
        [...resourcesIn(resources)]
            .filter(({ id }) => !OF_THE_OLD_PIXELS.includes(id))
            .map(({ whole }) => whole),
    );

export function iptcCredits(record = []) {
    const found = {};
    const fields = fieldReader(Uint8Array.from(record));
    while (fields.rest().length > 0 && fields.number(1) === DATASET_MARK) {
        const [dataset, data] = [fields.number(2), fields.take(fields.number(2))];
        found[dataset] ??= readText(data);
    }
    return {
        author: found[DATASETS.author],
        copyright: found[DATASETS.copyright],
        capturedAt: [found[DATASETS.date], found[DATASETS.time]].join(' '),
    };
}
