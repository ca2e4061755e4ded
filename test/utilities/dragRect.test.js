import fc from 'fast-check';
import { dragRect, drawRect, findGrip, fitRatio, WHOLE } from '../../src/utilities/dragRect.js';
import { SEEDED } from '../support/arbitraries.js';

const bounds = { width: 200, height: 100 };
const rect = { x: 40, y: 20, width: 60, height: 30 };

test.each([
    [WHOLE, { x: 500, y: -5 }, undefined, [140, 15, 60, 30]],
    [{ x: -1, y: 0 }, { x: -10, y: 99 }, undefined, [30, 20, 70, 30]],
    [{ x: 1, y: 1 }, { x: -99, y: 999 }, undefined, [40, 20, 1, 80]],
    [{ x: 1, y: 1 }, { x: 999, y: 0 }, 2, [40, 20, 160, 80]],
    [{ x: 0, y: -1 }, { x: 0, y: 10 }, 2, [50, 30, 40, 20]],
])('grip %j moved by %j at ratio %s gives %j', (grip, move, ratio, expected) => {
    expect(Object.values(dragRect(rect, grip, move, bounds, ratio))).toEqual(expected);
});

test('any drag leaves whole pixels inside the picture', () => {
    const side = fc.constantFrom(-1, 0, 1);
    const distance = fc.double({ min: -400, max: 400, noNaN: true });
    const property = fc.property(
        fc.record({ x: side, y: side }),
        fc.record({ x: distance, y: distance }),
        fc.constantFrom(undefined, 2),
        (grip, move, ratio) => {
            const { x, y, width, height } = dragRect(rect, grip, move, bounds, ratio);
            const gaps = [x, y, width - 1, height - 1, 200 - x - width, 100 - y - height];
            expect(gaps.filter((gap) => !Number.isInteger(gap) || gap < 0)).toEqual([]);
        },
    );
    fc.assert(property, { ...SEEDED, numRuns: 500 });
});

test('a chosen ratio takes as much of the picture as it can', () => {
    expect(fitRatio(rect, 1, bounds)).toEqual({ x: 20, y: 0, width: 100, height: 100 });
});

test('a rectangle can be drawn up and to the left', () => {
    const drawn = drawRect({ x: 100.2, y: 49.8 }, { x: 40, y: 20 }, bounds);
    expect(drawn).toEqual({ rect, grip: { x: -1, y: -1 } });
});

test('the middle of a rectangle smaller than a fingertip still moves it', () => {
    const smallRect = { x: 10, y: 10, width: 20, height: 20 };
    expect(findGrip(smallRect, { x: 21, y: 19 }, 22, bounds)).toBe(WHOLE);
});
