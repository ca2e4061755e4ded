import jpegSamples from '../../engine/formats/jpegSamples.js';
import omitColorTags from '../../engine/formats/omitColorTags.js';
import { TURNS } from '../../engine/formats/orientations.js';
import { IDENTITY } from '../../engine/geometry.js';
import { draw } from './canvasPictures.js';
import decodeScaledJpeg, { canDecodeScaled } from './decodeScaledJpeg.js';
import decodeHeic from './decoding/decodeHeic.js';
import decodeSvg from './decoding/decodeSvg.js';
import decodeUntouched from './decoding/decodeUntouched.js';

/** The fast way: the browser applies orientation and profile, and no pixel enters JavaScript. */
async function decodeOpaque(bytes, { format, orientation, isSrgb }) {
    // With `colorSpaceConversion: 'none'`, Chromium copies the whole image once more.
    const untaggedParts = isSrgb ? omitColorTags(bytes, format) : null;
    const handle = await createImageBitmap(new Blob(untaggedParts ?? [bytes]), {
        colorSpaceConversion: isSrgb && !untaggedParts ? 'none' : 'default',
    });
    const { width, height } = handle;
    const picture = { width, height, opaque: true, handle };
    if (orientation === 1 && isSrgb) return picture;

    // So far the handle only carries both as notes, which an encoder would pass on or drop.
    const isTransposed = TURNS[orientation].rot90 % 2 === 1;
    const layers = [{ type: 'picture', picture: { ...picture, isTransposed }, matrix: IDENTITY }];
    return draw({ width, height, opaque: true, layers }).finally(() => handle.close());
}

export default async function decodeInBrowser(bytes, header) {
    const { format, hasAlpha, isCmyk, isSrgb, profile } = header;
    if (format === 'svg') return decodeSvg(bytes, header);
    if (format === 'heic') return decodeHeic(bytes);
    if (isCmyk) {
        const inks = jpegSamples(bytes, { inksAreInverted: true });
        return { ...inks, opaque: true, needsConverting: true, needsTurning: true };
    }
    if (canDecodeScaled(header)) return decodeScaledJpeg(bytes, header);
    const browserKnowsColors = isSrgb || profile || format === 'avif';
    return !hasAlpha && browserKnowsColors ? decodeOpaque(bytes, header) : decodeUntouched(bytes);
}
