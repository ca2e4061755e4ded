const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js');
const startCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const unset = require('lodash/unset.js');
const { loadYoga } = require('yoga-layout/load');

const MISSING_IN_HERMES = [
    'Intl.DisplayNames',
    'Intl.ListFormat',
    'Intl.Locale',
    'Intl.PluralRules',
    'Intl.RelativeTimeFormat',
    'Intl.Segmenter',
];

/** Adds what cannot load among a phone's globals: Skia and Yoga as WebAssembly, and Playwright. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
    constructor(config, context) {
        super(config, context);
        this.global.process.env.EXPO_OS = config.projectConfig.haste.defaultPlatform;
    }

    async setup() {
        await super.setup();
        this.global.CanvasKit = await startCanvasKit();
        // CanvasKit knows a color by this class.
        this.global.Float32Array = Float32Array;
        this.global.Yoga = await loadYoga();
        this.global.requireOutside = require;
        MISSING_IN_HERMES.forEach((propertyPath) => unset(this.global, propertyPath));
    }
};
