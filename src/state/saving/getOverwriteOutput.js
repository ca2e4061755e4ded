import { hasQuality } from '../../engine/formats/outputFormats.js';

const LOSSLESS_WEBP_QUALITY = 100;

/**
 * The output settings for replacing `file`. The quality in `output` applies only while its slider
 * is visible, so that a value left over from another format cannot degrade the original.
 */
export default function getOverwriteOutput(file, output, { limits, defaultQuality }) {
    const quality = hasQuality(output.format, limits) ? output.quality : defaultQuality;
    return {
        ...output,
        format: file.format,
        quality: file.isLosslessWebp ? LOSSLESS_WEBP_QUALITY : quality,
    };
}
