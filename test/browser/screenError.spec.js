import { expect, test } from '../support/browserTest.js';
import { samplePath } from '../support/driveApp.js';

test('a render error in one screen keeps the queue and its edits', async ({ app, page }) => {
    await app.open(samplePath('logo.png'));
    await app.toggle('Auto-trim').click();

    // Every number field calls toLocaleString while rendering.
    const originalMethod = await page.evaluateHandle(() => Number.prototype.toLocaleString);
    await page.evaluate(() => {
        Number.prototype.toLocaleString = () => {
            throw new Error('injected failure');
        };
    });
    await app.stage('Backdrop');
    await expect(page.getByText('This screen stopped working')).toBeVisible();

    await originalMethod.evaluate((method) => (Number.prototype.toLocaleString = method));
    await app.button('Try again').click();
    await expect(app.toggle('Auto-trim')).toBeChecked();
    await expect(app.preview).toBeVisible();
});
