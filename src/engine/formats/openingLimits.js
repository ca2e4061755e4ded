import KisscutError from '../KisscutError.js';

const MOST_FILE_BYTES = 2 ** 30;
// No canvas or video frame is longer.
const LONGEST_SIDE = 32767;
const LARGE_PIXELS = 50e6;

export const megapixelsOf = (pixels) => Math.round(pixels / 1e6);

export const needsMuchMemory = ({ width, height }) => width * height > LARGE_PIXELS;

export function checkFileSize(byteCount) {
    if (byteCount > MOST_FILE_BYTES) throw new KisscutError('open.fileTooBig');
}

export function checkPictureSize({ width, height }, { pixels }) {
    if (width * height > pixels) {
        const limit = megapixelsOf(pixels);
        throw new KisscutError('open.tooManyPixels', { width, height, limit });
    }
    if (Math.max(width, height) > LONGEST_SIDE) {
        throw new KisscutError('open.tooLong', { width, height, limit: LONGEST_SIDE });
    }
}
