import KisscutError from '../../KisscutError.js';
import { bytesAt } from '../containers/binary.js';
import { COMPRESSION, PHOTOMETRIC, TAG } from './tiffTags.js';

const { whiteIsZero, blackIsZero, rgb, palette, inks, yCbCr, lab } = PHOTOMETRIC;
const COLOR_SAMPLES = {
    [whiteIsZero]: 1,
    [blackIsZero]: 1,
    [palette]: 1,
    [rgb]: 3,
    [yCbCr]: 3,
    [lab]: 3,
    [inks]: 4,
};
const [PREMULTIPLIED, STRAIGHT] = [1, 2];
const [UNSIGNED, UNDEFINED] = [1, 4];
// A tile may reach past a small picture, but not so far as to get around the limit on size.
const MOST_PADDING = 4096 ** 2;

function refuseUnless(holds, code) {
    if (!holds) throw new KisscutError(code, { format: 'TIFF' });
}

function sampleLayout({ number, numbers }) {
    const samples = number(TAG.samplesPerPixel) ?? 1;
    const [bits = 1, ...otherBits] = numbers(TAG.bitsPerSample, samples);
    const compression = number(TAG.compression) ?? COMPRESSION.none;
    const predictor = number(TAG.predictor) ?? 1;
    const assumedGray = bits === 1 ? whiteIsZero : blackIsZero;
    const photometric = number(TAG.photometric) ?? (samples >= 3 ? rgb : assumedGray);
    const colorSamples = COLOR_SAMPLES[photometric];
    const isJpeg = compression === COMPRESSION.jpeg;

    const isWhole = [UNSIGNED, UNDEFINED].includes(number(TAG.sampleFormat) ?? UNSIGNED);
    const isEven = otherBits.every((other) => other === bits);
    refuseUnless(isWhole && isEven && bits >= 1 && bits <= 16, 'open.samples');
    refuseUnless(Object.values(COMPRESSION).includes(compression), 'open.compression');
    refuseUnless(predictor <= 2 && (!isJpeg || bits === 8), 'open.compression');
    refuseUnless(samples >= colorSamples && samples <= 64, 'open.colorModel');
    refuseUnless((photometric !== yCbCr || isJpeg) && number(TAG.inkSet) !== 2, 'open.colorModel');

    // An extra channel of no stated kind is a saved selection, not transparency.
    const kinds = numbers(TAG.extraSamples, samples - colorSamples);
    if (kinds.length === 0 && samples === colorSamples + 1) kinds.push(STRAIGHT);
    const alphaPlace = kinds.findIndex((kind) => kind === PREMULTIPLIED || kind === STRAIGHT);
    const { lzw, deflate, earlyDeflate } = COMPRESSION;
    return {
        bits,
        samples,
        colorSamples,
        photometric,
        compression,
        isDifferenced: predictor === 2 && [lzw, deflate, earlyDeflate].includes(compression),
        alphaSample: alphaPlace < 0 ? null : colorSamples + alphaPlace,
        isPremultiplied: kinds[alphaPlace] === PREMULTIPLIED,
        planes: number(TAG.planarConfiguration) === 2 ? samples : 1,
    };
}

/** Strips are blocks as wide as the picture; tiles are blocks too. Planes follow one another. */
function blockLayout(bytes, { number, numbers, entries }, { width, height, planes }) {
    const isTiled = entries.has(TAG.tileWidth);
    const blockWidth = isTiled ? number(TAG.tileWidth) : width;
    const blockHeight = isTiled
        ? number(TAG.tileHeight)
        : Math.min(height, number(TAG.rowsPerStrip) || height);
    const count = Math.ceil(width / blockWidth) * Math.ceil(height / blockHeight) * planes;
    const either = (tileTag, stripTag) => numbers(entries.has(tileTag) ? tileTag : stripTag, count);
    const offsets = either(TAG.tileOffsets, TAG.stripOffsets);
    const lengths = either(TAG.tileByteCounts, TAG.stripByteCounts);

    const isSound = [blockWidth, blockHeight].every((side) => Number.isInteger(side) && side > 0);
    refuseUnless(isSound && offsets.length === count, 'open.damaged');
    const storedPixels = (blockWidth * blockHeight * count) / planes;
    refuseUnless(storedPixels <= 2 * width * height + MOST_PADDING, 'open.damaged');
    const blocks = offsets.map((at, place) =>
        bytesAt(bytes, at, lengths[place] ?? bytes.length - at),
    );
    return { blockWidth, blockHeight, blocks };
}

/** How a page stores its pixels. Whatever the decoder would misread is refused here. */
export default function pageLayout(bytes, page) {
    const [width, height] = [page.number(TAG.width), page.number(TAG.height)];
    const layout = { page, width, height, ...sampleLayout(page) };
    return {
        ...layout,
        ...blockLayout(bytes, page, layout),
        jpegTables: page.data(TAG.jpegTables),
    };
}
