const shared = {
    // Packages that ship only ES modules or untranspiled source.
    transformIgnorePatterns: [
        'node_modules/(?!(.*react-native|@react-navigation|@?expo|reanimated-|standard-navigation|p-queue|p-timeout|nanoid))',
        'node_modules/react-native/Libraries/Renderer/implementations/',
    ],
    // Pixel loops run many times slower when Math is looked up through the sandbox.
    sandboxInjectedGlobals: ['Math'],
};

// As Metro compiles for Hermes, which leaves most syntax alone. Jest cannot run `import()`.
const babelOptions = {
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform: 'ios' },
    plugins: ['@babel/plugin-transform-dynamic-import'],
};

const phone = (platform) => ({
    ...shared,
    displayName: platform,
    // React's development build looks these up for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'JSON', 'Math', 'Object', 'String'],
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/**/*.test.js'],
    testEnvironment: '<rootDir>/test/support/phone/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/phone/setUp.js'],
    resolver: '<rootDir>/test/support/phone/resolver.js',
    transform: {
        '\\.(png|jpg|ttf)$': '<rootDir>/test/support/phone/assetTransformer.js',
        '\\.[jt]sx?$': '<rootDir>/test/support/phone/scriptTransformer.js',
    },
});

module.exports = {
    testTimeout: 180_000,
    // By default Jest leaves one core idle, which is half of a small CI machine.
    maxWorkers: '100%',
    projects: [
        {
            ...shared,
            displayName: 'logic',
            transform: { '\\.[jt]sx?$': ['babel-jest', babelOptions] },
            testMatch: ['<rootDir>/test/{engine,native,state,utilities}/**/*.test.js'],
        },
        // The layout and raster suites cover code that iOS and Android share, so each runs once.
        { ...phone('ios'), testPathIgnorePatterns: ['layout.test.js', 'android.test.js'] },
        { ...phone('android'), testPathIgnorePatterns: ['raster.test.js'] },
    ],
};
