import KisscutError from '../../engine/KisscutError.js';

// What Metro turns `import()` and `import.meta` into. Expo sets both up for the page alone.
globalThis.__ExpoImportMetaRegistry ??= { url: self.location.href };
globalThis.__loadBundleAsync = async (path) => {
    try {
        self.importScripts(new URL(path, self.origin));
    } catch {
        throw new KisscutError('partMissing');
    }
};
