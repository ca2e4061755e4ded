import times from 'lodash/times.js';
import createReviewer from '../../src/state/batch/createReviewer.js';
import doubtOf from '../../src/state/batch/doubtOf.js';

const waitForNextTick = () => new Promise(setImmediate);

function setUpReviewer(itemCount) {
    const queue = {
        items: times(itemCount, (id) => ({ id, source: 'file', status: 'ready', pipeline: {} })),
    };
    const renderedIds = [];
    const liveUris = new Set();
    let runningCount = 0;
    const reviewer = createReviewer({
        concurrency: 2,
        getItems: () => queue.items,
        async render({ id }) {
            const uri = `item ${id}, render ${renderedIds.push(id)}`;
            runningCount++;
            await waitForNextTick();
            runningCount--;
            liveUris.add(uri);
            return { uri, facts: { keptShare: id === 1 ? 1 : 0.4 } };
        },
        dismiss: (uri) => liveUris.delete(uri),
    });
    async function waitUntilIdle() {
        while (runningCount > 0) await waitForNextTick();
    }
    async function showItems(ids) {
        reviewer.setVisibleIds(ids);
        await waitUntilIdle();
    }
    return { reviewer, queue, renderedIds, liveUris, waitUntilIdle, showItems };
}

describe('the reviewer', () => {
    test('renders only visible items by default', async () => {
        const { renderedIds, showItems } = setUpReviewer(2000);
        await showItems([1500, 1501, 1502]);
        expect(renderedIds).toEqual([1500, 1501, 1502]);
    });

    test('reuses the thumbnail of an item that scrolls back into view', async () => {
        const { renderedIds, showItems } = setUpReviewer(9);
        for (const id of [0, 5, 0]) await showItems([id]);
        expect(renderedIds).toEqual([0, 5]);
    });

    test("reviews every item in scope 'all', the visible ones first", async () => {
        const { reviewer, renderedIds, waitUntilIdle } = setUpReviewer(4);
        reviewer.setScope('none');
        reviewer.setVisibleIds([3]);
        reviewer.setScope('all');
        await waitUntilIdle();
        expect(renderedIds).toEqual([3, 0, 1, 2]);
    });

    test('keeps at most 240 thumbnails, the visible ones among them', async () => {
        const { reviewer, liveUris, waitUntilIdle, showItems } = setUpReviewer(300);
        reviewer.setScope('all');
        await waitUntilIdle();
        await showItems([299]);
        expect(liveUris.size).toBe(240);
        expect(liveUris).toContain(reviewer.getReviews().get(299).uri);
    });

    test('stores the doubt that the facts raise', async () => {
        const { reviewer, showItems } = setUpReviewer(2);
        await showItems([0, 1]);
        const doubts = [...reviewer.getReviews().values()].map(({ doubt }) => doubt);
        expect(doubts).toEqual([undefined, 'nothingRemoved']);
    });

    test('replaces a thumbnail once the gesture that edits its item has ended', async () => {
        const { queue, liveUris, showItems } = setUpReviewer(1);
        await showItems([0]);
        for (const gesture of ['tolerance', 'tolerance', null]) {
            queue.items = [{ ...queue.items[0], pipeline: {}, gesture }];
            await showItems([0]);
        }
        expect([...liveUris]).toEqual(['item 0, render 2']);
    });

    test('releases the thumbnails of items that left the queue', async () => {
        const { reviewer, queue, liveUris, showItems } = setUpReviewer(2);
        await showItems([0, 1]);
        queue.items = [];
        reviewer.refresh();
        expect(liveUris.size).toBe(0);
    });

    test("discards running jobs and starts none in scope 'none'", async () => {
        const { reviewer, renderedIds, liveUris, showItems } = setUpReviewer(9);
        reviewer.setScope('all');
        reviewer.setScope('none');
        await showItems([7]);
        expect(renderedIds).toEqual([0, 1]);
        expect(liveUris.size).toBe(0);
    });
});

test.each([
    [{}, undefined],
    [{ keptShare: 0.3, borderShare: 1, toleranceSwing: 0.05, enlargement: 1.5 }, undefined],
    [{ keptShare: 1, alreadyCutOut: true }, undefined],
    [{ keptShare: 0 }, 'nothingLeft'],
    [{ keptShare: 0.99, borderShare: 0.1 }, 'nothingRemoved'],
    [{ keptShare: 0.002, enlargement: 20 }, 'littleLeft'],
    [{ keptShare: 0.6, borderShare: 0.5 }, 'unevenBorder'],
    [{ keptShare: 0.2, borderShare: 1, toleranceSwing: 0.6 }, 'unsteady'],
    [{ keptBackgroundShare: 0.1, backgroundColor: '#39B54AFF' }, 'filledHoles'],
    [{ keptBackgroundShare: 0.1, backgroundColor: '#FAFAFAFF' }, undefined],
    [{ enlargement: 3 }, 'enlarged'],
])('the facts %j raise the doubt %s', (facts, expected) => {
    expect(doubtOf(facts)).toBe(expected);
});
