import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

const CONTENT_SECURITY_POLICY = [
    "default-src 'self'",
    "script-src 'self' 'wasm-unsafe-eval'",
    // react-native-web inserts its style sheet at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' blob: data:",
    "connect-src 'self' blob: data:",
    // Metro starts workers from blob: URLs when the page is cross-origin isolated.
    "worker-src 'self' blob:",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
].join('; ');

const HEAD_TAGS = [
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />`,
    '<script src="/registerServiceWorker.js" defer></script>',
].join('');

/** Adds the tags that public/index.html cannot have, because they break Metro's hot reloading. */
export default async function addHeadTags(outputDirectory) {
    const htmlPath = path.join(outputDirectory, 'index.html');
    const html = await readFile(htmlPath, 'utf8');
    await writeFile(htmlPath, html.replace('<title>', `${HEAD_TAGS}<title>`));
}
