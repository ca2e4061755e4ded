import KisscutError from '../engine/KisscutError.js';

// Content may be a promise: browsers allow a copy only during the press that asked for it.
async function copy(type, content) {
    const blob = Promise.resolve(content).then((ready) => new Blob([ready], { type }));
    try {
        await navigator.clipboard.write([new ClipboardItem({ [type]: blob })]);
    } catch {
        await blob;
        throw new KisscutError('clipboardRefused');
    }
}

export default {
    /** Takes text, or a promise of it. */
    copyText: (text) => copy('text/plain', text),
    /** Takes the bytes of a PNG, or a promise of them. */
    copyPicture: (bytes) => copy('image/png', bytes),
};
