const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js');
const startCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** Adds what cannot load among a phone's globals: Skia as WebAssembly, and Playwright. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
    async setup() {
        await super.setup();
        this.global.CanvasKit = await startCanvasKit();
        // CanvasKit knows a color by this class.
        this.global.Float32Array = Float32Array;
        this.global.requireOutside = require;
    }
};
