import KisscutError from '../../KisscutError.js';
import { hasText } from '../containers/binary.js';
import tiffDirectories from '../containers/tiffDirectories.js';
import { TAG } from './tiffTags.js';

const THUMBNAIL_OR_MASK = 0b101;

const isPage = ({ number }) => number(TAG.width) && !(number(TAG.subfileType) & THUMBNAIL_OR_MASK);

/** Cameras' raw files are TIFFs too, but their first picture is only a preview. */
const isCameraRaw = (bytes, first) =>
    first.entries.has(TAG.dngVersion) ||
    hasText(bytes, 'CR\x02', 8) ||
    (first.entries.has(TAG.subDirectories) && !isPage(first));

/** The directories of a TIFF's pages; at least one. */
export default function tiffPages(bytes) {
    const directories = [];
    try {
        for (const directory of tiffDirectories(bytes)) directories.push(directory);
    } catch (error) {
        // Some writers leave rubbish where the last page should say that none follows.
        if (directories.length === 0) throw error;
    }
    const [first] = directories;
    if (!first) throw new KisscutError('open.damaged');
    if (isCameraRaw(bytes, first)) throw new KisscutError('open.cameraRaw');
    const pages = directories.filter(isPage);
    return pages.length > 0 ? pages : [first];
}
