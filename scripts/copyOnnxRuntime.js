import { cpSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

/**
 * Copies onnxruntime-web's CPU and WebGPU modules into `publicDirectory`. They start their threads
 * from their own URL, so they are served as static files instead of being bundled.
 */
export default function copyOnnxRuntime(publicDirectory) {
    for (const provider of ['wasm', 'webgpu']) {
        const sourcePath = fileURLToPath(import.meta.resolve(`onnxruntime-web/${provider}`));
        cpSync(sourcePath, path.join(publicDirectory, 'onnxruntime', `${provider}.js`));
    }
}
