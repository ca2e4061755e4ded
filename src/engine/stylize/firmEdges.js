import { createRunFinder } from '../masks/byteMask.js';
import { FAINTEST_SEED } from '../masks/growMask.js';

const strongestOfThree = (data, at) => Math.max(data[at - 1], data[at], data[at + 1]);

/**
 * A padded mask, made ready to grow. Beside a solid pixel, low coverage means that the edge lies
 * far back; in a hairline or a sharp tip it lies about the middle. Unseen specks are dropped.
 */
export default async function firmEdges({ width, height, data }, job) {
    const firm = data.slice();
    const endOfRun = createRunFinder(data);
    await job.inBands({ width, height }, (top, bottom) => {
        for (let at = top * width, end = bottom * width; at < end; at++) {
            if (data[at] === 0 || data[at] === 255) {
                at = endOfRun(at, end) - 1;
                continue;
            }
            const strongest = Math.max(
                strongestOfThree(data, at - width),
                strongestOfThree(data, at),
                strongestOfThree(data, at + width),
            );
            firm[at] = strongest < FAINTEST_SEED ? 0 : data[at] + (255 - strongest) / 2;
        }
    });
    return { width, height, data: firm };
}
