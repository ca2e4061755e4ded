import { textBytes } from './writers/fields.js';

const FILE_TYPES = {
    png: { type: 'image/png', extensions: ['png'] },
    jpeg: { type: 'image/jpeg', extensions: ['jpg', 'jpeg', 'jpe', 'jfif'] },
    tiff: { type: 'image/tiff', extensions: ['tiff', 'tif'] },
    heic: { type: 'image/heic', extensions: ['heic', 'heif', 'hif'] },
    webp: { type: 'image/webp', extensions: ['webp'] },
    gif: { type: 'image/gif', extensions: ['gif'] },
    bmp: { type: 'image/bmp', extensions: ['bmp'] },
    avif: { type: 'image/avif', extensions: ['avif'] },
    svg: { type: 'image/svg+xml', extensions: ['svg'] },
    pdf: { type: 'application/pdf', extensions: ['pdf'] },
};

// File systems allow 255 bytes. This leaves room for a number and an extension.
const MAX_BASE_NAME_BYTES = 230;
// Joiners and direction marks, which Chromium rejects in a name.
const INVISIBLE_CHARACTERS = /\p{Cf}/gu;
const RESERVED_CHARACTERS = /[<>:"/\\|?*\p{Cc}\p{Noncharacter_Code_Point}]/gu;
const RESERVED_AT_ENDS = /^[\s.~]+|[\s.]+$/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d|(?:clock|conin|conout)\$)(?=\.|$)/i;

const splitName = (name) => name.match(/^([^]*?)(\.[^.]*)?$/).slice(1);

export const extensionOf = (format) => FILE_TYPES[format].extensions[0];
export const mediaTypeOf = (format) => FILE_TYPES[format].type;

/** The format that a name's extension promises, if any. */
export function formatOfName(name) {
    const extension = splitName(name)[1]?.slice(1).toLowerCase();
    return Object.keys(FILE_TYPES).find((key) => FILE_TYPES[key].extensions.includes(extension));
}

/** Without a picture's extension. Any other ending, as in `SKU1.MAIN`, is part of the name. */
export const baseName = (name) => (formatOfName(name) ? splitName(name)[0] : name);

/** A base name that every file system takes, in the script that it was written in. */
export function safeName(base) {
    const visible = base.replace(INVISIBLE_CHARACTERS, '').normalize('NFC');
    const characters = [...visible.replace(RESERVED_CHARACTERS, '_')].slice(0, MAX_BASE_NAME_BYTES);
    while (textBytes(characters.join('')).length > MAX_BASE_NAME_BYTES) characters.pop();
    const trimmed = characters.join('').replace(RESERVED_AT_ENDS, '');
    return trimmed.replace(WINDOWS_DEVICE_NAME, '$1_') || 'image';
}

/** What a destination's `write` takes, for a base name and the result of an export. */
export const fileToWrite = (base, { bytes, format }) => ({
    name: `${safeName(base)}.${extensionOf(format)}`,
    type: mediaTypeOf(format),
    bytes,
});

/** Gives `freeName(name)`, which numbers a name that is taken in any letter case, and takes it. */
export function createFreeNames(takenNames = []) {
    const fold = (name) => name.normalize('NFC').toUpperCase();
    const taken = new Set(takenNames.map(fold));
    return function freeName(name) {
        const [base, extension = ''] = splitName(name);
        let free = name;
        for (let number = 2; taken.has(fold(free)); number++) {
            free = `${base}-${number}${extension}`;
        }
        taken.add(fold(free));
        return free;
    };
}
