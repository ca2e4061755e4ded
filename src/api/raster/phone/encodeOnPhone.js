import { ImageFormat } from '@shopify/react-native-skia';
import { isSrgb } from '../../../engine/formats/colors/convertToSrgb.js';
import readHeader from '../../../engine/formats/readHeader.js';
import deviceModule from '../../phone/deviceModule.js';
import manipulate from './manipulate.js';
import { followRecipe } from './recipes.js';
import { allocated, disposing, imageOfBitmap, read } from './skiaImages.js';

export const encodeWithSkia = (picture, { format, quality = 100 }) =>
    disposing((own) => {
        const image = picture.handle?.image ?? imageOfBitmap(picture, own);
        return allocated(image.encodeToBytes(ImageFormat[format.toUpperCase()], quality));
    });

async function encodeHeic(picture, { quality }) {
    if (!deviceModule) return null;
    const { data, width, opaque } = picture.handle ? await read(picture) : picture;
    const pixels = new Uint8Array(data.buffer, data.byteOffset, data.length);
    return deviceModule.encodeHeic(pixels, width, Boolean(opaque), quality / 100).catch((error) => {
        if (error.code === 'ERR_HEIC_UNAVAILABLE') return null;
        throw error;
    });
}

export default async function encodeOnPhone(picture, output) {
    if (output.format === 'heic') return encodeHeic(picture, output);
    const recipe = picture.handle?.recipe;
    if (recipe && output.format !== 'webp') {
        const bytes = await manipulate(recipe.bytes, output, (context) =>
            followRecipe(context, recipe, picture),
        );
        // iOS may redraw in wide color, and rounds a rotated size down.
        const header = readHeader(bytes);
        const hasExactSize = header.width === picture.width && header.height === picture.height;
        if (hasExactSize && isSrgb(header) && header.bitDepth === 8) return bytes;
    }
    return encodeWithSkia(picture, output);
}
