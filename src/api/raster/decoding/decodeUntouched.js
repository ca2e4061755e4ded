import readFrame from '../readFrame.js';

/** The very values in the file. A video frame hands them over; a canvas rounds half-clear pixels. */
export default async function decodeUntouched(bytes) {
    const image = await createImageBitmap(new Blob([bytes]), {
        premultiplyAlpha: 'none',
        colorSpaceConversion: 'none',
    });
    const frame = new VideoFrame(image, { timestamp: 0 });
    image.close();
    try {
        const bitmap = await readFrame(frame);
        return { ...bitmap, needsConverting: true, needsTurning: frame.rotation > 0 || frame.flip };
    } finally {
        frame.close();
    }
}
