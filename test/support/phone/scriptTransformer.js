const path = require('node:path');
const babel = require('@babel/core');
const esbuild = require('esbuild');
const memoize = require('lodash/memoize.js');

// With a cold cache, Babel takes longer to compile the app and its libraries than the tests take to
// run. So it compiles only what esbuild cannot.
const FLOW_PACKAGES = /node_modules[\\/]@?react-native[\\/]/;
const NEEDS_BABEL_PLUGIN = /jest\.mock\(|'worklet'|react-native-(reanimated|gesture-handler)/;
const LOADERS = { '.js': 'jsx', '.jsx': 'jsx', '.ts': 'ts', '.tsx': 'tsx' };

function compileScript(source, filename) {
    const isLibrary = filename.includes('node_modules');
    if (isLibrary ? FLOW_PACKAGES.test(filename) : NEEDS_BABEL_PLUGIN.test(source)) {
        const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform: 'ios' };
        return babel.transformSync(source, {
            filename,
            caller,
            presets: ['babel-preset-jest'],
            sourceMaps: !isLibrary && 'inline',
        }).code;
    }
    return esbuild.transformSync(source, {
        loader: LOADERS[path.extname(filename)],
        format: 'cjs',
        jsx: 'automatic',
        supported: { 'dynamic-import': false },
        sourcefile: filename,
        sourcemap: !isLibrary && 'inline',
    }).code;
}

// The output does not depend on the platform, so the iOS and Android projects share it.
const compileOnce = memoize(compileScript, (source, filename) => filename + source);

module.exports = { process: (source, filename) => ({ code: compileOnce(source, filename) }) };
