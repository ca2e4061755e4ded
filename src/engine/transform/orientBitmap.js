import { wordsOf } from '../bitmap.js';
import { invert, mapPoint } from '../geometry.js';
import { orientation } from './transformGeometry.js';

/** Quarter turns and flips `{ rot90, flipH, flipV }`, bit for bit. */
export default async function orientBitmap(bitmap, transform, job) {
    const { width, height, matrix } = orientation(bitmap, transform);
    const back = invert(matrix);
    const corner = mapPoint(back, { x: 0.5, y: 0.5 });
    const first = Math.floor(corner.y) * bitmap.width + Math.floor(corner.x);
    const perColumn = (back[1] * bitmap.width + back[0]) | 0;
    const perRow = (back[3] * bitmap.width + back[2]) | 0;

    const result = { ...job.createBitmap(width, height), opaque: bitmap.opaque };
    const from = wordsOf(bitmap);
    const to = wordsOf(result);
    await job.inBands(result, (top, bottom) => {
        for (let y = top; y < bottom; y++) {
            const end = (y + 1) * width;
            for (let at = y * width, source = first + y * perRow; at < end; source += perColumn) {
                to[at++] = from[source];
            }
        }
    });
    return result;
}
