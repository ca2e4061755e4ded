const resolveAsReactNative = require('@react-native/jest-preset/jest/resolver.js');
const resolveWorklets = require('react-native-worklets/jest/resolver.js');

// Jest takes one resolver, and both libraries bring theirs.
module.exports = (request, options) =>
    resolveWorklets(request, {
        ...options,
        defaultResolver: (path, changed) =>
            resolveAsReactNative(path, { ...changed, defaultResolver: options.defaultResolver }),
    });
