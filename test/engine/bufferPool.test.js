import createBufferPool from '../../src/engine/createBufferPool.js';

function createPoolWithFreeBuffer(byteLength) {
    const pool = createBufferPool();
    const buffer = pool.allocate(byteLength);
    new Uint8Array(buffer).fill(255);
    pool.releaseAll();
    return { pool, buffer };
}

test('a released buffer is reused', () => {
    const { pool, buffer } = createPoolWithFreeBuffer(64);
    expect(pool.allocate(24)).toBe(buffer);
});

test('a reused buffer is cleared', () => {
    const { pool } = createPoolWithFreeBuffer(64);
    expect([...new Uint8Array(pool.allocate(24), 0, 24)]).toEqual(Array(24).fill(0));
});

test('a buffer four times as large as requested is not reused', () => {
    const { pool, buffer } = createPoolWithFreeBuffer(64);
    expect(pool.allocate(16)).not.toBe(buffer);
});

test('a kept buffer is not reused', () => {
    const pool = createBufferPool();
    const kept = pool.allocate(64);
    pool.releaseAll([kept]);
    expect(pool.allocate(64)).not.toBe(kept);
});

test('a dropped buffer is not reused', () => {
    const { pool, buffer } = createPoolWithFreeBuffer(64);
    pool.dropFreeBuffers();
    expect(pool.allocate(64)).not.toBe(buffer);
});
