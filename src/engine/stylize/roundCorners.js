import { wordsOf } from '../bitmap.js';

/** Clears what lies outside smooth corners of this radius, in place. */
export default function roundCorners(bitmap, radius, job) {
    const { width, height, data } = bitmap;
    const words = wordsOf(bitmap);

    function roundRow(y) {
        const rise = radius - Math.min(y, height - 1 - y) - 0.5;
        if (rise <= 0) return;
        const [first, last] = [y * width, (y + 1) * width - 1];
        const halfChord = Math.sqrt((radius + 0.5) ** 2 - rise ** 2);
        const outside = Math.max(0, Math.ceil(radius - halfChord - 0.5));
        words.fill(0, first, first + outside).fill(0, last + 1 - outside, last + 1);
        for (let x = outside; x < radius - 0.5; x++) {
            const coverage = radius + 0.5 - Math.hypot(radius - x - 0.5, rise);
            if (coverage >= 1) return;
            data[(first + x) * 4 + 3] *= coverage;
            data[(last - x) * 4 + 3] *= coverage;
        }
    }

    return job.inBands(bitmap, (top, bottom) => {
        for (let y = top; y < bottom; y++) roundRow(y);
    });
}
