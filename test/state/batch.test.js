import fc from 'fast-check';
import times from 'lodash/times.js';
import KisscutError from '../../src/engine/KisscutError.js';
import { planNames, unknownPartOf } from '../../src/state/batch/namePattern.js';
import startBatch from '../../src/state/batch/startBatch.js';
import { SEEDED } from '../support/arbitraries.js';

const SIZE = { width: 640, height: 480 };
const tick = () => new Promise(setImmediate);

function namesFor(pattern, names) {
    const items = names.map((name, id) => ({ id, name }));
    const nameOf = planNames(pattern, items);
    return items.map(({ id }) => nameOf(id, SIZE));
}

describe('names', () => {
    test.each([
        ['{name}', ['SKU1.MAIN.jpg', '梨.heic'], ['SKU1.MAIN', '梨']],
        ['{name}', ['a.png', 'A.jpg', 'a-2.png', 'a.tif'], ['a', 'A-3', 'a-2', 'a-4']],
        ['{Number}_{name}_{size}.jpg', ['pear.png'], ['01_pear_640x480']],
        ['shop', ['a.png', 'b.png'], ['shop', 'shop-2']],
        [' ', ['a.png'], ['a']],
        ['x/{name}', ['{size} $&.png'], ['x_{size} $&']],
    ])('%j names %j', (pattern, names, expected) => {
        expect(namesFor(pattern, names)).toEqual(expected);
    });

    test('are never equal', () => {
        const name = fc.stringMatching(/^[aA](-[23]){0,2}\.(png|jpg)$/);
        fc.assert(
            fc.property(fc.array(name, { maxLength: 30 }), (names) => {
                const planned = namesFor('{name}', names).map((base) => base.toLowerCase());
                expect(new Set(planned).size).toBe(names.length);
            }),
            SEEDED,
        );
    });

    test('a mistyped part is found', () => {
        expect(['{name}-{nmber}', '{NAME}'].map(unknownPartOf)).toEqual(['{nmber}', undefined]);
    });
});

describe('a batch', () => {
    const IDS = times(10, (at) => `p${at}`);

    function start({ resultOf = () => ({}), sink, ...others } = {}) {
        const log = { written: [], saved: [], mostAtOnce: 0 };
        let rendering = 0;
        const batch = startBatch({
            ids: IDS,
            atOnce: 3,
            nameOf: (id) => id,
            async render(id, signal) {
                log.mostAtOnce = Math.max(log.mostAtOnce, ++rendering);
                await tick();
                rendering--;
                if (signal.aborted) throw new KisscutError('canceled');
                return { format: 'png', ...resultOf(id) };
            },
            sink: { write: ({ name }) => log.written.push(name), close() {}, ...sink },
            onSaved: (ids) => log.saved.push(...ids),
            onProgress() {},
            ...others,
        });
        return { ...batch, log };
    }

    test('goes on past a failure, with a bounded number of jobs', async () => {
        const damaged = new KisscutError('open.damaged');
        function resultOf(id) {
            if (id === 'p4') throw damaged;
        }
        const { finished, log } = start({ resultOf });
        expect(await finished).toEqual({
            saved: 9,
            failures: new Map([['p4', damaged]]),
            error: null,
        });
        expect(log.written).toEqual(log.saved.map((id) => `${id}.png`));
        expect(log.mostAtOnce).toBe(3);
    });

    test('delivers what is finished when it is canceled', async () => {
        const close = jest.fn(() => expect(batch.log.saved).toEqual([]));
        const batch = start({
            sink: { handsOverAtClose: true, close },
            onProgress: (done) => done === 4 && batch.cancel(),
        });
        expect(await batch.finished).toEqual({ saved: 4, failures: new Map(), error: null });
        expect(close).toHaveBeenCalledTimes(1);
        expect(batch.log.saved).toEqual(IDS.slice(0, 4));
    });

    test('counts nothing as saved when the archive is not handed over', async () => {
        const error = new KisscutError('save.diskFull');
        const { finished, log } = start({
            sink: { handsOverAtClose: true, close: () => Promise.reject(error) },
        });
        expect(await finished).toMatchObject({ saved: 0, error });
        expect(log.saved).toEqual([]);
    });

    test('stops at a full disk', async () => {
        const error = new KisscutError('save.diskFull');
        const write = jest.fn().mockResolvedValueOnce('p0.png').mockRejectedValue(error);
        expect(await start({ sink: { write } }).finished).toMatchObject({ saved: 1, error });
        expect(write).toHaveBeenCalledTimes(2);
    });

    test.each([
        [true, 10, 0],
        [false, 0, 1],
    ])('asks once about flattening (answer: %s)', async (answer, saved, discards) => {
        const mayFlatten = jest.fn(() => tick().then(() => answer));
        const discard = jest.fn();
        const { finished } = start({
            resultOf: (id) => ({ flattened: id > 'p2' }),
            sink: { handsOverAtClose: true, discard },
            mayFlatten,
        });
        expect(await finished).toEqual({ saved, failures: new Map(), error: null });
        expect(mayFlatten).toHaveBeenCalledTimes(1);
        expect(discard).toHaveBeenCalledTimes(discards);
    });

    test('delivers finished files when it is canceled during the flatten question', async () => {
        const batch = start({
            resultOf: (id) => ({ flattened: id > 'p2' }),
            sink: { handsOverAtClose: true },
            async mayFlatten() {
                batch.cancel();
                return false;
            },
        });
        expect(await batch.finished).toMatchObject({ saved: 3, error: null });
    });
});
