import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Returns the paths of the files under `directory` whose name matches `namePattern`. */
export default function findFiles(directory, namePattern) {
    return readdirSync(directory, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile() && namePattern.test(entry.name))
        .map((entry) => path.join(entry.parentPath, entry.name))
        .sort();
}
