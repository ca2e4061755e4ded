import { isBitmap } from '../../engine/bitmap.js';
import { read } from './canvasPictures.js';

const FILE_HEADER_BYTES = 14;
const INFO_HEADER_BYTES = 108;
const ONE_PLANE_OF_32_BITS = 1 | (32 << 16);
const BIT_FIELDS = 3;
const RGBA_FIELDS = [0xff, 0xff00, 0xff0000, 0xff000000];
const SRGB = 0x73524742;

/** An address that shows a picture. It is a BMP, the one format that takes the bytes as they are. */
export default async function presentInBrowser(picture) {
    const { width, height, data } = isBitmap(picture) ? picture : await read(picture);
    const start = FILE_HEADER_BYTES + INFO_HEADER_BYTES;
    const info = new Int32Array(INFO_HEADER_BYTES / 4);
    // A negative height puts the top row first.
    info.set([INFO_HEADER_BYTES, width, -height, ONE_PLANE_OF_32_BITS, BIT_FIELDS, data.length]);
    info.set([...RGBA_FIELDS, SRGB], 10);
    const parts = ['BM', Int32Array.of(start + data.length, 0, start), info, data];
    return URL.createObjectURL(new Blob(parts, { type: 'image/bmp' }));
}
