import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import { expect, test } from '../support/browserTest.js';
import { fileOf, samplePath } from '../support/driveApp.js';
import { presetFile } from '../support/driveBatch.js';
import { decodeWithSharp, pixelAt, sizeOf } from '../support/pictures.js';

const rowsOf = (page) => page.getByRole('button', { name: /^sheet/ });

async function splitSheet(app, ...otherFiles) {
    await app.open(fileOf('sheet.png', await readFile(samplePath('sheet.png'))), ...otherFiles);
    await app.stage('Split');
    await app.button('Split into 4 files').click();
    await expect(app.preview).toHaveAccessibleName('Preview of sheet-01.png');
}

test('a sheet of four adds four queue items, and Save all saves just those', async ({
    app,
    page,
}) => {
    await app.open(samplePath('sheet.png'));
    await app.stage('Split');
    await expect(page.getByRole('checkbox', { name: /^Tile/ })).toHaveCount(4);
    await app.button('Split into 4 files').click();
    await expect(rowsOf(page)).toHaveCount(5);
    await expect(app.preview).toHaveAccessibleName('Preview of sheet-01.png');

    await app.button('Save all').click();
    const { bytes } = await app.downloadFrom(app.button('Save 4 files'));
    expect(Object.keys(unzipSync(bytes)).sort()).toEqual(
        [1, 2, 3, 4].map((n) => `sheet-0${n}.png`),
    );
});

test('a tile is left out by keyboard, and the others are numbered on', async ({ app, page }) => {
    await app.open(samplePath('sheet.png'));
    await app.stage('Split');
    const heart = page.getByRole('checkbox', { name: /^Tile 1/ });
    await heart.press('Space');
    await expect(heart).not.toBeChecked();
    await app.button('Split into 3 files').click();
    await app.settled();
    await expect(page.getByRole('tab', { name: 'Split' })).toHaveCount(0);

    const { name, bytes } = await app.save();
    const [star, sheet] = await Promise.all([bytes, samplePath('sheet.png')].map(decodeWithSharp));
    expect(name).toBe('sheet-01.png');
    expect(pixelAt(star, star.width / 2, star.height / 2)).toEqual(pixelAt(sheet, 890, 330));
});

test('the first tile has the number 01 in a single save', async ({ app }) => {
    await splitSheet(app, presetFile({ output: { namePattern: 'sku-{number}' } }));
    expect((await app.save()).name).toBe('sku-01.png');
});

test('Reset on a tile keeps its crop', async ({ app }) => {
    await splitSheet(app);
    const tileSize = await app.shownSize();

    await app.stage('Trim/Transform');
    await app.button('Rotate right').click();
    await app.button('Reset').click();
    expect(sizeOf(await app.savedPixels())).toEqual(tileSize);
});

test('a crop ratio on a tile stays inside that tile', async ({ app }) => {
    await splitSheet(app);
    const side = Math.min(...(await app.shownSize()));
    await app.stage('Trim/Transform');
    await app.button('Adjust crop').click();
    await app.radio('1:1').click();
    expect(sizeOf(await app.savedPixels())).toEqual([side, side]);
});

test('a cleanly cut tile is not flagged', async ({ app, page }) => {
    await splitSheet(app, presetFile({ bg: { mode: 'auto' } }));
    await app.button('Save all').click();
    const results = page.getByRole('region', { name: 'Results' });
    await expect(rowsOf(results)).toHaveText(Array(4).fill(/Ready/));
});

test('Undo after a split removes the tiles and reopens the sheet', async ({ app, page }) => {
    await splitSheet(app);
    await page.getByRole('button', { name: 'Undo', disabled: false }).click();
    await expect(rowsOf(page)).toHaveCount(1);
    await expect(app.button('Split into 4 files')).toBeEnabled();
});

test('editing a tile withdraws the Undo of the split', async ({ app, page }) => {
    await splitSheet(app);
    const notice = page.getByRole('main').getByText('4 files added to the queue');
    await expect(notice).toBeVisible();
    await app.radio('Auto').click();
    await expect(app.radio('Auto')).toBeChecked();
    // A retrying assertion would also pass once the notice has timed out.
    expect(await notice.count()).toBe(0);
});
