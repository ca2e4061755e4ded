import sumBy from 'lodash/sumBy.js';
import KisscutError from '../../KisscutError.js';
import { fieldReader, hasText, joinBytes, textAt } from '../containers/binary.js';
import heifItems from '../containers/heifItems.js';
import { findBox } from '../containers/isoBoxes.js';
import { orientationOf } from '../orientations.js';
import { hasBrand } from '../recognizeFormat.js';
import exifFacts from './exifFacts.js';
import hasAppendedMedia from './hasAppendedMedia.js';

const PICTURE_TYPES = ['hvc1', 'av01', 'grid', 'iden', 'iovl', 'jpeg'];
const ALPHA_KINDS = /auxid:1\b|auxiliary:alpha/;
const GAIN_MAPPED = 'tmap';
const MOST_PADDING = 4096;

const propertyOf = ({ properties }, wanted, prefix = '') =>
    properties
        .find(({ type, data }) => type === wanted && hasText(data, prefix))
        ?.data.subarray(prefix.length);

/** The coded size, or its clean aperture where the coder had to pad it. */
function sizeOf(item) {
    const [coded, aperture] = [propertyOf(item, 'ispe'), propertyOf(item, 'clap')];
    if (!coded) throw new KisscutError('open.damaged');
    const { number } = aperture ? fieldReader(aperture) : fieldReader(coded, 4);
    const side = () => (aperture ? Math.round(number(4) / number(4)) : number(4));
    return { width: side(), height: side() };
}

/** HEIF turns and mirrors by properties, in their order; its EXIF only repeats the outcome. */
function orientationIn({ properties }) {
    let [rot90, flipH] = [0, false];
    for (const { type, data } of properties) {
        if (type === 'irot') rot90 += (flipH ? 1 : -1) * (data[0] & 3);
        if (type === 'imir') [rot90, flipH] = [rot90 + (data[0] & 1 ? 0 : 2), !flipH];
    }
    return orientationOf({ rot90: rot90 & 3, flipH });
}

/** A grid of tiles may leave it to the tiles to say what its samples mean. */
function samplesOf(primary, items) {
    const tile = items.find(({ id }) => id === primary.references.dimg?.[0]) ?? primary;
    const find = (...property) => propertyOf(primary, ...property) ?? propertyOf(tile, ...property);
    const codes = find('colr', 'nclx');
    return {
        profile: find('colr', 'prof') ?? find('colr', 'rICC'),
        codedColors: codes && { primaries: codes[1], transfer: codes[3] },
        bitDepth: find('pixi')?.[5] ?? 8 + (find('hvcC')?.[17] & 7),
    };
}

function exifOf(item, items) {
    const found = items.find(
        ({ type, references }) => type === 'Exif' && (references.cdsc?.includes(item.id) ?? true),
    );
    const block = joinBytes(found?.extents ?? []);
    return block.length > 4 ? block.subarray(4 + fieldReader(block).number(4)) : undefined;
}

function stillCount(primary, items) {
    const parts = new Set(items.flatMap(({ references }) => references.dimg ?? []));
    const standsAlone = ({ id, type, isHidden, references: { thmb, auxl } }) =>
        PICTURE_TYPES.includes(type) && !isHidden && !thmb && !auxl && !parts.has(id);
    return items.filter((item) => item === primary || standsAlone(item)).length;
}

function frameCount(bytes) {
    if (!hasBrand(bytes, 'avis', 'msf1')) return 0;
    const path = ['moov', 'trak', 'mdia', 'minf', 'stbl', 'stsz'];
    const sizes = path.reduce((box, type) => box && findBox(box, type), bytes);
    return sizes ? fieldReader(sizes, 8).number(4) : 0;
}

/** An unfinished download can end in zeros, and decoders paint such tiles black without a word. */
function isBlank({ type, extents: [data] }) {
    if (type !== 'hvc1' || !data) return false;
    const firstUnit = data.subarray(0, 4 + fieldReader(data).number(4));
    return firstUnit.subarray(-MOST_PADDING).every((byte) => byte === 0);
}

/** HEIC and AVIF share this container. */
export default function heifHeader(bytes) {
    const { items, primary } = heifItems(bytes);
    if (items.some(isBlank)) throw new KisscutError('open.cutShort');
    const { exif, dpi } = exifFacts(exifOf(primary, items));
    const auxiliaryKinds = items
        .map((item) => propertyOf(item, 'auxC'))
        .filter(Boolean)
        .map((data) => textAt(data, 4, 128));
    const extents = items.flatMap((item) => item.extents);
    return {
        ...sizeOf(primary),
        ...samplesOf(primary, items),
        exif,
        dpi,
        orientation: orientationIn(primary),
        pictureCount: Math.max(stillCount(primary, items), frameCount(bytes)),
        hasAlpha: auxiliaryKinds.some((kind) => ALPHA_KINDS.test(kind)),
        hasExtraMaps:
            auxiliaryKinds.some((kind) => !ALPHA_KINDS.test(kind)) ||
            items.some(({ type }) => type === GAIN_MAPPED) ||
            hasAppendedMedia(bytes, sumBy(extents, 'length')),
    };
}
