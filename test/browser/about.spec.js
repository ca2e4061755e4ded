import { expo } from '../../app.json';
import { expect, test } from '../support/browserTest.js';

test.beforeEach(({ app }) => app.button('Settings').click());

test('About shows the version and the privacy promise', async ({ page }) => {
    const about = page.getByRole('group', { name: 'About' });
    await expect(about).toContainText(`Kisscut ${expo.version}`);
    await expect(about).toContainText('no account, no cloud and no telemetry');
});

test('a license expands to its components and its text', async ({ app, page }) => {
    await app.button('Licenses').click();
    await page.getByRole('button', { name: /^GNU Lesser/ }).click();
    await expect(page.getByText('libheif-js', { exact: true })).toBeVisible();
    await expect(page.getByText('GNU LESSER GENERAL PUBLIC LICENSE Version 3')).toBeVisible();
});
