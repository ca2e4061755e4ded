import { readdir, readFile } from 'node:fs/promises';
import { expect, test } from '../support/browserTest.js';
import { DEV_ENTRY } from '../support/chromium.js';
import { fileOf, samplePath } from '../support/driveApp.js';
import { presetFile, zipFrom } from '../support/driveBatch.js';
import { buildOnnxModel } from '../support/onnxModels.js';
import { decodeWithSharp, pixelAt } from '../support/pictures.js';
import { drawOnStripes } from '../support/subjectPhotos.js';

const RED = [220, 30, 30, 255];
const WHITE = [255, 255, 255, 255];
const RED_DISC = '<circle cx="100" cy="100" r="50" fill="#dc1e1e"/>';
const WHITE_DISC = '<circle cx="220" cy="100" r="40" fill="white"/>';

const createPhoto = async (name = 'photo.png') =>
    fileOf(name, await drawOnStripes(320, 200, RED_DISC + WHITE_DISC));
const getAlpha = (bitmap, x, y) => pixelAt(bitmap, x, y)[3];

async function chooseModel(app, bytes) {
    await app.chooseWith(app.button('Choose file'), [fileOf('model.onnx', bytes)]);
}

async function addModel({ app, page }) {
    await app.button('Add a model').click();
    await chooseModel(app, buildOnnxModel());
    await expect(page.getByRole('dialog')).toBeHidden();
}

async function addModelInSettings({ app, page }) {
    await app.button('Settings').click();
    await addModel({ app, page });
    await app.button('Back').click();
}

async function openBackgroundPanel(app) {
    await app.open(createPhoto());
    await app.stage('Background');
}

test('Subject is disabled with an explanation until a model is added', async ({ app, page }) => {
    await openBackgroundPanel(app);
    await expect(app.radio('Subject')).toBeDisabled();
    await expect(page.getByText(/Subject needs a model file.*Box works without/)).toBeVisible();

    await addModel({ app, page });
    await expect(app.radio('Subject')).toBeChecked();
    const saved = await app.savedPixels();
    expect(pixelAt(saved, 100, 100)).toEqual(RED);
    expect(getAlpha(saved, 220, 100)).toBe(0);
});

test('a file that is no model is refused, and the present model stays', async ({ app, page }) => {
    await app.button('Settings').click();
    await addModel({ app, page });
    await app.button('Replace').click();
    await chooseModel(app, 'not a model');
    await expect(page.getByRole('dialog')).toContainText("Couldn't add model.onnx");
    await expect(page.getByRole('dialog')).toContainText('is not an ONNX model');
    await app.button('Close').click();
    await expect(page.getByText('U²-Net, 1 KB')).toBeVisible();
});

test('a model survives a restart and cuts a whole batch', async ({ app, page }) => {
    await addModelInSettings({ app, page });
    await page.goto('/');
    const preset = presetFile({ bg: { mode: 'subject' }, trim: { auto: true } });
    await app.open(createPhoto('a.png'), createPhoto('b.png'), preset);
    await app.button('Save all').click();
    const files = await zipFrom(app, app.button('Save 2 files'));

    expect(Object.keys(files).sort()).toEqual(['a.png', 'b.png']);
    for (const bytes of Object.values(files)) {
        const saved = await decodeWithSharp(bytes);
        expect(Math.abs(saved.width - 100)).toBeLessThanOrEqual(2);
        expect(pixelAt(saved, 50, 50)).toEqual(RED);
        expect(getAlpha(saved, 2, 2)).toBe(0);
    }
});

test('replacing the model cuts the open picture again', async ({ app, page }) => {
    await app.open(createPhoto(), presetFile({ trim: { auto: true } }));
    await app.stage('Background');
    await addModel({ app, page });
    await expect(page.getByText(/^10\d × 10\d px$/)).toBeVisible();

    await app.button('Settings').click();
    await app.button('Replace').click();
    const whiteSegmenter = buildOnnxModel({ side: 256, weights: [20, 20, 20], bias: -15 });
    await chooseModel(app, whiteSegmenter);
    await expect(page.getByText('IS-Net, 1 KB')).toBeVisible();
    await app.button('Back').click();
    await expect(page.getByText(/^8\d × 8\d px$/)).toBeVisible();
});

test('a removed model is gone after a restart', async ({ app, page }) => {
    await app.button('Settings').click();
    await addModel({ app, page });
    await app.button('Remove').click();
    await expect(page.getByText('No model yet')).toBeVisible();

    await page.goto('/');
    await openBackgroundPanel(app);
    await expect(app.radio('Subject')).toBeDisabled();
});

test('Cancel stops the search and restores the previous mode', async ({ app, page, context }) => {
    await addModelInSettings({ app, page });
    await page.goto('/');
    await openBackgroundPanel(app);
    await app.radio('Auto').click();
    // The request for the runtime is never answered, which keeps the search running.
    await context.route('**/ort-wasm*', () => {});
    await app.radio('Subject').click();
    const progress = page.getByRole('progressbar', { name: 'Finding the subject…' });
    await expect(progress).toBeVisible();

    await app.button('Cancel').click();
    await expect(progress).toBeHidden();
    await expect(app.radio('Auto')).toBeChecked();

    await context.unrouteAll({ behavior: 'ignoreErrors' });
    await app.radio('Subject').click();
    expect(getAlpha(await app.savedPixels(), 220, 100)).toBe(0);
});

test.describe('offline', () => {
    test.use({ serviceWorkers: 'allow' });

    test('Subject works with a model that was added earlier', async ({ app, page, context }) => {
        await addModelInSettings({ app, page });
        await page.waitForFunction(() => navigator.serviceWorker.controller, null, {
            timeout: 60_000,
        });
        await context.setOffline(true);
        await page.goto('/');
        await openBackgroundPanel(app);
        await app.radio('Subject').click();

        const saved = await app.savedPixels();
        expect([getAlpha(saved, 100, 100), getAlpha(saved, 220, 100)]).toEqual([255, 0]);
    });
});

test.describe('a preset that asks for Subject where there is none', () => {
    const createPreset = () => presetFile({ bg: { mode: 'subject' } });

    test('says so, and takes effect once a model is added', async ({ app, page }) => {
        await app.chooseWith(app.button('Choose from Files'), [createPhoto(), createPreset()]);
        await expect(page.getByText(/asks for Subject mode/).first()).toBeVisible();
        const notice = page.getByRole('main').getByText(/^Subject isn't available here/);
        await expect(notice).toBeVisible();

        await app.stage('Background');
        await addModel({ app, page });
        await expect(notice).toBeHidden();
        expect(getAlpha(await app.savedPixels(), 220, 100)).toBe(0);
    });

    test('saves no uncut picture in a batch', async ({ app, page }) => {
        const files = [createPhoto('a.png'), createPhoto('b.png'), createPreset()];
        await app.chooseWith(app.button('Choose from Files'), files);
        await app.button('Save all').click();
        await app.button('Save 2 files').click();
        await expect(page.getByRole('dialog')).toContainText('Nothing was saved');
        await expect(page.getByRole('dialog')).toContainText("Subject isn't available here");
    });
});

test.describe('Box', () => {
    test.beforeEach(async ({ app }) => {
        await openBackgroundPanel(app);
        await app.radio('Box').click();
    });

    test('keeps only what lies in the adjusted box', async ({ app, page }) => {
        const rightEdge = page.getByRole('slider', { name: /right/i });
        const proposedRight = Number(await rightEdge.getAttribute('aria-valuenow'));
        expect(proposedRight).toBeGreaterThanOrEqual(260);
        await app.drag(await app.pointAt(proposedRight, 100), await app.pointAt(165, 100));

        const saved = await app.savedPixels();
        expect(pixelAt(saved, 100, 100)).toEqual(RED);
        expect([getAlpha(saved, 220, 100), getAlpha(saved, 55, 55)]).toEqual([0, 0]);
    });

    test('removes a whole object for one short stroke', async ({ app }) => {
        await app.radio('Remove').click();
        await app.drag(await app.pointAt(90, 100), await app.pointAt(110, 100));

        const saved = await app.savedPixels();
        expect(getAlpha(saved, 100, 60)).toBe(0);
        expect(pixelAt(saved, 220, 100)).toEqual(WHITE);
    });
});

test.describe('the dev entry', () => {
    test.use(DEV_ENTRY);

    test('lifts a subject with the development model', async ({ app }) => {
        test.slow();
        await app.open(samplePath('product.jpg'));
        await app.stage('Background');
        await app.radio('Subject').click();
        await expect(app.button('Cancel')).toBeVisible();
        await expect(app.button('Cancel')).toBeHidden({ timeout: 120_000 });

        const saved = await app.savedPixels();
        expect(getAlpha(saved, saved.width / 2, saved.height / 2)).toBe(255);
        expect(getAlpha(saved, 10, saved.height - 10)).toBe(0);
    });
});

test('the shipped build holds nothing of the development model', async () => {
    const paths = await readdir('dist', { recursive: true });
    expect(paths.filter((path) => /\.onnx$|imgly/.test(path))).toEqual([]);
    for (const path of paths.filter((name) => name.endsWith('.js'))) {
        const source = await readFile(`dist/${path}`, 'utf8');
        expect(/development\.onnx|@imgly/.test(source), path).toBe(false);
    }
});
