// Packages that ship only ES modules or untranspiled source.
const transformIgnorePatterns = [
    'node_modules/(?!(.*react-native|@react-navigation|@?expo|reanimated-|standard-navigation|p-queue|p-timeout|nanoid))',
];

const phone = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/**/*.test.js'],
    transformIgnorePatterns,
});

module.exports = {
    testTimeout: 60_000,
    projects: [
        {
            displayName: 'logic',
            testMatch: ['<rootDir>/test/{engine,state,utilities}/**/*.test.js'],
            // Pixel loops run many times slower when Math is looked up through the sandbox.
            sandboxInjectedGlobals: ['Math'],
            transformIgnorePatterns,
        },
        phone('ios'),
        phone('android'),
    ],
};
