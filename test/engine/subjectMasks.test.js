import KisscutError from '../../src/engine/KisscutError.js';
import withSubjectMasks from '../../src/engine/subject/withSubjectMasks.js';
import fixedMaskSegmenter, { DISC_MASK } from '../standIns/fixedMaskSegmenter.js';
import { createNodeEngine, pipelineWith, pixelsOfPreview } from '../support/nodeEngine.js';
import { pixelAt, pngOf } from '../support/pictures.js';
import { drawOnStripes } from '../support/subjectPhotos.js';

const SIZE = { width: 64, height: 64 };

let source;
let segmenter;
let onProgress;
let masks;

beforeAll(async () => {
    source = await pngOf(
        await drawOnStripes(64, 64, '<circle cx="32" cy="32" r="16" fill="red"/>'),
    );
});

beforeEach(() => {
    segmenter = {
        ...fixedMaskSegmenter(),
        segment: jest.fn(async () => DISC_MASK),
        cancel: jest.fn(),
    };
    onProgress = jest.fn();
    masks = withSubjectMasks(createNodeEngine(), segmenter, onProgress);
});

function runPreview({ id = 'a', changes, signal, ...fields } = {}) {
    const pipeline = pipelineWith({ 'bg.mode': 'subject', ...changes });
    return masks.run('preview', { id, source, pipeline, box: SIZE, ...fields }, { signal });
}

const getCornerAlpha = async (frame) => pixelAt(await pixelsOfPreview(frame), 0, 0)[3];

/** Blocks the next `segment` call. Resolves, once that call is made, to a function that ends it. */
const blockSegmenter = () =>
    new Promise((onCalled) => {
        segmenter.segment.mockImplementationOnce(
            () => new Promise((resolve) => onCalled(() => resolve(DISC_MASK))),
        );
    });

test('a mask is computed once for an item, whatever else changes', async () => {
    await runPreview();
    await runPreview({ changes: { 'transform.rot90': 1, 'bg.edgeShift': 2, 'trim.auto': true } });
    expect(segmenter.segment).toHaveBeenCalledTimes(1);
});

test('concurrent jobs of one item share a search', async () => {
    await Promise.all([runPreview(), runPreview({ canWait: true })]);
    expect(segmenter.segment).toHaveBeenCalledTimes(1);
});

test('each item has its own mask', async () => {
    await runPreview({ id: 'a' });
    await runPreview({ id: 'b' });
    expect(segmenter.segment).toHaveBeenCalledTimes(2);
});

test('a view of the uncut picture starts no search', async () => {
    await runPreview({ view: 'original' });
    expect(onProgress).not.toHaveBeenCalled();
});

test.each(['subject', 'box'])('progress of %s rises and ends with null', async (mode) => {
    await runPreview({ changes: { 'bg.mode': mode } });
    const fractions = onProgress.mock.calls.map(([, fraction]) => fraction);
    expect(fractions.pop()).toBeNull();
    expect(fractions.length).toBeGreaterThan(2);
    expect(fractions).toEqual(fractions.toSorted());
});

test('an interim request shows the uncut picture until there is a mask', async () => {
    expect(await getCornerAlpha(await runPreview({ isInterim: true }))).toBe(255);
    expect(segmenter.segment).not.toHaveBeenCalled();
});

test('an interim request uses the previous mask while the box moves', async () => {
    await runPreview({ changes: { 'bg.mode': 'box' } });
    const changes = { 'bg.mode': 'box', 'bg.box': { x: 4, y: 4, width: 50, height: 50 } };
    expect(await getCornerAlpha(await runPreview({ changes, isInterim: true }))).toBe(0);
});

test('cancel stops the Segmenter and rejects the waiting job', async () => {
    const blocked = blockSegmenter();
    const job = runPreview();
    await blocked;
    masks.cancel('a');
    await expect(job).rejects.toMatchObject({ code: 'canceled' });
    expect(segmenter.cancel).toHaveBeenCalledTimes(1);
    expect(onProgress).toHaveBeenLastCalledWith('a', null);
});

test('a model run outlives the aborted job that started it', async () => {
    const blocked = blockSegmenter();
    const controller = new AbortController();
    const job = runPreview({ signal: controller.signal });
    const unblock = await blocked;
    controller.abort();
    await expect(job).rejects.toMatchObject({ code: 'canceled' });
    unblock();
    await runPreview();
    expect(segmenter.segment).toHaveBeenCalledTimes(1);
});

test('the open picture is segmented before thumbnails that were queued earlier', async () => {
    const blocked = blockSegmenter();
    const jobs = ['a', 'b', 'c'].map((id) => runPreview({ id, canWait: true }));
    const unblock = await blocked;
    // The engine runs one job at a time, so every earlier job has reached its search after this.
    const flushEngine = () => runPreview({ view: 'original', canWait: true });
    await flushEngine();
    jobs.push(runPreview({ id: 'c' }));
    await flushEngine();
    unblock();
    await Promise.all(jobs);

    const startedIds = onProgress.mock.calls
        .filter(([, fraction]) => fraction > 0)
        .map(([id]) => id);
    expect([...new Set(startedIds)]).toEqual(['a', 'c', 'b']);
});

test('a failed search is tried again by the next job', async () => {
    segmenter.segment.mockRejectedValueOnce(new KisscutError('workerStopped'));
    await expect(runPreview()).rejects.toMatchObject({ code: 'workerStopped' });
    expect(await getCornerAlpha(await runPreview())).toBe(0);
});

test.each(['png', 'svg'])('without a Segmenter, saving as %s fails', async (format) => {
    segmenter.prepare = () => Promise.reject(new KisscutError('subject.unavailable'));
    const pipeline = pipelineWith({ 'bg.mode': 'subject' });
    const job = masks.run('exportPicture', { id: 'a', source, pipeline, output: { format } });
    await expect(job).rejects.toMatchObject({ code: 'subject.unavailable' });
});
