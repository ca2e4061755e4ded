import wasmBytes from './wasmBytes.js';

let lcms = null;

/**
 * Little CMS, for ICC profiles that work by lookup tables. `apply(pixels)` turns four bytes a pixel
 * into sRGB in place, and `close()` frees the tables. Null for a profile that it cannot use.
 */
export default async function profileTransform(profile, { isCmyk }) {
    const library = await import('lcms-wasm');
    lcms ??= await library.instantiate({
        wasmBinary: await wasmBytes(require('lcms-wasm/dist/lcms.wasm')),
        locateFile: (name) => name,
    });

    const source = lcms.cmsOpenProfileFromMem(profile, profile.length);
    if (!source) return null;
    const srgb = lcms.cmsCreate_sRGBProfile();
    const transform = lcms.cmsCreateTransform(
        source,
        isCmyk ? library.TYPE_CMYK_8 : library.TYPE_RGBA_8,
        srgb,
        library.TYPE_RGB_8,
        library.INTENT_PERCEPTUAL,
        0,
    );
    lcms.cmsCloseProfile(source);
    lcms.cmsCloseProfile(srgb);
    if (!transform) return null;

    return {
        apply(pixels) {
            const colors = lcms.cmsDoTransform(transform, pixels, pixels.length / 4);
            for (let at = 0, from = 0; at < pixels.length; at += 4) {
                pixels[at] = colors[from++];
                pixels[at + 1] = colors[from++];
                pixels[at + 2] = colors[from++];
                if (isCmyk) pixels[at + 3] = 255;
            }
        },
        close: () => lcms.cmsDeleteTransform(transform),
    };
}
