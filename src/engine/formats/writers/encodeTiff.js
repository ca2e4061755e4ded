import { zlibSync } from 'fflate';
import { hasClearPixel } from '../../render/transparency.js';
import { SQUARE_PIXELS } from '../metadata/exif.js';
import { COMPRESSION, PHOTOMETRIC, TAG } from '../tiff/tiffTags.js';
import writeTiff, { longs, shorts } from './writeTiff.js';

const [INTERLEAVED, LEFT_NEIGHBOR, STRAIGHT_ALPHA] = [1, 2, 2];

const STRIP_PIXELS = 49152;

/** Each sample less the one to its left, which compresses far better than the samples do. */
function differences({ data, width }, top, bottom, channels) {
    const strip = new Uint8Array((bottom - top) * width * channels);
    for (let y = top, to = 0; y < bottom; y++) {
        const row = y * width * 4;
        for (let channel = 0; channel < channels; channel++) strip[to++] = data[row + channel];
        for (let at = row + 4, end = row + width * 4; at < end; at += 4) {
            strip[to++] = data[at] - data[at - 4];
            strip[to++] = data[at + 1] - data[at - 3];
            strip[to++] = data[at + 2] - data[at - 2];
            if (channels === 4) strip[to++] = data[at + 3] - data[at - 1];
        }
    }
    return strip;
}

/** A lossless, compressed TIFF with the fields of `exif`, and alpha where the bitmap uses it. */
export default async function encodeTiff(bitmap, exif, job) {
    const { width, height } = bitmap;
    const hasAlpha = await hasClearPixel(bitmap, job);
    const channels = hasAlpha ? 4 : 3;
    const rows = Math.min(height, Math.ceil(STRIP_PIXELS / width));
    const strips = [];
    for (let top = 0; top < height; top += rows) {
        strips.push(zlibSync(differences(bitmap, top, Math.min(height, top + rows), channels)));
        job.report(top / height);
        await job.breathe();
    }

    const fields = [
        longs(TAG.width, width),
        longs(TAG.height, height),
        shorts(TAG.bitsPerSample, ...Array(channels).fill(8)),
        shorts(TAG.compression, COMPRESSION.deflate),
        shorts(TAG.photometric, PHOTOMETRIC.rgb),
        { tag: TAG.stripOffsets, strips },
        shorts(TAG.samplesPerPixel, channels),
        longs(TAG.rowsPerStrip, rows),
        longs(TAG.stripByteCounts, ...strips.map(({ length }) => length)),
        shorts(TAG.planarConfiguration, INTERLEAVED),
        shorts(TAG.predictor, LEFT_NEIGHBOR),
        ...(hasAlpha ? [shorts(TAG.extraSamples, STRAIGHT_ALPHA)] : []),
        ...exif.fields,
        ...SQUARE_PIXELS,
    ];
    return writeTiff({ ...exif, fields });
}
