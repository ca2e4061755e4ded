import fc from 'fast-check';
import clamp from 'lodash/clamp.js';
import blurMask from '../../src/engine/masks/blurMask.js';
import { alphaMask } from '../../src/engine/masks/byteMask.js';
import growMask from '../../src/engine/masks/growMask.js';
import { SEEDED } from '../support/arbitraries.js';
import { pacer } from '../support/nodeEngine.js';
import { bitmapOf } from '../support/pictures.js';

const maskOf = (width, height, valueAt) => ({
    width,
    height,
    data: Uint8Array.from({ length: width * height }, (_, at) =>
        Math.round(valueAt(at % width, Math.floor(at / width))),
    ),
});

const valueAt = ({ width, height, data }, x, y) =>
    data[clamp(y, 0, height - 1) * width + clamp(x, 0, width - 1)];

const worstError = (a, b) => Math.max(...a.data.map((value, at) => Math.abs(value - b.data[at])));

const discOf = (radius) =>
    maskOf(200, 190, (x, y) => 255 * clamp(radius + 0.5 - Math.hypot(x - 99.3, y - 95.1), 0, 1));

/** Rectangles on a clear ground: even areas to stride over, with edges between them. */
const anyMask = (values) => {
    const side = fc.integer({ min: 1, max: 48 });
    const patch = fc.tuple(fc.nat(40), fc.nat(40), side, side, fc.constantFrom(...values));
    return fc.tuple(side, side, fc.array(patch, { maxLength: 6 })).map(([width, height, patches]) =>
        maskOf(width, height, (x, y) => {
            const holds = ([left, top, w, h]) =>
                x >= left && y >= top && x < left + w && y < top + h;
            return patches.find(holds)?.[4] ?? 0;
        }),
    );
};

const holdsFor = (...property) => fc.assert(fc.asyncProperty(...property), SEEDED);

test('the alpha of a bitmap becomes a padded mask', () =>
    holdsFor(anyMask([0, 1, 90, 255]), async (mask) => {
        const { width, height } = mask;
        const bitmap = bitmapOf(width, height, (x, y) => [x, 255, y, valueAt(mask, x, y)]);
        const isInside = (x, y) => x >= 2 && y >= 2 && x < width + 2 && y < height + 2;
        const expected = maskOf(width + 4, height + 4, (x, y) =>
            isInside(x, y) ? valueAt(mask, x - 2, y - 2) : 0,
        );
        expect(worstError(await alphaMask(bitmap, 2, pacer), expected)).toBe(0);
    }));

test('growing covers all within the true distance of a hard shape', () =>
    holdsFor(anyMask([0, 255]), fc.constantFrom(0, 0.4, 1, 2.5, 9), async (mask, distance) => {
        const expected = maskOf(mask.width, mask.height, (x, y) => {
            let nearest = Infinity;
            for (let dy = -10; dy <= 10; dy++) {
                for (let dx = -10; dx <= 10; dx++) {
                    if (valueAt(mask, x + dx, y + dy))
                        nearest = Math.min(nearest, dx * dx + dy * dy);
                }
            }
            return 255 * clamp(distance + 1 - Math.sqrt(nearest), 0, 1);
        });
        expect(worstError(await growMask(mask, distance, pacer), expected)).toBeLessThanOrEqual(1);
    }));

test.each([-20, -3, 0.3, 1, 5, 12.5, 50])(
    'a smooth disc grown by %d px stays within a third of a pixel of a circle',
    async (distance) => {
        const grown = await growMask(discOf(40), distance, pacer);
        expect(worstError(grown, discOf(40 + distance))).toBeLessThan(255 / 3);
    },
);

test('blurring gives the plain weighted mean', () =>
    holdsFor(anyMask([0, 1, 90, 255]), fc.constantFrom(0, 0.25, 1, 2.5, 7), async (mask, reach) => {
        const weightAt = (offset) => Math.max(0, reach + 1 - Math.abs(offset));
        const expected = maskOf(mask.width, mask.height, (x, y) => {
            let [sum, total] = [0, 0];
            for (let dy = -8; dy <= 8; dy++) {
                for (let dx = -8; dx <= 8; dx++) {
                    sum += weightAt(dx) * weightAt(dy) * valueAt(mask, x + dx, y + dy);
                    total += weightAt(dx) * weightAt(dy);
                }
            }
            return sum / total;
        });
        expect(worstError(await blurMask(mask, reach, pacer), expected)).toBeLessThanOrEqual(1);
    }));
