import KisscutError from '../../KisscutError.js';
import { bytesAt, fieldReader } from './binary.js';
import isoBoxes, { findBox } from './isoBoxes.js';

const IN_META_BOX = 1;

/** The fields of a box that starts with a version and flags. */
function versioned(data) {
    if (!data) throw new KisscutError('open.damaged');
    const fields = fieldReader(data);
    return { ...fields, version: fields.number(1), flags: fields.number(3) };
}

function readItems(iinf) {
    iinf.take(iinf.version === 0 ? 2 : 4);
    const items = new Map();
    for (const { data } of isoBoxes(iinf.rest())) {
        const infe = versioned(data);
        const id = infe.number(infe.version < 3 ? 2 : 4);
        infe.take(2);
        const [type, isHidden] = [infe.text(4), (infe.flags & 1) === 1];
        items.set(id, { id, type, isHidden, properties: [], references: {}, extents: [] });
    }
    return items;
}

function addProperties(items, iprp) {
    const properties = [...isoBoxes(findBox(iprp, 'ipco') ?? [])];
    const ipma = versioned(findBox(iprp, 'ipma'));
    for (let entries = ipma.number(4); entries > 0; entries--) {
        const item = items.get(ipma.number(ipma.version === 0 ? 2 : 4));
        for (let count = ipma.number(1); count > 0; count--) {
            const place = ipma.flags & 1 ? ipma.number(2) & 0x7fff : ipma.number(1) & 0x7f;
            if (properties[place - 1]) item?.properties.push(properties[place - 1]);
        }
    }
}

function addReferences(items, iref) {
    const idSize = iref.version === 0 ? 2 : 4;
    for (const { type, data } of isoBoxes(iref.rest())) {
        const fields = fieldReader(data);
        const item = items.get(fields.number(idSize));
        const ids = Array.from({ length: fields.number(2) }, () => fields.number(idSize));
        if (item) item.references[type] = ids;
    }
}

function addExtents(items, iloc, bytes, idat = new Uint8Array(0)) {
    const sizes = iloc.number(2);
    const [offsetSize, lengthSize, baseSize] = [sizes >> 12, (sizes >> 8) & 15, (sizes >> 4) & 15];
    const indexSize = iloc.version > 0 ? sizes & 15 : 0;
    const idSize = iloc.version < 2 ? 2 : 4;
    for (let entries = iloc.number(idSize); entries > 0; entries--) {
        const item = items.get(iloc.number(idSize));
        const home = iloc.version > 0 && (iloc.number(2) & 15) === IN_META_BOX ? idat : bytes;
        iloc.take(2);
        const base = iloc.number(baseSize);
        const declared = iloc.number(2);
        // Extents with no fields are all the same one.
        for (let count = offsetSize + lengthSize > 0 ? declared : 1; count > 0; count--) {
            iloc.take(indexSize);
            const start = base + iloc.number(offsetSize);
            const extent = bytesAt(home, start, iloc.number(lengthSize) || home.length - start);
            item?.extents.push(extent);
        }
    }
}

/**
 * What a HEIC or AVIF file holds: `{ items, primary }`. An item is `{ id, type, isHidden }` with its
 * `properties` (boxes), `references` (ids by type) and `extents` (views of its bytes).
 */
export default function heifItems(bytes) {
    const meta = versioned(findBox(bytes, 'meta')).rest();
    const box = (type) => findBox(meta, type);

    const items = readItems(versioned(box('iinf')));
    addProperties(items, box('iprp') ?? []);
    if (box('iref')) addReferences(items, versioned(box('iref')));
    addExtents(items, versioned(box('iloc')), bytes, box('idat'));

    const pitm = versioned(box('pitm'));
    const primary = items.get(pitm.number(pitm.version === 0 ? 2 : 4));
    if (!primary) throw new KisscutError('open.damaged');
    return { items: [...items.values()], primary };
}
