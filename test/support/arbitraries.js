import fc from 'fast-check';

export const SEEDED = { seed: 20270107, numRuns: 40 };

/** Small bitmaps of any bytes, half-clear pixels included. */
export const anyBitmap = (maxSide = 12) =>
    fc
        .record({
            width: fc.integer({ min: 1, max: maxSide }),
            height: fc.integer({ min: 1, max: maxSide }),
        })
        .chain(({ width, height }) => {
            const length = width * height * 4;
            return fc
                .uint8ClampedArray({ minLength: length, maxLength: length, min: 1 })
                .map((data) => ({ width, height, data }));
        });
