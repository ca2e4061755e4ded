import { createBitmap, wordsOf } from '../../../engine/bitmap.js';

function swapRedAndBlue(words) {
    for (let at = 0; at < words.length; at++) {
        const pixel = words[at];
        words[at] = (pixel & 0xff00ff00) | ((pixel & 255) << 16) | ((pixel >> 16) & 255);
    }
}

/** The very values in the file. A video frame hands them over; a canvas rounds half-clear pixels. */
export default async function decodeUntouched(bytes) {
    const image = await createImageBitmap(new Blob([bytes]), {
        premultiplyAlpha: 'none',
        colorSpaceConversion: 'none',
    });
    const frame = new VideoFrame(image, { timestamp: 0 });
    image.close();
    try {
        const bitmap = createBitmap(frame.visibleRect.width, frame.visibleRect.height);
        await frame.copyTo(bitmap.data);
        if (frame.format.startsWith('BGR')) swapRedAndBlue(wordsOf(bitmap));
        return { ...bitmap, needsConverting: true, needsTurning: frame.rotation > 0 || frame.flip };
    } finally {
        frame.close();
    }
}
