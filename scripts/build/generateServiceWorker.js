import path from 'node:path';
import { generateSW } from 'workbox-build';

/** Writes a service worker that precaches every file of the app. */
export default async function generateServiceWorker(outputDirectory) {
    const { warnings } = await generateSW({
        swDest: path.join(outputDirectory, 'serviceWorker.js'),
        globDirectory: outputDirectory,
        globPatterns: ['**/*'],
        // Replaces the default, which would skip the fonts and codecs in assets/node_modules/.
        globIgnores: ['metadata.json'],
        maximumFileSizeToCacheInBytes: 64 * 2 ** 20,
        navigateFallback: 'index.html',
        inlineWorkboxRuntime: true,
        sourcemap: false,
        clientsClaim: true,
        // An update activates only after every window has closed, so it cannot interrupt work.
        skipWaiting: false,
    });
    if (warnings.length > 0) throw new Error(`generateSW warnings: ${warnings.join('\n')}`);
}
