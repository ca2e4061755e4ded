import { expect, test } from '../support/browserTest.js';
import { samplePath } from '../support/driveApp.js';

test('Back closes one screen at a time', async ({ app, page }) => {
    await app.button('Settings').click();
    await app.button('Licenses').click();
    await page.goBack();
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
    await page.goBack();
    await expect(app.button('Choose from Files')).toBeVisible();
});

test('Back closes a dialog', async ({ app, page }) => {
    await app.button('Try a sample').click();
    await page.goBack();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(app.button('Choose from Files')).toBeVisible();
});

test('Back in the Editor returns to Start and offers Undo', async ({ app, page }) => {
    await app.open(samplePath('logo.png'));
    await page.goBack();
    await expect(app.button('Choose from Files')).toBeVisible();
    await app.button('Undo').click();
    await expect(app.preview).toBeVisible();
});

test('Back on Start leaves the app, also after visiting another screen', async ({ app, page }) => {
    await app.button('Settings').click();
    await app.button('Back').click();
    await page.evaluate(() => history.back());
    await expect(page).toHaveURL('about:blank');
});
