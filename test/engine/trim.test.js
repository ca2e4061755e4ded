import { runJob, savedWith } from '../support/nodeEngine.js';
import { bitmapOf, drawShapes, pixelAt, sizeOf } from '../support/pictures.js';

const TRIM = { 'trim.auto': true };
const onWhite = (shapes) =>
    drawShapes(120, 80, `<rect width="120" height="80" fill="white"/>${shapes}`);
const isWithin = (value, from, to) => value >= from && value < to;

test.each([
    ['by color', TRIM],
    ['after Auto', { ...TRIM, 'bg.mode': 'auto' }],
])('noise from 248 to 255 around a black 4×4 trims to 4×4 %s', async (how, changes) => {
    const noisy = bitmapOf(16, 16, (x, y) =>
        isWithin(x, 6, 10) && isWithin(y, 6, 10)
            ? [0, 0, 0]
            : [3, 5, 7].map((seed) => 248 + ((((x * 37 + y * 91 + x * y) * seed) % 23) % 8)),
    );
    expect(sizeOf(await savedWith(noisy, changes))).toEqual([4, 4]);
});

test('a lone dot beside a word survives', async () => {
    const word = await onWhite('<path d="M20 30h40v12h-40zM100 41h1v1h-1z"/>');
    expect(sizeOf(await savedWith(word, TRIM))).toEqual([81, 12]);
});

test('the tolerance decides whether a pale mat is trimmed', async () => {
    const matted = await onWhite(
        '<path d="M10 10h90v60h-90z" fill="#EEE"/><path d="M40 30h20v10h-20z"/>',
    );
    expect(sizeOf(await savedWith(matted, TRIM))).toEqual([20, 10]);
    expect(sizeOf(await savedWith(matted, { ...TRIM, 'trim.tolerance': 5 }))).toEqual([90, 60]);
});

test('with any of the border clear, every visible pixel stays, bit for bit', async () => {
    const picture = bitmapOf(10, 10, (x, y) => {
        if (x === 7 && y === 5) return [201, 7, 99, 1];
        return x < 6 ? [0, 0, 0] : [0, 0, 0, 0];
    });
    const trimmed = await savedWith(picture, TRIM);
    expect(sizeOf(trimmed)).toEqual([8, 10]);
    expect(pixelAt(trimmed, 7, 5)).toEqual([201, 7, 99, 1]);
});

test('corners made by straightening do not count as a clear border', async () => {
    const disc = await onWhite('<circle cx="60" cy="40" r="15"/>');
    const tilted = { ...TRIM, 'transform.angle': 10, 'transform.keepWhole': true };
    for (const side of sizeOf(await savedWith(disc, tilted)))
        expect(Math.abs(side - 31)).toBeLessThanOrEqual(1);
});

test.each([
    ['plain', [200, 10, 10]],
    ['clear', [0, 0, 0, 0]],
])(
    'a trim that would leave nothing of a %s picture does nothing and says so',
    async (kind, color) => {
        const box = { width: 50, height: 50 };
        const frame = await runJob(
            'preview',
            bitmapOf(12, 9, () => color),
            TRIM,
            { box },
        );
        expect(frame).toMatchObject({ width: 12, height: 9, facts: { trimWouldEmpty: true } });
    },
);
