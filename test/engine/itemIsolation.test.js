import fc from 'fast-check';
import { SEEDED } from '../support/arbitraries.js';
import { createNodeEngine, requestFor } from '../support/nodeEngine.js';
import { drawShapes } from '../support/pictures.js';

const STICKER = {
    'transform.rot90': 1,
    'bg.mode': 'auto',
    'trim.auto': true,
    'stylize.outline.on': true,
    'stylize.outline.width': 3,
};
const JOB_OPTIONS = { output: { format: 'png' }, box: { width: 40, height: 40 } };
const JOB_NAMES = ['exportPicture', 'preview'];

/** Items with equal settings, so that only their ids tell their cached results apart. */
const createRequests = () =>
    Promise.all(
        ['red', 'green', 'blue'].map(async (id, index) => {
            const disc = `<circle cx="24" cy="20" r="${8 + 4 * index}" fill="${id}"/>`;
            const picture = await drawShapes(
                48,
                40,
                `<rect width="48" height="40" fill="white"/>${disc}`,
            );
            return { ...(await requestFor(picture, STICKER)), ...JOB_OPTIONS, id };
        }),
    );

const getOutput = ({ uri, bytes }) => uri ?? Buffer.from(bytes).toString('base64');

const anyAction = fc.record({
    name: fc.constantFrom('open', 'close', ...JOB_NAMES),
    itemIndex: fc.nat(2),
    cancelAtProgress: fc.constantFrom(0.2, 0.5, Infinity, Infinity),
    overlapsNext: fc.boolean(),
});

test('in any order of opening, closing and canceling, a job returns its own pixels', async () => {
    const requests = await createRequests();
    const expected = {};
    for (const name of JOB_NAMES) {
        const results = await Promise.all(requests.map((one) => createNodeEngine().run(name, one)));
        expected[name] = results.map(getOutput);
    }

    async function runOperation(engine, { name, itemIndex, cancelAtProgress }) {
        const request = requests[itemIndex];
        if (!JOB_NAMES.includes(name)) return engine[name](request.id);
        const controller = new AbortController();
        const onProgress = (progress) => progress >= cancelAtProgress && controller.abort();
        const actual = await engine
            .run(name, request, { signal: controller.signal, onProgress })
            .then(getOutput, (error) => error.code);
        expect(actual).toBe(controller.signal.aborted ? 'canceled' : expected[name][itemIndex]);
    }

    const property = fc.asyncProperty(fc.array(anyAction, { minLength: 8 }), async (actions) => {
        const engine = createNodeEngine();
        const pending = [];
        for (const action of actions) {
            pending.push(runOperation(engine, action));
            if (!action.overlapsNext) await Promise.all(pending);
        }
        await Promise.all(pending);
    });
    await fc.assert(property, { ...SEEDED, numRuns: 25 });
});
