import { expect, test } from '../support/browserTest.js';
import { samplePath } from '../support/driveApp.js';

/** Presses Back once the session history has `expectedDepth` entries above the app's first. */
async function pressBack(page, expectedDepth) {
    await page.waitForFunction((depth) => (history.state?.depth ?? 0) === depth, expectedDepth);
    await page.goBack();
}

test('Back closes one screen at a time', async ({ app, page }) => {
    await app.button('Settings').click();
    await app.button('Licenses').click();
    await pressBack(page, 2);
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
    await pressBack(page, 1);
    await expect(app.button('Choose from Files')).toBeVisible();
});

test('Back closes a dialog', async ({ app, page }) => {
    await app.button('Try a sample').click();
    await pressBack(page, 1);
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(app.button('Choose from Files')).toBeVisible();
});

test('Back in the Editor returns to Start and offers Undo', async ({ app, page }) => {
    await app.open(samplePath('logo.png'));
    await pressBack(page, 1);
    await expect(app.button('Choose from Files')).toBeVisible();
    await app.button('Undo').click();
    await expect(app.preview).toBeVisible();
});

test('Back on Start leaves the app, also after visiting another screen', async ({ app, page }) => {
    await app.button('Settings').click();
    await app.button('Back').click();
    await pressBack(page, 0);
    await expect(page).toHaveURL('about:blank');
});
