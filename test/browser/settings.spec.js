import { expect, test } from '../support/browserTest.js';
import { samplePath } from '../support/driveApp.js';

test('the theme and the save defaults outlive a restart', async ({ app, page }) => {
    await app.button('Settings').click();
    await app.radio('Dark').click();
    await app.radio('JPEG').click();
    await app.type('Default quality value', 70);
    await page.goto('/');

    await expect(page.getByText('Cut out, style and save')).toHaveCSS(
        'color',
        'rgb(246, 243, 247)',
    );
    await app.open(samplePath('logo.png'));
    await app.button('Save').click();
    await expect(app.button('Save As JPEG')).toBeVisible();
    await expect(app.field('Quality value')).toHaveValue('70');
});

test('unreadable settings give the defaults and a notice', async ({ app, page }) => {
    await page.evaluate(() => localStorage.setItem('kisscut.settings', '{"version'));
    await page.reload();
    await expect(page.getByRole('alert')).toContainText("Your settings couldn't be read");
    await app.button('Settings').click();
    await expect(app.radio('PNG')).toBeChecked();
});

test('a failed write is told, and the choice holds', async ({ app, page }) => {
    await page.evaluate(() => {
        Storage.prototype.setItem = () => {
            throw new DOMException('Full', 'QuotaExceededError');
        };
    });
    await app.button('Settings').click();
    await app.radio('Dark').click();
    await expect(page.getByRole('alert')).toContainText("Your settings couldn't be stored");
    await expect(app.radio('Dark')).toBeChecked();
});
