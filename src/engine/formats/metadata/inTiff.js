import tiffDirectories from '../containers/tiffDirectories.js';
import { BYTE, UNDEFINED } from '../writers/writeTiff.js';

const BLOCKS = [
    { name: 'xmp', tag: 700, type: BYTE },
    { name: 'iptc', tag: 33723, type: UNDEFINED },
    { name: 'resources', tag: 34377, type: BYTE },
];

/** A TIFF keeps all its metadata as fields beside those of its pixels. */
export function tiffFieldsOf({ exif, ...metadata }) {
    const blocks = BLOCKS.map(({ name, ...field }) => ({ ...field, data: metadata[name] }));
    return { ...exif, fields: [...blocks.filter(({ data }) => data), ...exif.fields] };
}

export default {
    read(bytes) {
        const [main] = tiffDirectories(bytes);
        return Object.fromEntries(BLOCKS.map(({ name, tag }) => [name, main.data(tag)]));
    },
};
