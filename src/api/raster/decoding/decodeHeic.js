import { createBitmap } from '../../../engine/bitmap.js';
import unpremultiply from '../../../engine/formats/colors/unpremultiply.js';
import KisscutError from '../../../engine/KisscutError.js';
import wasmBytes from './wasmBytes.js';

// WebAssembly never gives memory back, so an instance that has grown past this is not used again.
const MOST_KEPT_BYTES = 2 ** 28;

let spare = null;

async function startLibheif() {
    const [{ default: start }, wasmBinary] = await Promise.all([
        import('libheif-js/libheif-wasm/libheif.js'),
        wasmBytes(require('libheif-js/libheif-wasm/libheif.wasm')),
    ]);
    return start({ wasmBinary });
}

/** libheif returns its failures. */
function checked(result, libheif) {
    if (!result.code || result.code === libheif.heif_error_Ok) return result;
    const causes = new Map([
        [libheif.heif_error_Unsupported_feature, 'open.compression'],
        [libheif.heif_error_Memory_allocation_error, 'outOfMemory'],
    ]);
    throw new KisscutError(causes.get(result.code) ?? 'open.damaged', { format: 'HEIC' });
}

function bitmapOf({ width, height, stride, data }) {
    const bitmap = createBitmap(width, height);
    for (let y = 0; y < height; y++) {
        bitmap.data.set(data.subarray(y * stride, y * stride + width * 4), y * width * 4);
    }
    return bitmap;
}

/** The main picture of a HEIC file, upright but still in the file's own colors. */
export default async function decodeHeic(bytes) {
    const libheif = spare ?? (await startLibheif());
    // After a failure the instance is dropped, and with it whatever was left inside.
    spare = null;

    const file = libheif.heif_context_alloc();
    checked(libheif.heif_context_read_from_memory(file, bytes), libheif);
    const main = checked(libheif.heif_js_context_get_primary_image_handle(file), libheif);
    const asRgba = [libheif.heif_colorspace_RGB, libheif.heif_chroma_interleaved_RGBA];
    const decoded = checked(await libheif.heif_js_decode_image2(main, ...asRgba), libheif);

    const bitmap = bitmapOf(decoded.channels[0]);
    const opaque = !libheif.heif_image_handle_has_alpha_channel(main);
    if (libheif.heif_image_handle_is_premultiplied_alpha(main)) unpremultiply(bitmap.data);

    libheif.heif_image_release(decoded.image);
    libheif.heif_image_handle_release(main);
    libheif.heif_context_free(file);
    if (libheif.HEAPU8.length <= MOST_KEPT_BYTES) spare = libheif;
    return { ...bitmap, opaque, needsConverting: true };
}
