import { littleEndianAt } from '../containers/binary.js';
import riffChunks from '../containers/riffChunks.js';
import exifFacts, { stripExifPrefix } from './exifFacts.js';

const FOURTEEN_BITS = 0x3fff;

const SIZES = {
    VP8X: (data) => ({
        width: littleEndianAt(data, 4, 3) + 1,
        height: littleEndianAt(data, 7, 3) + 1,
    }),
    'VP8 ': (data) => ({
        width: littleEndianAt(data, 6, 2) & FOURTEEN_BITS,
        height: littleEndianAt(data, 8, 2) & FOURTEEN_BITS,
    }),
    VP8L(data) {
        const bits = littleEndianAt(data, 1, 4);
        return { width: (bits & FOURTEEN_BITS) + 1, height: ((bits >> 14) & FOURTEEN_BITS) + 1 };
    },
};

export default function webpHeader(bytes) {
    const chunks = [...riffChunks(bytes)];
    const dataOf = (wanted) => chunks.find(({ type }) => type === wanted)?.data;
    const [first] = chunks;
    const exif = dataOf('EXIF');
    return {
        ...SIZES[first?.type]?.(first.data),
        ...exifFacts(exif && stripExifPrefix(exif)),
        hasAlpha: !dataOf('VP8 ') || Boolean(dataOf('ALPH')),
        isLosslessWebp: Boolean(dataOf('VP8L')),
        profile: dataOf('ICCP'),
        pictureCount: Math.max(1, chunks.filter(({ type }) => type === 'ANMF').length),
    };
}
