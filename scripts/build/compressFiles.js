import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';
import findFiles from './findFiles.js';

// The highest quality would take minutes on the large fonts and WebAssembly modules.
const SCRIPT_QUALITY = 10;
const BINARY_QUALITY = 5;

async function compressFile(filePath) {
    const quality = filePath.endsWith('.js') ? SCRIPT_QUALITY : BINARY_QUALITY;
    const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
    const compressed = await promisify(brotliCompress)(await readFile(filePath), { params });
    await writeFile(`${filePath}.br`, compressed);
}

/** Writes a Brotli copy beside each compressible file, for static servers to send. */
export default async function compressFiles(outputDirectory) {
    await Promise.all(findFiles(outputDirectory, /\.(m?js|ttf|wasm)$/).map(compressFile));
}
