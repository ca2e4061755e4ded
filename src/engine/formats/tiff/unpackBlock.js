import UTIF from 'utif2';
import KisscutError from '../../KisscutError.js';
import { joinBytes } from '../containers/binary.js';
import inflatedParts from '../containers/inflatedParts.js';
import jpegHeader from '../headers/jpegHeader.js';
import jpegSamples from '../jpegSamples.js';
import { COMPRESSION, PHOTOMETRIC, TAG } from './tiffTags.js';
import unpackLzw from './unpackLzw.js';

const LOWEST_BIT_FIRST = 2;
const MIRRORED_BYTES = Uint8Array.from({ length: 256 }, (_, byte) =>
    parseInt([...byte.toString(2).padStart(8, '0')].reverse().join(''), 2),
);

async function inflate(input, { length }, job) {
    const output = new Uint8Array(length);
    let written = 0;
    for (const part of inflatedParts(input)) {
        output.set(part.subarray(0, length - written), written);
        written += part.length;
        if (written >= length) break;
        await job.breathe();
    }
    return output.subarray(0, written);
}

/** utif2 is given the block as a one-bit page of a single strip, which it reads right. */
function unpackWithUtif(input, { page, compression, rowBits, rows }) {
    const tags = {
        width: rowBits,
        height: rows,
        compression,
        stripOffsets: input.byteOffset,
        stripByteCounts: input.length,
        faxOptions: page.number(TAG.faxOptions),
    };
    const strip = Object.fromEntries(
        Object.entries(tags).map(([name, value]) => [`t${TAG[name]}`, [value]]),
    );
    UTIF.decodeImage(input.buffer, strip);
    return strip.data;
}

/** utif2 can lose its place after a row that ends in 64 black pixels or more. */
function unpackFaxRows(input, block) {
    const output = unpackWithUtif(input, block);
    const { rowLength, length } = block;
    for (let end = rowLength; rowLength >= 8 && end < length; end += rowLength) {
        if (output.subarray(end - 8, end - 1).every((byte) => byte === 0xff)) {
            throw new KisscutError('open.compression', { format: 'TIFF' });
        }
    }
    return output;
}

/** The segment that tells a JPEG decoder whether to turn YCbCr into RGB. */
const adobeSegment = (isYCbCr) => [
    ...[0xff, 0xee, 0, 14, ...new TextEncoder().encode('Adobe')],
    ...[0, 100, 0, 0, 0, 0, Number(isYCbCr)],
];

function unpackJpeg(input, { jpegTables, photometric, blockWidth, blockHeight }) {
    const whole = joinBytes([
        input.subarray(0, 2),
        adobeSegment(photometric === PHOTOMETRIC.yCbCr),
        jpegTables?.subarray(2, -2) ?? [],
        input.subarray(2),
    ]);
    const { width, height } = jpegHeader(whole, { isStartOnly: true });
    if (width !== blockWidth || height > blockHeight) throw new KisscutError('open.damaged');
    return jpegSamples(whole, { inksAreInverted: false }).data;
}

const UNPACKERS = {
    [COMPRESSION.none]: (input) => input,
    [COMPRESSION.faxRows]: unpackFaxRows,
    [COMPRESSION.fax3]: unpackWithUtif,
    [COMPRESSION.fax4]: unpackWithUtif,
    [COMPRESSION.packBits]: unpackWithUtif,
    [COMPRESSION.lzw]: unpackLzw,
    [COMPRESSION.jpeg]: unpackJpeg,
    [COMPRESSION.deflate]: inflate,
    [COMPRESSION.earlyDeflate]: inflate,
};

/** Uncompresses the first `rows` rows of a strip or tile, and gives `bytesOfRow(row)`. */
export default async function unpackBlock(stored, rows, layout, job) {
    const { page, compression, blockWidth, bits, samples, planes } = layout;
    const rowBits = (blockWidth * bits * samples) / planes;
    const rowLength = Math.ceil(rowBits / 8);
    const block = { ...layout, rows, rowBits, rowLength, length: rows * rowLength };

    const isMirrored =
        page.number(TAG.fillOrder) === LOWEST_BIT_FIRST && compression !== COMPRESSION.jpeg;
    const input = isMirrored ? stored.map((byte) => MIRRORED_BYTES[byte]) : stored;
    const output = await UNPACKERS[compression](input, block, job);
    if (output.length < block.length) throw new KisscutError('open.damaged');
    return (row) => output.subarray(row * rowLength, (row + 1) * rowLength);
}
