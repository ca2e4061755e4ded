import UTIF from 'utif2';
import { wrapPixels } from '../bitmap.js';

/**
 * A JPEG's samples as they are coded, one after another for each pixel. Unlike a system's
 * decoder, this one gives the four inks of CMYK, and not its own guess at their color.
 */
export default function jpegSamples(bytes, { inksAreInverted }) {
    const decoder = new UTIF.JpegDecoder();
    decoder.parse(bytes);
    const { width, height } = decoder;
    const data = decoder.getData({ width, height, isSourcePDF: !inksAreInverted });
    return wrapPixels(data, width, height);
}
