import readHeader from '../readHeader.js';
import writeTiff from '../writers/writeTiff.js';
import { blocksIn, CARRIERS, unlessDamaged } from './carriers.js';
import { densityFields, exifOfCredits, renewedExif } from './exif.js';
import { renewedResources } from './iptc.js';
import { renewedXmp } from './xmp.js';

const withDensity = (exif, dpi) => ({
    ...exif,
    fields: [...(dpi ? densityFields(dpi) : []), ...exif.fields],
});

/** A new file's metadata is built from the credits alone, so nothing else can slip into it. */
export const metadataOfNewFile = ({ credits = {} }, { dpi, width, height }) => ({
    dpi,
    width,
    height,
    exif: withDensity(exifOfCredits(credits), dpi),
});

/** An overwritten original keeps its own metadata, except what was only true of the old pixels. */
export function metadataOfOriginal(bytes, { credits = {} }, result) {
    const header = readHeader(bytes);
    const { xmp, resources, exif: exifInText, ...others } = blocksIn(bytes, header.format);
    const exif = header.exif ?? exifInText;
    const own = exif && unlessDamaged(() => renewedExif(exif, result));
    return {
        ...result,
        ...others,
        exif: withDensity(own ?? exifOfCredits(credits), result.dpi),
        xmp: xmp && renewedXmp(xmp),
        resources: resources && unlessDamaged(() => renewedResources(resources)),
    };
}

/** An encoder's file with this metadata, and none of the encoder's own. */
export const withMetadata = (bytes, format, { exif, ...others }) =>
    CARRIERS[format].write(bytes, {
        ...others,
        exif: exif.fields.length > 0 ? writeTiff(exif) : undefined,
    });
