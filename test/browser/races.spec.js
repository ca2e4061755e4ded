import mapValues from 'lodash/mapValues.js';
import { expect, test } from '../support/browserTest.js';
import { fileOf } from '../support/driveApp.js';
import { zipFrom } from '../support/driveBatch.js';
import inWorkers from '../support/inWorkers.js';
import { bitmapOf, decodeWithSharp, pixelAt } from '../support/pictures.js';

const COLORS = {
    'a.png': [255, 0, 0, 255],
    'b.png': [0, 255, 0, 255],
    'c.png': [0, 0, 255, 255],
};

const readColor = async (bytes) => pixelAt(await decodeWithSharp(bytes), 20, 20);

/** Runs in the page. Records the color of every preview frame with the name it was shown under. */
function recordFrames() {
    window.shownFrames = [];
    function onLoad({ target }) {
        const label = target.closest?.('[aria-label^="Preview of"]')?.ariaLabel;
        if (!label) return;
        const context = new OffscreenCanvas(1, 1).getContext('2d');
        context.drawImage(target, 0, 0);
        const color = [...context.getImageData(0, 0, 1, 1).data];
        window.shownFrames.push({ name: label.match(/\w\.png/)[0], color });
    }
    document.addEventListener('load', onLoad, true);
}

/** Runs in a worker. Suspends the browser's decoders and encoders until `self.resumeJobs()`. */
function suspendJobs() {
    const original = self.createImageBitmap;
    const resumed = new Promise((resolve) => (self.resumeJobs = resolve));
    self.createImageBitmap = (...args) => {
        self.hasSuspendedJob = true;
        return resumed.then(() => original(...args));
    };
}

const resumeJobs = (page) => inWorkers(page, () => self.resumeJobs?.());

const waitForSuspendedJob = (page) =>
    expect.poll(() => inWorkers(page, () => self.hasSuspendedJob)).toContain(true);

async function expectOnlyOwnFrames({ app, page }, lastName) {
    await expect(app.preview).toHaveAccessibleName(new RegExp(lastName));
    await app.settled();
    const frames = await page.evaluate(() => window.shownFrames);
    expect(frames.at(-1).name).toBe(lastName);
    expect(frames).toEqual(frames.map(({ name }) => ({ name, color: COLORS[name] })));
}

test.beforeEach(async ({ app, page }) => {
    await page.evaluate(recordFrames);
    const createFile = ([name, color]) =>
        fileOf(
            name,
            bitmapOf(64, 48, () => color),
        );
    await app.open(...Object.entries(COLORS).map(createFile));
    // With the thumbnails done, the next job to be suspended is the one that the test starts.
    await expect(
        page.getByRole('region', { name: 'Queue' }).locator('img[src^="blob:"]'),
    ).toHaveCount(3);
});

test('rapid switching shows and saves each item with its own pixels', async ({ app, page }) => {
    for (const key of 'nnppnpnnpnppnnppn') await page.keyboard.press(key);

    await expectOnlyOwnFrames({ app, page }, 'b.png');
    const { name, bytes } = await app.save();
    expect([name, await readColor(bytes)]).toEqual(['b.png', COLORS['b.png']]);
});

test('the render of a removed item is neither shown nor saved', async ({ app, page }) => {
    await inWorkers(page, suspendJobs);
    await page.keyboard.press('n');
    await waitForSuspendedJob(page);
    await app.button('Close b.png').click();
    await resumeJobs(page);

    await expectOnlyOwnFrames({ app, page }, 'c.png');
    const { name, bytes } = await app.save();
    expect([name, await readColor(bytes)]).toEqual(['c.png', COLORS['c.png']]);
});

test("a canceled save does not become the next item's file", async ({ app, page }) => {
    const downloadNames = [];
    page.on('download', (download) => downloadNames.push(download.suggestedFilename()));
    await inWorkers(page, suspendJobs);
    await app.button('Save').click();
    await app.radio('JPEG').click();
    await app.button('Save As JPEG').click();
    await waitForSuspendedJob(page);
    await app.button('Cancel').click();
    await app.button('Back').click();
    await page.getByRole('button', { name: /^b\.png/ }).click();
    await app.button('Save').click();
    await app.radio('PNG').click();
    const download = app.downloadFrom(app.button('Save As PNG'));
    await resumeJobs(page);

    expect(await readColor((await download).bytes)).toEqual(COLORS['b.png']);
    expect(downloadNames).toEqual(['b.png']);
});

test('a batch that follows a canceled one gives each file its own pixels', async ({
    app,
    page,
}) => {
    await app.button('Save all').click();
    // A first batch starts every worker that the next one uses.
    await zipFrom(app, app.button('Save 3 files'));
    await app.button('Close').click();
    await inWorkers(page, suspendJobs);
    await app.button('Save all again').click();
    await waitForSuspendedJob(page);
    await app.button('Cancel').click();
    await resumeJobs(page);

    const files = await zipFrom(app, app.button('Save all again'));
    const colors = mapValues(files, readColor);
    expect(Object.keys(colors).sort()).toEqual(Object.keys(COLORS));
    for (const name in COLORS) expect(await colors[name]).toEqual(COLORS[name]);
});
