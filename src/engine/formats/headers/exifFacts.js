import tiffDirectories, { tiffDirectoryAt } from '../containers/tiffDirectories.js';
import { ADOBE_RGB } from '../colors/codedColorSpace.js';
import { hasText } from '../containers/binary.js';
import { TURNS } from '../orientations.js';
import { TAG } from '../tiff/tiffTags.js';
import { SHORT } from '../writers/writeTiff.js';

export const EXIF_PREFIX = 'Exif\0\0';

export const stripExifPrefix = (block) =>
    block.subarray(hasText(block, EXIF_PREFIX) ? EXIF_PREFIX.length : 0);

const UNITS_AN_INCH = { 2: 1, 3: 2.54 };
const UNCALIBRATED = 0xffff;

/** The orientation and density that a TIFF page or an EXIF block's first directory states. */
export function placementOf({ number }) {
    const orientation = number(TAG.orientation);
    return {
        orientation: orientation in TURNS ? orientation : 1,
        dpi: number(TAG.xResolution) * UNITS_AN_INCH[number(TAG.resolutionUnit) ?? 2],
    };
}

/** A camera set to Adobe RGB embeds no profile, and says so only in this way. */
function isAdobeRgb(exif, first) {
    if (!first.entries.has(TAG.exifDirectory)) return false;
    const details = tiffDirectoryAt(exif, first.number(TAG.exifDirectory));
    if (details.number(TAG.colorSpace) !== UNCALIBRATED) return false;
    if (!details.entries.has(TAG.interopDirectory)) return false;
    const rule = tiffDirectoryAt(exif, details.number(TAG.interopDirectory)).data(TAG.interopIndex);
    return Boolean(rule) && hasText(rule, 'R03');
}

/** The header fields that come from an EXIF block, if there is one. */
export default function exifFacts(exif) {
    if (!exif) return {};
    const facts = { exif };
    try {
        const [first] = tiffDirectories(exif);
        Object.assign(facts, placementOf(first));
        const orientationEntry = first.entries.get(TAG.orientation);
        if (orientationEntry) facts.hasNonstandardOrientation = orientationEntry.type !== SHORT;
        if (isAdobeRgb(exif, first)) facts.codedColors = ADOBE_RGB;
    } catch {
        // Broken metadata is common, and the picture beside it is fine.
    }
    return facts;
}
