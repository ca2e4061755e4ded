import { Skia } from '@shopify/react-native-skia';
import { Platform } from 'react-native';
import createPacer from '../../../engine/createPacer.js';
import convertToSrgb, { isSrgb } from '../../../engine/formats/colors/convertToSrgb.js';
import jpegSamples from '../../../engine/formats/jpegSamples.js';
import { uprightSize } from '../../../engine/formats/orientations.js';
import readHeader from '../../../engine/formats/readHeader.js';
import { scaledSize } from '../../../engine/geometry.js';
import KisscutError from '../../../engine/KisscutError.js';
import visibleBounds from '../../../engine/masks/visibleBounds.js';
import pause from '../../phone/pause.js';
import gamutFilter from './gamutFilter.js';
import manipulate from './manipulate.js';
import { recipeOfFile } from './recipes.js';
import restoreHalfClearColors from './restoreHalfClearColors.js';
import { dataOf, disposing, paintedImage, read, readFirstAlpha, release } from './skiaImages.js';
import verifyPngChecksums from './verifyPngChecksums.js';

const SKIA_READS = ['png', 'jpeg', 'webp', 'gif', 'bmp'];
const systemReadsHeic = () => Platform.OS === 'ios' || Platform.Version >= 28;

/** Skia turns a picture upright, but converts only CMYK: its surfaces have no color space. */
const decodeWithSkia = (bytes, header) =>
    disposing(async (own) => {
        const encoded = own(Skia.Image.MakeImageFromEncoded(own(dataOf(bytes))));
        if (!encoded) throw new KisscutError('open.damaged');
        const size = { width: encoded.width(), height: encoded.height() };
        const isUnconverted = !header.isSrgb && !header.isCmyk;
        const filter = isUnconverted && !header.hasAlpha && gamutFilter(header.profile, own);
        const paint = own(Skia.Paint());
        if (filter) paint.setColorFilter(filter);

        // Left encoded, a large image would be decoded again every time that it is drawn.
        const image = await paintedImage(size, (canvas) => canvas.drawImage(encoded, 0, 0, paint));
        // Skia decodes lazily, and draws nothing where that fails.
        if (!header.hasAlpha && readFirstAlpha(image) === 0) {
            image.dispose();
            throw new KisscutError('open.damaged');
        }
        const recipe = header.format === 'jpeg' && header.isSrgb ? recipeOfFile(bytes) : undefined;
        const picture = { ...size, opaque: !header.hasAlpha, handle: { image, recipe } };
        return { picture, needsConverting: isUnconverted && !filter };
    });

async function decodeInSrgb(bytes, header) {
    const pacer = createPacer(pause);
    const isPng = header.format === 'png';
    if (isPng) await verifyPngChecksums(bytes, pacer);
    const { picture, needsConverting } = await decodeWithSkia(bytes, header);
    if (picture.opaque && !needsConverting) return picture;

    const bitmap = await read(picture).finally(() => release(picture));
    // Without a checksum, a blank result is the only sign of a failed decode.
    if (!isPng && !(await visibleBounds(bitmap, pacer))) throw new KisscutError('open.damaged');
    if (isPng) await restoreHalfClearColors(bitmap, bytes, pacer);
    if (needsConverting) await convertToSrgb(bitmap, header, { ...pacer, raster: {} });
    return bitmap;
}

/**
 * The system hands pixels over only as a file, in a color space of its choice. A photo takes
 * seconds to write as PNG, and the best JPEG loses far less than HEIC already has.
 */
async function decodeThroughSystem(bytes, { hasAlpha }, addSteps) {
    const file = await manipulate(bytes, { format: hasAlpha ? 'png' : 'jpeg' }, addSteps);
    const header = readHeader(file);
    return decodeInSrgb(file, { ...header, isSrgb: isSrgb(header) });
}

/** How often both sides can be halved with `minPixels` left. */
const countHalvings = ({ width, height, minPixels }) =>
    Math.floor(Math.log2((width * height) / minPixels) / 2);

/** For drafts and thumbnails. Unlike Skia, the system decodes off the JavaScript thread. */
async function decodeReduced(bytes, header) {
    const picture = await decodeThroughSystem(bytes, header, (context) => {
        // Android resizes in one bilinear pass, which aliases beyond a half.
        for (let step = 1; step <= countHalvings(header); step++) {
            context.resize(scaledSize(uprightSize(header), 2 ** -step));
        }
    });
    return { ...picture, isReduced: true };
}

export default async function decodeOnPhone(bytes, header) {
    const { format, isCmyk, profile } = header;
    if (isCmyk && !profile) {
        // Skia would simply invert the inks, which gives colors far too loud.
        return {
            ...jpegSamples(bytes, { inksAreInverted: true }),
            opaque: true,
            needsConverting: true,
            needsTurning: true,
        };
    }
    const isSystemFormat = format === 'jpeg' || (format === 'heic' && systemReadsHeic());
    if (isSystemFormat && !isCmyk && countHalvings(header) >= 2)
        return decodeReduced(bytes, header);
    if (SKIA_READS.includes(format)) return decodeInSrgb(bytes, header);
    if (isSystemFormat) return decodeThroughSystem(bytes, header);
    throw new KisscutError('open.unsupported', { format: format.toUpperCase() });
}
