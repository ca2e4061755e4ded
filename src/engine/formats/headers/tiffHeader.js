import pageLayout from '../tiff/pageLayout.js';
import tiffPages from '../tiff/tiffPages.js';
import { PHOTOMETRIC, TAG } from '../tiff/tiffTags.js';
import { placementOf } from './exifFacts.js';

export default function tiffHeader(bytes) {
    const pages = tiffPages(bytes);
    const layout = pageLayout(bytes, pages[0]);
    const { page, width, height, photometric, samples, colorSamples } = layout;
    const hasAlpha = layout.alphaSample !== null;
    return {
        ...placementOf(page),
        width,
        height,
        hasAlpha,
        exif: bytes,
        profile: page.data(TAG.profile),
        bitDepth: layout.bits,
        pictureCount: pages.length,
        isCmyk: photometric === PHOTOMETRIC.inks,
        hasExtraMaps:
            samples > colorSamples + Number(hasAlpha) ||
            [TAG.photoshopLayers, TAG.subDirectories].some((tag) => page.entries.has(tag)),
    };
}
