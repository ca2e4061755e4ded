const shared = {
    // Packages that ship only ES modules or untranspiled source.
    transformIgnorePatterns: [
        'node_modules/(?!(.*react-native|@react-navigation|@?expo|reanimated-|standard-navigation|p-queue|p-timeout|nanoid))',
    ],
    // Pixel loops run many times slower when Math is looked up through the sandbox.
    sandboxInjectedGlobals: ['Math'],
};

const phone = (platform) => ({
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/**/*.test.js'],
    testEnvironment: '<rootDir>/test/support/phone/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/phone/setUp.js'],
    resolver: '<rootDir>/test/support/phone/resolver.js',
    transform: { '\\.(png|jpg|ttf)$': '<rootDir>/test/support/phone/assetTransformer.js' },
});

module.exports = {
    testTimeout: 60_000,
    projects: [
        {
            ...shared,
            displayName: 'logic',
            testMatch: ['<rootDir>/test/{engine,native,state,utilities}/**/*.test.js'],
        },
        phone('ios'),
        phone('android'),
    ],
};
