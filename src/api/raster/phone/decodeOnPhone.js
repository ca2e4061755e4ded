import { FilterMode, Skia, TileMode } from '@shopify/react-native-skia';
import { Platform } from 'react-native';
import createPacer from '../../../engine/createPacer.js';
import KisscutError from '../../../engine/KisscutError.js';
import pause from '../../phone/pause.js';
import manipulate from './manipulate.js';
import { recipeOfFile } from './recipes.js';
import restoreHalfClearColors from './restoreHalfClearColors.js';
import { dataOf, disposing, paintedImage, read, release } from './skiaImages.js';

const SKIA_READS = ['png', 'jpeg', 'webp', 'gif', 'bmp'];
const systemReadsHeic = () => Platform.OS === 'ios' || Platform.Version >= 28;

// Beyond 2048 pixels a side, a picture shader lowers its resolution.
const TILE = { x: 0, y: 0, width: 1024, height: 1024 };

function drawTileInSrgb(canvas, image, x, y, own) {
    const recorder = own(Skia.PictureRecorder());
    recorder.beginRecording(TILE).drawImage(image, -x, -y);
    const tile = own(recorder.finishRecordingAsPicture());
    const paint = own(Skia.Paint());
    paint.setShader(own(tile.makeShader(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest)));
    canvas.save();
    canvas.translate(x, y);
    canvas.drawRect(TILE, paint);
    canvas.restore();
}

/**
 * Surfaces here have no color space, so drawing on one leaves a P3 photo's values as they are.
 * A picture shader, however, renders in sRGB when its surface names no space.
 */
const inSrgb = (image, size) =>
    paintedImage(size, async (canvas) => {
        for (let y = 0; y < size.height; y += TILE.height) {
            for (let x = 0; x < size.width; x += TILE.width) {
                await disposing((own) => drawTileInSrgb(canvas, image, x, y, own));
                await pause();
            }
        }
    });

const decodeWithSkia = (bytes, { isSrgb }) =>
    disposing(async (own) => {
        // Left encoded, a large image would be decoded again every time that it is drawn.
        const image = own(
            Skia.Image.MakeImageFromEncoded(own(dataOf(bytes))),
        )?.makeNonTextureImage();
        if (!image) throw new KisscutError('open.damaged');
        const size = { width: image.width(), height: image.height() };
        return { ...size, image: isSrgb ? image : await inSrgb(own(image), size) };
    });

async function decodeImage(bytes, header) {
    if (SKIA_READS.includes(header.format)) return decodeWithSkia(bytes, header);
    if (header.format !== 'heic' || !systemReadsHeic()) {
        throw new KisscutError('open.unsupported', { format: header.format.toUpperCase() });
    }
    // The system chooses the color space of what it writes.
    return decodeWithSkia(await manipulate(bytes, { format: 'png' }), { isSrgb: false });
}

export default async function decodeOnPhone(bytes, header) {
    const { format, hasAlpha, isSrgb, isCmyk } = header;
    const { image, ...size } = await decodeImage(bytes, header);
    const recipe = format === 'jpeg' && isSrgb && !isCmyk ? recipeOfFile(bytes) : undefined;
    const picture = { ...size, opaque: !hasAlpha, handle: { image, recipe } };
    if (!hasAlpha) return picture;

    const bitmap = await read(picture).finally(() => release(picture));
    if (format === 'png' && isSrgb) await restoreHalfClearColors(bitmap, bytes, createPacer(pause));
    return bitmap;
}
