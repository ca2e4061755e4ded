import { expect, test } from '../support/browserTest.js';
import { samplePath } from '../support/driveApp.js';
import injectRenderError from '../support/injectRenderError.js';

test('a render error in one screen keeps the queue and its edits', async ({ app, page }) => {
    await app.open(samplePath('logo.png'));
    await app.toggle('Auto-trim').click();

    await injectRenderError(page, async () => {
        await app.stage('Backdrop');
        await expect(page.getByText('This screen stopped working')).toBeVisible();
    });

    await app.button('Try again').click();
    await expect(app.toggle('Auto-trim')).toBeChecked();
    await expect(app.preview).toBeVisible();
});
