import { joinBytes } from '../../engine/formats/containers/binary.js';
import { bigEndian } from '../../engine/formats/writers/fields.js';
import pngChunk from '../../engine/formats/writers/pngChunk.js';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const EIGHT_BIT_RGBA = [8, 6, 0, 0, 0];
const BAND_ROWS = 64;

/** A bitmap as a PNG of plain rows, packed by the browser's zlib. */
export default async function unfilteredPng({ width, height, data }) {
    const { readable, writable } = new CompressionStream('deflate');
    const packed = new Response(readable).arrayBuffer();
    const writer = writable.getWriter();
    const rowLength = width * 4;
    // The zero before each row says that it has no filter.
    const buffer = new Uint8Array(BAND_ROWS * (1 + rowLength));
    for (let top = 0; top < height; top += BAND_ROWS) {
        const band = buffer.subarray(0, Math.min(BAND_ROWS, height - top) * (1 + rowLength));
        for (let at = 1, y = top; at < band.length; at += 1 + rowLength, y++) {
            band.set(data.subarray(y * rowLength, (y + 1) * rowLength), at);
        }
        await writer.write(band);
    }
    await writer.close();

    return joinBytes([
        SIGNATURE,
        pngChunk('IHDR', joinBytes([bigEndian(4, width), bigEndian(4, height), EIGHT_BIT_RGBA])),
        pngChunk('IDAT', new Uint8Array(await packed)),
        pngChunk('IEND', []),
    ]);
}
