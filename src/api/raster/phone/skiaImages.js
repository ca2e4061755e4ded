import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import KisscutError from '../../../engine/KisscutError.js';

// On phones a picture's handle is `{ image, recipe }`: a Skia image in sRGB, and, where there is
// one, the recipe by which expo-image-manipulator makes the same picture from the opened file.

/** Skia answers with null where it has no room. */
export function allocated(result) {
    if (!result) throw new KisscutError('outOfMemory');
    return result;
}

/** Runs `work(own)`, and then frees what was passed to `own` without waiting for the collector. */
export async function disposing(work) {
    const owned = [];
    try {
        return await work((object) => {
            if (object) owned.push(object);
            return object;
        });
    } finally {
        owned.forEach((object) => object.dispose());
    }
}

/** Skia copies a view's whole buffer, whatever part of it the view covers. */
export const dataOf = (bytes) =>
    Skia.Data.fromBytes(bytes.byteLength === bytes.buffer.byteLength ? bytes : bytes.slice());

const layoutOf = ({ width, height, opaque }) => ({
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: opaque ? AlphaType.Opaque : AlphaType.Unpremul,
});

/** A bitmap's own bytes as an image. */
export const imageOfBitmap = (bitmap, own) =>
    own(
        allocated(
            Skia.Image.MakeImage(layoutOf(bitmap), own(dataOf(bitmap.data)), bitmap.width * 4),
        ),
    );

/** The image that `paint(canvas)` makes. In main memory, where no texture limit applies. */
export const paintedImage = ({ width, height }, paint) =>
    disposing(async (own) => {
        const surface = own(allocated(Skia.Surface.Make(width, height)));
        await paint(surface.getCanvas());
        return surface.makeImageSnapshot();
    });

export function bitmapOfImage(image) {
    const size = { width: image.width(), height: image.height() };
    const { buffer } = allocated(image.readPixels(0, 0, layoutOf(size)));
    return { ...size, data: new Uint8ClampedArray(buffer) };
}

export const readFirstAlpha = (image) =>
    allocated(image.readPixels(0, 0, layoutOf({ width: 1, height: 1 })))[3];

export const read = async ({ opaque, handle }) => ({ ...bitmapOfImage(handle.image), opaque });

export const release = ({ handle }) => handle.image.dispose();
