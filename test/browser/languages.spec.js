import { expect, test } from '../support/browserTest.js';

test('a language chosen in Settings applies immediately', async ({ app, page }) => {
    await app.button('Settings').click();
    await app.radio('Deutsch').click();
    await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'de');
});

test('the chosen language persists across a reload', async ({ app, page }) => {
    await app.button('Settings').click();
    await app.radio('Русский').click();
    await page.getByRole('heading', { name: 'Настройки' }).waitFor();
    await page.reload();
    await expect(app.button('Выбрать из Файлов')).toBeVisible();
});

test.describe('with a Japanese system', () => {
    test.use({ locale: 'ja-JP' });

    test('the app starts in Japanese', async ({ app }) => {
        await expect(app.button('ファイルから選択')).toBeVisible();
    });
});
