import fc from 'fast-check';
import { createMask } from '../../src/engine/masks/byteMask.js';
import { dilateRuns, erodeRuns } from '../../src/engine/masks/dilateRuns.js';
import { runsOfMask } from '../../src/engine/masks/findRuns.js';
import { SEEDED } from '../support/arbitraries.js';
import { pacer } from '../support/nodeEngine.js';

const SIDE = 20;
const anyPoints = fc.array(fc.record({ x: fc.nat(SIDE - 1), y: fc.nat(SIDE - 1) }), {
    maxLength: 6,
});

/** The runs of a mask that is `value` within `radius` of any of `points`, and its inverse elsewhere. */
function createSquareRuns(points, radius, value) {
    const mask = createMask(SIDE, SIDE);
    for (let y = 0; y < SIDE; y++) {
        for (let x = 0; x < SIDE; x++) {
            const isNear = points.some(
                (point) => Math.max(Math.abs(point.x - x), Math.abs(point.y - y)) <= radius,
            );
            mask.data[y * SIDE + x] = isNear ? value : 255 - value;
        }
    }
    return runsOfMask(mask, 1, pacer);
}

test.each([
    ['dilateRuns grows each set pixel', dilateRuns, 255],
    ['erodeRuns grows each unset pixel', erodeRuns, 0],
])('%s into a square', async (name, transformRuns, value) => {
    const property = fc.asyncProperty(anyPoints, fc.nat(12), async (points, radius) => {
        const actual = await transformRuns(await createSquareRuns(points, 0, value), radius, pacer);
        expect(actual).toEqual(await createSquareRuns(points, radius, value));
    });
    await fc.assert(property, SEEDED);
});
