import createBitmapPool from '../../src/engine/createBitmapPool.js';

test('a released buffer is reused, and cleared first', () => {
    const pool = createBitmapPool();
    const first = pool.createBitmap(4, 4);
    first.data.fill(255);
    pool.releaseAll();

    const second = pool.createBitmap(2, 3);
    expect(second.data.buffer).toBe(first.data.buffer);
    expect([...second.data]).toEqual(Array(24).fill(0));
});

test('the buffer of a kept bitmap is not reused', () => {
    const pool = createBitmapPool();
    const kept = pool.createBitmap(4, 4);
    pool.releaseAll([kept]);
    expect(pool.createBitmap(4, 4).data.buffer).not.toBe(kept.data.buffer);
});

test('free buffers are dropped once the pool is idle', () => {
    jest.useFakeTimers();
    const pool = createBitmapPool();
    const { buffer } = pool.createBitmap(4, 4).data;
    pool.releaseAll();
    pool.scheduleDrop();
    jest.runAllTimers();
    jest.useRealTimers();
    expect(pool.createBitmap(4, 4).data.buffer).not.toBe(buffer);
});
