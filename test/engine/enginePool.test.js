import times from 'lodash/times.js';
import createEnginePool from '../../src/engine/createEnginePool.js';
import createManualEngine from '../standIns/manualEngine.js';

function setUp(count, budgetBytes = Infinity) {
    const engines = times(count, createManualEngine);
    const started = () => engines.map(({ jobs }) => jobs.map(({ request }) => request.id).join(''));
    return { engines, started, pool: createEnginePool(engines, budgetBytes) };
}

test('jobs spread over the engines, and the rest wait their turn', async () => {
    const { pool, engines, started } = setUp(2);
    const [, second] = ['a', 'b', 'c'].map((id) => pool.run('job', { id }));
    expect(started()).toEqual(['a', 'b']);
    engines[1].jobs[0].finish('result');
    expect(await second).toBe('result');
    expect(started()).toEqual(['a', 'bc']);
});

test('an open item stays with its engine, and thumbnails keep off it', () => {
    const { pool, started } = setUp(2);
    pool.open('a');
    ['b', 'c'].forEach((id) => pool.run('job', { id, canWait: true }));
    times(2, () => pool.run('job', { id: 'a' }));
    expect(started()).toEqual(['aa', 'b']);
});

test('pictures that do not fit in memory together run one at a time', async () => {
    const { pool, engines, started } = setUp(2, 1000);
    const [first] = ['a', 'b'].map((id) => pool.run('job', { id, pixels: 1000 }));
    expect(started()).toEqual(['a', '']);
    engines[0].jobs[0].finish();
    await first;
    expect(started()).toEqual(['ab', '']);
});

test('a job that is canceled while it waits never starts', async () => {
    const { pool, engines, started } = setUp(1);
    const controller = new AbortController();
    const first = pool.run('job', { id: 'a' });
    const second = pool.run('job', { id: 'b' }, { signal: controller.signal });
    controller.abort();
    await expect(second).rejects.toMatchObject({ code: 'canceled' });
    engines[0].jobs[0].finish();
    await first;
    expect(started()).toEqual(['a']);
});

test('an item opens on a busy engine rather than on one that has not started', () => {
    const { pool, started } = setUp(2);
    for (const id of ['a', 'b']) {
        pool.open(id);
        pool.run('job', { id });
        pool.close(id);
    }
    expect(started()).toEqual(['ab', '']);
});
