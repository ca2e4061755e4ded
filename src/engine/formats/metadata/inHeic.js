import { joinBytes } from '../containers/binary.js';
import heifItems from '../containers/heifItems.js';
import isoBoxes, { findBox } from '../containers/isoBoxes.js';
import { EXIF_PREFIX } from '../headers/exifFacts.js';
import { bigEndian, textBytes } from '../writers/fields.js';

const VERSION_0 = [0, 0, 0, 0];
const FOUR_BYTE_SPANS = [0x44, 0];
const EXIF_LEAD_IN = joinBytes([bigEndian(4, EXIF_PREFIX.length), textBytes(EXIF_PREFIX)]);
const BOX_HEAD_LENGTH = 8;

const short = (number) => bigEndian(2, number);

function box(type, ...parts) {
    const data = joinBytes(parts);
    return joinBytes([bigEndian(4, BOX_HEAD_LENGTH + data.length), textBytes(type), data]);
}

const describesPicture = ({ type }) => type === 'Exif' || type === 'mime';

function infoOf({ id, type, isHidden }) {
    const names = type === 'mime' ? '\0application/rdf+xml\0' : '\0';
    const versionAndFlags = [2, 0, 0, isHidden ? 1 : 0];
    return box('infe', versionAndFlags, short(id), short(0), textBytes(type + names));
}

const referencesOf = ({ id, references }) =>
    Object.entries(references).map(([type, ids]) =>
        box(type, ...[id, ids.length, ...ids].map(short)),
    );

/** Says where each item lies, when they follow each other from `start` on. */
function locationsOf(items, start) {
    let end = start;
    const entries = items.flatMap(({ id, data }) => {
        end += data.length;
        const span = [end - data.length, data.length].map((number) => bigEndian(4, number));
        return [short(id), short(0), short(1), ...span];
    });
    return box('iloc', VERSION_0, FOUR_BYTE_SPANS, short(items.length), ...entries);
}

export default {
    read(bytes) {
        const { items, primary } = heifItems(bytes);
        const xmp = items.find(
            ({ type, references }) => type === 'mime' && references.cdsc?.includes(primary.id),
        );
        return { xmp: xmp && joinBytes(xmp.extents) };
    },

    write(bytes, { exif, xmp }) {
        const found = heifItems(bytes);
        const lastId = Math.max(...found.items.map(({ id }) => id));
        const about = { isHidden: true, references: { cdsc: [found.primary.id] } };
        const items = [
            ...found.items.filter((item) => !describesPicture(item)),
            exif && { ...about, id: lastId + 1, type: 'Exif', extents: [EXIF_LEAD_IN, exif] },
            xmp && { ...about, id: lastId + 2, type: 'mime', extents: [xmp] },
        ]
            .filter(Boolean)
            .map((item) => ({ ...item, data: joinBytes(item.extents) }));

        const untouched = [...isoBoxes(findBox(bytes, 'meta'), VERSION_0.length)]
            .filter(({ type }) => !['iinf', 'iref', 'iloc', 'idat'].includes(type))
            .map(({ type, data }) => box(type, data));
        const headFor = (dataStart) =>
            joinBytes([
                box('ftyp', findBox(bytes, 'ftyp')),
                box(
                    'meta',
                    VERSION_0,
                    ...untouched,
                    box('iinf', VERSION_0, short(items.length), ...items.map(infoOf)),
                    box('iref', VERSION_0, ...items.flatMap(referencesOf)),
                    locationsOf(items, dataStart),
                ),
            ]);
        const head = headFor(headFor(0).length + BOX_HEAD_LENGTH);
        return joinBytes([head, box('mdat', ...items.map(({ data }) => data))]);
    },
};
