import createPreviewer from '../../src/state/createPreviewer.js';
import createManualEngine from '../standIns/manualEngine.js';

jest.useFakeTimers();
const rest = () => jest.advanceTimersByTimeAsync(1000);

function setUp() {
    const { run, jobs } = createManualEngine();
    const [frames, errors] = [[], []];
    const previewer = createPreviewer({
        render: (request, options) => run('preview', request, options),
        draftPixels: 100,
        onFrame: (frame) => frames.push(frame),
        onError: (error) => errors.push(error),
        onProgress() {},
    });
    return { ...previewer, jobs, frames, errors };
}

test('a drag drafts only the latest request, then renders it at full size', async () => {
    const { show, jobs } = setUp();
    [1, 2, 3].forEach((step) => show({ step }));
    jobs[0].finish({});
    await rest();
    jobs[1].finish({});
    await rest();
    expect(jobs.map(({ request }) => request)).toEqual([
        { step: 1, draftPixels: 100, isInterim: true },
        { step: 3, draftPixels: 100, isInterim: true },
        { step: 3 },
    ]);
});

test('a change cancels the full-size pass, which then shows nothing', async () => {
    const { show, jobs, frames, errors } = setUp();
    show({ step: 1 });
    jobs[0].finish({ uri: 'draft' });
    await rest();
    show({ step: 2 });
    jobs[1].finish({ uri: 'outdated' });
    await rest();
    expect(frames.map(({ uri }) => uri)).toEqual(['draft']);
    expect(errors).toEqual([]);
});

test('only a failure of the full-size pass is reported', async () => {
    const { show, jobs, errors } = setUp();
    show({});
    jobs[0].fail('in the draft');
    await rest();
    jobs[1].fail('at full size');
    await rest();
    expect(errors).toEqual(['at full size']);
});
