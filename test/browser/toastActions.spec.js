import { expect, test } from '../support/browserTest.js';
import { fileOf, samplePath } from '../support/driveApp.js';
import { zipFrom } from '../support/driveBatch.js';
import { bitmapOf, decodeWithSharp, sizeOf } from '../support/pictures.js';

const findToastUndo = (page) => page.getByRole('status').getByRole('button', { name: 'Undo' });

// A toast with an action does not time out while the keyboard is in use.
const pressByKeyboard = (control) => control.press('Enter');

test('a preset that is undone on the Save screen is not in the file', async ({ app, page }) => {
    await app.open(samplePath('character.png'));
    await app.button('Presets').click();
    const card = page.getByRole('group', { name: 'Die-cut sticker' });
    await pressByKeyboard(card.getByRole('button', { name: 'Apply' }));
    await pressByKeyboard(app.button('Save'));
    await page.getByText(/^\d+ × \d+ px · /).waitFor();
    await findToastUndo(page).click();

    const { bytes } = await app.downloadFrom(app.button('Save As PNG'));
    expect(sizeOf(await decodeWithSharp(bytes))).toEqual([1000, 1000]);
});

test('a preset that is undone on the Save all screen takes its format along', async ({
    app,
    page,
}) => {
    await app.open(samplePath('character.png'), samplePath('logo.png'));
    await app.button('Presets').click();
    const card = page.getByRole('group', { name: 'WhatsApp sticker' });
    await pressByKeyboard(card.getByRole('button', { name: 'Apply to all' }));
    await pressByKeyboard(app.button('Save all'));
    await expect(app.radio('WebP')).toBeChecked();
    await findToastUndo(page).click();
    await expect(app.radio('PNG')).toBeChecked();
});

test('a split that is undone on the Save screen returns to the sheet', async ({ app, page }) => {
    await app.open(samplePath('sheet.png'));
    await app.stage('Split');
    await expect(app.button('Split into 4 files')).toBeEnabled();
    await pressByKeyboard(app.button('Split into 4 files'));
    await pressByKeyboard(app.button('Save'));
    await app.button('Save As PNG').waitFor();
    await findToastUndo(page).click();
    await expect(app.preview).toHaveAccessibleName('Preview of sheet.png');
});

test.describe('after a batch in JPEG is done', () => {
    const picture = bitmapOf(20, 10, () => [200, 30, 90]);

    test.beforeEach(async ({ app, page }) => {
        await app.open(fileOf('a.png', picture), fileOf('b.png', picture));
        await app.button('Save all').click();
        await app.radio('JPEG').click();
        await zipFrom(app, app.button('Save 2 files'));
        await pressByKeyboard(page.getByRole('dialog').getByRole('button', { name: 'Done' }));
    });

    test('the reopened queue keeps that format', async ({ app }) => {
        await app.button('Reopen').click();
        await app.button('Save all').click();
        await expect(app.radio('JPEG')).toBeChecked();
    });

    test('a new queue starts from the default format', async ({ app }) => {
        await app.open(fileOf('c.png', picture));
        await app.button('Save').click();
        await expect(app.radio('PNG')).toBeChecked();
    });
});
