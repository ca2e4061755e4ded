import { execFileSync } from 'node:child_process';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

const FOLDERS = {
    'linux x64': 'linux64',
    'darwin x64': 'osx',
    'darwin arm64': 'osx',
    'win32 x64': 'win64',
};
const folder = FOLDERS[`${process.platform} ${process.arch}`];

/** hermes-engine-cli has no build for Linux on Arm. */
export const hasHermes = Boolean(folder);

// What the app has on a phone, and this older, bare Hermes lacks.
const PHONE_GLOBALS = `
    for (const kind of [Array, String, Object.getPrototypeOf(Uint8Array)]) {
        const value = function (index) { return this[index < 0 ? this.length + index : index]; };
        Object.defineProperty(kind.prototype, 'at', { value });
    }
    globalThis.queueMicrotask = (task) => Promise.resolve().then(task);
    globalThis.TextEncoder = class {
        encode(text) { return Uint8Array.from(unescape(encodeURIComponent(text)), (c) => c.charCodeAt(0)); }
    };
    globalThis.TextDecoder = class {
        constructor(label = 'utf-8') { if (!/^utf-?8$/i.test(label)) throw new RangeError(label); }
        decode(bytes) { return decodeURIComponent(escape(String.fromCharCode(...bytes))); }
    };`;

/** What a module's default export gives for an input under Hermes. Both travel as JSON. */
export default function runInHermes(modulePath, input) {
    const contents = `
        import main from ${JSON.stringify(modulePath)};
        main(${JSON.stringify(input)})
            .then((result) => ({ result }), (error) => ({ failure: error.stack }))
            .then((outcome) => print(JSON.stringify(outcome)));`;
    const { outputFiles } = buildSync({
        stdin: { contents, resolveDir: process.cwd() },
        banner: { js: PHONE_GLOBALS },
        target: 'es2016',
        bundle: true,
        write: false,
    });
    // This Hermes has no classes or block scopes, and esbuild lowers neither.
    const { code } = transformSync(outputFiles[0].text, {
        configFile: false,
        compact: false,
        plugins: ['@babel/plugin-transform-classes', '@babel/plugin-transform-block-scoping'],
    });
    const command = `node_modules/hermes-engine-cli/${folder}-bin/hermes`;
    const { result, failure } = JSON.parse(
        execFileSync(command, ['-O', '-w', '-'], { input: code }),
    );
    if (failure) throw new Error(failure);
    return result;
}
