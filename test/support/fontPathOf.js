import { readFileSync } from 'node:fs';

/** Where a bundled font lies. Only the bundler can import the app's table, so it is read as text. */
export default function fontPathOf(name) {
    const table = readFileSync('src/styles/fontFiles.js', 'utf8');
    return `node_modules/${table.match(`@expo-google-fonts/${name}/[^']+`)}`;
}
