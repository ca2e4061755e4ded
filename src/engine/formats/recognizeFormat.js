import { hasText, textAt, viewOf } from './containers/binary.js';
import svgRoot from './containers/svgRoot.js';

/** How much of a file's start is enough to recognize it. */
export const SIGNATURE_BYTES = 16384;

const BMP_HEADER_SIZES = [12, 16, 40, 52, 56, 64, 108, 124];

export function hasBrand(bytes, ...wanted) {
    if (!hasText(bytes, 'ftyp', 4)) return false;
    const brands = textAt(bytes, 0, Math.min(viewOf(bytes).getUint32(0), 256));
    return wanted.some((brand) => brands.includes(brand));
}

const SIGNATURES = {
    jpeg: (bytes) => hasText(bytes, '\xff\xd8\xff'),
    png: (bytes) => hasText(bytes, '\x89PNG\r\n\x1a\n'),
    avif: (bytes) => hasBrand(bytes, 'avif', 'avis'),
    heic: (bytes) => hasBrand(bytes, 'heic', 'heix', 'mif1'),
    tiff: (bytes) => ['II*\0', 'MM\0*', 'II+\0', 'MM\0+'].includes(textAt(bytes, 0, 4)),
    webp: (bytes) => hasText(bytes, 'RIFF') && hasText(bytes, 'WEBP', 8),
    gif: (bytes) => ['GIF87a', 'GIF89a'].includes(textAt(bytes, 0, 6)),
    bmp: (bytes) => hasText(bytes, 'BM') && BMP_HEADER_SIZES.includes(bytes[14] + bytes[15] * 256),
    svg: (bytes) => svgRoot(bytes.subarray(0, SIGNATURE_BYTES)) !== null,
};

/** The format that a file's content has, whatever its name; undefined if it is no picture. */
export default function recognizeFormat(bytes) {
    return Object.keys(SIGNATURES).find((format) => SIGNATURES[format](bytes));
}
