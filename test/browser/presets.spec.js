import { rm, writeFile } from 'node:fs/promises';
import { expect, test } from '../support/browserTest.js';
import { cameraFile, PRIVATE_TEXTS, tagsOf, textsIn } from '../support/cameraFiles.js';
import driveApp, { fileOf } from '../support/driveApp.js';
import { presetFile, presetText } from '../support/driveBatch.js';
import { bitmapOf, pixelAt, pngOf } from '../support/pictures.js';

const WHITE = bitmapOf(200, 100, () => [255, 255, 255]);
const RED = bitmapOf(20, 20, () => [255, 0, 0]);
const HALVED = { resize: { on: true, w: 100, h: 50 } };

const inCard = (page, card, name) =>
    page.getByRole('group', { name: card, exact: true }).getByRole('button', { name, exact: true });

async function savePreset(app, name) {
    await app.button('Save as preset').click();
    await app.type('Name', name);
}

async function importPresets(app, file) {
    await app.button('Presets').click();
    await app.chooseWith(app.button('Import'), [file]);
}

test('a preset turns its outline on and leaves the other stages', async ({ app, page }) => {
    await app.open(fileOf('first.png', WHITE));
    await app.stage('Stylize');
    await app.toggle('Outline').click();
    await savePreset(app, 'Sticker');
    await savePreset(app, ' sticker ');
    await expect(page.getByText('Another preset has this name.')).toBeVisible();
    await app.type('Name', 'x'.repeat(41));
    await expect(page.getByText('The name must have 1 to 40 characters.')).toBeVisible();
    await app.button('Cancel').click();
    await app.button('Close first.png').click();

    await app.open(fileOf('second.png', WHITE));
    await app.stage('Trim/Transform');
    await app.button('Rotate right').click();
    await app.button('Presets').click();
    await inCard(page, 'Sticker', 'Apply').click();
    await app.stage('Stylize');
    await expect(app.toggle('Outline')).toBeChecked();
    await expect(page.getByRole('tab', { name: /in use/ })).toHaveCount(2);
    await expect.poll(app.shownSize).toEqual([124, 224]);
});

test('presets are renamed, deleted and brought back', async ({ app, page }) => {
    await importPresets(app, presetFile(HALVED, 'Half'));
    await inCard(page, 'Half', 'More actions').click();
    await app.button('Rename').click();
    await app.type('Name', 'Small');
    await inCard(page, 'Small', 'More actions').click();
    await app.button('Delete').click();
    await expect(inCard(page, 'Small', 'Apply')).toBeHidden();
    await app.button('Undo').click();

    await page.reload();
    await page.getByRole('checkbox', { name: 'Small' }).click();
    await app.open(fileOf('a.png', WHITE), fileOf('b.png', WHITE));
    await page.getByRole('button', { name: /^b\.png/ }).click();
    await expect(app.button('Close b.png')).toBeVisible();
    expect(await app.shownSize()).toEqual([100, 50]);
});

test('a watermark picture outlives its file, a restart and a move', async ({
    app,
    page,
    browser,
}) => {
    const logo = test.info().outputPath('logo.png');
    await writeFile(logo, await pngOf(RED));
    await app.open(fileOf('photo.png', WHITE));
    await app.stage('Text');
    await app.radio('Image').click();
    await app.chooseWith(page.getByRole('button', { name: /^Choose/ }), [logo]);
    await expect(page.getByRole('tab', { name: 'Text, in use' })).toBeVisible();
    await savePreset(app, 'Stamp');
    const stamped = await app.savedPixels();
    expect(pixelAt(stamped, 150, 50)).toEqual([255, 102, 102, 255]);
    await rm(logo);

    await page.reload();
    await app.button('Presets').click();
    const exported = await app.downloadFrom(app.button('Export all'));
    await inCard(page, 'Stamp', 'Apply').click();
    await app.open(fileOf('photo.png', WHITE));
    expect(await app.savedPixels()).toEqual(stamped);

    const freshPage = await browser.newPage();
    await freshPage.goto(page.url());
    const fresh = driveApp(freshPage);
    await importPresets(fresh, fileOf(exported.name, exported.bytes));
    await inCard(freshPage, 'Stamp', 'Apply').click();
    await fresh.open(fileOf('photo.png', WHITE));
    expect(await fresh.savedPixels()).toEqual(stamped);
    await freshPage.close();
});

test.describe('an exported preset with a camera photo as its backdrop', () => {
    test.beforeEach(async ({ app }) => {
        await app.open(fileOf('photo.png', WHITE));
        await app.stage('Backdrop');
        await app.radio('Image').click();
        const photo = fileOf('home.jpg', await cameraFile('jpeg'));
        await app.chooseWith(app.button('Choose an image'), [photo]);
        await app.button('Change the image').waitFor();
    });

    async function exportPreset(app) {
        await savePreset(app, 'Home');
        await app.button('Presets').click();
        return (await app.downloadFrom(app.button('Export all'))).bytes;
    }

    const readImageUri = (bytes) => JSON.parse(bytes).presets[0].pipeline.backdrop.imageUri;

    test('carries no location', async ({ app }) => {
        const [, base64] = readImageUri(await exportPreset(app)).split(',');
        const backdrop = Buffer.from(base64, 'base64');
        expect([tagsOf(backdrop).gps, textsIn(backdrop, PRIVATE_TEXTS)]).toEqual([undefined, []]);
    });

    test('leaves the photo out once the fill is a color', async ({ app }) => {
        await app.radio('Color').click();
        expect(readImageUri(await exportPreset(app))).toBeNull();
    });

    test('is recognized when it is imported again', async ({ app, page }) => {
        const file = fileOf('home.json', await exportPreset(app));
        await app.chooseWith(app.button('Import'), [file]);
        await page.getByText('Imported 1 preset').waitFor();
        await expect(page.getByRole('group', { name: /^Home/ })).toHaveCount(1);
    });
});

test('the watermark template stamps the typed text and keeps it as a preset', async ({
    app,
    page,
}) => {
    await app.button('Presets').click();
    await inCard(page, 'Corner watermark', 'Apply').click();
    await app.type('Watermark text', '© Mia');
    await expect(page.getByRole('checkbox', { name: '© Mia' })).toBeChecked();
    await app.open(fileOf('a.png', WHITE));
    const { data } = await app.savedPixels();
    expect(data.some((byte) => byte < 250)).toBe(true);
});

test('a preset is updated from the open picture', async ({ app, page }) => {
    await app.open(fileOf('a.png', WHITE), presetFile({ transform: { rot90: 1 } }, 'Turn'));
    await app.button('Rotate right').click();
    await app.button('Presets').click();
    await inCard(page, 'Turn', 'More actions').click();
    await app.button('Update from the open picture').click();
    await expect(page.getByText('Updated Turn').first()).toBeVisible();
    const { bytes } = await app.downloadFrom(app.button('Export all'));
    expect(JSON.parse(bytes).presets).toMatchObject([{ pipeline: { transform: { rot90: 2 } } }]);
});

test('a preset file dropped with pictures is applied, and kept once', async ({ app, page }) => {
    const [picture, preset] = ['a.png', 'half.json'].map((name) => test.info().outputPath(name));
    await writeFile(picture, await pngOf(WHITE));
    await writeFile(preset, presetText(HALVED, 'Half'));
    await app.drop(preset);
    await expect(page.getByText('Imported 1 preset')).toBeVisible();
    await app.drop(picture, preset);
    expect(await app.shownSize()).toEqual([100, 50]);
    await app.button('Presets').click();
    await expect(page.getByRole('group', { name: /^Half/ })).toHaveCount(1);
});

test('a wrong preset file names the field and adds nothing', async ({ app, page }) => {
    const presets = [
        { name: 'Good', pipeline: HALVED },
        { name: 'Bad', pipeline: { frame: { fillPct: 185 } } },
    ];
    await importPresets(app, fileOf('two.json', JSON.stringify({ version: 1, presets })));
    await expect(page.getByRole('alert')).toContainText("Couldn't import Bad");
    await expect(page.getByRole('alert')).toContainText(
        'frame.fillPct must be a number from 1 to 100',
    );
    await expect(page.getByRole('group', { name: 'Good' })).toBeHidden();
});

test('Apply to all takes the chosen stages, and is undone in one step', async ({ app, page }) => {
    await app.open(
        fileOf('a.png', WHITE),
        fileOf(
            'b.png',
            bitmapOf(60, 40, () => [0, 0, 0]),
        ),
    );
    await app.button('Rotate right').click();
    await app.button('Apply to all').click();
    await app.button('Apply').click();
    await expect(page.getByText('Choose at least one stage.')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Rotate and flip' }).click();
    await app.button('Apply').click();

    await page.getByRole('button', { name: /^b\.png/ }).click();
    await expect.poll(app.shownSize).toEqual([40, 60]);
    await page.getByRole('banner').getByRole('button', { name: 'Undo' }).click();
    await expect.poll(app.shownSize).toEqual([60, 40]);
    await page.getByRole('button', { name: /^a\.png/ }).click();
    await expect.poll(app.shownSize).toEqual([100, 200]);
});
