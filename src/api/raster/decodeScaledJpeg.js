import { removeJpegExif } from '../../engine/formats/hideOrientation.js';
import { scaleWithin } from '../../engine/geometry.js';

// libjpeg scales by N/8 inside its inverse DCT, which skips much of the decoding work.
const DCT_SIZE = 8;
const MAX_USEFUL_SCALE = 5 / DCT_SIZE;

// A scaled decode lets up to a third of a fine pattern's contrast through as moiré. Shrunk by at
// least `minShrink` in all, it shows no more than a full-size decode does.
const ALIAS_FREE_SCALES = [
    { minShrink: 16, scale: 1 / DCT_SIZE },
    { minShrink: 8, scale: 2 / DCT_SIZE },
    { minShrink: 4, scale: 3 / DCT_SIZE },
    { minShrink: 2.4, scale: 5 / DCT_SIZE },
];

function getAliasFreeScale({ width, height, maxScale }) {
    const entry = ALIAS_FREE_SCALES.find(({ minShrink }) => maxScale * minShrink <= 1);
    // A partial last pixel would be stretched to a whole one, which shifts the picture.
    const isExact = entry && [width, height].every((side) => Number.isInteger(side * entry.scale));
    return isExact ? entry.scale : 1;
}

const getDraftScale = (header) =>
    Math.ceil(scaleWithin(header, header.minPixels) * DCT_SIZE) / DCT_SIZE;

const getScale = (header) => Math.min(getDraftScale(header), getAliasFreeScale(header));

export const canDecodeScaled = (header) =>
    header.format === 'jpeg' && getScale(header) <= MAX_USEFUL_SCALE && 'ImageDecoder' in self;

/** Decodes a JPEG at the reduced size that `header.minPixels` or `header.maxScale` allows. */
export default async function decodeScaledJpeg(bytes, header) {
    const decoder = new ImageDecoder({
        // Browsers differ in whether an ImageDecoder applies the orientation.
        data: header.orientation === 1 ? bytes : removeJpegExif(bytes),
        type: 'image/jpeg',
        colorSpaceConversion: 'none',
        desiredWidth: Math.ceil(header.width * getScale(header)),
        desiredHeight: Math.ceil(header.height * getScale(header)),
    });
    try {
        const { image: frame } = await decoder.decode();
        const handle = await createImageBitmap(frame).finally(() => frame.close());
        const { width, height } = handle;
        const flags = { isReduced: true, needsConverting: true, needsTurning: true };
        return { width, height, opaque: true, handle, ...flags };
    } finally {
        decoder.close();
    }
}
