import KisscutError from '../../src/engine/KisscutError.js';

/** An ImageEngine that does no work: each job waits in `jobs` until the test finishes it. */
export default function createManualEngine() {
    const jobs = [];
    return {
        jobs,
        open() {},
        close() {},
        run: (name, request, { signal } = {}) =>
            new Promise((finish, fail) => {
                jobs.push({ name, request, finish, fail });
                signal?.addEventListener('abort', () => fail(new KisscutError('canceled')));
            }),
    };
}
