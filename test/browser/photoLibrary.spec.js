import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../support/browserTest.js';
import { DEV_ENTRY, SCREENS } from '../support/chromium.js';

test.use({ ...DEV_ENTRY, ...SCREENS.phone });

async function openLibrary(app) {
    await app.button('Choose from Photos').tap();
    await app.button('Allow').tap();
}

async function add(page, app, ...names) {
    for (const name of names) await page.getByRole('checkbox', { name }).tap();
    await app.button('Add').tap();
}

test('denied photo access is explained, with a link to the settings', async ({ page, app }) => {
    await app.button('Choose from Photos').tap();
    await app.button("Don't allow").tap();
    await expect(page.getByRole('alert')).toContainText("isn't allowed to see your photos");

    await app.button('Open system settings').tap();
    await app.toggle('Allow access to photos').tap();
    await app.button('Done').tap();
    await app.button('Choose from Photos').tap();
    await expect(page.getByRole('heading', { name: 'Photo library' })).toBeVisible();
});

test('an edited photo is saved as a new one, and the original stays', async ({ page, app }) => {
    await openLibrary(app);
    await add(page, app, 'logo.png');
    const [width, height] = await app.shownSize();
    await app.button('Rotate right').tap();
    await app.button('Save').tap();
    await app.button('Save as new photo').tap();

    for (const [name, size] of [
        ['logo-2.png', [height, width]],
        ['logo.png', [width, height]],
    ]) {
        await app.button('Choose from Photos').tap();
        await add(page, app, name);
        expect(await app.shownSize()).toEqual(size);
        await app.button(`Close ${name}`).tap();
    }
});

test('canceling a download drops the photo and shows no error', async ({ page, app }) => {
    await openLibrary(app);
    await add(page, app, 'Cloud only');
    const progress = page.getByRole('progressbar', { name: 'Downloading' });
    await expect(progress).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);
    await app.button('Cancel').tap();
    await expect(app.button('Choose from Photos')).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a cloud photo opens once it is down, and one that fails is skipped', async ({
    page,
    app,
}) => {
    await openLibrary(app);
    await add(page, app, 'Cloud only', 'Fails to load');
    await expect(page.getByText('1 more is waiting.')).toBeVisible();
    expect((await new AxeBuilder({ page }).include('[aria-modal]').analyze()).violations).toEqual(
        [],
    );
    await expect(page.getByRole('alert')).toContainText("Couldn't open lost.png");
    await expect(app.preview).toHaveAccessibleName('Preview of lemon.png');
});

test('offline, a cloud photo fails with the cause', async ({ page, app }) => {
    await openLibrary(app);
    await app.toggle('Airplane mode').tap();
    await add(page, app, 'Cloud only');
    await expect(page.getByRole('alert')).toContainText('this device is offline');
});
