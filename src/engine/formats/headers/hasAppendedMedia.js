// Padding and vendor metadata are smaller; a video or a second photo is larger.
const MAX_UNREFERENCED_BYTES = 2 ** 18;

/** Phones append motion clips and depth data in private formats, beyond the `referencedLength`. */
export default function hasAppendedMedia(bytes, referencedLength) {
    return bytes.length - referencedLength > MAX_UNREFERENCED_BYTES;
}
