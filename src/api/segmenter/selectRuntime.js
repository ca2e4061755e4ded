import { Asset } from 'expo-asset';
import gpuBinary from 'onnxruntime-web/ort-wasm-simd-threaded.asyncify.wasm';
import cpuBinary from 'onnxruntime-web/ort-wasm-simd-threaded.wasm';

// The WebGPU build also runs on the CPU, but takes about three times as long to the first mask.
const BINARIES = { webgpu: gpuBinary, wasm: cpuBinary };

const resolveUrl = (path) => new URL(path, window.location.href).href;

/**
 * Returns the execution provider for this browser, and the URLs of its onnxruntime-web build.
 * scripts/copyOnnxRuntime.js puts the modules in place.
 */
export default async function selectRuntime() {
    const provider = (await navigator.gpu?.requestAdapter()) ? 'webgpu' : 'wasm';
    return {
        provider,
        moduleUrl: resolveUrl(`onnxruntime/${provider}.js`),
        wasmUrl: resolveUrl(Asset.fromModule(BINARIES[provider]).uri),
    };
}
