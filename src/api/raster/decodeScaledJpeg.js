import { removeJpegExif } from '../../engine/formats/hideOrientation.js';
import { scaleWithin } from '../../engine/geometry.js';

// libjpeg scales by N/8 inside its inverse DCT, which skips most of the decoding work. It lets up
// to a third of a fine pattern's contrast through as moiré, so it is for drafts only.
const DCT_SIZE = 8;
const MAX_USEFUL_SCALE = 5 / DCT_SIZE;

const getScale = (header) => Math.ceil(scaleWithin(header, header.minPixels) * DCT_SIZE) / DCT_SIZE;

export const canDecodeScaled = (header) =>
    header.format === 'jpeg' && getScale(header) <= MAX_USEFUL_SCALE && 'ImageDecoder' in self;

/** Decodes a JPEG at a reduced size of at least `header.minPixels`. */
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
