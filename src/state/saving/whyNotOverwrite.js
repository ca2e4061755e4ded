import { formatOfName } from '../../engine/formats/fileNames.js';
import { canWrite } from '../../engine/formats/outputFormats.js';

/** The reason, worded under `save.whyNot`, why an item's file must stay as it is; or undefined. */
export default function whyNotOverwrite(item, { limits, originals }) {
    const { format, pictureCount, bitDepth, isCmyk, hasExtraMaps } = item.file;
    const reasons = {
        tile: item.pipeline.split.tile,
        format: !canWrite(format, limits),
        extension: formatOfName(item.name) !== format,
        pictures: pictureCount > 1,
        bitDepth: bitDepth > 8,
        cmyk: isCmyk,
        maps: hasExtraMaps,
        access: originals.accessTo(item) === 'none',
    };
    return Object.keys(reasons).find((reason) => reasons[reason]);
}
