// Some browsers read the file only once the user has said where it goes.
const READABLE_MS = 10 * 60_000;

/** Hands a Blob to the browser's downloads, which number a name that is taken. */
export default function download(blob, name) {
    const href = URL.createObjectURL(blob);
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), READABLE_MS);
}
