// Writes src/licenses/packages.json from the source maps of all three bundles: npm run licenses
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import findFiles from './build/findFiles.js';

const EXPORT_DIRECTORY = '.expo/licenses';
const PACKAGE_DIRECTORY = /^\/?((?:.*\/)?node_modules\/(?:@[^/]+\/)?[^/]+)/;
const COPYRIGHT_LINE = /^\s*(Copyright (?:\(c\)|©|\d{4}|OpenJS).*)$/gim;

const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

function readCopyrightLines(directory) {
    return (
        readdirSync(directory, { withFileTypes: true })
            .filter((entry) => entry.isFile() && /^licen[cs]e/i.test(entry.name))
            .flatMap(({ name }) => [
                ...readFileSync(path.join(directory, name), 'utf8').matchAll(COPYRIGHT_LINE),
            ])
            .map(([, line]) => line.trim())
            // This line is the copyright of the LGPL's text, not of the package.
            .filter((line) => !line.includes('Free Software Foundation'))
    );
}

function describePackage(directory) {
    const { name, license } = readJson(path.join(directory, 'package.json'));
    const notice = [...new Set(readCopyrightLines(directory))].join('\n');
    return { name, licenses: license.replace(/[()]/g, '').split(' AND '), notice };
}

const bundledDirectories = findFiles(EXPORT_DIRECTORY, /\.js\.map$/)
    .flatMap((file) => readJson(file).sources)
    .flatMap((source) => PACKAGE_DIRECTORY.exec(source)?.[1] ?? []);
// Packages with only native code appear in no source map.
const directDirectories = Object.keys(readJson('package.json').dependencies).map(
    (name) => `node_modules/${name}`,
);

const packages = [...new Set([...bundledDirectories, ...directDirectories])].map(describePackage);
const sortedPackages = sortBy(uniqBy(packages, 'name'), 'name');
writeFileSync('src/licenses/packages.json', JSON.stringify(sortedPackages));
