import { baseName, extensionOf, safeName } from '../../engine/formats/fileNames.js';

export const NAME_PARTS = ['name', 'number', 'size'];

const PART = /\{[^{}]*\}/g;
const partNamedBy = (braced) => NAME_PARTS.find((part) => braced.toLowerCase() === `{${part}}`);

/** The first word in braces that is not one of the parts, such as `{nmae}`. */
export const unknownPartOf = (pattern) =>
    pattern.match(PART)?.find((braced) => !partNamedBy(braced));

/** The base name for the queue's item at `index`, whose result has this size. */
function fillPattern(pattern, items, index, { width, height }) {
    const parts = {
        name: baseName(items[index].name),
        number: String(index + 1).padStart(Math.max(2, String(items.length).length), '0'),
        size: `${width}x${height}`,
    };
    const stem = baseName(pattern.trim()) || '{name}';
    return safeName(stem.replace(PART, (braced) => parts[partNamedBy(braced)] ?? braced));
}

/** The file name of the first of the batch screen's entries that can be saved. */
export function exampleName({ namePattern, format }, entries) {
    const index = Math.max(
        0,
        entries.findIndex(({ error }) => !error),
    );
    // An SVG has the size of the traced artwork, which no review knows.
    const size = (format !== 'svg' && entries[index].size) || { width: '…', height: '…' };
    const items = entries.map(({ item }) => item);
    return `${fillPattern(namePattern, items, index, size)}.${extensionOf(format)}`;
}

const ANY_SIZE = { width: 0, height: 0 };

/**
 * Gives `nameOf(id, size)`. Equal names are numbered beforehand, in queue order, so that a file's
 * name does not depend on which job ends first or on which run saves it. No number takes the name
 * of another item: a, a and a-2 become a, a-3 and a-2.
 */
export function planNames(pattern, items) {
    const names = items.map((item, at) => fillPattern(pattern, items, at, ANY_SIZE).toUpperCase());
    const taken = new Set(names);
    const lastNumbers = new Map();
    const plan = new Map();
    names.forEach((name, index) => {
        let number = (lastNumbers.get(name) ?? 0) + 1;
        while (number > 1 && taken.has(`${name}-${number}`)) number++;
        lastNumbers.set(name, number);
        plan.set(items[index].id, { index, ending: number > 1 ? `-${number}` : '' });
    });

    return function nameOf(id, size) {
        const { index, ending } = plan.get(id);
        return fillPattern(pattern, items, index, size) + ending;
    };
}
