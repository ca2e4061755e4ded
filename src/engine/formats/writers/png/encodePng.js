import { hasClearPixel } from '../../../render/transparency.js';
import { joinBytes } from '../../containers/binary.js';
import { bigEndian } from '../fields.js';
import pngChunk from '../pngChunk.js';
import createPixelDeflater from './createPixelDeflater.js';
import filterRows, { FILTER } from './filterRows.js';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const COLOR_TYPE_BY_CHANNEL_COUNT = { 3: 2, 4: 6 };
const BAND_PIXELS = 2 ** 18;
const SAMPLE_STRIP_COUNT = 8;
const SAMPLE_STRIP_ROWS = 6;

const PHOTO = { filter: FILTER.average, searchDepth: 0 };
const SMOOTH_PHOTO = { filter: FILTER.up, searchDepth: 1 };
const DRAWING = { filter: FILTER.none, searchDepth: 16 };
// PHOTO is three times as fast, so it may be this much larger than DRAWING, which is what most
// encoders write by default.
const MAX_PHOTO_SIZE_RATIO = 1.08;
// A sample favors the Up filter, which alone can use the row above a strip.
const MAX_SMOOTH_PHOTO_SIZE_RATIO = 0.85;

/** Compresses a few strips of the bitmap with each method. */
function chooseMethod(bitmap, pixels, measureBits) {
    const { width, height } = bitmap;
    const stripRows = Math.min(SAMPLE_STRIP_ROWS, height);

    function measureSample(method) {
        for (let strip = 0; strip < SAMPLE_STRIP_COUNT; strip++) {
            const top = Math.floor(((height - stripRows) * (strip + 0.5)) / SAMPLE_STRIP_COUNT);
            const output = pixels.subarray(strip * stripRows * width);
            filterRows(bitmap, top, stripRows, method.filter, output);
        }
        return measureBits(method, SAMPLE_STRIP_COUNT * stripRows);
    }

    const drawingBits = measureSample(DRAWING);
    if (measureSample(PHOTO) <= drawingBits * MAX_PHOTO_SIZE_RATIO) return PHOTO;
    const isSmooth = measureSample(SMOOTH_PHOTO) <= drawingBits * MAX_SMOOTH_PHOTO_SIZE_RATIO;
    return isSmooth ? SMOOTH_PHOTO : DRAWING;
}

function createHeaderChunk({ width, height }, channelCount) {
    const layout = [8, COLOR_TYPE_BY_CHANNEL_COUNT[channelCount], 0, 0, 0];
    return pngChunk('IHDR', joinBytes([bigEndian(4, width), bigEndian(4, height), layout]));
}

/** A bitmap as an 8-bit PNG without metadata, with alpha where the bitmap uses it. */
export default async function encodePng(bitmap, job) {
    const { width, height } = bitmap;
    const channelCount = (await hasClearPixel(bitmap, job)) ? 4 : 3;
    const bandRows = Math.min(height, Math.ceil(BAND_PIXELS / width));
    const maxRows = Math.max(bandRows, SAMPLE_STRIP_COUNT * SAMPLE_STRIP_ROWS);
    const pixels = new Int32Array(width * maxRows);
    const deflater = createPixelDeflater(pixels.length);
    const createBand = (method, rowCount) => ({ ...method, pixels, width, rowCount, channelCount });
    const method = chooseMethod(bitmap, pixels, (candidate, rowCount) =>
        deflater.measureBits(createBand(candidate, rowCount)),
    );

    const parts = [SIGNATURE, createHeaderChunk(bitmap, channelCount)];
    for (let top = 0; top < height; top += bandRows) {
        await job.breathe();
        const rowCount = Math.min(bandRows, height - top);
        filterRows(bitmap, top, rowCount, method.filter, pixels);
        const isFinal = top + rowCount === height;
        parts.push(pngChunk('IDAT', deflater.compress(createBand(method, rowCount), isFinal)));
    }
    return joinBytes([...parts, pngChunk('IEND', [])]);
}
