import KisscutError from '../../../engine/KisscutError.js';

/** A bundled WebAssembly file. Failing to load it is no fault of the picture that needs it. */
export default async function wasmBytes(asset) {
    const response = await fetch(new URL(asset, self.origin)).catch(() => null);
    if (!response?.ok) throw new KisscutError('partMissing');
    return response.arrayBuffer();
}
